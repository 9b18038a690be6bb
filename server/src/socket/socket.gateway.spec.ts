import { once } from "node:events";
import {
	createChat,
	createMessages,
	getStoredTexts,
} from "../../test/factories/chat.factory";
import {
	createOwner,
	createSession,
	suspendUser,
} from "../../test/factories/user.factory";
import { setupApp, type TestApp } from "../../test/setup-app";
import { POLLING, TestSocket } from "../../test/test-socket";
import { SessionService } from "../auth/session.service";
import { MINUTE_MS } from "../clock/durations";
import { LISTENER_APPLICATION_NAME } from "../realtime/channel-listener";
import { CloseCode } from "../realtime/close-code";
import { AUTH_TIMEOUT_MS, HEARTBEAT_INTERVAL_MS } from "../realtime/connection";
import { ConnectionRegistry } from "../realtime/connection-registry";
import { EventBus } from "../realtime/event-bus";
import { MAXIMUM_FRAME_BYTES } from "./socket.gateway";

let app: TestApp;

beforeAll(async () => {
	app = await setupApp();
});
afterAll(() => app.close());

const ABNORMAL_CLOSURE = 1006;
const MESSAGE_TOO_BIG = 1009;

function advanceTime(milliseconds: number): void {
	app.clock.advance(milliseconds);
	app.get(ConnectionRegistry).enforceDeadlines();
}

describe("authentication", () => {
	it.each(["", "not-a-token"])(
		"closes on accessToken=%j",
		async (accessToken) => {
			const socket = await TestSocket.open(app);

			socket.send("auth", { accessToken });

			expect(await socket.closed).toBe(CloseCode.Unauthorized);
		},
	);

	it("closes a socket that sends a message first", async () => {
		const { conversationId } = await createChat(app);
		const socket = await TestSocket.open(app);

		socket.send("message.send", { clientId: "1", conversationId, text: "Hi" });

		expect(await socket.closed).toBe(CloseCode.Unauthorized);
	});

	it("closes a socket that does not authenticate in time", async () => {
		const socket = await TestSocket.open(app);

		app.clock.advance(AUTH_TIMEOUT_MS);

		expect(await socket.closed).toBe(CloseCode.AuthTimeout);
	});

	it("closes when the access token expires", async () => {
		const socket = await TestSocket.connect(app, await createOwner(app));

		advanceTime(15 * MINUTE_MS);

		expect(await socket.closed).toBe(CloseCode.Unauthorized);
	});

	it("closes only the sockets of a session that ended", async () => {
		const phone = await createOwner(app);
		const tablet = await createSession(app, phone);
		const phoneSocket = await TestSocket.connect(app, phone);
		const tabletSocket = await TestSocket.connect(app, tablet);

		await app
			.get(SessionService)
			.endSessions(app.database, phone.id, tablet.sessionId);

		expect(await phoneSocket.closed).toBe(CloseCode.Unauthorized);
		await expect(tabletSocket.flush()).resolves.toBeUndefined();
	});

	it("closes when the user is suspended by plain SQL", async () => {
		const owner = await createOwner(app);
		const socket = await TestSocket.connect(app, owner);

		await suspendUser(app, owner);

		expect(await socket.closed).toBe(CloseCode.Suspended);
	});

	it("refuses a suspended user", async () => {
		const owner = await createOwner(app);
		await suspendUser(app, owner);
		const socket = await TestSocket.open(app);

		socket.send("auth", { accessToken: app.getAccessToken(owner) });

		expect(await socket.closed).toBe(CloseCode.Suspended);
	});
});

describe("heartbeat", () => {
	it("drops a socket that does not answer", async () => {
		const socket = await TestSocket.connect(app, await createOwner(app), {
			autoPong: false,
		});

		advanceTime(HEARTBEAT_INTERVAL_MS);
		advanceTime(HEARTBEAT_INTERVAL_MS);

		expect(await socket.closed).toBe(ABNORMAL_CLOSURE);
	});

	it("keeps a socket that answers", async () => {
		const socket = await TestSocket.connect(app, await createOwner(app));
		const ping = once(socket.webSocket, "ping");

		advanceTime(HEARTBEAT_INTERVAL_MS);
		await ping;
		await socket.flush();
		advanceTime(HEARTBEAT_INTERVAL_MS);

		await expect(socket.flush()).resolves.toBeUndefined();
	});
});

describe("a bad frame", () => {
	it.each([
		["invalid JSON", "{"],
		["null", "null"],
		["binary data", Buffer.from([0xff, 0x00])],
		["an unknown event", '{"event":"constructor"}'],
		["no data", '{"event":"message.send"}'],
		["null data", '{"event":"message.read","data":null}'],
		["text as data", '{"event":"message.send","data":"Hi"}'],
		["an array as data", '{"event":"message.send","data":[]}'],
		[
			"wrong types",
			'{"event":"message.read","data":{"conversationId":1,"sequence":1e99}}',
		],
		[
			"deep nesting",
			`{"event":"message.send","data":{"text":${"[".repeat(9000)}${"]".repeat(9000)}}}`,
		],
	])("with %s leaves the socket usable", async (_name, frame) => {
		const chat = await createChat(app);
		const socket = await TestSocket.connect(app, chat.owner);

		socket.webSocket.send(frame);
		socket.send("message.send", {
			clientId: "1",
			conversationId: chat.conversationId,
			text: "Hi",
		});
		await socket.flush();

		expect(await getStoredTexts(app, chat)).toEqual(["Hi"]);
	});

	it("that is oversized closes its own socket and no other", async () => {
		const chat = await createChat(app);
		const sender = await TestSocket.connect(app, chat.owner);
		const otherSocket = await TestSocket.connect(app, chat.influencer);

		sender.webSocket.send("a".repeat(MAXIMUM_FRAME_BYTES + 1));

		expect(await sender.closed).toBe(MESSAGE_TOO_BIG);
		await expect(otherSocket.flush()).resolves.toBeUndefined();
	});
});

it("closes on a server fault, and stores no later message ahead", async () => {
	const chat = await createChat(app);
	const { conversationId } = chat;
	const socket = await TestSocket.connect(app, chat.owner);
	await app.query("alter table messages add check (text <> 'fault')");

	socket.send("message.send", { clientId: "1", conversationId, text: "fault" });
	socket.send("message.send", { clientId: "2", conversationId, text: "next" });

	expect(await socket.closed).toBe(CloseCode.InternalError);
	expect(await getStoredTexts(app, chat)).toEqual([]);
});

describe("when the LISTEN connection is lost", () => {
	async function dropListener(): Promise<number> {
		const socket = await TestSocket.connect(app, await createOwner(app));
		await app.query(
			`select pg_terminate_backend(pid) from pg_stat_activity
			where datname = current_database() and application_name = $1`,
			[LISTENER_APPLICATION_NAME],
		);
		const closeCode = await socket.closed;
		await vi.waitUntil(() => app.get(EventBus).isListening, POLLING);
		return closeCode;
	}

	it("tells the clients to resynchronize", async () => {
		expect(await dropListener()).toBe(CloseCode.Resynchronize);
	});

	it("delivers again after reconnecting", async () => {
		const chat = await createChat(app);
		await dropListener();
		const socket = await TestSocket.connect(app, chat.owner);

		await createMessages(app, chat, "influencer", ["Back"]);

		expect((await socket.waitForEvent("message.new")).message.text).toBe(
			"Back",
		);
	});
});
