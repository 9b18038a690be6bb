import { sql } from "drizzle-orm";
import { boolean, index, integer, pgTable, uuid } from "drizzle-orm/pg-core";
import { idColumn, timeColumn } from "../database/columns";
import { requestEventType, requests } from "../request/request.table";
import { users } from "../user/user.table";

export const notifications = pgTable(
	"notifications",
	{
		id: idColumn(),
		userId: uuid()
			.notNull()
			.references(() => users.id),
		type: requestEventType().notNull(),
		recordId: uuid()
			.notNull()
			.references(() => requests.id),
		/** The amount at the time of the event. */
		amountCents: integer().notNull(),
		read: boolean().notNull().default(false),
		/** True until the mail job has decided whether to mail it. */
		isMailPending: boolean().notNull().default(true),
		createdAt: timeColumn().notNull(),
	},
	(table) => [
		index("notifications_user_index").on(
			table.userId,
			table.createdAt,
			table.id,
		),
		index("notifications_unread_index").on(table.userId).where(sql`not read`),
		index("notifications_mail_index")
			.on(table.createdAt)
			.where(sql`is_mail_pending`),
	],
);

export type NewNotification = typeof notifications.$inferInsert;
