import type { Schemas } from "~/api/client";
import type { Device, Socket } from "~/device/types";

type ClientEvents = Schemas["ClientEvents"];
type ServerEvents = Schemas["ServerEvents"];

export type ServerFrame = {
	[Event in keyof ServerEvents]: { event: Event; data: ServerEvents[Event] };
}[keyof ServerEvents];

type ConnectionOptions = {
	url: string;
	openSocket: Device["openSocket"];
	getAccessToken: () => string | undefined;
	refreshAccessToken: (rejectedAccessToken: string) => Promise<void>;
	onSuspended: () => void;
};

const CLOSE_CODE_UNAUTHORIZED = 4401;
const CLOSE_CODE_SUSPENDED = 4403;
export const HEARTBEAT_INTERVAL_MS = 25_000;
export const RESPONSE_TIMEOUT_MS = 10_000;
const MINIMUM_RECONNECT_DELAY_MS = 500;
export const MAXIMUM_RECONNECT_DELAY_MS = 30_000;

/** The jitter spreads out the clients of a server that has just restarted. */
function getReconnectDelay(failureCount: number) {
	const ceiling = Math.min(
		MINIMUM_RECONNECT_DELAY_MS * 2 ** failureCount,
		MAXIMUM_RECONNECT_DELAY_MS,
	);
	return ceiling * (0.5 + Math.random() / 2);
}

/** An authenticated socket that reconnects for as long as it is started. */
export class Connection {
	private readonly frameListeners = new Set<(frame: ServerFrame) => void>();
	private socket: Socket | null = null;
	private isAuthenticated = false;
	private isStarted = false;
	private failureCount = 0;
	/** The one pending step: the next heartbeat, a response timeout or a reconnection. */
	private timer: ReturnType<typeof setTimeout> | undefined;

	constructor(private readonly options: ConnectionOptions) {}

	/** Every connection, first or repeated, begins with an `auth.ok` frame. */
	subscribe(listener: (frame: ServerFrame) => void) {
		this.frameListeners.add(listener);
		return () => {
			this.frameListeners.delete(listener);
		};
	}

	start() {
		this.isStarted = true;
		this.verify();
	}

	stop() {
		this.isStarted = false;
		this.failureCount = 0;
		this.disconnect();
	}

	/** Probes an open socket, or reconnects without waiting for the backoff. */
	verify() {
		if (this.isAuthenticated) {
			this.sendHeartbeat();
		} else if (this.isStarted && !this.socket) {
			this.connect();
		}
	}

	/** Returns false, and sends nothing, while there is no authenticated socket. */
	send<Event extends keyof ClientEvents>(
		event: Event,
		data: ClientEvents[Event],
	) {
		if (this.isAuthenticated) {
			this.socket?.send(JSON.stringify({ event, data }));
		}
		return this.isAuthenticated;
	}

	private connect() {
		const accessToken = this.options.getAccessToken();
		if (!accessToken) {
			return;
		}
		// A socket that was replaced can still report events, which are ignored.
		const isCurrent = () => this.socket === socket;
		const socket = this.options.openSocket(this.options.url, {
			onOpen: () => {
				if (isCurrent()) {
					socket.send(JSON.stringify({ event: "auth", data: { accessToken } }));
				}
			},
			onMessage: (text) => {
				if (isCurrent()) {
					this.handleFrame(JSON.parse(text));
				}
			},
			onClose: (code) => {
				if (isCurrent()) {
					this.handleClose(code, accessToken);
				}
			},
		});
		this.socket = socket;
		this.schedule(() => this.reconnectLater(), RESPONSE_TIMEOUT_MS);
	}

	private handleFrame(frame: ServerFrame) {
		if (frame.event === "auth.ok") {
			this.isAuthenticated = true;
			this.failureCount = 0;
		}
		this.schedule(() => this.sendHeartbeat(), HEARTBEAT_INTERVAL_MS);
		for (const listener of this.frameListeners) {
			listener(frame);
		}
	}

	private handleClose(code: number, accessToken: string) {
		if (code === CLOSE_CODE_SUSPENDED) {
			this.stop();
			this.options.onSuspended();
			return;
		}
		this.reconnectLater();
		if (code === CLOSE_CODE_UNAUTHORIZED) {
			// A failed refresh is repeated when the next socket is refused.
			this.options.refreshAccessToken(accessToken).catch(() => {});
		}
	}

	/** React Native does not expose protocol pings, so the heartbeat is a frame. */
	private sendHeartbeat() {
		this.send("ping", {});
		this.schedule(() => this.reconnectLater(), RESPONSE_TIMEOUT_MS);
	}

	private reconnectLater() {
		this.disconnect();
		this.schedule(() => this.connect(), getReconnectDelay(this.failureCount));
		this.failureCount += 1;
	}

	private disconnect() {
		const { socket } = this;
		clearTimeout(this.timer);
		this.socket = null;
		this.isAuthenticated = false;
		socket?.close();
	}

	private schedule(callback: () => void, delayMs: number) {
		clearTimeout(this.timer);
		this.timer = setTimeout(callback, delayMs);
	}
}
