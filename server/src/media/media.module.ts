import { Module } from "@nestjs/common";
import { MulterModule } from "@nestjs/platform-express";
import { Settings } from "../settings/settings";
import { MediaController } from "./media.controller";
import { MediaService } from "./media.service";
import { MediaCleanupService } from "./media-cleanup.service";
import { MAXIMUM_AUDIO_BYTES } from "./media-limits";
import { getIncomingDirectory, MediaStorage } from "./media-storage";
import { MediaUrlService } from "./media-url.service";
import { UploadController } from "./upload.controller";
import { UploadService } from "./upload.service";
import { UploadScheduler } from "./upload-scheduler";

@Module({
	imports: [
		MulterModule.registerAsync({
			inject: [Settings],
			useFactory: (settings: Settings) => {
				const scheduler = new UploadScheduler();
				return {
					dest: getIncomingDirectory(settings),
					limits: {
						fileSize: MAXIMUM_AUDIO_BYTES,
						fields: 10,
						fieldSize: 1024,
					},
					streamHandler: scheduler.pipeRequest.bind(scheduler),
				};
			},
		}),
	],
	controllers: [MediaController, UploadController],
	providers: [
		MediaService,
		MediaCleanupService,
		MediaStorage,
		MediaUrlService,
		UploadService,
	],
	exports: [MediaService, MediaStorage, MediaUrlService, UploadService],
})
export class MediaModule {}
