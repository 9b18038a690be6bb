import { Injectable } from "@nestjs/common";
import { and, eq, lte } from "drizzle-orm";
import { Clock } from "../clock/clock";
import { addMilliseconds, HOUR_MS } from "../clock/durations";
import { Database } from "../database/database";
import { matchesUnlocked } from "../database/matches-unlocked";
import { enqueueJob } from "../job/enqueue-job";
import { JobTask } from "../job/job-task.decorator";
import { IS_DEADLINE_RUNNING, requests } from "../request/request.table";
import { selectRequestRecords } from "../request/request-record";
import { toRequestState } from "../request/transition/request-state";
import { Settings } from "../settings/settings";
import { DealMailService } from "./deal-mail.service";
import { getReminderText } from "./reminder-texts";

@Injectable()
export class ReminderService {
	constructor(
		private readonly database: Database,
		private readonly clock: Clock,
		private readonly settings: Settings,
		private readonly dealMailService: DealMailService,
	) {}

	@JobTask("queue_reminders", { cron: "* * * * *" })
	queueReminders(): Promise<void> {
		const latestDeadline = addMilliseconds(
			this.clock.now(),
			this.settings.reminderLeadHours * HOUR_MS,
		);
		const isDue = and(
			IS_DEADLINE_RUNNING,
			lte(requests.deadlineAt, latestDeadline),
			eq(requests.reminderStatus, "pending"),
		);
		return this.database.transaction(async (transaction) => {
			const payloads = await transaction
				.update(requests)
				.set({ reminderStatus: "queued" })
				.where(matchesUnlocked(transaction, requests, isDue))
				.returning({ requestId: requests.id });
			for (const payload of payloads) {
				await enqueueJob(transaction, "send_reminder", payload);
			}
		});
	}

	/** reminderStatus becomes "sent" only after SMTP has accepted the mail. */
	@JobTask("send_reminder")
	async sendReminder({ requestId }: { requestId: string }): Promise<void> {
		// A transition that starts another wait resets reminderStatus.
		const isQueued = and(
			eq(requests.id, requestId),
			eq(requests.reminderStatus, "queued"),
		);
		const [record] = await selectRequestRecords(this.database).where(isQueued);
		if (!record) return;
		const state = toRequestState(record, this.clock.now());
		const { deadlineAt, waitingOn, ownerId, influencerId } = state.request;
		const timeLeftMs = (deadlineAt?.getTime() ?? 0) - state.now.getTime();
		if (timeLeftMs <= 0) return;

		const isSent =
			!state.isFrozen &&
			(await this.dealMailService.sendDealMail({
				record,
				recipientId: waitingOn === "owner" ? ownerId : influencerId,
				getText: (facts) => getReminderText(state, timeLeftMs, facts),
				isReminder: true,
			}));
		await this.database
			.update(requests)
			.set({ reminderStatus: isSent ? "sent" : "pending" })
			// The next wait may have queued its own reminder while this one was sent.
			.where(and(isQueued, eq(requests.status, state.request.status)));
	}
}
