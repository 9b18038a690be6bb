import {
	and,
	desc,
	eq,
	exists,
	isNull,
	or,
	type SQL,
	type SQLWrapper,
	sql,
} from "drizzle-orm";
import { alias } from "drizzle-orm/pg-core";
import { isBlockedBetween } from "../block/block.queries";
import type { Database } from "../database/database";
import { requests } from "../request/request.table";
import { songs } from "../song/song.table";
import { users } from "../user/user.table";
import { conversationMembers, conversations, messages } from "./chat.table";
import type { SendRefusal } from "./models/conversation.response";

const participantMembers = alias(conversationMembers, "participant_members");

export type Pair = { ownerId: string; influencerId: string };

/** A shared request is enough for either side, an active song for the influencer. */
export function canStartConversation(
	database: Database,
	userId: string,
	{ ownerId, influencerId }: Pair,
) {
	const sharedRequests = database
		.select({ id: requests.id })
		.from(requests)
		.where(
			and(
				eq(requests.ownerId, ownerId),
				eq(requests.influencerId, influencerId),
			),
		);
	const activeSongs = database
		.select({ id: songs.id })
		.from(songs)
		.where(
			and(
				eq(songs.ownerId, ownerId),
				eq(songs.active, true),
				isNull(songs.deletedAt),
			),
		);
	return or(
		exists(sharedRequests),
		userId === influencerId ? exists(activeSongs) : undefined,
	);
}

/** For a query in which `users` is the recipient. */
export function getSendRefusal(senderId: SQLWrapper | string) {
	return sql<SendRefusal | null>`case
		when ${users.status} = 'suspended' or ${users.deletedAt} is not null
			then 'participant_unavailable'
		when ${isBlockedBetween(senderId, users.id)} then 'blocked'
	end`;
}

/** Takes the placeholders `userId` and `conversationId`. */
export const isUserMember = and(
	eq(conversationMembers.conversationId, sql.placeholder("conversationId")),
	eq(conversationMembers.userId, sql.placeholder("userId")),
);

/** Takes the placeholders `userId`, `cursorTime` and `cursorId`. */
export const isListedAfterCursor = and(
	eq(conversationMembers.userId, sql.placeholder("userId")),
	sql`(${conversationMembers.lastMessageAt}, ${conversationMembers.conversationId})
		< (${sql.placeholder("cursorTime")}::timestamptz, ${sql.placeholder("cursorId")}::uuid)`,
);

export const NEWEST_FIRST = [
	desc(conversationMembers.lastMessageAt),
	desc(conversationMembers.conversationId),
];

export function selectConversations(
	database: Database,
	condition: SQL | undefined,
) {
	return database
		.select({
			id: conversationMembers.conversationId,
			userId: conversationMembers.userId,
			participantId: conversationMembers.participantId,
			fullName: users.fullName,
			photoId: users.photoId,
			lastMessageText: messages.text,
			lastMessageAt: conversationMembers.lastMessageAt,
			lastMessageSenderId: messages.senderId,
			lastSequence: conversations.lastSequence,
			unreadCount: conversationMembers.unreadCount,
			participantUnreadCount: participantMembers.unreadCount,
			ownDeliveredSequence: conversationMembers.deliveredSequence,
			deliveredSequence: participantMembers.deliveredSequence,
			readSequence: participantMembers.readSequence,
			sendRefusal: getSendRefusal(conversationMembers.userId),
		})
		.from(conversationMembers)
		.innerJoin(
			conversations,
			eq(conversations.id, conversationMembers.conversationId),
		)
		.innerJoin(
			participantMembers,
			and(
				eq(participantMembers.conversationId, conversations.id),
				eq(participantMembers.userId, conversationMembers.participantId),
			),
		)
		.innerJoin(users, eq(users.id, conversationMembers.participantId))
		.leftJoin(
			messages,
			and(
				eq(messages.conversationId, conversations.id),
				eq(messages.sequence, conversations.lastSequence),
			),
		)
		.where(condition)
		.orderBy(...NEWEST_FIRST);
}

export type ConversationRow = Awaited<
	ReturnType<typeof selectConversations>
>[number];
