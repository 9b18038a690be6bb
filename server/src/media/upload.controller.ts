import { rm } from "node:fs/promises";
import { Controller, Post, UploadedFile, UploadedFiles } from "@nestjs/common";
import {
	FileFieldsInterceptor,
	FileInterceptor,
} from "@nestjs/platform-express";
import { ApiBody } from "@nestjs/swagger";
import {
	type AuthenticatedUser,
	CurrentUser,
	Roles,
} from "../auth/auth.decorators";
import { FieldErrorsException } from "../exceptions/api-exception";
import { RateLimit } from "../rate-limit/rate-limit.guard";
import { MediaUrlService } from "./media-url.service";
import { PhotoDto, SongMediaDto } from "./models/upload.dto";
import { PhotoResponse, SongMediaResponse } from "./models/upload.response";
import { ReceiveFiles } from "./receive-files.decorator";
import { UploadService } from "./upload.service";

type IncomingFile = Express.Multer.File;

@Controller()
export class UploadController {
	constructor(
		private readonly uploadService: UploadService,
		private readonly mediaUrls: MediaUrlService,
	) {}

	@Roles("owner")
	@RateLimit("upload")
	@Post("songs/media")
	@ReceiveFiles(
		FileFieldsInterceptor([
			{ name: "audio", maxCount: 1 },
			{ name: "cover", maxCount: 1 },
		]),
	)
	@ApiBody({ type: SongMediaDto })
	async uploadSongMedia(
		@CurrentUser() user: AuthenticatedUser,
		@UploadedFiles() files?: { audio?: IncomingFile[]; cover?: IncomingFile[] },
	): Promise<SongMediaResponse> {
		const audioPath = files?.audio?.[0].path;
		const coverPath = files?.cover?.[0].path;
		if (!audioPath && !coverPath) {
			throw new FieldErrorsException({ audio: "required" });
		}
		try {
			const cover = coverPath
				? await this.uploadService.storeImage(user.id, "cover", coverPath)
				: null;
			const audio = audioPath
				? await this.uploadService.storeAudio(user.id, audioPath)
				: null;
			return {
				audioId: audio?.id ?? null,
				audioUrl: audio && this.mediaUrls.getAudioUrl(audio),
				durationSec: audio?.durationSec ?? null,
				coverId: cover?.id ?? null,
				coverUrl: cover && this.mediaUrls.getImageUrl(cover.id),
			};
		} finally {
			await deleteIncomingFile(audioPath);
			await deleteIncomingFile(coverPath);
		}
	}

	/** The photo shows once `PATCH /users/me` names its `photoId`. */
	@RateLimit("upload")
	@Post("users/me/photo")
	@ReceiveFiles(FileInterceptor("photo"))
	@ApiBody({ type: PhotoDto })
	async uploadPhoto(
		@CurrentUser() user: AuthenticatedUser,
		@UploadedFile() file?: IncomingFile,
	): Promise<PhotoResponse> {
		if (!file) {
			throw new FieldErrorsException({ photo: "required" });
		}
		try {
			const { id } = await this.uploadService.storeImage(
				user.id,
				"photo",
				file.path,
			);
			return { photoId: id, photoUrl: this.mediaUrls.getImageUrl(id) };
		} finally {
			await deleteIncomingFile(file.path);
		}
	}
}

async function deleteIncomingFile(filePath?: string): Promise<void> {
	if (filePath) {
		await rm(filePath, { force: true });
	}
}
