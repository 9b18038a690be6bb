import { Injectable, Logger } from "@nestjs/common";
import { and, isNotNull, lte, not, sql } from "drizzle-orm";
import { Clock } from "../clock/clock";
import { Database } from "../database/database";
import { matchesUnlocked } from "../database/matches-unlocked";
import { JobTask } from "../job/job-task.decorator";
import { redactError } from "../logging/redact-error";
import { RequestService } from "../request/request.service";
import { IS_DEADLINE_RUNNING, requests } from "../request/request.table";

const SUSPENDED_USER_IDS = sql`array(select id from users where status = 'suspended')`;
const IS_FROZEN = sql`(${requests.ownerId} = any(${SUSPENDED_USER_IDS}) or ${requests.influencerId} = any(${SUSPENDED_USER_IDS}))`;

/**
 * Deadlines are columns that a sweep compares with Clock, not scheduled jobs,
 * so a restart loses none and a changed deadline leaves nothing to cancel.
 */
@Injectable()
export class DeadlineService {
	private readonly logger = new Logger(DeadlineService.name);

	constructor(
		private readonly database: Database,
		private readonly clock: Clock,
		private readonly requestService: RequestService,
	) {}

	@JobTask("process_deadlines", { cron: "* * * * *" })
	async processDeadlines(): Promise<void> {
		const now = this.clock.now();
		await this.pauseFrozenDeadlines(now);
		await this.resumeUnfrozenDeadlines(now);
		await this.fireDueDeadlines(now);
	}

	private async pauseFrozenDeadlines(now: Date): Promise<void> {
		await this.database
			.update(requests)
			.set({ pausedAt: now })
			.where(
				matchesUnlocked(
					this.database,
					requests,
					and(IS_DEADLINE_RUNNING, IS_FROZEN),
				),
			);
	}

	private async resumeUnfrozenDeadlines(now: Date): Promise<void> {
		await this.database
			.update(requests)
			.set({
				deadlineAt: sql`${requests.deadlineAt} + (${now}::timestamptz - ${requests.pausedAt})`,
				pausedAt: null,
			})
			.where(
				matchesUnlocked(
					this.database,
					requests,
					and(isNotNull(requests.pausedAt), not(IS_FROZEN)),
				),
			);
	}

	/** The transition checks the deadline again under the request's lock. */
	private async fireDueDeadlines(now: Date): Promise<void> {
		const dueRequests = await this.database
			.select({ id: requests.id })
			.from(requests)
			.where(and(IS_DEADLINE_RUNNING, lte(requests.deadlineAt, now)))
			.orderBy(requests.deadlineAt);
		for (const { id: requestId } of dueRequests) {
			try {
				await this.requestService.applyCommandIfAllowed({
					action: "reach_deadline",
					requestId,
				});
			} catch (error) {
				// One failing request must not hold up the later ones.
				this.logger.error(
					{ err: redactError(error), requestId },
					"Deadline transition failed",
				);
			}
		}
	}
}
