import { randomUUID } from "node:crypto";
import { ConversationService } from "../../src/chat/conversation.service";
import { MessageService } from "../../src/chat/message.service";
import type { TestApp } from "../setup-app";
import { createSong } from "./song.factory";
import { createInfluencer, createOwner, type TestUser } from "./user.factory";

export type TestChat = {
	conversationId: string;
	owner: TestUser;
	influencer: TestUser;
};

/** An empty conversation. A user that is not given is created. */
export async function createChat(
	app: TestApp,
	users: { owner?: TestUser; influencer?: TestUser } = {},
): Promise<TestChat> {
	const owner = users.owner ?? (await createOwner(app));
	const influencer = users.influencer ?? (await createInfluencer(app));
	await createSong(app, { owner });
	const conversation = await app
		.get(ConversationService)
		.openConversation(influencer, owner.id);
	return { conversationId: conversation.id, owner, influencer };
}

export async function createMessages(
	app: TestApp,
	chat: TestChat,
	sender: "owner" | "influencer",
	texts: string[],
): Promise<void> {
	for (const text of texts) {
		await app.get(MessageService).sendMessage(chat[sender].id, {
			clientId: randomUUID(),
			conversationId: chat.conversationId,
			text,
		});
	}
}

/** The texts that the server lists, oldest first. */
export async function getStoredTexts(app: TestApp, chat: TestChat) {
	const page = await app
		.get(MessageService)
		.listMessages(chat.owner.id, chat.conversationId, { limit: 1000 });
	return page.items.map((message) => message.text).reverse();
}
