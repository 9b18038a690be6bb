import { type SQL, type SQLWrapper, sql } from "drizzle-orm";
import { isBlockedBetween } from "../block/block.queries";
import { requests } from "../request/request.table";
import { songs } from "./song.table";
import { owners } from "./song-owner";

/** The influencer can find the song and make an offer. Needs the `owners` join. */
export function isSongOffered(influencerId: SQLWrapper | string): SQL {
	return sql`(${songs.active} and ${songs.deletedAt} is null and ${owners.status} = 'active'
		and not ${isBlockedBetween(songs.ownerId, influencerId)})`;
}

/** A request that is open or paid keeps a hidden song readable. */
export function isSongReadableBy(influencerId: SQLWrapper | string): SQL {
	return sql`(${isSongOffered(influencerId)} or (${songs.deletedAt} is null and exists (
		select from ${requests} shared
		where shared.influencer_id = ${influencerId} and shared.song_id = ${songs.id}
			and (shared.is_open or shared.status = 'paid')
	)))`;
}
