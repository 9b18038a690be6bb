import { Injectable } from "@nestjs/common";
import { getTableName, lt } from "drizzle-orm";
import { Pool } from "pg";
import { RateLimiterPostgres, RateLimiterRes } from "rate-limiter-flexible";
import { SECOND_MS } from "../clock/durations";
import { Database } from "../database/database";
import { JobTask } from "../job/job-task.decorator";
import { Settings } from "../settings/settings";
import { createSignature } from "../signature/signature";
import { RateLimitedException } from "./rate-limit.exceptions";
import { rateLimits } from "./rate-limit.table";
import { RATE_LIMIT_RULES, type RateLimitName } from "./rate-limit-rules";

/** Counts in PostgreSQL, so that a limit holds across instances. */
@Injectable()
export class RateLimitService {
	private readonly limiters = new Map<RateLimitName, RateLimiterPostgres>();

	constructor(
		private readonly pool: Pool,
		private readonly database: Database,
		private readonly settings: Settings,
	) {}

	/** @throws RateLimitedException when `subject` has used up the limit. */
	async consumeLimit(name: RateLimitName, subject: string): Promise<void> {
		// Hashed, so that the table holds no email or IP address.
		const key = createSignature(
			this.settings.signingSecret,
			`limit:${subject}`,
		);
		try {
			await this.getLimiter(name).consume(key);
		} catch (rejection) {
			if (rejection instanceof RateLimiterRes) {
				const seconds = Math.ceil(rejection.msBeforeNext / SECOND_MS);
				throw new RateLimitedException(name, Math.max(seconds, 1));
			}
			throw rejection;
		}
	}

	// The library measures its windows in system time.
	@JobTask("delete_expired_rate_limits", { cron: "20 * * * *" })
	async deleteExpiredLimits(): Promise<void> {
		await this.database
			.delete(rateLimits)
			.where(lt(rateLimits.expire, Date.now()));
	}

	private getLimiter(name: RateLimitName): RateLimiterPostgres {
		const { count, windowMs } = RATE_LIMIT_RULES[name];
		const limiter =
			this.limiters.get(name) ??
			new RateLimiterPostgres({
				storeClient: this.pool,
				storeType: "pool",
				tableName: getTableName(rateLimits),
				tableCreated: true,
				clearExpiredByTimeout: false,
				keyPrefix: name,
				points: Math.ceil(count * this.settings.rateLimitMultiplier),
				duration: windowMs / SECOND_MS,
			});
		this.limiters.set(name, limiter);
		return limiter;
	}
}
