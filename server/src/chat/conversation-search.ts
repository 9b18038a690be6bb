import {
	and,
	eq,
	inArray,
	isNotNull,
	max,
	or,
	type SQL,
	sql,
} from "drizzle-orm";
import type { Database } from "../database/database";
import { findSearchIndex, matchesSearch } from "../search/search-condition";
import { users } from "../user/user.table";
import { conversationMembers, conversations, messages } from "./chat.table";
import {
	type ConversationRow,
	isListedAfterCursor,
	NEWEST_FIRST,
	selectConversations,
} from "./conversation.queries";
import { getExcerpt } from "./excerpt";
import type { MessageMatchResponse } from "./models/conversation.response";

export const SCANNED_CONVERSATION_COUNT = 50;
const SCANNED_MESSAGE_COUNT = 5000;

type ListRange = {
	userId: string;
	cursorTime: string;
	cursorId: string;
	rowLimit: number;
};

/** `sequence` is that of the newest matching message; null if only the name matches. */
type Hit = { id: string; sequence: number | null };

/**
 * The index is slow for a term that most messages hold, and a scan is slow for
 * a rare one. So the newest conversations are scanned, which fills the page for
 * a common term, and the index covers the rest. No query here is prepared,
 * because the best plan depends on the term.
 */
export async function searchConversations(
	database: Database,
	search: string,
	range: ListRange,
): Promise<(ConversationRow & { match?: MessageMatchResponse })[]> {
	const recent = await scanRecent(database, search, range);
	const scanned = recent.filter((row) => row.isScanned);
	const hits: Hit[] = scanned
		.filter((row) => row.isNameMatch || row.sequence !== null)
		.slice(0, range.rowLimit);
	const hasUnscanned =
		scanned.length < recent.length ||
		recent.length === SCANNED_CONVERSATION_COUNT;
	if (hasUnscanned && hits.length < range.rowLimit) {
		const last = scanned.at(-1);
		const indexedHits = await searchIndex(database, search, {
			userId: range.userId,
			cursorTime: last?.lastMessageAt?.toISOString() ?? range.cursorTime,
			cursorId: last?.id ?? range.cursorId,
			rowLimit: range.rowLimit - hits.length,
		});
		hits.push(...indexedHits);
	}
	return hits.length > 0 ? loadHits(database, search, range.userId, hits) : [];
}

function matchesName(search: string): SQL {
	return matchesSearch(sql`to_search_text(' ' || ${users.fullName})`, search);
}

function scanRecent(database: Database, search: string, range: ListRange) {
	const isScanned = sql<boolean>`sum(${conversations.lastSequence})
		over (order by ${sql.join(NEWEST_FIRST, sql`, `)} rows unbounded preceding)
		<= ${SCANNED_MESSAGE_COUNT}`;
	// "is true" hides the condition from the GIN index, leaving the primary key.
	const newestMatch = sql`(
		select ${messages.sequence} from ${messages}
		where ${messages.conversationId} = ${conversations.id}
			and ${matchesSearch(messages.searchText, search)} is true
		order by ${messages.sequence} desc limit 1
	)`;
	return database
		.select({
			id: conversationMembers.conversationId,
			lastMessageAt: conversationMembers.lastMessageAt,
			isScanned,
			isNameMatch: sql<boolean>`${matchesName(search)}`,
			sequence: sql<
				number | null
			>`case when ${isScanned} then ${newestMatch} end`,
		})
		.from(conversationMembers)
		.innerJoin(
			conversations,
			eq(conversations.id, conversationMembers.conversationId),
		)
		.innerJoin(users, eq(users.id, conversationMembers.participantId))
		.where(isListedAfterCursor)
		.orderBy(...NEWEST_FIRST)
		.limit(SCANNED_CONVERSATION_COUNT)
		.execute(range);
}

function searchIndex(
	database: Database,
	search: string,
	range: ListRange,
): Promise<Hit[]> {
	const matches = database
		.select({
			conversationId: messages.conversationId,
			sequence: max(messages.sequence).as("match_sequence"),
		})
		.from(messages)
		.where(
			and(
				sql`array[${messages.senderId}, ${messages.recipientId}] @> array[${range.userId}::uuid]`,
				matchesSearch(messages.searchText, search),
			),
		)
		.groupBy(messages.conversationId)
		.as("matches");
	return database
		.select({
			id: conversationMembers.conversationId,
			sequence: matches.sequence,
		})
		.from(conversationMembers)
		.innerJoin(users, eq(users.id, conversationMembers.participantId))
		.leftJoin(
			matches,
			eq(matches.conversationId, conversationMembers.conversationId),
		)
		.where(
			and(
				isListedAfterCursor,
				or(isNotNull(matches.sequence), matchesName(search)),
			),
		)
		.orderBy(...NEWEST_FIRST)
		.limit(range.rowLimit)
		.execute(range);
}

async function loadHits(
	database: Database,
	search: string,
	userId: string,
	hits: Hit[],
) {
	const messageKeys = hits.map(
		({ id, sequence }) => sql`(${id}::uuid, ${sequence}::integer)`,
	);
	const [rows, matchedMessages] = await Promise.all([
		selectConversations(
			database,
			and(
				eq(conversationMembers.userId, userId),
				inArray(
					conversationMembers.conversationId,
					hits.map(({ id }) => id),
				),
			),
		),
		database
			.select({
				conversationId: messages.conversationId,
				sequence: messages.sequence,
				text: messages.text,
				sentAt: messages.sentAt,
				matchIndex: findSearchIndex(messages.searchText, search),
			})
			.from(messages)
			.where(
				sql`(${messages.conversationId}, ${messages.sequence}) in (values ${sql.join(messageKeys, sql`, `)})`,
			),
	]);
	const matches = new Map(
		matchedMessages.map(
			({ conversationId, sequence, text, sentAt, matchIndex }) => [
				conversationId,
				{ sequence, sentAt, text: getExcerpt(text, matchIndex) },
			],
		),
	);
	return rows.map((row) => ({ ...row, match: matches.get(row.id) }));
}
