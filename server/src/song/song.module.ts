import { Module } from "@nestjs/common";
import { MediaModule } from "../media/media.module";
import { SongController } from "./song.controller";
import { SongService } from "./song.service";
import { SongQueryService } from "./song-query.service";

@Module({
	imports: [MediaModule],
	controllers: [SongController],
	providers: [SongService, SongQueryService],
	exports: [SongService, SongQueryService],
})
export class SongModule {}
