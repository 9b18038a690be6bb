import { randomUUID } from "node:crypto";
import type { TestProject } from "vitest/node";
import {
	createMissingDatabase,
	dropDatabase,
	getDatabaseUrl,
} from "../dev/database-admin";
import { migrateDatabase } from "../src/database/migrate-database";

declare module "vitest" {
	interface ProvidedContext {
		templateDatabase: string;
	}
}

/** Migrates one database per run. Each test file works on a clone of it. */
export async function setup(project: TestProject) {
	const name = `cuebird_template_${randomUUID()}`;
	await createMissingDatabase(name);
	await migrateDatabase(getDatabaseUrl(name));
	project.provide("templateDatabase", name);
	return () => dropDatabase(name);
}
