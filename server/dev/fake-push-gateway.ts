import { Injectable, Logger } from "@nestjs/common";
import type { PushEvent } from "../src/push/push-gateway";
import { SocketPushGateway } from "../src/push/socket-push-gateway";

/** Logs each push, then delivers it to the open Notifications lists. */
@Injectable()
export class FakePushGateway extends SocketPushGateway {
	private readonly logger = new Logger(FakePushGateway.name);

	override send(userId: string, event: PushEvent): Promise<void> {
		this.logger.log(
			`Push notificationId=${event.notificationId} to userId=${userId}`,
		);
		return super.send(userId, event);
	}
}
