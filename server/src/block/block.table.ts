import { index, pgTable, primaryKey, uuid } from "drizzle-orm/pg-core";
import { timeColumn } from "../database/columns";
import { users } from "../user/user.table";

export const blocks = pgTable(
	"blocks",
	{
		blockerId: uuid()
			.notNull()
			.references(() => users.id),
		blockedId: uuid()
			.notNull()
			.references(() => users.id),
		createdAt: timeColumn().notNull(),
	},
	(table) => [
		primaryKey({ columns: [table.blockerId, table.blockedId] }),
		index("blocks_list_index").on(
			table.blockerId,
			table.createdAt,
			table.blockedId,
		),
		index("blocks_blocked_index").on(table.blockedId),
	],
);
