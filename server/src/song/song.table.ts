import { sql } from "drizzle-orm";
import {
	boolean,
	check,
	index,
	integer,
	jsonb,
	pgEnum,
	pgTable,
	text,
	uniqueIndex,
	uuid,
} from "drizzle-orm/pg-core";
import { idColumn, timeColumn } from "../database/columns";
import { media } from "../media/media.table";
import { users } from "../user/user.table";
import type { ContentRequirementsResponse } from "./models/content-requirements.response";

export const GENRES = [
	"pop",
	"hip_hop",
	"rnb",
	"electronic",
	"rock",
	"indie",
	"latin",
	"afrobeats",
	"country",
	"jazz",
	"classical",
	"other",
] as const;
export type Genre = (typeof GENRES)[number];
export const genre = pgEnum("genre", GENRES);

export const SONG_AUDIO_INDEX = "songs_audio_index";

/** The predicate of the Browse indexes, which a query must repeat to use them. */
export const IS_LISTED = sql`(songs.active and songs.deleted_at is null and songs.budget_cents > songs.committed_cents + songs.paid_cents)`;

export const songs = pgTable(
	"songs",
	{
		id: idColumn(),
		ownerId: uuid()
			.notNull()
			.references(() => users.id),
		title: text().notNull(),
		artist: text().notNull(),
		genre: genre().notNull(),
		searchText: text()
			.notNull()
			.generatedAlwaysAs(sql`to_search_text(' ' || title || ' ' || artist)`),
		// Null only on a deleted song whose media has been erased.
		audioId: uuid().references(() => media.id, { onDelete: "set null" }),
		audioExtension: text().notNull(),
		durationSec: integer().notNull(),
		coverId: uuid().references(() => media.id, { onDelete: "set null" }),
		coverBlurhash: text(),
		coverColors: text().array().notNull().default([]),
		contentRequirements: jsonb().$type<ContentRequirementsResponse>().notNull(),
		currency: text().notNull(),
		budgetCents: integer().notNull(),
		// The transition path keeps these four equal to sums over the requests.
		committedCents: integer().notNull().default(0),
		paidCents: integer().notNull().default(0),
		openOfferCount: integer().notNull().default(0),
		openDealCount: integer().notNull().default(0),
		active: boolean().notNull(),
		createdAt: timeColumn().notNull(),
		deletedAt: timeColumn(),
	},
	(table) => [
		check("songs_totals_check", sql`committed_cents >= 0 and paid_cents >= 0`),
		check(
			"songs_budget_check",
			sql`paid_cents + committed_cents <= budget_cents`,
		),
		check(
			"songs_audio_check",
			sql`audio_id is not null or deleted_at is not null`,
		),
		uniqueIndex(SONG_AUDIO_INDEX).on(table.audioId),
		index("songs_cover_index").on(table.coverId),
		index("songs_owner_index").on(table.ownerId, table.createdAt, table.id),
		index("songs_browse_index").on(table.createdAt, table.id).where(IS_LISTED),
		index("songs_browse_genre_index")
			.on(table.genre, table.createdAt, table.id)
			.where(IS_LISTED),
		// Every search reads the whole pending list, so that is kept short.
		index("songs_search_index")
			.using(
				"gin",
				table.searchText.op("gin_trgm_ops"),
				sql`to_search_symbols(${table.searchText})`,
			)
			.with({ gin_pending_list_limit: 256 })
			.where(IS_LISTED),
	],
);

export type SongRow = typeof songs.$inferSelect;

export function getRemainingCents(
	song: Pick<SongRow, "budgetCents" | "committedCents" | "paidCents">,
): number {
	return song.budgetCents - song.committedCents - song.paidCents;
}
