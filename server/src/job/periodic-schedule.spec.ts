import {
	createRequest,
	getRequest,
} from "../../test/factories/request.factory";
import { createOwner } from "../../test/factories/user.factory";
import { setupApp } from "../../test/setup-app";
import { TestApp } from "../../test/test-app";
import { DAY_MS } from "../clock/durations";
import { TaskRegistry } from "./task-registry";

const POLLING = { timeout: 30_000, interval: 20 };

let app: TestApp;
beforeAll(async () => {
	app = await setupApp();
});
afterAll(() => app.close());
afterEach(() => vi.useRealTimers());

/**
 * Starts an instance that runs jobs, just before `time`. The scheduler reads
 * `Date`, and its jobs are due at once because `time` is in the database's past.
 */
async function startWorkerBefore(time: string): Promise<void> {
	vi.setSystemTime(Date.parse(time) - 1);
	const worker = await TestApp.start(
		{ ...app.settings, jobConcurrency: 2 },
		app.clock,
	);
	onTestFinished(() => worker.close());
	vi.setSystemTime(time);
}

it("expires an offer on the schedule alone", async () => {
	const offer = await createRequest(app);
	app.clock.advance(14 * DAY_MS);

	await startWorkerBefore("2020-01-01T12:00:00Z");

	await expect
		.poll(async () => (await getRequest(app, offer)).lastEventType, POLLING)
		.toBe("offer_expired");
});

it("runs a nightly task at its time in UTC", async () => {
	const { sessionId } = await createOwner(app);
	app.clock.advance(91 * DAY_MS);

	await startWorkerBefore("2020-01-02T03:10:00Z");

	await expect
		.poll(
			() => app.query("SELECT FROM sessions WHERE id = $1", [sessionId]),
			POLLING,
		)
		.toEqual([]);
});

it("schedules every periodic task", () => {
	const schedule = app
		.get(TaskRegistry)
		.cronItems.map(({ task, match }) => [task, match]);

	expect(Object.fromEntries(schedule)).toMatchObject({
		process_deadlines: "* * * * *",
		queue_reminders: "* * * * *",
		queue_unread_mails: "* * * * *",
		reconcile_payments: "* * * * *",
		delete_expired_rate_limits: "20 * * * *",
		delete_unused_uploads: "40 * * * *",
		end_idle_sessions: "10 3 * * *",
	});
});
