import { Injectable } from "@nestjs/common";
import { JobTask } from "../job/job-task.decorator";
import { type PushEvent, PushGateway } from "../push/push-gateway";
import type { BusEvent } from "../realtime/bus-event";
import { ConnectionRegistry } from "../realtime/connection-registry";
import { EventBus } from "../realtime/event-bus";
import { NotificationService, SEND_PUSH_TASK } from "./notification.service";

@Injectable()
export class NotificationDeliveryService {
	constructor(
		eventBus: EventBus,
		private readonly registry: ConnectionRegistry,
		private readonly notificationService: NotificationService,
		private readonly pushGateway: PushGateway,
	) {
		eventBus.subscribe("notification", (event) => this.writeToSockets(event));
	}

	@JobTask(SEND_PUSH_TASK)
	sendPush({
		userId,
		notificationId,
	}: PushEvent & { userId: string }): Promise<void> {
		return this.pushGateway.send(userId, { notificationId });
	}

	/** The receiving half of SocketPushGateway, on each instance. */
	private async writeToSockets({ userIds, payload }: BusEvent<"notification">) {
		const notification = await this.notificationService.findNotification(
			payload.notificationId,
		);
		for (const connection of this.registry.getUserConnections(userIds)) {
			if (notification && connection.isRegisteredForPush) {
				connection.send({ event: "notification.new", data: { notification } });
			}
		}
	}
}
