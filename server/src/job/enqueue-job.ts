import { sql } from "drizzle-orm";
import type { Executor } from "../database/database";

type JobOptions = {
	/** Replaces a waiting job that has the same key. */
	jobKey?: string;
	maxAttempts?: number;
};

/**
 * The job runs after the transaction commits, and at least once, so its task
 * must be idempotent. `payload` holds IDs only: a failed job is kept, and
 * account deletion does not search the queue.
 */
export async function enqueueJob(
	transaction: Executor,
	name: string,
	payload: object,
	{ jobKey, maxAttempts }: JobOptions = {},
): Promise<void> {
	await transaction.execute(sql`
		select graphile_worker.add_job(
			identifier => ${name},
			payload => ${JSON.stringify(payload)},
			job_key => ${jobKey ?? null},
			max_attempts => ${maxAttempts ?? null}
		)`);
}
