import { index, pgTable, text, uuid } from "drizzle-orm/pg-core";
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
		/** The refresh token that was last issued. */
		tokenHash: text().notNull(),
		/** Its predecessor, valid until `tokenHash` is used. */
		previousTokenHash: text(),
		createdAt: timeColumn().notNull(),
		refreshedAt: timeColumn().notNull(),
	},
	(table) => [index("sessions_user_index").on(table.userId)],
);
