import { and, desc, eq, inArray, max, type SQL, sql } from "drizzle-orm";
import { unionAll } from "drizzle-orm/pg-core";
import type { Database } from "../database/database";
import {
	findSearchIndex,
	hasTrigrams,
	matchesSearch,
} from "../search/search-condition";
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
export const SCANNED_MESSAGE_COUNT = 5000;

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

/** Repeats the expression of users_name_search_index. */
function matchesName(search: string): SQL {
	return matchesSearch(sql`to_search_text(' ' || ${users.fullName})`, search);
}

/** The planner matches no index to `condition is true`. */
function hideFromIndex(condition: SQL): SQL {
	return sql`${condition} is true`;
}

function scanRecent(database: Database, search: string, range: ListRange) {
	const isScanned = sql<boolean>`sum(${conversations.lastSequence})
		over (order by ${sql.join(NEWEST_FIRST, sql`, `)} rows unbounded preceding)
		<= ${SCANNED_MESSAGE_COUNT}`;
	const newestMatch = sql`(
		select ${messages.sequence} from ${messages}
		where ${messages.conversationId} = ${conversations.id}
			and ${hideFromIndex(matchesSearch(messages.searchText, search))}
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

// Names and messages are searched apart: joining them makes the planner, which
// expects few matches, compare every conversation with every match.
function searchIndex(
	database: Database,
	search: string,
	range: ListRange,
): Promise<Hit[]> {
	const { conversationId, lastMessageAt } = conversationMembers;
	const textCondition = matchesSearch(messages.searchText, search);
	const matches = database
		.select({
			conversationId: messages.conversationId,
			sequence: max(messages.sequence).as("match_sequence"),
		})
		.from(messages)
		.where(
			and(
				sql`array[${messages.senderId}, ${messages.recipientId}] @> array[${range.userId}::uuid]`,
				// A term without trigrams would make the planner scan the whole table.
				hasTrigrams(search) ? textCondition : hideFromIndex(textCondition),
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
		.where(and(isListedAfterCursor, matchesName(search)))
		.orderBy(...NEWEST_FIRST)
		.limit(range.rowLimit);
	const hits = unionAll(nameHits, messageHits).as("hits");
	return database
		.select({
			id: hits.conversationId,
			sequence: sql<number | null>`max(${hits.sequence})`,
		})
		.from(hits)
		.groupBy(hits.conversationId, hits.lastMessageAt)
		.orderBy(desc(hits.lastMessageAt), desc(hits.conversationId))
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
