import type { SQL } from "drizzle-orm";
import type { Transaction } from "../database/database";
import { enqueueJob } from "../job/enqueue-job";
import { media } from "./media.table";

export const DELETE_MEDIA_FILES = "delete_media_files";

/** Deletes the matching rows. A job deletes their files once that commits. */
export async function deleteMedia(
	transaction: Transaction,
	condition: SQL,
): Promise<void> {
	const rows = await transaction
		.delete(media)
		.where(condition)
		.returning({ id: media.id });
	if (rows.length > 0) {
		await enqueueJob(transaction, DELETE_MEDIA_FILES, {
			ids: rows.map(({ id }) => id),
		});
	}
}
