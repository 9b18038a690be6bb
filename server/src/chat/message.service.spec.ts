import {
	createChat,
	createMessages,
	getStoredTexts,
} from "../../test/factories/chat.factory";
import {
	createInfluencer,
	createSession,
	suspendUser,
} from "../../test/factories/user.factory";
import { setupApp, type TestApp } from "../../test/setup-app";
import { TestSocket } from "../../test/test-socket";
import { MessageService } from "./message.service";

let app: TestApp;

beforeAll(async () => {
	app = await setupApp();
});
afterAll(() => app.close());

async function connectSender() {
	const chat = await createChat(app);
	const socket = await TestSocket.connect(app, chat.influencer);
	const message = {
		clientId: "1",
		conversationId: chat.conversationId,
		text: "Hi",
	};
	return { chat, socket, message };
}

it("acknowledges a message with its sequence", async () => {
	const { socket, message } = await connectSender();

	socket.send("message.send", message);

	expect(await socket.waitForEvent("message.ack")).toMatchObject({
		clientId: "1",
		message: { ...message, sequence: 1, state: "sent" },
	});
});

it("delivers to every other device of both users, on another instance", async () => {
	const { chat, socket, message } = await connectSender();
	const instance = await app.startInstance();
	const devices = [
		await TestSocket.connect(instance, chat.owner),
		await TestSocket.connect(instance, await createSession(app, chat.owner)),
		await TestSocket.connect(
			instance,
			await createSession(app, chat.influencer),
		),
	];

	socket.send("message.send", message);

	for (const device of devices) {
		expect(await device.waitForEvent("message.new")).toMatchObject({ message });
	}
});

it.each([
	["2,000 emoji", "🎵".repeat(2000)],
	["several scripts", "Lúa 夜 مرحبا 👩\u200d🎤\n<b>'); --"],
])("delivers %s unchanged", async (_name, text) => {
	const { chat, socket, message } = await connectSender();
	const recipient = await TestSocket.connect(app, chat.owner);

	socket.send("message.send", { ...message, text });

	expect((await recipient.waitForEvent("message.new")).message.text).toBe(text);
});

it("stores a burst in the order sent", async () => {
	const { chat, socket, message } = await connectSender();
	const texts = Array.from({ length: 30 }, (_, index) => String(index));

	for (const text of texts) {
		socket.send("message.send", { ...message, clientId: text, text });
	}
	await socket.flush();

	expect(await getStoredTexts(app, chat)).toEqual(texts);
});

it("stores concurrent resends of a clientId once, and leaves no gap", async () => {
	const { chat, message } = await connectSender();
	const sendMessage = (clientId: string) =>
		app
			.get(MessageService)
			.sendMessage(chat.influencer.id, { ...message, clientId });

	const resent = await Promise.all(["1", "1", "1", "1"].map(sendMessage));
	const next = await sendMessage("2");

	expect([...resent, next].map(({ sequence }) => sequence)).toEqual([
		1, 1, 1, 1, 2,
	]);
});

it("keeps the clientIds of two senders apart", async () => {
	const { chat, socket, message } = await connectSender();
	await app.get(MessageService).sendMessage(chat.owner.id, message);

	socket.send("message.send", message);

	expect((await socket.waitForEvent("message.ack")).message.sequence).toBe(2);
});

it("acknowledges a resend although the recipient is now suspended", async () => {
	const { chat, socket, message } = await connectSender();
	await app.get(MessageService).sendMessage(chat.influencer.id, message);
	await suspendUser(app, chat.owner);

	socket.send("message.send", message);

	expect((await socket.waitForEvent("message.ack")).message.sequence).toBe(1);
});

it("acknowledges a resend although the sender has reached the rate limit", async () => {
	const limitedApp = await setupApp({ RATE_LIMIT_MULTIPLIER: "0.001" });
	onTestFinished(() => limitedApp.close());
	const { conversationId, owner } = await createChat(limitedApp);
	const message = { clientId: "1", conversationId, text: "Hi" };
	const service = limitedApp.get(MessageService);
	const stored = await service.sendMessage(owner.id, message);

	expect(await service.sendMessage(owner.id, message)).toEqual(stored);
});

describe("message.error", () => {
	it.each([
		["required", { text: " \u200b" }],
		["too_long", { text: "a".repeat(2001) }],
		["invalid", { text: "a\0" }],
		["invalid", { conversationId: "42" }],
	])("has code=%s for a bad field (%#)", async (code, fields) => {
		const { socket, message } = await connectSender();

		socket.send("message.send", { ...message, ...fields });

		expect(await socket.waitForEvent("message.error")).toEqual({
			clientId: "1",
			code,
			retryAfterSeconds: null,
		});
	});

	it("refuses a clientId that was used in another conversation", async () => {
		const { chat, socket, message } = await connectSender();
		const { conversationId } = await createChat(app, {
			influencer: chat.influencer,
		});

		socket.send("message.send", message);
		socket.send("message.send", { ...message, conversationId });

		expect((await socket.waitForEvent("message.error")).code).toBe("invalid");
	});

	it.each([
		["owner", "influencer"],
		["influencer", "owner"],
	] as const)(
		"refuses a message when the %s blocked the %s",
		async (blocker, blocked) => {
			const { chat, socket, message } = await connectSender();
			await app.request(chat[blocker]).put(`/users/${chat[blocked].id}/block`);

			socket.send("message.send", message);

			expect((await socket.waitForEvent("message.error")).code).toBe("blocked");
		},
	);

	it("says when to try again after too many messages", async () => {
		const limitedApp = await setupApp({ RATE_LIMIT_MULTIPLIER: "0.001" });
		onTestFinished(() => limitedApp.close());
		const chat = await createChat(limitedApp);
		await createMessages(limitedApp, chat, "owner", ["The only one allowed"]);
		const socket = await TestSocket.connect(limitedApp, chat.owner);

		socket.send("message.send", {
			clientId: "2",
			conversationId: chat.conversationId,
			text: "Hi",
		});

		expect(await socket.waitForEvent("message.error")).toMatchObject({
			code: "rate_limited",
			retryAfterSeconds: expect.any(Number),
		});
	});

	it("refuses a message to a suspended user", async () => {
		const { chat, socket, message } = await connectSender();
		await suspendUser(app, chat.owner);

		socket.send("message.send", message);

		expect((await socket.waitForEvent("message.error")).code).toBe(
			"participant_unavailable",
		);
	});
});

describe("a third user", () => {
	it("cannot send into the conversation", async () => {
		const { chat, message } = await connectSender();
		const socket = await TestSocket.connect(app, await createInfluencer(app));

		socket.send("message.send", message);

		expect((await socket.waitForEvent("message.error")).code).toBe("not_found");
		expect(await getStoredTexts(app, chat)).toEqual([]);
	});

	it("receives none of its events", async () => {
		const { chat, socket } = await connectSender();
		const { influencer: thirdUser } = await createChat(app, {
			owner: chat.owner,
		});
		const thirdSocket = await TestSocket.connect(app, thirdUser);

		await createMessages(app, chat, "owner", ["Private"]);
		await socket.waitForEvent("message.new");
		await thirdSocket.flush();

		expect(thirdSocket.frames.map(({ event }) => event)).toEqual([
			"auth.ok",
			"pong",
		]);
	});
});
