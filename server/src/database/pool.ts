import { Logger } from "@nestjs/common";
import { Pool, type PoolClient } from "pg";
import { StartupError } from "../exceptions/startup-error";

const CONNECTION_TIMEOUT_MS = 10_000;
const IDLE_TRANSACTION_TIMEOUT_MS = 60_000;

export function createPool(databaseUrl: string, poolSize: number): Pool {
	const logger = new Logger("Database");
	const pool = new Pool({
		connectionString: databaseUrl,
		max: poolSize,
		connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
		// A machine that loses power closes no connection. Without these, a query
		// would wait for it, and PostgreSQL would keep its row locks, for hours.
		keepAlive: true,
		keepAliveInitialDelayMillis: CONNECTION_TIMEOUT_MS,
		idle_in_transaction_session_timeout: IDLE_TRANSACTION_TIMEOUT_MS,
	});
	// An "error" event without a listener ends the process. The pool replaces a
	// lost connection by itself, and the query that was using it rejects.
	const logError = (error: Error) =>
		logger.warn(`Connection lost: ${error.message}`);
	pool.on("error", logError);
	pool.on("connect", (client) => client.on("error", logError));
	return pool;
}

/** @throws StartupError when PostgreSQL does not accept the connection. */
export async function withConnection<Result>(
	databaseUrl: string,
	callback: (client: PoolClient, pool: Pool) => Promise<Result>,
): Promise<Result> {
	const pool = createPool(databaseUrl, 2);
	const client = await pool.connect().catch((error: NodeJS.ErrnoException) => {
		throw new StartupError(
			`Cannot connect to PostgreSQL at ${URL.parse(databaseUrl)?.host} (${error.message || error.code}). ` +
				"Start PostgreSQL, or set DATABASE_URL=postgres://user:password@host:port/database.",
		);
	});
	try {
		return await callback(client, pool);
	} finally {
		client.release();
		await pool.end();
	}
}
