import { WebSocket } from "ws";
import type {
	MessagePageResponse,
	MessageResponse,
} from "../src/chat/models/message.response";
import type { ServerFrame } from "../src/realtime/models/server-events.response";

export type Fault = "none" | "disconnect" | "lost_ack";
export type PlannedMessage = { text: string; fault: Fault };

type ClientOptions = {
	accessToken: string;
	conversationId: string;
	lastReadSequence: number;
	/** The address of an instance, which is picked anew for each connection. */
	pickUrl: () => string;
	onAck: () => void;
};

const MAXIMUM_IN_FLIGHT_COUNT = 3;

/**
 * Follows the protocol of docs/messaging.md, and breaks its own connection
 * once for each planned fault.
 */
export class UnreliableChatClient {
	/** Both users' messages, in sequence order. */
	readonly messages: MessageResponse[] = [];
	private socket: WebSocket;
	private url: string;
	private inFlightCount = 0;
	private isStopped = false;
	private pendingWork = Promise.resolve();

	constructor(
		private readonly outbox: PlannedMessage[],
		private readonly options: ClientOptions,
	) {
		this.connect();
	}

	stop(): void {
		this.isStopped = true;
		this.socket.terminate();
	}

	private connect(): void {
		this.url = this.options.pickUrl();
		const socket = new WebSocket(`${this.url.replace("http", "ws")}/ws`);
		this.socket = socket;
		this.inFlightCount = 0;
		socket.on("open", () =>
			this.send("auth", { accessToken: this.options.accessToken }),
		);
		socket.on("error", () => socket.terminate());
		socket.on("close", () => this.isStopped || this.connect());
		socket.on("message", (data) => {
			this.pendingWork = this.pendingWork
				.then(() => this.handleFrame(socket, JSON.parse(String(data))))
				// A catch-up fails while its instance restarts.
				.catch(() => socket.terminate());
		});
	}

	private async handleFrame(socket: WebSocket, frame: ServerFrame) {
		if (socket.readyState !== WebSocket.OPEN) {
			return;
		}
		if (frame.event === "auth.ok") {
			this.sendOutbox();
			await this.catchUp();
		} else if (frame.event === "message.new") {
			await this.addMessage(frame.data.message);
		} else if (frame.event === "message.ack") {
			if (this.injectFault(this.outbox[0], "lost_ack")) {
				return;
			}
			this.outbox.shift();
			this.inFlightCount -= 1;
			this.options.onAck();
			this.sendReadReceipt(frame.data.message.sequence);
			this.sendOutbox();
			await this.addMessage(frame.data.message);
		}
	}

	/** Stops at `lastReadSequence`, so that some messages stay unread. */
	private sendReadReceipt(sequence: number): void {
		const { conversationId, lastReadSequence } = this.options;
		this.send("message.read", {
			conversationId,
			sequence: Math.min(sequence, lastReadSequence),
		});
	}

	private sendOutbox(): void {
		const { conversationId } = this.options;
		for (const message of this.outbox.slice(
			this.inFlightCount,
			MAXIMUM_IN_FLIGHT_COUNT,
		)) {
			const { text } = message;
			this.send("message.send", { clientId: text, conversationId, text });
			this.inFlightCount += 1;
			if (this.injectFault(message, "disconnect")) {
				return;
			}
		}
	}

	private injectFault(message: PlannedMessage, fault: Fault): boolean {
		if (message.fault !== fault) {
			return false;
		}
		message.fault = "none";
		this.socket.terminate();
		return true;
	}

	private async addMessage(message: MessageResponse): Promise<void> {
		if (message.sequence === this.messages.length + 1) {
			this.messages.push(message);
		} else if (message.sequence > this.messages.length) {
			await this.catchUp();
		}
	}

	private async catchUp(): Promise<void> {
		const { accessToken, conversationId } = this.options;
		const url = new URL(`/conversations/${conversationId}/messages`, this.url);
		url.searchParams.set("afterSequence", String(this.messages.length));
		const missedMessages: MessageResponse[] = [];
		let page: MessagePageResponse;
		do {
			const response = await fetch(url, {
				headers: { authorization: `Bearer ${accessToken}` },
			});
			page = (await response.json()) as MessagePageResponse;
			missedMessages.push(...page.items);
			url.searchParams.set("cursor", page.nextCursor ?? "");
		} while (page.nextCursor);
		this.messages.push(...missedMessages.reverse());
	}

	private send(event: string, data: object): void {
		this.socket.send(JSON.stringify({ event, data }));
	}
}
