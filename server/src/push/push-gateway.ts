export type PushEvent = { notificationId: string };

/** Alerts a user's devices to a notification that is already in their list. */
export abstract class PushGateway {
	/** Subscribes the device that `token` identifies to its user's pushes. */
	abstract register(token: string): Promise<void>;

	/** Runs in a job, outside any transaction, and is retried if it rejects. */
	abstract send(userId: string, event: PushEvent): Promise<void>;
}
