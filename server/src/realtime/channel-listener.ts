import { Logger } from "@nestjs/common";
import { Client, escapeIdentifier } from "pg";
import { SECOND_MS } from "../clock/durations";
import { redactError } from "../logging/redact-error";

export const LISTENER_APPLICATION_NAME = "cuebird_listener";
const RECONNECT_DELAY_MS = 500;
const PROBE_INTERVAL_MS = 10 * SECOND_MS;
const TIMEOUT_MS = 10 * SECOND_MS;

type ListenerOptions = {
	databaseUrl: string;
	channels: Record<string, (payload: string) => void>;
	/** PostgreSQL keeps no notification for a listener that is disconnected. */
	onDisconnect: () => void;
};

/** Keeps one connection, outside the pool, listening on `channels`. */
export class ChannelListener {
	isListening = false;

	private readonly logger = new Logger(ChannelListener.name);
	private client?: Client;
	/** The next probe, or the next attempt to connect. */
	private timer?: NodeJS.Timeout;

	constructor(private readonly options: ListenerOptions) {}

	/** Resolves after one attempt, and keeps reconnecting until `stop()`. */
	async start(): Promise<void> {
		const client = new Client({
			connectionString: this.options.databaseUrl,
			application_name: LISTENER_APPLICATION_NAME,
			connectionTimeoutMillis: TIMEOUT_MS,
			query_timeout: TIMEOUT_MS,
		});
		this.client = client;
		const reconnect = (error: unknown) => this.reconnect(client, error);
		client.on("error", reconnect);
		client.on("notification", ({ channel, payload = "" }) =>
			this.options.channels[channel](payload),
		);
		try {
			await client.connect();
			for (const channel of Object.keys(this.options.channels)) {
				await client.query(`listen ${escapeIdentifier(channel)}`);
			}
		} catch (error) {
			return reconnect(error);
		}
		if (this.client === client) {
			this.isListening = true;
			// An idle connection does not notice by itself that the network dropped it.
			const probe = () => client.query("select").catch(reconnect);
			this.timer = setInterval(probe, PROBE_INTERVAL_MS);
		}
	}

	async stop(): Promise<void> {
		const { client } = this;
		this.client = undefined;
		this.isListening = false;
		clearTimeout(this.timer);
		await client?.end();
	}

	private reconnect(failedClient: Client, error: unknown): void {
		// One failure is reported several times: by events and by open queries.
		if (failedClient !== this.client) {
			return;
		}
		this.logger.warn(`LISTEN connection lost: ${redactError(error).message}`);
		void this.stop();
		this.options.onDisconnect();
		this.timer = setTimeout(() => this.start(), RECONNECT_DELAY_MS);
	}
}
