import { Injectable } from "@nestjs/common";
import { sql } from "drizzle-orm";
import { Clock } from "../clock/clock";
import { addMilliseconds, DAY_MS } from "../clock/durations";
import { Database } from "../database/database";
import { JobTask } from "../job/job-task.decorator";
import { songs } from "../song/song.table";
import { users } from "../user/user.table";
import { DELETE_MEDIA_FILES, deleteMedia } from "./delete-media";
import { media } from "./media.table";
import { MediaStorage } from "./media-storage";

@Injectable()
export class MediaCleanupService {
	constructor(
		private readonly database: Database,
		private readonly clock: Clock,
		private readonly storage: MediaStorage,
	) {}

	@JobTask("delete_unused_uploads", { cron: "40 * * * *" })
	async deleteUnusedUploads(): Promise<void> {
		const cutoff = addMilliseconds(this.clock.now(), -DAY_MS);
		const isUnused = sql`${media.createdAt} < ${cutoff}
			and not exists (select from ${songs} where ${songs.audioId} = ${media.id})
			and not exists (select from ${songs} where ${songs.coverId} = ${media.id})
			and not exists (select from ${users} where ${users.photoId} = ${media.id})`;
		// At this level, a reference that commits during the delete makes it fail,
		// where it would otherwise be set to null.
		await this.database.transaction(
			(transaction) => deleteMedia(transaction, isUnused),
			{
				isolationLevel: "repeatable read",
			},
		);
		await this.storage.deleteIncomingFiles(cutoff);
	}

	@JobTask(DELETE_MEDIA_FILES)
	async deleteMediaFiles({ ids }: { ids: string[] }): Promise<void> {
		for (const id of ids) {
			await this.storage.deleteFiles(id);
		}
	}
}
