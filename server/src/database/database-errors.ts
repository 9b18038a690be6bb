import { DatabaseError } from "pg";

/** The name of the constraint or unique index that made a query fail. */
export function getViolatedConstraint(error: unknown): string | undefined {
	const cause = error instanceof Error ? error.cause : undefined;
	return cause instanceof DatabaseError ? cause.constraint : undefined;
}
