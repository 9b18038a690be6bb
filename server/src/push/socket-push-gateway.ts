import { Injectable } from "@nestjs/common";
import { Database } from "../database/database";
import { publishEvent } from "../realtime/bus-event";
import { ConnectionRegistry } from "../realtime/connection-registry";
import { type PushEvent, PushGateway } from "./push-gateway";

/** Delivers over /ws. A device's token is the ID of its connection. */
@Injectable()
export class SocketPushGateway extends PushGateway {
	constructor(
		private readonly database: Database,
		private readonly registry: ConnectionRegistry,
	) {
		super();
	}

	async register(token: string): Promise<void> {
		const connection = this.registry.findConnection(token);
		if (connection) {
			connection.isRegisteredForPush = true;
		}
	}

	send(userId: string, event: PushEvent): Promise<void> {
		return publishEvent(this.database, {
			type: "notification",
			userIds: [userId],
			payload: event,
		});
	}
}
