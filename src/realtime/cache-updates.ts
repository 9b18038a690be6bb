import type { QueryClient, QueryFilters } from "@tanstack/react-query";
import type { Schemas } from "~/api/client";
import {
	CONVERSATION_LISTS_KEY,
	type Conversation,
	findListedConversation,
	updateCachedConversation,
} from "~/api/conversation";
import { ApiError } from "~/api/error";
import { DEAL_RESOURCES } from "~/api/invalidation";
import {
	getLastContiguousSequence,
	getMessagesQuery,
	type Message,
	mergeMessages,
} from "~/api/message";
import { badgesQuery, notificationsQuery } from "~/api/notification";
import type { ServerFrame } from "./connection";

type Receipt = Schemas["ServerEvents"]["message.read"];

/**
 * Invalidation joins a first load in flight instead of restarting it. That load
 * may have been answered before the event, so it is repeated.
 */
async function refreshQueries(queryClient: QueryClient, filters: QueryFilters) {
	const firstLoads = queryClient
		.getQueryCache()
		.findAll({ ...filters, fetchStatus: "fetching" })
		.filter((query) => query.state.data === undefined);
	await queryClient.invalidateQueries(filters);
	await queryClient.invalidateQueries({
		predicate: (query) => firstLoads.includes(query) && !query.state.error,
	});
}

function addMessage(queryClient: QueryClient, message: Message) {
	const { queryKey } = getMessagesQuery(message.conversationId);
	// A chat that was never opened loads its messages when it opens.
	if (!queryClient.getQueryState(queryKey)) {
		return;
	}
	const messages = mergeMessages(queryClient.getQueryData(queryKey) ?? [], [
		message,
	]);
	queryClient.setQueryData(queryKey, messages);
	if (getLastContiguousSequence(messages) !== messages.at(-1)?.sequence) {
		void refreshQueries(queryClient, { queryKey });
	}
}

function setLastMessage(
	conversation: Conversation,
	message: Message,
): Conversation {
	if (message.sequence <= conversation.lastSequence) {
		return conversation;
	}
	const isIncoming = message.senderId === conversation.participant.id;
	return {
		...conversation,
		lastSequence: message.sequence,
		lastMessageText: message.text,
		lastMessageAt: message.sentAt,
		lastMessageSenderId: message.senderId,
		unreadCount: conversation.unreadCount + (isIncoming ? 1 : 0),
	};
}

/** Refetches the list when updating it in place cannot be exact. */
function reconcileList(queryClient: QueryClient, isExact: boolean) {
	const filters = { queryKey: CONVERSATION_LISTS_KEY };
	// A response in flight would overwrite the update with older data.
	if (!isExact || queryClient.isFetching(filters) > 0) {
		void refreshQueries(queryClient, filters);
	}
}

function applyMessage(queryClient: QueryClient, message: Message) {
	const listed = findListedConversation(queryClient, message.conversationId);
	addMessage(queryClient, message);
	updateCachedConversation(
		queryClient,
		message.conversationId,
		(conversation) => setLastMessage(conversation, message),
	);
	reconcileList(queryClient, listed?.lastSequence === message.sequence - 1);
}

function applyOwnRead(
	queryClient: QueryClient,
	{ conversationId, sequence }: Receipt,
) {
	const listed = findListedConversation(queryClient, conversationId);
	updateCachedConversation(queryClient, conversationId, (conversation) =>
		sequence >= conversation.lastSequence
			? { ...conversation, unreadCount: 0 }
			: conversation,
	);
	reconcileList(queryClient, listed?.lastSequence === sequence);
}

function applyParticipantReceipt(
	queryClient: QueryClient,
	field: "deliveredSequence" | "readSequence",
	{ conversationId, sequence }: Receipt,
) {
	updateCachedConversation(queryClient, conversationId, (conversation) => ({
		...conversation,
		[field]: Math.max(conversation[field], sequence),
	}));
}

/** Keeps the query cache of `userId` in step with one frame from the server. */
export function applyFrame(
	queryClient: QueryClient,
	userId: string,
	{ event, data }: ServerFrame,
) {
	const refreshKey = (queryKey: readonly unknown[]) =>
		void refreshQueries(queryClient, { queryKey });

	switch (event) {
		case "auth.ok":
			// Any event may have been missed. A query that the server refused stays as it is.
			void refreshQueries(queryClient, {
				predicate: ({ state: { error } }) =>
					!(
						error instanceof ApiError &&
						error.status &&
						error.code !== "unreachable"
					),
			});
			break;
		case "message.ack":
			applyMessage(queryClient, data.message);
			break;
		case "message.new":
			applyMessage(queryClient, data.message);
			refreshKey(badgesQuery.queryKey);
			break;
		case "message.delivered":
			applyParticipantReceipt(queryClient, "deliveredSequence", data);
			break;
		case "message.read":
			if (data.userId === userId) {
				applyOwnRead(queryClient, data);
				refreshKey(badgesQuery.queryKey);
			} else {
				applyParticipantReceipt(queryClient, "readSequence", data);
			}
			break;
		case "message.error":
			// The refusal may be a block, which the conversation reports.
			refreshKey(["conversations", "detail"]);
			break;
		case "notification.new":
		case "notification.read":
			refreshKey(notificationsQuery.queryKey);
			refreshKey(badgesQuery.queryKey);
			break;
		case "request.changed":
			for (const resource of DEAL_RESOURCES) {
				refreshKey([resource]);
			}
			break;
	}
}
