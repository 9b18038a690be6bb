import type { Pool } from "pg";
import { getDatabaseUrl } from "../../dev/database-admin";
import { type DatabaseProxy, startDatabaseProxy } from "../../test/tcp-proxy";
import { createDatabase } from "./create-database";
import { createPool } from "./pool";

let proxy: DatabaseProxy;
let pool: Pool;

beforeAll(async () => {
	proxy = await startDatabaseProxy(getDatabaseUrl("postgres"));
	pool = createPool(proxy.databaseUrl, 1);
});
afterAll(async () => {
	await pool.end();
	await proxy.close();
});

it.each(["begin", "select 1", "commit"])(
	"frees the pool slot of a connection that is lost at %s",
	async (statement) => {
		proxy.dropNextMatch(new RegExp(statement));

		const attempt = createDatabase(pool).transaction((transaction) =>
			transaction.execute("select 1"),
		);

		await expect(attempt).rejects.toThrow("Failed query");
		expect(pool.totalCount).toBe(0);
	},
);
