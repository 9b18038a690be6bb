import { Module } from "@nestjs/common";
import { MediaService } from "./media.service";
import { MediaUrlService } from "./media-url.service";

@Module({
	providers: [MediaService, MediaUrlService],
	exports: [MediaService, MediaUrlService],
})
export class MediaModule {}
