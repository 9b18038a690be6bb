import { addAbortListener } from "node:events";
import { setTimeout } from "node:timers/promises";
import {
	type BeforeApplicationShutdown,
	Injectable,
	Logger,
	type OnApplicationBootstrap,
} from "@nestjs/common";
import { sql } from "drizzle-orm";
import { parseCronItems, run } from "graphile-worker";
import type { Pool } from "pg";
import { SECOND_MS } from "../clock/durations";
import { Database } from "../database/database";
import { createPool } from "../database/pool";
import { jobLogger } from "../logging/job-logger";
import { redactError } from "../logging/redact-error";
import { Settings } from "../settings/settings";
import { JobTask } from "./job-task.decorator";
import { TaskRegistry } from "./task-registry";

const RESTART_DELAY_MS = SECOND_MS;

@Injectable()
export class JobRunner
	implements OnApplicationBootstrap, BeforeApplicationShutdown
{
	private readonly logger = new Logger(JobRunner.name);
	private readonly shutdown = new AbortController();
	private supervision?: Promise<void>;

	constructor(
		private readonly settings: Settings,
		private readonly database: Database,
		private readonly registry: TaskRegistry,
	) {}

	onApplicationBootstrap(): void {
		if (this.settings.jobConcurrency > 0) {
			this.supervision = this.superviseWorker();
		}
	}

	async beforeApplicationShutdown(): Promise<void> {
		this.shutdown.abort();
		await this.supervision;
	}

	/**
	 * A killed worker's jobs would otherwise stay locked for four hours. Tasks
	 * are idempotent, so unlocking a worker that is only slow is harmless.
	 */
	@JobTask("unlock_abandoned_jobs", { cron: "* * * * *" })
	async unlockAbandonedJobs(): Promise<void> {
		await this.database.execute(sql`
			select graphile_worker.force_unlock_workers(array(
				select distinct locked_by from graphile_worker.jobs
				where locked_at < now() - interval '3 minutes'
			))`);
	}

	/** The worker stops by itself when it cannot record the outcome of a job. */
	private async superviseWorker(): Promise<void> {
		const { databaseUrl, jobConcurrency } = this.settings;
		const { signal } = this.shutdown;
		// The worker keeps one connection for LISTEN, so it has a pool of its own.
		const pool = createPool(databaseUrl, jobConcurrency + 1);
		while (!signal.aborted) {
			await this.runWorker(pool).catch((error) =>
				this.logger.error(redactError(error)),
			);
			await setTimeout(RESTART_DELAY_MS, null, { signal }).catch(() => null);
		}
		await pool.end();
	}

	/** Resolves when the worker has stopped and its running jobs have ended. */
	private async runWorker(pool: Pool): Promise<void> {
		const runner = await run({
			pgPool: pool,
			concurrency: this.settings.jobConcurrency,
			taskList: this.registry.taskList,
			parsedCronItems: parseCronItems(this.registry.cronItems),
			logger: jobLogger,
			noHandleSignals: true,
			// Without batching, nothing awaits the query that records an outcome: its
			// failure is an unhandled rejection, and a shutdown leaves the job locked.
			preset: { worker: { completeJobBatchDelay: 0, failJobBatchDelay: 0 } },
		});
		const abortListener = addAbortListener(this.shutdown.signal, () => {
			runner.stop().catch((error) => this.logger.warn(error.message));
		});
		await runner.promise.finally(() => abortListener[Symbol.dispose]());
	}
}
