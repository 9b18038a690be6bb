import {
	Injectable,
	Logger,
	OnModuleDestroy,
	OnModuleInit,
} from "@nestjs/common";
import { redactError } from "../logging/redact-error";
import { Settings } from "../settings/settings";
import { type BusEvent, type BusEventType, EVENT_CHANNEL } from "./bus-event";
import { ChannelListener } from "./channel-listener";
import { CloseCode } from "./close-code";
import { ConnectionRegistry } from "./connection-registry";

type Handlers = {
	[Type in BusEventType]?: (event: BusEvent<Type>) => Promise<void> | void;
};

/**
 * Hands the events that any instance published to this instance's connections.
 * A connection that may have missed one is closed, so that its client catches up.
 */
@Injectable()
export class EventBus implements OnModuleInit, OnModuleDestroy {
	private readonly logger = new Logger(EventBus.name);
	private readonly listener: ChannelListener;
	/** The last pending event of each set of users. */
	private readonly queueTails = new Map<string, Promise<void>>();
	private readonly handlers: Handlers = {
		frame: ({ userIds, payload }) => {
			for (const connection of this.registry.getUserConnections(userIds)) {
				connection.send(payload);
			}
		},
	};

	constructor(
		settings: Settings,
		private readonly registry: ConnectionRegistry,
	) {
		this.listener = new ChannelListener({
			databaseUrl: settings.databaseUrl,
			channels: {
				[EVENT_CHANNEL]: (json) => this.enqueueEvent(JSON.parse(json)),
				// Database triggers send these two, so that plain SQL takes effect too.
				session_ended: (sessionId) => registry.closeSession(sessionId),
				user_suspended: (userId) =>
					registry.closeUsers([userId], CloseCode.Suspended),
			},
			onDisconnect: () => registry.closeAll(CloseCode.Resynchronize),
		});
	}

	get isListening(): boolean {
		return this.listener.isListening;
	}

	onModuleInit(): Promise<void> {
		return this.listener.start();
	}

	async onModuleDestroy(): Promise<void> {
		await this.listener.stop();
		await Promise.all(this.queueTails.values());
	}

	/** `handler` runs only for events whose users have a connection here. */
	subscribe<Type extends BusEventType>(
		type: Type,
		handler: Handlers[Type],
	): void {
		this.handlers[type] = handler;
	}

	/** Handlers query the database, so only a queue keeps a chat in order. */
	private enqueueEvent(event: BusEvent): void {
		if (this.registry.getUserConnections(event.userIds).length === 0) {
			return;
		}
		const queueKey = [...event.userIds].sort().join();
		const tail = Promise.resolve(this.queueTails.get(queueKey))
			.then(() => this.handleEvent(event))
			.finally(() => {
				if (this.queueTails.get(queueKey) === tail) {
					this.queueTails.delete(queueKey);
				}
			});
		this.queueTails.set(queueKey, tail);
	}

	private async handleEvent<Type extends BusEventType>(event: BusEvent<Type>) {
		try {
			await this.handlers[event.type]?.(event);
		} catch (error) {
			this.logger.error(redactError(error));
			this.registry.closeUsers(event.userIds, CloseCode.Resynchronize);
		}
	}
}
