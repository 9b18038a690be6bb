import { sql } from "drizzle-orm";
import {
	check,
	index,
	integer,
	pgTable,
	primaryKey,
	text,
	uniqueIndex,
	uuid,
} from "drizzle-orm/pg-core";
import { idColumn, timeColumn } from "../database/columns";
import { users } from "../user/user.table";

export const conversations = pgTable(
	"conversations",
	{
		id: idColumn(),
		ownerId: uuid()
			.notNull()
			.references(() => users.id),
		influencerId: uuid()
			.notNull()
			.references(() => users.id),
		/** Taken under this row's lock, so sequences commit in order, without gaps. */
		lastSequence: integer().notNull().default(0),
		createdAt: timeColumn().notNull(),
	},
	(table) => [
		uniqueIndex("conversations_pair_index").on(
			table.ownerId,
			table.influencerId,
		),
	],
);

const conversationIdColumn = () =>
	uuid()
		.notNull()
		.references(() => conversations.id, { onDelete: "cascade" });

/** One user's side of a conversation. */
export const conversationMembers = pgTable(
	"conversation_members",
	{
		conversationId: conversationIdColumn(),
		userId: uuid().notNull(),
		/** The other user. */
		participantId: uuid().notNull(),
		/** Null until the first message, which keeps the row out of the list. */
		lastMessageAt: timeColumn(),
		deliveredSequence: integer().notNull().default(0),
		readSequence: integer().notNull().default(0),
		unreadCount: integer().notNull().default(0),
	},
	(table) => [
		primaryKey({ columns: [table.conversationId, table.userId] }),
		index("conversation_members_list_index").on(
			table.userId,
			table.lastMessageAt,
			table.conversationId,
		),
		// For a search by name, which finds the participant first.
		index("conversation_members_participant_index").on(
			table.userId,
			table.participantId,
		),
		index("conversation_members_unread_index")
			.on(table.userId, table.unreadCount)
			.where(sql`${table.unreadCount} > 0`),
		check("conversation_members_unread_check", sql`${table.unreadCount} >= 0`),
	],
);

export const messages = pgTable(
	"messages",
	{
		id: uuid().notNull().defaultRandom(),
		conversationId: conversationIdColumn(),
		sequence: integer().notNull(),
		senderId: uuid().notNull(),
		recipientId: uuid().notNull(),
		clientId: text().notNull(),
		text: text().notNull(),
		/** Every word follows a space, so that LIKE can match the start of a word. */
		searchText: text()
			.notNull()
			.generatedAlwaysAs(
				sql`' ' || translate(to_search_text("text"), chr(10), ' ')`,
			),
		sentAt: timeColumn().notNull(),
	},
	(table) => [
		primaryKey({ columns: [table.conversationId, table.sequence] }),
		uniqueIndex("messages_client_id_index").on(table.senderId, table.clientId),
		// With the users in the index, a search reads only the searcher's messages.
		// Every search also reads the whole pending list, so that is kept short.
		index("messages_search_index")
			.using(
				"gin",
				sql`(array[${table.senderId}, ${table.recipientId}])`,
				table.searchText.op("gin_trgm_ops"),
				sql`to_search_symbols(${table.searchText})`,
			)
			.with({ gin_pending_list_limit: 256 }),
	],
);
