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
import {
	RATE_LIMIT_RULES,
	type RateLimitName,
	type RateLimitRule,
} from "./rate-limit-rules";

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
		try {
			await this.getLimiter(name).consume(this.hashSubject(subject));
		} catch (rejection) {
			if (rejection instanceof RateLimiterRes) {
				const seconds = Math.ceil(rejection.msBeforeNext / SECOND_MS);
				throw new RateLimitedException(name, Math.max(seconds, 1));
			}
			throw rejection;
		}
	}

	/** Like `consumeLimit`, but returns false where that throws. */
	async consumeIfAvailable(
		name: RateLimitName,
		subject: string,
	): Promise<boolean> {
		const limiter = this.getLimiter(name);
		const { consumedPoints } = await limiter.penalty(this.hashSubject(subject));
		return consumedPoints <= limiter.points;
	}

	async resetLimit(name: RateLimitName, subject: string): Promise<void> {
		await this.getLimiter(name).delete(this.hashSubject(subject));
	}

	// The library measures its windows in system time.
	@JobTask("delete_expired_rate_limits", { cron: "20 * * * *" })
	async deleteExpiredLimits(): Promise<void> {
		await this.database
			.delete(rateLimits)
			.where(lt(rateLimits.expire, Date.now()));
	}

	// Hashed, so that the table holds no email or IP address.
	private hashSubject(subject: string): string {
		return createSignature(this.settings.signingSecret, `limit:${subject}`);
	}

	private getLimiter(name: RateLimitName): RateLimiterPostgres {
		const { count, windowMs, isFixed }: RateLimitRule = RATE_LIMIT_RULES[name];
		const multiplier = isFixed ? 1 : this.settings.rateLimitMultiplier;
		const limiter =
			this.limiters.get(name) ??
			new RateLimiterPostgres({
				storeClient: this.pool,
				storeType: "pool",
				tableName: getTableName(rateLimits),
				tableCreated: true,
				clearExpiredByTimeout: false,
				keyPrefix: name,
				points: Math.ceil(count * multiplier),
				duration: windowMs / SECOND_MS,
			});
		this.limiters.set(name, limiter);
		return limiter;
	}
}
