import { randomUUID } from "node:crypto";
import { WebSocket } from "ws";
import { addMilliseconds, SECOND_MS } from "../clock/durations";
import { CloseCode } from "./close-code";
import type { ServerFrame } from "./models/server-events.response";

export const AUTH_TIMEOUT_MS = 5 * SECOND_MS;
export const HEARTBEAT_INTERVAL_MS = 25 * SECOND_MS;
export const MAXIMUM_BUFFERED_BYTES = 1024 * 1024;

export type ConnectionSession = {
	userId: string;
	sessionId: string;
	accessToken: string;
	expiresAt: Date;
};

/** One device's socket. */
export class Connection {
	readonly id = randomUUID();
	session?: ConnectionSession;
	isRegisteredForPush = false;

	private readonly authDeadline: Date;
	private nextPingAt: Date;
	private isAwaitingPong = false;

	constructor(
		private readonly socket: WebSocket,
		openedAt: Date,
	) {
		this.authDeadline = addMilliseconds(openedAt, AUTH_TIMEOUT_MS);
		this.nextPingAt = addMilliseconds(openedAt, HEARTBEAT_INTERVAL_MS);
		socket.on("pong", () => {
			this.isAwaitingPong = false;
		});
	}

	get isOpen(): boolean {
		return this.socket.readyState === WebSocket.OPEN;
	}

	/** Returns whether `frame` was written to the socket. */
	send(frame: ServerFrame): boolean {
		// A client that does not read would otherwise grow this process's memory.
		if (this.socket.bufferedAmount > MAXIMUM_BUFFERED_BYTES) {
			this.socket.terminate();
		}
		if (!this.isOpen) {
			return false;
		}
		this.socket.send(JSON.stringify(frame));
		return true;
	}

	close(code: CloseCode): void {
		this.socket.close(code);
	}

	enforceDeadlines(now: Date): void {
		if (!this.session && now >= this.authDeadline) {
			this.close(CloseCode.AuthTimeout);
		} else if (this.session && now >= this.session.expiresAt) {
			this.close(CloseCode.Unauthorized);
		} else if (now >= this.nextPingAt) {
			this.sendHeartbeat(now);
		}
	}

	private sendHeartbeat(now: Date): void {
		if (this.isAwaitingPong) {
			this.socket.terminate();
			return;
		}
		this.isAwaitingPong = true;
		this.nextPingAt = addMilliseconds(now, HEARTBEAT_INTERVAL_MS);
		this.socket.ping();
	}
}
