import fc from "fast-check";
import {
	createChat,
	getStoredTexts,
	type TestChat,
} from "./factories/chat.factory";
import type { TestUser } from "./factories/user.factory";
import { setupApp, type TestApp } from "./setup-app";
import { type Fault, UnreliableChatClient } from "./unreliable-chat-client";

const SEED = 20_270_111;
const CHAT_COUNT = 5;
const MESSAGES_PER_USER = 100;
const RESTART_ACK_COUNT = 400;
const LAST_READ_SEQUENCE = 80;
const TIMEOUT_MS = 110_000;

const FAULTS = fc.oneof(
	{ weight: 8, arbitrary: fc.constant<Fault>("none") },
	{ weight: 2, arbitrary: fc.constantFrom<Fault>("disconnect", "lost_ack") },
);

type Side = {
	chat: TestChat;
	user: TestUser;
	participant: TestUser;
	sentTexts: string[];
	client: UnreliableChatClient;
};

let app: TestApp;
let instances: TestApp[];
let restart: Promise<void> | undefined;
let ackCount = 0;
const sides: Side[] = [];

async function restartSecondInstance(): Promise<void> {
	await instances[1].close();
	instances[1] = await app.startInstance();
}

function startSide(chat: TestChat, user: TestUser, participant: TestUser) {
	const sampling = {
		seed: SEED + sides.length,
		numRuns: MESSAGES_PER_USER,
		unbiased: true,
	};
	const outbox = fc
		.sample(FAULTS, sampling)
		.map((fault, index) => ({ fault, text: `${user.role} ${index}` }));
	const instanceIndexes = fc.sample(fc.nat(1), sampling);
	let connectionCount = 0;
	const sentTexts = outbox.map(({ text }) => text);
	const client = new UnreliableChatClient(outbox, {
		accessToken: app.getAccessToken(user),
		conversationId: chat.conversationId,
		lastReadSequence: LAST_READ_SEQUENCE,
		pickUrl: () => {
			connectionCount += 1;
			return instances[instanceIndexes[connectionCount % MESSAGES_PER_USER]]
				.url;
		},
		onAck: () => {
			ackCount += 1;
			if (ackCount === RESTART_ACK_COUNT) {
				restart = restartSecondInstance();
			}
		},
	});
	sides.push({ chat, user, participant, sentTexts, client });
}

beforeAll(async () => {
	app = await setupApp();
	instances = [app, await app.startInstance()];
	const chats = await Promise.all(
		Array.from({ length: CHAT_COUNT }, () => createChat(app)),
	);
	for (const chat of chats) {
		startSide(chat, chat.owner, chat.influencer);
		startSide(chat, chat.influencer, chat.owner);
	}
	await vi.waitUntil(
		() =>
			ackCount === sides.length * MESSAGES_PER_USER &&
			sides.every(
				({ client }) => client.messages.length >= 2 * MESSAGES_PER_USER,
			),
		{ timeout: TIMEOUT_MS },
	);
	await restart;
});

afterAll(async () => {
	for (const { client } of sides) {
		client.stop();
	}
	await app.close();
});

describe("1,000 messages through disconnects, lost acks and a restart", () => {
	it("reach each recipient once and in the order sent", () => {
		for (const { user, participant, sentTexts } of sides) {
			const recipient = sides.find((side) => side.user === participant);
			const receivedTexts = recipient?.client.messages
				.filter((message) => message.senderId === user.id)
				.map((message) => message.text);

			expect(receivedTexts).toEqual(sentTexts);
		}
	});

	it("are stored in the order that both users see", async () => {
		for (const { chat, client } of sides) {
			expect(await getStoredTexts(app, chat)).toEqual(
				client.messages.map(({ text }) => text),
			);
		}
	});

	it("leave the right unread counts", async () => {
		for (const { chat, user, client } of sides) {
			const response = await app
				.request(user)
				.get(`/conversations/${chat.conversationId}`);

			const unreadMessages = client.messages
				.slice(LAST_READ_SEQUENCE)
				.filter((message) => message.senderId !== user.id);
			expect(response.body.unreadCount).toBe(unreadMessages.length);
		}
	});
});
