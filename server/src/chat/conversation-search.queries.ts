import { and, desc, eq, max, sql } from "drizzle-orm";
import { unionAll } from "drizzle-orm/pg-core";
import type { Database } from "../database/database";
import {
	containsTerms,
	findSearchIndex,
	matchesIndexedTerms,
} from "../search/search-condition";
import { users } from "../user/user.table";
import { conversationMembers, conversations, messages } from "./chat.table";
import {
	isListedAfterCursor,
	NEWEST_FIRST,
	selectConversations,
} from "./conversation.queries";

export const SCANNED_CONVERSATION_COUNT = 50;
/** The newest messages of each scanned conversation. */
export const SCANNED_MESSAGE_COUNT = 200;

export type SearchParameters = {
	userId: string;
	searchTerms: string[];
	cursorTime: string;
	cursorId: string;
	rowLimit: number;
};

/** `sequence` is that of the newest matching message; null if only the name matches. */
export type Hit = { id: string; sequence: number | null };

/** Repeats the expression of users_name_search_index. */
const SEARCH_NAME = sql`to_search_text(' ' || ${users.fullName})`;
const CONVERSATION_IDS = sql`${sql.placeholder("conversationIds")}::uuid[]`;

export function selectScannedConversations(database: Database) {
	const scannedCount = sql.raw(String(SCANNED_MESSAGE_COUNT));
	const newestMatch = sql<number | null>`(
		select ${messages.sequence} from ${messages}
		where ${messages.conversationId} = ${conversations.id}
			and ${messages.sequence} > ${conversations.lastSequence} - ${scannedCount}
			and ${containsTerms(messages.searchText)}
		order by ${messages.sequence} desc limit 1
	)`;
	return database
		.select({
			id: conversationMembers.conversationId,
			lastMessageAt: conversationMembers.lastMessageAt,
			lastSequence: conversations.lastSequence,
			isNameMatch: sql<boolean>`${containsTerms(SEARCH_NAME)}`,
			sequence: newestMatch,
		})
		.from(conversationMembers)
		.innerJoin(
			conversations,
			eq(conversations.id, conversationMembers.conversationId),
		)
		.innerJoin(users, eq(users.id, conversationMembers.participantId))
		.where(isListedAfterCursor)
		.orderBy(...NEWEST_FIRST)
		.limit(SCANNED_CONVERSATION_COUNT);
}

// Names and messages are searched apart: joining them makes the planner, which
// expects few matches, compare every conversation with every match.
export function findIndexedHits(
	database: Database,
	parameters: SearchParameters,
): Promise<Hit[]> {
	const { userId, searchTerms, rowLimit } = parameters;
	const { conversationId, lastMessageAt } = conversationMembers;
	const matches = database
		.select({
			conversationId: messages.conversationId,
			sequence: max(messages.sequence).as("match_sequence"),
		})
		.from(messages)
		.where(
			and(
				sql`array[${messages.senderId}, ${messages.recipientId}] @> array[${userId}::uuid]`,
				matchesIndexedTerms(messages.searchText, searchTerms),
			),
		)
		.groupBy(messages.conversationId)
		.as("matches");
	const messageHits = database
		.select({ conversationId, lastMessageAt, sequence: matches.sequence })
		.from(matches)
		.innerJoin(conversationMembers, eq(conversationId, matches.conversationId))
		.where(isListedAfterCursor);
	const nameHits = database
		.select({
			conversationId,
			lastMessageAt,
			sequence: sql<number | null>`null::integer`.as("match_sequence"),
		})
		.from(conversationMembers)
		.innerJoin(users, eq(users.id, conversationMembers.participantId))
		.where(
			and(isListedAfterCursor, matchesIndexedTerms(SEARCH_NAME, searchTerms)),
		)
		.orderBy(...NEWEST_FIRST)
		.limit(rowLimit);
	const hits = unionAll(nameHits, messageHits).as("hits");
	return database
		.select({
			id: hits.conversationId,
			sequence: sql<number | null>`max(${hits.sequence})`,
		})
		.from(hits)
		.groupBy(hits.conversationId, hits.lastMessageAt)
		.orderBy(desc(hits.lastMessageAt), desc(hits.conversationId))
		.limit(rowLimit)
		.execute(parameters);
}

/** Takes the placeholders `userId` and `conversationIds`. */
export function selectHitConversations(database: Database) {
	return selectConversations(
		database,
		and(
			eq(conversationMembers.userId, sql.placeholder("userId")),
			sql`${conversationMembers.conversationId} = any(${CONVERSATION_IDS})`,
		),
	);
}

/** Takes the placeholders `searchTerms`, `conversationIds` and `sequences`. */
export function selectHitMessages(database: Database) {
	return database
		.select({
			conversationId: messages.conversationId,
			sequence: messages.sequence,
			text: messages.text,
			sentAt: messages.sentAt,
			matchIndex: findSearchIndex(messages.searchText),
		})
		.from(messages)
		.where(
			sql`(${messages.conversationId}, ${messages.sequence}) in (
				select * from unnest(${CONVERSATION_IDS}, ${sql.placeholder("sequences")}::integer[])
			)`,
		);
}
