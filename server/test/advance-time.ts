import type { TestApp } from "./setup-app";

/** Moves the clock, then runs the deadline sweep as its schedule would. */
export async function advanceTime(
	app: TestApp,
	milliseconds: number,
): Promise<void> {
	app.clock.advance(milliseconds);
	await app.runTask("process_deadlines");
}

/** Queues the reminders that are due and sends one request's, with no other job. */
export async function sendDueReminder(
	app: TestApp,
	request: { id: string },
): Promise<void> {
	await app.runTask("queue_reminders");
	await app.runTask("send_reminder", { requestId: request.id });
}
