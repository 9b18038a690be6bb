import {
	index,
	integer,
	pgEnum,
	pgTable,
	text,
	uuid,
} from "drizzle-orm/pg-core";
import { idColumn, timeColumn } from "../database/columns";

export const mediaKind = pgEnum("media_kind", ["audio", "cover", "photo"]);
export type MediaKind = (typeof mediaKind.enumValues)[number];

/** A row never changes, so a record that uses it may copy its columns. */
export const media = pgTable(
	"media",
	{
		id: idColumn(),
		// No foreign key: `users` references this table, and keeps deleted users.
		userId: uuid().notNull(),
		kind: mediaKind().notNull(),
		extension: text({ enum: ["mp3", "m4a", "webp"] }).notNull(),
		durationSec: integer(),
		blurhash: text(),
		colors: text().array().notNull().default([]),
		createdAt: timeColumn().notNull(),
	},
	(table) => [index("media_user_index").on(table.userId)],
);

export type Media = typeof media.$inferSelect;
