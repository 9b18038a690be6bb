import { inArray, type SQL } from "drizzle-orm";
import type { PgColumn, PgTable } from "drizzle-orm/pg-core";
import type { Executor } from "./database";

/**
 * The `where` of a sweep's bulk update. It skips rows that another transaction
 * has locked, so it cannot deadlock with one; the next sweep takes them.
 */
export function matchesUnlocked(
	executor: Executor,
	table: PgTable & { id: PgColumn },
	condition: SQL | undefined,
): SQL {
	return inArray(
		table.id,
		executor
			.select({ id: table.id })
			.from(table)
			.where(condition)
			.for("no key update", { skipLocked: true }),
	);
}
