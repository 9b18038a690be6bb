import { Injectable } from "@nestjs/common";
import type { PushEvent } from "../src/push/push-gateway";
import { SocketPushGateway } from "../src/push/socket-push-gateway";

/** Logs each push, then delivers it to the open Notifications lists. */
@Injectable()
export class FakePushGateway extends SocketPushGateway {
	override send(userId: string, event: PushEvent): Promise<void> {
		console.log(
			`Push notificationId=${event.notificationId} to userId=${userId}`,
		);
		return super.send(userId, event);
	}
}
