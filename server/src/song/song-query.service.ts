import { Injectable } from "@nestjs/common";
import { and, eq, isNull, type SQL, sql } from "drizzle-orm";
import { Database } from "../database/database";
import { RecordNotFoundException } from "../exceptions/api-exception";
import { MediaUrlService } from "../media/media-url.service";
import { getNewestFirstBound } from "../pagination/cursor";
import type { PageQuery } from "../pagination/models/page-query.dto";
import { type Page, toPage } from "../pagination/page";
import { getSearchTerms } from "../search/search-condition";
import type { BrowseSongsQuery } from "./models/song.dto";
import type { SongResponse } from "./models/song.response";
import {
	HAS_GENRE,
	IS_BROWSABLE,
	selectSongPage,
	selectSongs,
	VIEWER_ID,
} from "./song.queries";
import { songs } from "./song.table";
import { type SongRecord, toSongResponse } from "./song-mapping";
import {
	selectIndexedMatches,
	selectRecentMatches,
} from "./song-search.queries";
import { isSongReadableBy } from "./song-visibility";

/** The number of newest songs that a search scans before it uses the index. */
export const SEARCH_WINDOW_SIZE = 5000;
const WIDE_WINDOW_SIZE = 30_000;

type Viewer = { id: string; role: string };

const IS_OWN = and(eq(songs.ownerId, VIEWER_ID), isNull(songs.deletedAt));

function prepareQueries(database: Database) {
	const preparePage = (name: string, condition: SQL | undefined) =>
		selectSongPage(database, condition).prepare(name);
	const prepareDetail = (name: string, condition: SQL | undefined) =>
		selectSongs(database)
			.where(and(eq(songs.id, sql.placeholder("songId")), condition))
			.prepare(name);
	return {
		ownPage: preparePage("own_songs", IS_OWN),
		browsePage: preparePage("browse_songs", IS_BROWSABLE),
		genrePage: preparePage(
			"browse_songs_by_genre",
			and(IS_BROWSABLE, HAS_GENRE),
		),
		recentMatches: selectRecentMatches(database).prepare("recent_song_matches"),
		recentGenreMatches: selectRecentMatches(database, HAS_GENRE).prepare(
			"recent_song_matches_by_genre",
		),
		ownDetail: prepareDetail("own_song", IS_OWN),
		sharedDetail: prepareDetail("shared_song", isSongReadableBy(VIEWER_ID)),
	};
}

function getPageParameters(viewer: Viewer, query: BrowseSongsQuery) {
	return {
		...getNewestFirstBound(query.cursor),
		viewerId: viewer.id,
		genre: query.genre,
		rowLimit: query.limit + 1,
	};
}

@Injectable()
export class SongQueryService {
	private readonly queries: ReturnType<typeof prepareQueries>;

	constructor(
		private readonly database: Database,
		private readonly mediaUrls: MediaUrlService,
	) {
		this.queries = prepareQueries(database);
	}

	async getSong(viewer: Viewer, songId: string): Promise<SongResponse> {
		const { ownDetail, sharedDetail } = this.queries;
		const query = viewer.role === "influencer" ? sharedDetail : ownDetail;
		const [record] = await query.execute({ viewerId: viewer.id, songId });
		if (!record) throw new RecordNotFoundException("song", songId);
		return toSongResponse(record, viewer.id, this.mediaUrls);
	}

	async listOwnSongs(
		owner: Viewer,
		query: PageQuery,
	): Promise<Page<SongResponse>> {
		const records = await this.queries.ownPage.execute(
			getPageParameters(owner, query),
		);
		return this.toSongPage(records, owner, query.limit);
	}

	async browseSongs(
		viewer: Viewer,
		query: BrowseSongsQuery,
	): Promise<Page<SongResponse>> {
		const { browsePage, genrePage } = this.queries;
		const parameters = getPageParameters(viewer, query);
		const records = query.search
			? await this.searchSongs(query.search, parameters)
			: await (query.genre ? genrePage : browsePage).execute(parameters);
		return this.toSongPage(records, viewer, query.limit);
	}

	/**
	 * Scanning newest first is slow for a term that only old songs have, and the
	 * trigram index is slow for a common one. So a bounded scan runs first, and
	 * the index takes over when that does not fill the page.
	 */
	private async searchSongs(
		search: string,
		pageParameters: ReturnType<typeof getPageParameters>,
	): Promise<SongRecord[]> {
		const searchTerms = getSearchTerms(search);
		const parameters = { ...pageParameters, searchTerms };
		const genreCondition = parameters.genre && HAS_GENRE;
		const { recentMatches, recentGenreMatches } = this.queries;
		const scanQuery = genreCondition ? recentGenreMatches : recentMatches;
		const { rowLimit } = parameters;
		let records = await scanQuery.execute({
			...parameters,
			windowSize: SEARCH_WINDOW_SIZE,
		});
		// At this density the wide window should hold two pages, and the index
		// would read thousands of matches.
		const expectedCount =
			(records.length * WIDE_WINDOW_SIZE) / SEARCH_WINDOW_SIZE;
		if (records.length < rowLimit && expectedCount >= 2 * rowLimit) {
			records = await scanQuery.execute({
				...parameters,
				windowSize: WIDE_WINDOW_SIZE,
			});
		}
		return records.length === rowLimit
			? records
			: selectIndexedMatches(
					this.database,
					searchTerms,
					genreCondition,
				).execute(parameters);
	}

	private toSongPage(records: SongRecord[], viewer: Viewer, limit: number) {
		return toPage(
			records,
			limit,
			({ song }) => [song.createdAt, song.id],
			(record) => toSongResponse(record, viewer.id, this.mediaUrls),
		);
	}
}
