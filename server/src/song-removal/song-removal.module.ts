import { Module } from "@nestjs/common";
import { RequestModule } from "../request/request.module";
import { SongRemovalController } from "./song-removal.controller";
import { SongRemovalService } from "./song-removal.service";

/** Apart from SongModule, because requests depend on songs and it on both. */
@Module({
	imports: [RequestModule],
	controllers: [SongRemovalController],
	providers: [SongRemovalService],
	exports: [SongRemovalService],
})
export class SongRemovalModule {}
