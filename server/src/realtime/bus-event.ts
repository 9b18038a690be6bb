import { sql } from "drizzle-orm";
import type { Executor } from "../database/database";
import type { ServerFrame } from "./models/server-events.response";

export const EVENT_CHANNEL = "realtime_event";

/** IDs only: PostgreSQL refuses a NOTIFY payload of 8,000 bytes. */
type BusPayloads = {
	frame: ServerFrame<
		| "message.delivered"
		| "message.read"
		| "notification.read"
		| "request.changed"
	>;
	message: {
		conversationId: string;
		sequence: number;
		/** The connection that sent the message, which gets the ack instead. */
		originId?: string;
	};
	notification: { notificationId: string };
};

export type BusEventType = keyof BusPayloads;

export type BusEvent<Type extends BusEventType = BusEventType> = {
	type: Type;
	/** The users whose connections the event is for. */
	userIds: string[];
	payload: BusPayloads[Type];
};

/** Reaches every instance. In a transaction, it is sent on commit or never. */
export async function publishEvent<Type extends BusEventType>(
	executor: Executor,
	event: BusEvent<Type>,
): Promise<void> {
	await executor.execute(
		sql`select pg_notify(${EVENT_CHANNEL}, ${JSON.stringify(event)})`,
	);
}

export function publishFrame(
	executor: Executor,
	userIds: string[],
	frame: BusPayloads["frame"],
): Promise<void> {
	return publishEvent(executor, { type: "frame", userIds, payload: frame });
}
