import { and, eq, type SQL, sql } from "drizzle-orm";
import type { Database } from "../database/database";
import { conversationMembers, conversations, messages } from "./chat.table";
import type { MessageState } from "./models/message.response";

const MESSAGE_FIELDS = {
	id: messages.id,
	conversationId: messages.conversationId,
	senderId: messages.senderId,
	clientId: messages.clientId,
	sequence: messages.sequence,
	text: messages.text,
	sentAt: messages.sentAt,
};

/** The rows have the shape of MessageResponse. */
export function selectMessages(database: Database, condition: SQL | undefined) {
	const state = sql<MessageState>`case
		when ${messages.sequence} <= ${conversationMembers.readSequence} then 'read'
		when ${messages.sequence} <= ${conversationMembers.deliveredSequence} then 'delivered'
		else 'sent'
	end`;
	return database
		.select({ ...MESSAGE_FIELDS, state })
		.from(messages)
		.innerJoin(
			conversationMembers,
			and(
				eq(conversationMembers.conversationId, messages.conversationId),
				eq(conversationMembers.userId, messages.recipientId),
			),
		)
		.where(condition);
}

/**
 * Takes the next sequence, updates both members and inserts the message. It is
 * one statement, so the conversation is locked for no network round trip.
 */
export function insertMessage(database: Database) {
	const recipientId = sql.placeholder("recipientId");
	const sentAt = sql`${sql.placeholder("sentAt")}::timestamptz`;
	const conversation = database.$with("conversation").as(
		database
			.update(conversations)
			.set({ lastSequence: sql`${conversations.lastSequence} + 1` })
			.where(eq(conversations.id, sql.placeholder("conversationId")))
			.returning({
				id: conversations.id,
				sequence: conversations.lastSequence,
			}),
	);
	// Reading `conversation` here locks it before the members, so that two
	// senders cannot deadlock.
	const members = database.$with("members").as(
		database
			.update(conversationMembers)
			.set({
				lastMessageAt: sql`greatest(${conversationMembers.lastMessageAt}, ${sentAt})`,
				unreadCount: sql`${conversationMembers.unreadCount} + (${conversationMembers.userId} = ${recipientId})::integer`,
			})
			.where(
				eq(
					conversationMembers.conversationId,
					sql`(select id from ${conversation})`,
				),
			),
	);
	return database
		.with(conversation, members)
		.insert(messages)
		.values({
			conversationId: sql.placeholder("conversationId"),
			sequence: sql`(select last_sequence from ${conversation})`,
			senderId: sql.placeholder("senderId"),
			recipientId,
			clientId: sql.placeholder("clientId"),
			text: sql.placeholder("text"),
			sentAt,
		})
		.returning({ ...MESSAGE_FIELDS, state: sql<MessageState>`'sent'` });
}
