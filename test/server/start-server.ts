import { spawn } from "node:child_process";
import { randomInt, randomUUID } from "node:crypto";
import { once } from "node:events";
import { mkdtemp, open, readFile, rm } from "node:fs/promises";
import { createServer } from "node:net";
import { tmpdir } from "node:os";
import path from "node:path";
import { setTimeout } from "node:timers/promises";
import { runSql } from "./database";
import { listenOnLoopback } from "./listen";

const SERVER_DIRECTORY = path.join(__dirname, "../../server");
const DEFAULT_DATABASE_URL = "postgres://postgres:postgres@localhost:5432";
const START_TIMEOUT_MS = 180_000;
const POLL_INTERVAL_MS = 100;

async function isPortFree(port: number) {
	const server = createServer();
	try {
		await listenOnLoopback(server, port);
		return true;
	} catch {
		return false;
	} finally {
		server.close();
	}
}

/** The dev entry also binds the next two ports. The range is below the ephemeral one. */
async function findServerPort(): Promise<number> {
	const port = randomInt(20_000, 30_000);
	const results = await Promise.all([port, port + 1, port + 2].map(isPortFree));
	return results.every(Boolean) ? port : findServerPort();
}

function getDatabaseUrl(databaseName: string) {
	const url = new URL(process.env.DATABASE_URL ?? DEFAULT_DATABASE_URL);
	url.pathname = `/${databaseName}`;
	return url.href;
}

async function waitUntilHealthy(serverUrl: string, isRunning: () => boolean) {
	const deadline = Date.now() + START_TIMEOUT_MS;
	while (isRunning() && Date.now() < deadline) {
		const response = await fetch(`${serverUrl}/health`).catch(() => null);
		if (response?.ok) {
			return true;
		}
		await setTimeout(POLL_INTERVAL_MS);
	}
	return false;
}

/**
 * Starts the server's dev entry with a database and a directory of its own, and
 * publishes its addresses in the environment. Returns the function that stops it.
 */
export async function startServer({ withDemoData = false } = {}) {
	const port = await findServerPort();
	const serverUrl = `http://127.0.0.1:${port}`;
	const databaseName = `cuebird_app_test_${randomUUID().slice(0, 8)}`;
	const databaseUrl = getDatabaseUrl(databaseName);
	const dataDirectory = await mkdtemp(path.join(tmpdir(), "cuebird-test-"));
	const logPath = path.join(dataDirectory, "server.log");
	const logFile = await open(logPath, "w");

	const server = spawn(
		process.execPath,
		["--require", "@swc-node/register", "dev/main.ts"],
		{
			cwd: SERVER_DIRECTORY,
			stdio: ["ignore", logFile.fd, logFile.fd],
			env: {
				...process.env,
				NODE_ENV: "development",
				PORT: String(port),
				PUBLIC_URL: serverUrl,
				DATABASE_URL: databaseUrl,
				MEDIA_DIRECTORY: path.join(dataDirectory, "media"),
				SEED_DEMO_DATA: String(withDemoData),
			},
		},
	);
	const exit = once(server, "exit");
	await logFile.close();

	async function stopServer() {
		// The database is dropped next, so there is nothing to drain.
		server.kill("SIGKILL");
		await exit;
		await rm(dataDirectory, { recursive: true, force: true });
		await runSql(
			getDatabaseUrl("postgres"),
			`drop database if exists ${databaseName} with (force)`,
		);
	}

	if (!(await waitUntilHealthy(serverUrl, () => server.exitCode === null))) {
		console.error(await readFile(logPath, "utf8"));
		await stopServer();
		throw new Error(`The server did not start at serverUrl=${serverUrl}`);
	}
	process.env.TEST_SERVER_URL = serverUrl;
	process.env.TEST_DATABASE_URL = databaseUrl;
	process.env.TEST_DATA_DIRECTORY = dataDirectory;
	return stopServer;
}
