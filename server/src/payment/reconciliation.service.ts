import { Injectable } from "@nestjs/common";
import { and, eq, isNull, or, sql } from "drizzle-orm";
import { Clock } from "../clock/clock";
import { Database } from "../database/database";
import { enqueueJob } from "../job/enqueue-job";
import { JobTask } from "../job/job-task.decorator";
import { requests } from "../request/request.table";
import { payments } from "./payment.table";
import { IS_AWAITING_PAYMENT } from "./payment-record.service";

@Injectable()
export class ReconciliationService {
	constructor(
		private readonly database: Database,
		private readonly clock: Clock,
	) {}

	/**
	 * Settles every unpaid request again. The interval is a tenth of the
	 * payment's age, up to ten minutes, to stay within the provider's rate limit.
	 */
	@JobTask("reconcile_payments", { cron: "* * * * *" })
	async reconcilePayments(): Promise<void> {
		const { reconciledAt, createdAt } = payments;
		const isDue = sql`${reconciledAt} + least((${reconciledAt} - ${createdAt}) / 10, interval '10 minutes') <= ${this.clock.now()}`;
		const dueRequests = await this.database
			.select({ requestId: requests.id })
			.from(requests)
			.leftJoin(payments, eq(payments.requestId, requests.id))
			.where(and(IS_AWAITING_PAYMENT, or(isNull(payments.id), isDue)));
		for (const payload of dueRequests) {
			await enqueueJob(this.database, "settle_payment", payload, {
				jobKey: `reconcile_payment:${payload.requestId}`,
				// The next run enqueues it again.
				maxAttempts: 1,
			});
		}
	}
}
