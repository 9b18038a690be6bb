import { and, type SQL, sql } from "drizzle-orm";
import type { Database } from "../database/database";
import { containsTerms, matchesIndexedTerms } from "../search/search-condition";
import {
	IS_AFTER_CURSOR,
	ROW_LIMIT,
	selectSongs,
	VIEWER_ID,
} from "./song.queries";
import { IS_LISTED, songs } from "./song.table";
import { isSongOffered } from "./song-visibility";

const IS_IN_RANGE = and(IS_LISTED, IS_AFTER_CURSOR);

function selectCandidates(database: Database, candidates: SQL) {
	return selectSongs(database)
		.innerJoin(sql`(${candidates}) candidate`, sql`candidate.id = ${songs.id}`)
		.where(isSongOffered(VIEWER_ID))
		.orderBy(sql`candidate.created_at desc, candidate.id desc`)
		.limit(ROW_LIMIT);
}

/** Scans as many of the newest songs as the placeholder `windowSize` says. */
export function selectRecentMatches(database: Database, condition?: SQL) {
	return selectCandidates(
		database,
		sql`
			select id, created_at from (
				select id, created_at, search_text from ${songs}
				where ${and(IS_IN_RANGE, condition)}
				order by created_at desc, id desc limit ${sql.placeholder("windowSize")}
			) recent where ${containsTerms(sql`recent.search_text`)}`,
	);
}

export function selectIndexedMatches(
	database: Database,
	terms: string[],
	condition?: SQL,
) {
	const isMatch = matchesIndexedTerms(songs.searchText, terms);
	// Materialized, so that the planner cannot scan newest first again.
	return selectCandidates(
		database,
		sql`
			with matches as materialized (
				select id, created_at from ${songs}
				where ${and(IS_IN_RANGE, condition, isMatch)}
			) select * from matches order by created_at desc, id desc`,
	);
}
