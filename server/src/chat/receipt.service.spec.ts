import {
	createChat,
	createMessages,
	type TestChat,
} from "../../test/factories/chat.factory";
import {
	createInfluencer,
	createSession,
} from "../../test/factories/user.factory";
import { setupApp, type TestApp } from "../../test/setup-app";
import { POLLING, TestSocket } from "../../test/test-socket";
import type { MessageResponse } from "./models/message.response";
import { ReceiptService } from "./receipt.service";

let app: TestApp;

beforeAll(async () => {
	app = await setupApp();
});
afterAll(() => app.close());

let chat: TestChat;

beforeEach(async () => {
	chat = await createChat(app);
	await createMessages(app, chat, "influencer", ["a", "b", "c"]);
});

function markRead(sequence: number, userId = chat.owner.id) {
	return app
		.get(ReceiptService)
		.markRead(userId, { conversationId: chat.conversationId, sequence });
}

/** As the sender sees them, oldest first. */
async function getStates(): Promise<string[]> {
	const response = await app
		.request(chat.influencer)
		.get(`/conversations/${chat.conversationId}/messages?limit=100`);
	return response.body.items
		.map((item: MessageResponse) => item.state)
		.reverse();
}

async function getUnreadCount(): Promise<number> {
	return (await app.request(chat.owner).get("/badges")).body.unreadMessageCount;
}

describe("delivered", () => {
	it("is not reached by the sender's own fetch", async () => {
		await app.request(chat.influencer).get("/conversations");
		await getStates();

		expect(await getStates()).toEqual(["sent", "sent", "sent"]);
	});

	it.each(["/conversations", "/conversations/:id/messages"])(
		"is reached when the recipient fetches %s",
		async (route) => {
			await app
				.request(chat.owner)
				.get(route.replace(":id", chat.conversationId));

			expect(await getStates()).toEqual([
				"delivered",
				"delivered",
				"delivered",
			]);
		},
	);

	it("is reported to the sender when a recipient's socket gets the message", async () => {
		const sender = await TestSocket.connect(app, chat.influencer);
		await TestSocket.connect(app, chat.owner);

		await createMessages(app, chat, "influencer", ["d"]);

		await expect
			.poll(() => sender.getEvents("message.delivered"), POLLING)
			.toContainEqual({
				conversationId: chat.conversationId,
				sequence: 4,
				userId: chat.owner.id,
			});
	});
});

describe("read", () => {
	it("is reported to the sender and to the reader's other devices", async () => {
		const sender = await TestSocket.connect(app, chat.influencer);
		const reader = await TestSocket.connect(app, chat.owner);
		const tablet = await TestSocket.connect(
			app,
			await createSession(app, chat.owner),
		);
		const position = { conversationId: chat.conversationId, sequence: 2 };

		reader.send("message.read", position);

		const receipt = { ...position, userId: chat.owner.id };
		expect(await sender.waitForEvent("message.read")).toEqual(receipt);
		expect(await tablet.waitForEvent("message.read")).toEqual(receipt);
	});

	it("never moves backwards", async () => {
		await markRead(2);
		await markRead(1);

		expect(await getStates()).toEqual(["read", "read", "sent"]);
	});

	it("does not cover messages that are sent later", async () => {
		await markRead(1000);
		await createMessages(app, chat, "influencer", ["d"]);

		expect(await getStates()).toEqual(["read", "read", "read", "sent"]);
	});

	it("cannot be set by a third user", async () => {
		await markRead(3, (await createInfluencer(app)).id);

		expect(await getStates()).toEqual(["sent", "sent", "sent"]);
	});
});

describe("the unread count", () => {
	it("covers the participant's messages after the read one", async () => {
		await createMessages(app, chat, "owner", ["reply"]);
		await createMessages(app, chat, "influencer", ["d", "e"]);

		await markRead(5);

		expect(await getUnreadCount()).toBe(1);
	});

	it("sums the user's conversations", async () => {
		const otherChat = await createChat(app, { owner: chat.owner });
		await createMessages(app, otherChat, "influencer", ["a", "b"]);

		expect(await getUnreadCount()).toBe(5);
	});

	it("stays exact while reads race messages", async () => {
		await Promise.all(
			Array.from({ length: 20 }, (_, index) =>
				Promise.all([
					markRead(index),
					createMessages(app, chat, "influencer", ["x"]),
				]),
			),
		);

		const unreadStates = (await getStates()).filter(
			(state) => state !== "read",
		);
		expect(await getUnreadCount()).toBe(unreadStates.length);
	});
});
