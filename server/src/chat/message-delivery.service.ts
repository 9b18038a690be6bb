import { Injectable } from "@nestjs/common";
import { and, eq, sql } from "drizzle-orm";
import { Database } from "../database/database";
import type { BusEvent } from "../realtime/bus-event";
import { ConnectionRegistry } from "../realtime/connection-registry";
import { EventBus } from "../realtime/event-bus";
import { messages } from "./chat.table";
import { selectMessages } from "./message.queries";
import { ReceiptService } from "./receipt.service";

/** Writes each new message to this instance's connections of both its users. */
@Injectable()
export class MessageDeliveryService {
	private readonly messageQuery;

	constructor(
		database: Database,
		eventBus: EventBus,
		private readonly registry: ConnectionRegistry,
		private readonly receiptService: ReceiptService,
	) {
		this.messageQuery = selectMessages(
			database,
			and(
				eq(messages.conversationId, sql.placeholder("conversationId")),
				eq(messages.sequence, sql.placeholder("sequence")),
			),
		).prepare("message_by_sequence");
		eventBus.subscribe("message", (event) => this.deliverMessage(event));
	}

	private async deliverMessage({ userIds, payload }: BusEvent<"message">) {
		const connections = this.registry
			.getUserConnections(userIds)
			.filter((connection) => connection.id !== payload.originId);
		if (connections.length === 0) {
			return;
		}
		const [message] = await this.messageQuery.execute(payload);
		if (!message) {
			return;
		}
		let recipientId: string | undefined;
		for (const connection of connections) {
			const isWritten = connection.send({
				event: "message.new",
				data: { message },
			});
			if (isWritten && connection.session?.userId !== message.senderId) {
				recipientId = connection.session?.userId;
			}
		}
		if (recipientId) {
			await this.receiptService.markDelivered(recipientId, message);
		}
	}
}
