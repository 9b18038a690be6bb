import { restoreSession } from "~/state/session";
import { createMemoryTokenStorage } from "~test/device";
import { createChat, sendMessages } from "~test/factories/chat";
import { serializeSession } from "~test/factories/user";
import { getServerUrl } from "~test/server/environment";
import { getMessagesQuery, loadOlderMessages, type Message } from "./message";
import { createQueryClient } from "./query-client";
import { setApiUrl } from "./transport";

const createRange = (first: number, last: number) =>
	Array.from({ length: last - first + 1 }, (_, index) => first + index);

async function loadChat(messageCount: number) {
	const { owner, influencer, conversation } = await createChat({
		ownerTexts: createRange(1, messageCount).map(String),
	});
	const tokenStorage = createMemoryTokenStorage();
	tokenStorage.write(serializeSession(influencer));
	restoreSession(tokenStorage);
	setApiUrl(getServerUrl());
	const queryClient = createQueryClient();
	const query = getMessagesQuery(conversation.id);
	const messages = await queryClient.fetchQuery(query);
	return { owner, conversation, queryClient, query, messages };
}

const getSequences = (messages: Message[] = []) =>
	messages.map(({ sequence }) => sequence);

it("fills a gap in the cached messages", async () => {
	const { queryClient, query, messages } = await loadChat(4);
	queryClient.setQueryData(
		query.queryKey,
		messages.filter(({ sequence }) => sequence !== 2),
	);

	expect(getSequences(await queryClient.fetchQuery(query))).toEqual([
		1, 2, 3, 4,
	]);
});

it("restarts from the newest page when more than a page was missed", async () => {
	const { owner, conversation, queryClient, query } = await loadChat(2);
	await sendMessages(owner, conversation, createRange(3, 60).map(String));

	expect(getSequences(await queryClient.fetchQuery(query))).toEqual(
		createRange(11, 60),
	);
});

it("prepends the older page", async () => {
	const { conversation, queryClient, query } = await loadChat(60);

	await loadOlderMessages(queryClient, conversation.id);

	expect(getSequences(queryClient.getQueryData(query.queryKey))).toEqual(
		createRange(1, 60),
	);
});
