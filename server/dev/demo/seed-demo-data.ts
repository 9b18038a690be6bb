import type { INestApplicationContext } from "@nestjs/common";
import { lt } from "drizzle-orm";
import { runOnce } from "graphile-worker";
import { Pool } from "pg";
import { Clock } from "../../src/clock/clock";
import { DAY_MS, MINUTE_MS } from "../../src/clock/durations";
import { createApp } from "../../src/create-app";
import { Database } from "../../src/database/database";
import { withConnection } from "../../src/database/pool";
import { TaskRegistry } from "../../src/job/task-registry";
import { jobLogger } from "../../src/logging/job-logger";
import { notifications } from "../../src/notification/notification.table";
import type { Settings } from "../../src/settings/settings";
import type { PaymentStandIn } from "../payment-stand-in/server";
import { startSmtpSink } from "../smtp-sink";
import { DemoActor } from "./demo-actor";
import { listDemoEvents, SIGN_UP_DAYS_AGO } from "./demo-timeline";

const UNREAD_DAY_COUNT = 2;

/** Runs at real speed from a point in the past, and never backwards. */
class PastClock extends Clock {
	private offsetMs = Number.POSITIVE_INFINITY;

	override now(): Date {
		return new Date(Date.now() - this.offsetMs);
	}

	advanceTo(daysAgo: number): void {
		// The minutes keep every day's events from having the same time of day.
		const minuteCount = (daysAgo * 137) % 300;
		const offsetMs = daysAgo * DAY_MS + minuteCount * MINUTE_MS;
		this.offsetMs = Math.min(this.offsetMs, offsetMs);
	}
}

/** Fills a database that has no user, by replaying five weeks of activity. */
export async function seedDemoData(
	settings: Settings,
	standIn: PaymentStandIn,
): Promise<void> {
	const { rowCount } = await withConnection(settings.databaseUrl, (client) =>
		client.query("select from users limit 1"),
	);
	if (rowCount) {
		return;
	}
	console.log("Creating the demo data. This happens once.");
	const clock = new PastClock();
	// Reminders must be sent for deadlines to fire, but nobody needs to read them.
	const smtpSink = await startSmtpSink(0, () => {});
	const app = await createApp({
		settings: { ...settings, jobConcurrency: 0, smtpUrl: smtpSink.url },
		clock,
	});
	try {
		await app.init();
		const deadlineSweeps = Array.from(
			{ length: SIGN_UP_DAYS_AGO * 2 },
			(_, halfDayCount) => ({
				daysAgo: halfDayCount / 2,
				run: () => sweepDeadlines(app),
			}),
		);
		const events = [
			...listDemoEvents(new DemoActor(app, standIn)),
			...deadlineSweeps,
		];
		for (const event of events.toSorted((a, b) => b.daysAgo - a.daysAgo)) {
			clock.advanceTo(event.daysAgo);
			await event.run();
		}
		await markOldNotificationsRead(app.get(Database));
	} finally {
		await app.close();
		await smtpSink.close();
	}
}

async function sweepDeadlines(app: INestApplicationContext): Promise<void> {
	const { taskList } = app.get(TaskRegistry);
	await taskList.process_deadlines({});
	await taskList.queue_reminders({});
	await runOnce({
		pgPool: app.get(Pool),
		taskList,
		logger: jobLogger,
		noHandleSignals: true,
	});
}

async function markOldNotificationsRead(database: Database): Promise<void> {
	const readBefore = new Date(Date.now() - UNREAD_DAY_COUNT * DAY_MS);
	await database.update(notifications).set({
		read: lt(notifications.createdAt, readBefore),
		isMailPending: false,
	});
}
