import { randomUUID } from "expo-crypto";
import type { MMKV } from "react-native-mmkv";
import {
	type Connection,
	RESPONSE_TIMEOUT_MS,
	type ServerFrame,
} from "./connection";

export type OutboxEntry = {
	clientId: string;
	conversationId: string;
	text: string;
	createdAt: string;
	/** The code with which the server last refused the message. */
	errorCode: string | null;
};

const STORAGE_KEY = "outbox";

/** A rate-limited message is resent by itself. Any other refusal waits for the user. */
const isSendable = ({ errorCode }: OutboxEntry) =>
	errorCode === null || errorCode === "rate_limited";

/**
 * Keeps each message until the server acknowledges it. One message is in flight
 * at a time, which keeps the order; the server deduplicates by `clientId`.
 */
export class Outbox {
	private readonly listeners = new Set<() => void>();
	private entries: OutboxEntry[];
	private inFlightClientId: string | null = null;
	private resendTimer: ReturnType<typeof setTimeout> | undefined;

	constructor(
		private readonly storage: MMKV,
		private readonly connection: Connection,
	) {
		this.entries = JSON.parse(storage.getString(STORAGE_KEY) ?? "[]");
	}

	/** Sends whenever the connection allows, until the returned function is called. */
	start() {
		const unsubscribe = this.connection.subscribe((frame) =>
			this.handleFrame(frame),
		);
		return () => {
			unsubscribe();
			clearTimeout(this.resendTimer);
		};
	}

	getEntries = () => this.entries;

	subscribe = (listener: () => void) => {
		this.listeners.add(listener);
		return () => {
			this.listeners.delete(listener);
		};
	};

	enqueue(conversationId: string, text: string) {
		const entry = {
			clientId: randomUUID(),
			conversationId,
			text,
			createdAt: new Date().toISOString(),
			errorCode: null,
		};
		this.saveEntries([...this.entries, entry]);
		if (!this.inFlightClientId) {
			this.sendFirstEntry();
		}
	}

	retry(clientId: string) {
		this.setErrorCode(clientId, null);
		this.connection.verify();
		this.sendFirstEntry();
	}

	remove(clientId: string) {
		this.saveEntries(
			this.entries.filter((entry) => entry.clientId !== clientId),
		);
	}

	private handleFrame({ event, data }: ServerFrame) {
		if (event === "auth.ok") {
			this.sendFirstEntry();
		} else if (event === "message.ack") {
			this.remove(data.clientId);
			this.finishSending(data.clientId);
		} else if (event === "message.error") {
			this.setErrorCode(data.clientId, data.code);
			if (data.retryAfterSeconds) {
				this.scheduleResend(data.retryAfterSeconds * 1000);
			} else {
				this.finishSending(data.clientId);
			}
		}
	}

	/** The second answer to a resent message must not put another one in flight. */
	private finishSending(clientId: string) {
		if (clientId === this.inFlightClientId) {
			this.sendFirstEntry();
		}
	}

	private sendFirstEntry() {
		clearTimeout(this.resendTimer);
		this.inFlightClientId = null;
		const entry = this.entries.find(isSendable);
		if (!entry) {
			return;
		}
		const { clientId, conversationId, text } = entry;
		if (
			this.connection.send("message.send", { clientId, conversationId, text })
		) {
			this.inFlightClientId = clientId;
			this.scheduleResend(RESPONSE_TIMEOUT_MS);
		}
	}

	private scheduleResend(delayMs: number) {
		clearTimeout(this.resendTimer);
		this.resendTimer = setTimeout(() => this.sendFirstEntry(), delayMs);
	}

	private setErrorCode(clientId: string, errorCode: string | null) {
		this.saveEntries(
			this.entries.map((entry) =>
				entry.clientId === clientId ? { ...entry, errorCode } : entry,
			),
		);
	}

	private saveEntries(entries: OutboxEntry[]) {
		this.entries = entries;
		this.storage.set(STORAGE_KEY, JSON.stringify(entries));
		for (const listener of this.listeners) {
			listener();
		}
	}
}
