import { pgTable, text, uuid } from "drizzle-orm/pg-core";
import { idColumn, timeColumn } from "../database/columns";
import { requests } from "../request/request.table";
import { platform } from "../user/user.table";

/** A copy of the deal at acceptance. Only account deletion changes it. */
export const licenses = pgTable("licenses", {
	/** Random, and the only credential of the public page. */
	id: idColumn(),
	requestId: uuid()
		.notNull()
		.unique()
		.references(() => requests.id),
	songTitle: text().notNull(),
	songArtist: text().notNull(),
	ownerName: text().notNull(),
	influencerName: text().notNull(),
	/** Empty means any platform. */
	platforms: platform().array().notNull(),
	terms: text().array().notNull(),
	issuedAt: timeColumn().notNull(),
});

export type License = typeof licenses.$inferSelect;
