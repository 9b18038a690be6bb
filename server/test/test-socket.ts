import { once } from "node:events";
import { type ClientOptions, WebSocket } from "ws";
import type {
	ServerEvents,
	ServerFrame,
} from "../src/realtime/models/server-events.response";
import type { ClientEvents } from "../src/socket/models/client-events.dto";
import type { TestApp } from "./setup-app";

export const POLLING = { timeout: 20_000, interval: 5 };

/** A client of /ws that records every frame. */
export class TestSocket {
	readonly frames: ServerFrame[] = [];
	/** Resolves with the close code. */
	readonly closed: Promise<number>;

	private constructor(readonly webSocket: WebSocket) {
		webSocket.on("message", (data) =>
			this.frames.push(JSON.parse(String(data))),
		);
		this.closed = new Promise((resolve) => webSocket.on("close", resolve));
	}

	static async open(app: TestApp, options?: ClientOptions) {
		const socket = new TestSocket(new WebSocket(getSocketUrl(app), options));
		await once(socket.webSocket, "open");
		return socket;
	}

	/** Opens a socket and authenticates it as `caller`. */
	static async connect(
		app: TestApp,
		caller: { sessionId: string },
		options?: ClientOptions,
	) {
		const socket = await TestSocket.open(app, options);
		socket.send("auth", { accessToken: app.getAccessToken(caller) });
		await socket.waitForEvent("auth.ok");
		return socket;
	}

	send<Name extends keyof ClientEvents>(event: Name, data: ClientEvents[Name]) {
		this.webSocket.send(JSON.stringify({ event, data }));
	}

	getEvents<Name extends keyof ServerEvents>(event: Name) {
		return this.frames
			.filter((frame) => frame.event === event)
			.map((frame) => frame.data as ServerEvents[Name]);
	}

	/** The `data` of the `count`th frame of `event`, past or future. */
	waitForEvent<Name extends keyof ServerEvents>(event: Name, count = 1) {
		return vi.waitUntil(() => this.getEvents(event).at(count - 1), POLLING);
	}

	/** Resolves when the server has handled every frame sent so far. */
	async flush(): Promise<void> {
		const pongCount = this.getEvents("pong").length;
		this.send("ping", {});
		await this.waitForEvent("pong", pongCount + 1);
	}
}

export function getSocketUrl(app: TestApp): string {
	return `${app.url.replace("http", "ws")}/ws`;
}
