import { Injectable } from "@nestjs/common";
import { eq } from "drizzle-orm";
import { Clock } from "../clock/clock";
import { Database } from "../database/database";
import { lockUsers } from "../user-lock/lock-users";
import { encodeImage } from "./encode-image";
import { type Media, media } from "./media.table";
import {
	getAudioFileName,
	getImageFileName,
	MediaStorage,
} from "./media-storage";
import { readAudio } from "./read-audio";

type NewMedia = Omit<typeof media.$inferInsert, "createdAt">;

@Injectable()
export class UploadService {
	constructor(
		private readonly database: Database,
		private readonly clock: Clock,
		private readonly storage: MediaStorage,
	) {}

	/** Moves `filePath`, which must lie on the media directory's volume. */
	async storeAudio(userId: string, filePath: string): Promise<Media> {
		const audio = await readAudio(filePath);
		return this.storeMedia({ userId, kind: "audio", ...audio }, (id) =>
			this.storage.moveFile(id, getAudioFileName(audio.extension), filePath),
		);
	}

	async storeImage(
		userId: string,
		kind: "cover" | "photo",
		filePath: string,
	): Promise<Media> {
		const { variants, blurhash, colors } = await encodeImage(filePath, kind);
		const values: NewMedia = {
			userId,
			kind,
			extension: "webp",
			blurhash,
			colors,
		};
		return this.storeMedia(values, async (id) => {
			for (const { width, content } of variants) {
				await this.storage.writeFile(id, getImageFileName(width), content);
			}
		});
	}

	/** The row comes first, so that the cleanup job finds a crash's files. */
	private async storeMedia(
		values: NewMedia,
		writeFiles: (id: string) => Promise<void>,
	) {
		const [row] = await this.database.transaction(async (transaction) => {
			await lockUsers(transaction, [values.userId]);
			return transaction
				.insert(media)
				.values({ ...values, createdAt: this.clock.now() })
				.returning();
		});
		try {
			await writeFiles(row.id);
		} catch (error) {
			await this.storage.deleteFiles(row.id);
			await this.database.delete(media).where(eq(media.id, row.id));
			throw error;
		}
		return row;
	}
}
