import { DrizzleQueryError } from "drizzle-orm";

/**
 * A copy of `error` with only its message and stack. Drizzle's message lists
 * the query's parameters, and other libraries attach whole requests.
 */
export function redactError(error: unknown): Error {
	if (!(error instanceof Error)) {
		return new Error(String(error));
	}
	const message =
		error instanceof DrizzleQueryError
			? `${error.cause?.message} in query: ${error.query}`
			: error.message;
	const redacted = new Error(message);
	redacted.stack = error.stack?.replace(error.message, () => message);
	return redacted;
}
