import { randomUUID } from "node:crypto";
import { ConversationService } from "../../src/chat/conversation.service";
import { MessageService } from "../../src/chat/message.service";
import { ReceiptService } from "../../src/chat/receipt.service";
import type { DemoActor } from "./demo-actor";
import type { DemoUserKey } from "./demo-users";

type DemoChat = {
	owner: DemoUserKey;
	influencer: DemoUserKey;
	/** A sender has read everything before their message, so the last ones stay unread. */
	messages: [daysAgo: number, sender: "owner" | "influencer", text: string][];
};

export const DEMO_CHATS: DemoChat[] = [
	{
		owner: "owner",
		influencer: "influencer",
		messages: [
			[
				5,
				"owner",
				"Welcome aboard, Jade! Imani is excited to see what you do with Slow Eclipse.",
			],
			[5, "influencer", "Thank you! I have had it on repeat all week."],
			[5, "influencer", "Any part you would like me to use?"],
			[4, "owner", "Could you start on the second chorus? It lands harder."],
			[
				4,
				"influencer",
				"Yes, that works really well with the lighting change. Filming this weekend 🎥",
			],
			[
				0.2,
				"influencer",
				"It's up! https://www.instagram.com/reel/DemoReel001/",
			],
			[0.1, "owner", "That last shot is beautiful."],
			[
				0.1,
				"owner",
				"We also sent a counter-offer for Deep End. Let us know what you think.",
			],
		],
	},
	{
		owner: "dax",
		influencer: "influencer",
		messages: [
			[
				1,
				"owner",
				"Love the routine, but the verse cuts off halfway. Is there a longer take?",
			],
			[
				1,
				"influencer",
				"Sorry about that! There is. I'll post it and send the new link.",
			],
		],
	},
	{
		owner: "elin",
		influencer: "influencer",
		messages: [
			[
				1.5,
				"influencer",
				"Hi Elin, would Stairwell Étude suit a slow contemporary piece?",
			],
			[1, "owner", "It would. I wrote it for a dancer, in fact."],
		],
	},
	{
		owner: "owner",
		influencer: "theo",
		messages: [
			[2, "owner", "Hi Theo, how is the Afterimage video coming along?"],
			[
				1.5,
				"influencer",
				"Still in the edit, sorry. Could I have until Friday?",
			],
		],
	},
	{
		owner: "owner",
		influencer: "priya",
		messages: [
			[
				0.3,
				"influencer",
				"Olá from Lisbon! I just sent an offer for Deep End.",
			],
			[
				0.3,
				"influencer",
				"The forecast is clear all week, so I could film any morning.",
			],
		],
	},
];

export async function sendDemoMessage(
	actor: DemoActor,
	chat: DemoChat,
	sender: "owner" | "influencer",
	text: string,
): Promise<void> {
	const { id: conversationId, lastSequence } = await actor.app
		.get(ConversationService)
		.openConversation(
			{ id: actor.getId(chat.influencer), role: "influencer" },
			actor.getId(chat.owner),
		);
	const senderId = actor.getId(chat[sender]);
	await actor.app
		.get(ReceiptService)
		.markRead(senderId, { conversationId, sequence: lastSequence });
	await actor.app
		.get(MessageService)
		.sendMessage(senderId, { clientId: randomUUID(), conversationId, text });
}
