import { readFileSync } from "node:fs";
import path from "node:path";
import { runSql } from "./database";

function getVariable(name: string) {
	const value = process.env[name];
	if (!value) {
		throw new Error(`${name} is not set: the global set-up did not run`);
	}
	return value;
}

export const getServerUrl = () => getVariable("TEST_SERVER_URL");

/** Queries the test server's database, as an administrator's console would. */
export const queryDatabase = <Row extends object>(
	sql: string,
	values?: unknown[],
) => runSql<Row>(getVariable("TEST_DATABASE_URL"), sql, values);

/** Deleted when the run ends. */
export const getTemporaryDirectory = () => getVariable("TEST_DATA_DIRECTORY");

/** All that the server has printed, including the mail that its SMTP sink received. */
export const readServerLog = () =>
	readFileSync(path.join(getTemporaryDirectory(), "server.log"), "utf8");
