import { Client, type QueryResultRow } from "pg";

export async function runSql<Row extends QueryResultRow>(
	connectionString: string,
	sql: string,
	values: unknown[] = [],
): Promise<Row[]> {
	const client = new Client({ connectionString });
	await client.connect();
	try {
		return (await client.query<Row>(sql, values)).rows;
	} finally {
		await client.end();
	}
}
