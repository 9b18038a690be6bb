import path from "node:path";
import { drizzle } from "drizzle-orm/node-postgres";
import { migrate } from "drizzle-orm/node-postgres/migrator";
import { runMigrations } from "graphile-worker";
import { jobLogger } from "../logging/job-logger";
import { withConnection } from "./pool";

const MIGRATIONS_DIRECTORY = path.join(__dirname, "../../migrations");

/** Safe when instances start together: the lock lasts as long as the client. */
export function migrateDatabase(databaseUrl: string): Promise<void> {
	return withConnection(databaseUrl, async (client, pool) => {
		await client.query("select pg_advisory_lock(hashtext('migration'))");
		// The job queue goes first, because our SQL functions enqueue jobs.
		await runMigrations({ pgPool: pool, logger: jobLogger });
		await migrate(drizzle(client), { migrationsFolder: MIGRATIONS_DIRECTORY });
	});
}
