import fc from "fast-check";
import { createMMKV } from "react-native-mmkv";
import {
	createTestConnection,
	InMemorySocketServer,
	LATENCY_MS,
} from "~test/socket-server";
import { RESPONSE_TIMEOUT_MS } from "./connection";
import { Outbox } from "./outbox";

jest.useFakeTimers();
afterEach(() => jest.clearAllTimers());

function startOutbox(
	server = new InMemorySocketServer(),
	storage = createMMKV(),
) {
	const { connection } = createTestConnection(server);
	const outbox = new Outbox(storage, connection);
	const stopOutbox = outbox.start();
	connection.start();
	jest.advanceTimersByTime(100);
	return {
		server,
		storage,
		connection,
		outbox,
		stopApp() {
			stopOutbox();
			connection.stop();
		},
		sendTexts(...texts: string[]) {
			for (const text of texts) {
				outbox.enqueue("conversation-1", text);
			}
			jest.advanceTimersByTime(100);
		},
		getStoredTexts: () => server.messages.map((message) => message.text),
	};
}

it("removes a message once the server acknowledges it", () => {
	const { outbox, sendTexts, getStoredTexts } = startOutbox();

	sendTexts("Hello");

	expect(getStoredTexts()).toEqual(["Hello"]);
	expect(outbox.getEntries()).toEqual([]);
});

it("sends queued messages in order on reconnection", () => {
	const { connection, sendTexts, getStoredTexts } = startOutbox();
	connection.stop();
	sendTexts("one", "two", "three");

	connection.start();
	jest.advanceTimersByTime(1000);

	expect(getStoredTexts()).toEqual(["one", "two", "three"]);
});

it("sends the messages that were queued before a restart", () => {
	const { server, storage, stopApp, sendTexts, getStoredTexts } = startOutbox();
	stopApp();
	sendTexts("one", "two");

	startOutbox(server, storage);

	expect(getStoredTexts()).toEqual(["one", "two"]);
});

it("resends with the same clientId when an acknowledgement is lost", () => {
	const { server, outbox, sendTexts, getStoredTexts } = startOutbox();
	server.lostAckCount = 1;
	sendTexts("Hello");

	jest.advanceTimersByTime(RESPONSE_TIMEOUT_MS);

	expect(getStoredTexts()).toEqual(["Hello"]);
	expect(outbox.getEntries()).toEqual([]);
});

it("keeps a refused message with its errorCode and sends the next", () => {
	const { server, outbox, sendTexts, getStoredTexts } = startOutbox();
	server.refusals.set("one", { code: "blocked", retryAfterSeconds: null });

	sendTexts("one", "two");

	expect(outbox.getEntries()).toMatchObject([
		{ text: "one", errorCode: "blocked" },
	]);
	expect(getStoredTexts()).toEqual(["two"]);
});

it("sends a refused message again on retry", () => {
	const { server, outbox, sendTexts, getStoredTexts } = startOutbox();
	server.refusals.set("one", { code: "blocked", retryAfterSeconds: null });
	sendTexts("one");
	server.refusals.clear();

	outbox.retry(outbox.getEntries()[0]?.clientId ?? "");
	jest.advanceTimersByTime(100);

	expect(getStoredTexts()).toEqual(["one"]);
});

it("reconnects on retry without waiting for the backoff", () => {
	const { server, outbox, sendTexts, getStoredTexts } = startOutbox();
	server.closeClients();
	sendTexts("one");

	outbox.retry(outbox.getEntries()[0]?.clientId ?? "");
	jest.advanceTimersByTime(100);

	expect(getStoredTexts()).toEqual(["one"]);
});

it("waits for retryAfterSeconds after a rate limit and keeps the order", () => {
	const { server, sendTexts, getStoredTexts } = startOutbox();
	server.refusals.set("one", { code: "rate_limited", retryAfterSeconds: 20 });
	sendTexts("one", "two");
	server.refusals.clear();

	jest.advanceTimersByTime(19_000);
	expect(getStoredTexts()).toEqual([]);
	jest.advanceTimersByTime(2000);

	expect(getStoredTexts()).toEqual(["one", "two"]);
});

it("delivers every message once and in order through random faults", () => {
	const step = fc.record({
		action: fc.constantFrom("send", "disconnect", "loseAck", "restart"),
		delayMs: fc.constantFrom(0, LATENCY_MS, 2 * LATENCY_MS, 1000),
	});
	const property = fc.property(fc.array(step, { size: "medium" }), (steps) => {
		let app = startOutbox();
		const expectedTexts: string[] = [];
		for (const [index, { action, delayMs }] of steps.entries()) {
			if (action === "send") {
				expectedTexts.push(`message ${index}`);
				app.outbox.enqueue("conversation-1", `message ${index}`);
			} else if (action === "disconnect") {
				app.server.closeClients();
			} else if (action === "loseAck") {
				app.server.lostAckCount += 1;
			} else {
				app.stopApp();
				app = startOutbox(app.server, app.storage);
			}
			jest.advanceTimersByTime(delayMs);
		}
		jest.advanceTimersByTime(3_600_000);
		app.stopApp();

		expect(app.getStoredTexts()).toEqual(expectedTexts);
		expect(app.outbox.getEntries()).toEqual([]);
	});

	fc.assert(property, { seed: 1, numRuns: 50 });
});
