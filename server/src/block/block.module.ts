import { Module } from "@nestjs/common";
import { MediaModule } from "../media/media.module";
import { BlockController } from "./block.controller";
import { BlockService } from "./block.service";

@Module({
	imports: [MediaModule],
	controllers: [BlockController],
	providers: [BlockService],
})
export class BlockModule {}
