import { randomUUID } from "node:crypto";
import { mkdtemp, rm } from "node:fs/promises";
import { tmpdir } from "node:os";
import path from "node:path";
import { escapeIdentifier } from "pg";
import { inject } from "vitest";
import {
	createMissingDatabase,
	dropDatabase,
	getDatabaseUrl,
} from "../dev/database-admin";
import { withConnection } from "../src/database/pool";
import { type Environment, loadSettings } from "../src/settings/load-settings";
import { FakeClock } from "./fake-clock";
import { TestApp } from "./test-app";
import { TEST_ENVIRONMENT } from "./test-environment";

export type { TestApp };

/**
 * The production server on a database and a media directory of its own, which
 * `close()` removes. Jobs wait for `runJobs()` unless JOB_CONCURRENCY is set.
 */
export async function setupApp(environment?: Environment): Promise<TestApp> {
	const databaseName = `cuebird_test_${randomUUID()}`;
	await createMissingDatabase(databaseName, inject("templateDatabase"));
	// The database is dropped afterwards, so no commit needs to wait for the disk.
	await withConnection(getDatabaseUrl(databaseName), (client) =>
		client.query(
			`ALTER DATABASE ${escapeIdentifier(databaseName)} SET synchronous_commit = off`,
		),
	);
	const mediaDirectory = await mkdtemp(path.join(tmpdir(), "cuebird-media-"));
	const settings = loadSettings({
		...TEST_ENVIRONMENT,
		DATABASE_URL: getDatabaseUrl(databaseName),
		MEDIA_DIRECTORY: mediaDirectory,
		...environment,
	});
	const app = await TestApp.start(settings, new FakeClock());
	app.onClose(() => dropDatabase(databaseName));
	app.onClose(() => rm(mediaDirectory, { recursive: true, force: true }));
	return app;
}
