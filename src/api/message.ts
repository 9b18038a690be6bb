import { type QueryClient, queryOptions } from "@tanstack/react-query";
import { api, type Schemas } from "./client";

export type Message = Schemas["MessageResponse"];

const MESSAGE_PAGE_SIZE = 50;

/** Returns the messages of both lists, oldest first, each sequence once. */
export function mergeMessages(cached: Message[], received: Message[]) {
	// A cached message keeps its identity, so that its row does not render again.
	const messagesBySequence = new Map(
		[...received, ...cached].map((message) => [message.sequence, message]),
	);
	return [...messagesBySequence.values()].sort(
		(first, second) => first.sequence - second.sequence,
	);
}

/** The server numbers messages without gaps, so a missing sequence is a missed message. */
export function getLastContiguousSequence(messages: Message[]) {
	return messages.find(
		(message, index) => messages[index + 1]?.sequence !== message.sequence + 1,
	)?.sequence;
}

function fetchMessages(
	conversationId: string,
	range: { afterSequence?: number; beforeSequence?: number },
) {
	return api.get("/conversations/{id}/messages", {
		path: { id: conversationId },
		query: { ...range, limit: MESSAGE_PAGE_SIZE },
	});
}

/** A conversation's newest messages, oldest first. Each refetch catches up by sequence. */
export function getMessagesQuery(conversationId: string) {
	const queryKey = ["messages", conversationId];
	return queryOptions({
		queryKey,
		async queryFn({ client }) {
			const getCached = () => client.getQueryData<Message[]>(queryKey) ?? [];
			const { items, nextCursor } = await fetchMessages(conversationId, {
				afterSequence: getLastContiguousSequence(getCached()),
			});
			// When more than a page was missed, what lies before the gap is loaded again on scroll.
			const firstSequence = nextCursor ? (items.at(-1)?.sequence ?? 0) : 0;
			return mergeMessages(
				getCached().filter((message) => message.sequence >= firstSequence),
				items,
			);
		},
		staleTime: 0,
		// Structural sharing compares by index, and would copy every message after a prepend.
		structuralSharing: false,
	});
}

export async function loadOlderMessages(
	queryClient: QueryClient,
	conversationId: string,
) {
	const { queryKey } = getMessagesQuery(conversationId);
	const beforeSequence = queryClient.getQueryData(queryKey)?.[0]?.sequence;
	const { items } = await fetchMessages(conversationId, { beforeSequence });
	// A catch-up may have restarted the cache from a newer page meanwhile.
	queryClient.setQueryData(queryKey, (cached = []) =>
		cached[0]?.sequence === beforeSequence
			? mergeMessages(cached, items)
			: cached,
	);
}

/** Bounds what a closed chat keeps in memory and in the offline cache. */
export function trimCachedMessages(
	queryClient: QueryClient,
	conversationId: string,
) {
	queryClient.setQueryData(
		getMessagesQuery(conversationId).queryKey,
		(cached) => cached?.slice(-4 * MESSAGE_PAGE_SIZE),
	);
}
