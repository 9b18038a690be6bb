import { Injectable } from "@nestjs/common";
import { and, eq } from "drizzle-orm";
import type { Executor } from "../database/database";
import { FieldErrorsException } from "../exceptions/api-exception";
import { type Media, type MediaKind, media } from "./media.table";

@Injectable()
export class MediaService {
	/**
	 * The upload that a record is about to reference. It is locked, so that the
	 * cleanup job cannot delete it before the transaction commits.
	 *
	 * @throws FieldErrorsException on `audioId`, `coverId` or `photoId`.
	 */
	async getOwnUpload(
		transaction: Executor,
		{ id, userId, kind }: { id: string; userId: string; kind: MediaKind },
	): Promise<Media> {
		const [upload] = await transaction
			.select()
			.from(media)
			.where(
				and(eq(media.id, id), eq(media.userId, userId), eq(media.kind, kind)),
			)
			.for("key share");
		if (!upload) {
			throw new FieldErrorsException({ [`${kind}Id`]: "upload_not_found" });
		}
		return upload;
	}
}
