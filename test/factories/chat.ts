import { randomUUID } from "node:crypto";
import { on, once } from "node:events";
import { WebSocket } from "ws";
import { getServerUrl } from "../server/environment";
import { createSong } from "./song";
import { createInfluencer, createOwner, type TestUser } from "./user";

type Frame = { event: string; data: object };

/** Sends `frames` as `user` on a socket of their own, each after `replyEvent` answers the last. */
async function sendFrames(user: TestUser, frames: Frame[], replyEvent: string) {
	const socket = new WebSocket(`${getServerUrl()}/ws`);
	const replies = on(socket, "message");

	async function sendAndWait(frame: Frame, expectedEvent: string) {
		socket.send(JSON.stringify(frame));
		for (;;) {
			const reply: Frame = JSON.parse(String((await replies.next()).value[0]));
			if (reply.event === expectedEvent) {
				return;
			}
			if (reply.event === "message.error") {
				throw new Error(
					`${frame.event} was refused: ${JSON.stringify(reply.data)}`,
				);
			}
		}
	}

	try {
		await once(socket, "open");
		await sendAndWait(
			{ event: "auth", data: { accessToken: user.accessToken } },
			"auth.ok",
		);
		for (const frame of frames) {
			await sendAndWait(frame, replyEvent);
		}
	} finally {
		socket.close();
	}
}

export function sendMessages(
	sender: TestUser,
	conversation: { id: string },
	texts: string[],
) {
	const frames = texts.map((text) => ({
		event: "message.send",
		data: { clientId: randomUUID(), conversationId: conversation.id, text },
	}));
	return sendFrames(sender, frames, "message.ack");
}

export function readMessages(
	reader: TestUser,
	conversation: { id: string },
	sequence: number,
) {
	const data = { conversationId: conversation.id, sequence };
	return sendFrames(reader, [{ event: "message.read", data }], "message.read");
}

/** Returns the texts that the server holds, oldest first. This marks them delivered to `user`. */
export async function getMessageTexts(user: TestUser, { id }: { id: string }) {
	const page = await user.api.get("/conversations/{id}/messages", {
		path: { id },
	});
	return page.items.map((message) => message.text).reverse();
}

type ChatOptions = {
	owner?: TestUser;
	influencer?: TestUser;
	/** Messages that the owner has sent. */
	ownerTexts?: string[];
};

/** An influencer's conversation with the owner of an active song. */
export async function createChat(options: ChatOptions = {}) {
	const [owner, influencer] = await Promise.all([
		options.owner ?? createOwner(),
		options.influencer ?? createInfluencer(),
	]);
	const song = await createSong(owner);
	const conversation = await influencer.api.post("/conversations", {
		body: { participantId: owner.id },
	});
	await sendMessages(owner, conversation, options.ownerTexts ?? []);
	return {
		owner,
		influencer,
		song,
		conversation,
		location: `/chat/${conversation.id}`,
	};
}
