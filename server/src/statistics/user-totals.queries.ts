import { eq, sql } from "drizzle-orm";
import type { Database } from "../database/database";
import { userTotals } from "./user-totals.table";

/** Takes the placeholder `userId`. */
export function selectUserTotals(database: Database) {
	return database
		.select()
		.from(userTotals)
		.where(eq(userTotals.userId, sql.placeholder("userId")));
}
