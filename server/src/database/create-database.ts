import { drizzle } from "drizzle-orm/node-postgres";
import type { Pool, PoolClient } from "pg";
import type { Database } from "./database";

const DRIZZLE_OPTIONS = { casing: "snake_case" } as const;

export function createDatabase(pool: Pool): Database {
	const database = drizzle(pool, DRIZZLE_OPTIONS);
	// Kept per client, because each Drizzle instance builds a cache of column names.
	const clientDatabases = new WeakMap<PoolClient, Database>();

	// Drizzle's own method never releases a client whose BEGIN fails, so each
	// connection lost at that moment would shrink the pool until a restart.
	database.transaction = async (callback, config) => {
		const client = await pool.connect();
		try {
			const clientDatabase =
				clientDatabases.get(client) ?? drizzle(client, DRIZZLE_OPTIONS);
			clientDatabases.set(client, clientDatabase);
			return await clientDatabase.transaction(callback, config);
		} finally {
			client.release();
		}
	};
	return database;
}
