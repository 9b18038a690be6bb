import {
	type BeforeApplicationShutdown,
	Injectable,
	type OnApplicationBootstrap,
} from "@nestjs/common";
import { sql } from "drizzle-orm";
import { parseCronItems, type Runner, run } from "graphile-worker";
import { Database } from "../database/database";
import { createPool } from "../database/pool";
import { Settings } from "../settings/settings";
import { jobLogger } from "./job-logger";
import { JobTask } from "./job-task.decorator";
import { TaskRegistry } from "./task-registry";

@Injectable()
export class JobRunner
	implements OnApplicationBootstrap, BeforeApplicationShutdown
{
	private worker?: { runner: Runner; pool: ReturnType<typeof createPool> };

	constructor(
		private readonly settings: Settings,
		private readonly database: Database,
		private readonly registry: TaskRegistry,
	) {}

	async onApplicationBootstrap(): Promise<void> {
		const { databaseUrl, jobConcurrency } = this.settings;
		if (jobConcurrency === 0) {
			return;
		}
		// The worker keeps one connection for LISTEN, so it has a pool of its own.
		const pool = createPool(databaseUrl, jobConcurrency + 1);
		const runner = await run({
			pgPool: pool,
			concurrency: jobConcurrency,
			taskList: this.registry.taskList,
			parsedCronItems: parseCronItems(this.registry.cronItems),
			logger: jobLogger,
			noHandleSignals: true,
		});
		this.worker = { runner, pool };
	}

	async beforeApplicationShutdown(): Promise<void> {
		await this.worker?.runner.stop();
		await this.worker?.pool.end();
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
}
