import { and, eq, isNull, type SQL } from "drizzle-orm";
import type { Transaction } from "../database/database";
import { RecordNotFoundException } from "../exceptions/api-exception";
import { type SongRow, songs } from "./song.table";

export async function lockSong(
	transaction: Transaction,
	condition: SQL | undefined,
): Promise<SongRow | undefined> {
	const [song] = await transaction
		.select()
		.from(songs)
		.where(and(condition, isNull(songs.deletedAt)))
		.for("no key update");
	return song;
}

export async function lockOwnSong(
	transaction: Transaction,
	ownerId: string,
	songId: string,
): Promise<SongRow> {
	const song = await lockSong(
		transaction,
		and(eq(songs.id, songId), eq(songs.ownerId, ownerId)),
	);
	if (!song) throw new RecordNotFoundException("song", songId);
	return song;
}
