import { Injectable } from "@nestjs/common";
import { and, eq, lte } from "drizzle-orm";
import { Clock } from "../clock/clock";
import { addMilliseconds, MINUTE_MS } from "../clock/durations";
import { Database } from "../database/database";
import { matchesUnlocked } from "../database/matches-unlocked";
import { enqueueJob } from "../job/enqueue-job";
import { JobTask } from "../job/job-task.decorator";
import { notifications } from "../notification/notification.table";
import { requests } from "../request/request.table";
import { selectRequestRecords } from "../request/request-record";
import { Settings } from "../settings/settings";
import { DealMailService } from "./deal-mail.service";
import { getEventText } from "./event-texts";

@Injectable()
export class UnreadMailService {
	constructor(
		private readonly database: Database,
		private readonly clock: Clock,
		private readonly settings: Settings,
		private readonly dealMailService: DealMailService,
	) {}

	@JobTask("queue_unread_mails", { cron: "* * * * *" })
	queueUnreadMails(): Promise<void> {
		const latestTime = addMilliseconds(
			this.clock.now(),
			-this.settings.unreadMailDelayMinutes * MINUTE_MS,
		);
		const isDue = and(
			eq(notifications.isMailPending, true),
			lte(notifications.createdAt, latestTime),
		);
		return this.database.transaction(async (transaction) => {
			const rows = await transaction
				.update(notifications)
				.set({ isMailPending: false })
				.where(matchesUnlocked(transaction, notifications, isDue))
				.returning({ id: notifications.id, read: notifications.read });
			for (const { id } of rows.filter((row) => !row.read)) {
				await enqueueJob(transaction, "send_unread_mail", {
					notificationId: id,
				});
			}
		});
	}

	/** Only a request's latest event is mailed: it supersedes the earlier ones. */
	@JobTask("send_unread_mail")
	async sendUnreadMail({
		notificationId,
	}: {
		notificationId: string;
	}): Promise<void> {
		const [notification] = await this.database
			.select()
			.from(notifications)
			.where(
				and(
					eq(notifications.id, notificationId),
					eq(notifications.read, false),
				),
			);
		if (!notification) return;

		const [record] = await selectRequestRecords(this.database).where(
			eq(requests.id, notification.recordId),
		);
		if (record.request.updatedAt > notification.createdAt) return;

		await this.dealMailService.sendDealMail({
			record,
			recipientId: notification.userId,
			getText: (facts) => getEventText(notification.type, facts),
			isReminder: false,
		});
	}
}
