import type { Schemas } from "~/api/client";
import type { Socket, SocketListeners } from "~/device/types";
import { Connection, type ServerFrame } from "~/realtime/connection";

type ClientEvents = Schemas["ClientEvents"];
type ClientFrame = {
	[Event in keyof ClientEvents]: { event: Event; data: ClientEvents[Event] };
}[keyof ClientEvents];
type Refusal = Omit<Schemas["ServerEvents"]["message.error"], "clientId">;

const CLOSE_CODE_ABNORMAL = 1006;
export const LATENCY_MS = 10;

/** Speaks the `/ws` protocol with no network. Frames travel on timers, for Jest's fake clock. */
export class InMemorySocketServer {
	readonly messages: Schemas["MessageResponse"][] = [];
	readonly receivedFrames: ClientFrame[] = [];
	/** Maps a message's text to the error that answers it. */
	readonly refusals = new Map<string, Refusal>();
	validAccessToken = "access-token";
	connectionCount = 0;
	isAcceptingConnections = true;
	/** False models a dead connection: it stays open and nothing arrives. */
	isResponding = true;
	/** The next acknowledgements, this many, are lost after the message is stored. */
	lostAckCount = 0;
	private readonly clients = new Set<SocketListeners>();

	openSocket = (_url: string, client: SocketListeners): Socket => {
		this.connectionCount += 1;
		this.clients.add(client);
		this.transmit(client, () =>
			this.isAcceptingConnections ? client.onOpen() : this.closeClient(client),
		);
		return {
			send: (text) =>
				this.transmit(client, () => this.handleFrame(client, JSON.parse(text))),
			close: () => this.closeClient(client),
		};
	};

	closeClients(code?: number) {
		for (const client of this.clients) {
			this.closeClient(client, code);
		}
	}

	private closeClient(client: SocketListeners, code = CLOSE_CODE_ABNORMAL) {
		if (this.clients.delete(client)) {
			setTimeout(() => client.onClose(code), LATENCY_MS);
		}
	}

	private transmit(client: SocketListeners, deliver: () => void) {
		setTimeout(() => {
			if (this.isResponding && this.clients.has(client)) {
				deliver();
			}
		}, LATENCY_MS);
	}

	private sendFrame(client: SocketListeners, frame: ServerFrame) {
		this.transmit(client, () => client.onMessage(JSON.stringify(frame)));
	}

	private handleFrame(client: SocketListeners, frame: ClientFrame) {
		this.receivedFrames.push(frame);
		if (frame.event === "ping") {
			this.sendFrame(client, { event: "pong", data: {} });
		} else if (frame.event === "message.send") {
			this.handleMessage(client, frame.data);
		} else if (frame.event === "auth") {
			if (frame.data.accessToken === this.validAccessToken) {
				this.sendFrame(client, { event: "auth.ok", data: {} });
			} else {
				this.closeClient(client, 4401);
			}
		}
	}

	private handleMessage(
		client: SocketListeners,
		draft: ClientEvents["message.send"],
	) {
		const { clientId } = draft;
		const refusal = this.refusals.get(draft.text);
		if (refusal) {
			this.sendFrame(client, {
				event: "message.error",
				data: { clientId, ...refusal },
			});
			return;
		}
		const message =
			this.messages.find((stored) => stored.clientId === clientId) ??
			this.storeMessage(draft);
		if (this.lostAckCount > 0) {
			this.lostAckCount -= 1;
		} else {
			this.sendFrame(client, {
				event: "message.ack",
				data: { clientId, message },
			});
		}
	}

	private storeMessage(draft: ClientEvents["message.send"]) {
		const sequence = this.messages.length + 1;
		const message: Schemas["MessageResponse"] = {
			...draft,
			id: `message-${sequence}`,
			senderId: "user-1",
			sequence,
			sentAt: new Date().toISOString(),
			state: "sent",
		};
		this.messages.push(message);
		return message;
	}
}

/** A `Connection` to `server` whose refresh obtains the server's valid token. */
export function createTestConnection(server: InMemorySocketServer) {
	let accessToken = server.validAccessToken;
	const onSuspended = jest.fn();
	const connection = new Connection({
		url: "ws://in-memory/ws",
		openSocket: server.openSocket,
		getAccessToken: () => accessToken,
		refreshAccessToken: async () => {
			accessToken = server.validAccessToken;
		},
		onSuspended,
	});
	return { connection, onSuspended };
}
