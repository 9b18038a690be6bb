import { Agent, get } from "node:http";
import { Pool } from "pg";
import { createChat, getStoredTexts } from "../../test/factories/chat.factory";
import { createOwner } from "../../test/factories/user.factory";
import { setupApp, type TestApp } from "../../test/setup-app";
import { POLLING, TestSocket } from "../../test/test-socket";

let app: TestApp;
let instance: TestApp;

beforeAll(async () => {
	app = await setupApp();
});
beforeEach(async () => {
	instance = await app.startInstance();
});
afterAll(() => app.close());

/** Holds `startCall` in its session check until the instance stops listening. */
async function closeDuringCall(startCall: () => unknown, onBlock?: () => void) {
	const client = await app.get(Pool).connect();
	await client.query("begin; lock table sessions");
	startCall();
	await vi.waitUntil(async () => {
		const waitingLocks = await app.query(`
			select from pg_locks join pg_database on database = pg_database.oid
			where not granted and datname = current_database()`);
		return waitingLocks.length > 0;
	}, POLLING);
	onBlock?.();
	const closing = instance.close();
	await vi.waitUntil(
		() => !instance.nestApp.getHttpServer().listening,
		POLLING,
	);
	await client.query("commit");
	client.release();
	await closing;
}

it("stores the message of a frame that is in flight", async () => {
	const chat = await createChat(app);
	const { conversationId } = chat;
	const socket = await TestSocket.connect(instance, chat.owner);

	await closeDuringCall(() =>
		socket.send("message.send", { clientId: "1", conversationId, text: "Hi" }),
	);

	expect(await getStoredTexts(app, chat)).toEqual(["Hi"]);
});

it("finishes a call whose client has disconnected", async () => {
	const user = await createOwner(app);
	const call = instance.request(user).patch("/users/me").send({ bio: "Saved" });

	await closeDuringCall(
		() => call.end(),
		() => call.abort(),
	);

	expect((await app.request(user).get("/users/me")).body.bio).toBe("Saved");
});

it("closes a keep-alive connection that never becomes idle", async () => {
	const accessToken = app.getAccessToken(await createOwner(app));
	const options = {
		agent: new Agent({ keepAlive: true }),
		headers: { Authorization: `Bearer ${accessToken}` },
	};
	const connectionHeaders: unknown[] = [];
	const callUntilRefused = () =>
		get(`${instance.url}/users/me`, options, (response) => {
			connectionHeaders.push(response.headers.connection);
			response.resume().on("close", callUntilRefused);
		}).on("error", () => undefined);

	await closeDuringCall(callUntilRefused);

	expect(connectionHeaders.lastIndexOf("keep-alive")).toBe(0);
});
