import {
	Controller,
	Get,
	NotFoundException,
	Param,
	Query,
	Res,
} from "@nestjs/common";
import type { Response } from "express";
import { Public } from "../auth/auth.decorators";
import { IdParam } from "../validation/id-param.decorator";
import { LinkExpiredException } from "./media.exceptions";
import { IMAGE_WIDTHS, LARGEST_IMAGE_WIDTH } from "./media-limits";
import {
	getAudioFileName,
	getImageFileName,
	MediaStorage,
} from "./media-storage";
import { MediaUrlService } from "./media-url.service";
import { AudioQuery, ImageQuery } from "./models/media-query.dto";

/** Players and image views send no token, so the URL is the credential. */
@Controller("media")
export class MediaController {
	constructor(
		private readonly storage: MediaStorage,
		private readonly mediaUrls: MediaUrlService,
	) {}

	@Public()
	@Get("images/:id")
	getImage(
		@IdParam() id: string,
		@Query() { width = LARGEST_IMAGE_WIDTH }: ImageQuery,
		@Res() response: Response,
	): Promise<void> {
		const storedWidth =
			IMAGE_WIDTHS.find((stored) => stored >= width) ?? LARGEST_IMAGE_WIDTH;
		return this.sendFile(response, id, getImageFileName(storedWidth), {
			"Cache-Control": "private, max-age=31536000, immutable",
		});
	}

	/** Supports Range requests. */
	@Public()
	@Get("audio/:fileName")
	getAudio(
		@Param("fileName") fileName: string,
		@Query() { expires, signature }: AudioQuery,
		@Res() response: Response,
	): Promise<void> {
		if (!this.mediaUrls.verifyAudioUrl(fileName, expires, signature)) {
			throw new LinkExpiredException();
		}
		const [id, extension] = fileName.split(".");
		return this.sendFile(response, id, getAudioFileName(extension), {
			"Cache-Control": "private, max-age=21600",
			"Content-Type": extension === "mp3" ? "audio/mpeg" : "audio/mp4",
		});
	}

	private sendFile(
		response: Response,
		id: string,
		fileName: string,
		headers: Record<string, string>,
	) {
		const options = { root: this.storage.getDirectory(id), headers };
		return new Promise<void>((resolve, reject) => {
			response.sendFile(fileName, options, (error?: NodeJS.ErrnoException) => {
				// A player closes the connection whenever it seeks.
				if (
					!error ||
					error.code === "ECONNABORTED" ||
					error.syscall === "write"
				) {
					resolve();
				} else {
					reject(error.code === "ENOENT" ? new NotFoundException() : error);
				}
			});
		});
	}
}
