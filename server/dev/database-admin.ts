import { escapeIdentifier } from "pg";
import { withConnection } from "../src/database/pool";

const DEFAULT_DATABASE_URL =
	"postgres://postgres:postgres@localhost:5432/cuebird_dev";

/** DATABASE_URL, or the same server's address for another database. */
export function getDatabaseUrl(databaseName?: string): string {
	const databaseUrl = process.env.DATABASE_URL || DEFAULT_DATABASE_URL;
	if (!databaseName) {
		return databaseUrl;
	}
	const url = new URL(databaseUrl);
	url.pathname = databaseName;
	return url.href;
}

export function createMissingDatabase(name: string, template = "template1") {
	return withConnection(getDatabaseUrl("postgres"), async (client) => {
		const { rowCount } = await client.query(
			"select from pg_database where datname = $1",
			[name],
		);
		if (rowCount === 0) {
			await client.query(
				`create database ${escapeIdentifier(name)} template ${escapeIdentifier(template)}`,
			);
		}
	});
}

export function dropDatabase(name: string) {
	return withConnection(getDatabaseUrl("postgres"), async (client) => {
		await client.query(`drop database ${escapeIdentifier(name)} with (force)`);
	});
}
