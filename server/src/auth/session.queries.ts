import { eq, sql } from "drizzle-orm";
import type { Database } from "../database/database";
import { users } from "../user/user.table";
import { sessions } from "./session.table";

/** Takes the placeholder `sessionId`. */
export function selectSessionUser(database: Database) {
	return database
		.select({ id: users.id, role: users.role, status: users.status })
		.from(sessions)
		.innerJoin(users, eq(users.id, sessions.userId))
		.where(eq(sessions.id, sql.placeholder("sessionId")));
}
