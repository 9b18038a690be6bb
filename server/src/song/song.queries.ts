import { and, desc, eq, type SQL, sql } from "drizzle-orm";
import type { Database } from "../database/database";
import { requests } from "../request/request.table";
import { IS_LISTED, songs } from "./song.table";
import { OWNER_FIELDS, owners, ownerTotals } from "./song-owner";
import { isSongOffered } from "./song-visibility";

export const VIEWER_ID = sql.placeholder("viewerId");
export const ROW_LIMIT = sql.placeholder("rowLimit");
export const IS_AFTER_CURSOR = sql`(${songs.createdAt}, ${songs.id}) < (${sql.placeholder("cursorTime")}, ${sql.placeholder("cursorId")})`;
export const HAS_GENRE = eq(songs.genre, sql.placeholder("genre"));
export const IS_BROWSABLE = and(IS_LISTED, isSongOffered(VIEWER_ID));

export function selectSongs(database: Database) {
	return database
		.select({
			song: songs,
			...OWNER_FIELDS,
			openRequestId: sql<string | null>`(
				select ${requests.id} from ${requests}
				where ${requests.songId} = ${songs.id}
					and ${requests.influencerId} = ${VIEWER_ID} and ${requests.isOpen}
			)`,
		})
		.from(songs)
		.innerJoin(owners, eq(owners.id, songs.ownerId))
		.leftJoin(ownerTotals, eq(ownerTotals.userId, songs.ownerId));
}

export function selectSongPage(database: Database, condition: SQL | undefined) {
	return selectSongs(database)
		.where(and(condition, IS_AFTER_CURSOR))
		.orderBy(desc(songs.createdAt), desc(songs.id))
		.limit(ROW_LIMIT);
}
