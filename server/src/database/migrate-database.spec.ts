import {
	createMissingDatabase,
	dropDatabase,
	getDatabaseUrl,
} from "../../dev/database-admin";
import { migrateDatabase } from "./migrate-database";

it("migrates an empty database from three instances at once", async () => {
	const name = `cuebird_test_${crypto.randomUUID()}`;
	await createMissingDatabase(name);
	try {
		const migrations = [1, 2, 3].map(() =>
			migrateDatabase(getDatabaseUrl(name)),
		);

		await expect(Promise.all(migrations)).resolves.toHaveLength(3);
	} finally {
		await dropDatabase(name);
	}
});

it("names DATABASE_URL when PostgreSQL refuses the connection", async () => {
	const migration = migrateDatabase(getDatabaseUrl("cuebird_missing_database"));

	await expect(migration).rejects.toThrow(
		/Cannot connect to PostgreSQL.*set DATABASE_URL/,
	);
});
