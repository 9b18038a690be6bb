import { api } from "./client";

/** Returns a short-lived link to the CSV file of `year`, a calendar year in UTC. */
export async function createStatementUrl(year: number): Promise<string> {
	const { url } = await api.post("/statements", { body: { year } });
	return url;
}
