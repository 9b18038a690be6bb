import { type QueryClient, queryOptions } from "@tanstack/react-query";
import { api, type Schemas } from "./client";
import { getMessagesQuery } from "./message";
import type { Page, PagedData } from "./pagination";
import { createPagedQuery, flattenPages, mapPagedItems } from "./pagination";

export type Conversation = Schemas["ConversationResponse"];

export const CONVERSATION_LISTS_KEY = ["conversations", "list"];

export function getConversationsQuery(search = "") {
	return createPagedQuery({
		queryKey: [...CONVERSATION_LISTS_KEY, search],
		fetchPage: (cursor, signal) =>
			api.get("/conversations", {
				query: { cursor, search: search || undefined },
				signal,
			}),
		persist: search === "",
	});
}

export function findListedConversation(queryClient: QueryClient, id: string) {
	const list = queryClient.getQueryData(getConversationsQuery().queryKey);
	return flattenPages(list).find((conversation) => conversation.id === id);
}

export function getConversationQuery(id: string) {
	const queryKey = ["conversations", "detail", id];
	return queryOptions({
		queryKey,
		async queryFn({ client, signal }): Promise<Conversation> {
			const fetched = await api.get("/conversations/{id}", {
				path: { id },
				signal,
			});
			// A receipt can arrive on the socket while this response is on its way.
			const cached = client.getQueryData<Conversation>(queryKey) ?? fetched;
			return {
				...fetched,
				deliveredSequence: Math.max(
					fetched.deliveredSequence,
					cached.deliveredSequence,
				),
				readSequence: Math.max(fetched.readSequence, cached.readSequence),
			};
		},
		staleTime: 0,
	});
}

/** Applies `update` to the conversation's cached detail and to its row in each list, searches included. */
export function updateCachedConversation(
	queryClient: QueryClient,
	id: string,
	update: (conversation: Conversation) => Conversation,
) {
	queryClient.setQueryData(
		getConversationQuery(id).queryKey,
		(conversation) => conversation && update(conversation),
	);
	queryClient.setQueriesData<PagedData<Page<Conversation>>>(
		{ queryKey: CONVERSATION_LISTS_KEY },
		(list) =>
			mapPagedItems(list, (conversation) =>
				conversation.id === id ? update(conversation) : conversation,
			),
	);
}

/** Returns the pair's one conversation, and caches what its screen needs. */
export async function openConversation(
	queryClient: QueryClient,
	participantId: string,
) {
	const conversation = await api.post("/conversations", {
		body: { participantId },
	});
	const { id, lastSequence } = conversation;
	queryClient.setQueryData(getConversationQuery(id).queryKey, conversation);
	if (lastSequence === 0) {
		queryClient.setQueryData(
			getMessagesQuery(id).queryKey,
			(cached) => cached ?? [],
		);
	}
	return conversation;
}
