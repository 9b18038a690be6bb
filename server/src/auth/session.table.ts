import {
	index,
	integer,
	pgTable,
	primaryKey,
	text,
	uuid,
} from "drizzle-orm/pg-core";
import { idColumn, timeColumn } from "../database/columns";
import { users } from "../user/user.table";

/** A session is live for as long as its row exists. */
export const sessions = pgTable(
	"sessions",
	{
		id: idColumn(),
		userId: uuid()
			.notNull()
			.references(() => users.id),
		/** The refresh token that was last exchanged. */
		previousTokenHash: text(),
		createdAt: timeColumn().notNull(),
		refreshedAt: timeColumn().notNull(),
	},
	(table) => [index("sessions_user_index").on(table.userId)],
);

export const refreshTokens = pgTable(
	"refresh_tokens",
	{
		tokenHash: text().primaryKey(),
		sessionId: uuid()
			.notNull()
			.references(() => sessions.id, { onDelete: "cascade" }),
		/** The token that was exchanged for this one. */
		parentHash: text(),
		createdAt: timeColumn().notNull(),
	},
	(table) => [index("refresh_tokens_session_index").on(table.sessionId)],
);

export const resetCodes = pgTable(
	"reset_codes",
	{
		userId: uuid()
			.notNull()
			.references(() => users.id),
		codeHash: text().notNull(),
		/** Null for a long code, whose attempts are not counted. */
		attemptCount: integer(),
		expiresAt: timeColumn().notNull(),
	},
	(table) => [primaryKey({ columns: [table.userId, table.codeHash] })],
);
