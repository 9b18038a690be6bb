import { inspect } from "node:util";

/** A misconfiguration whose message tells the operator what to set. */
export class StartupError extends Error {}

/** Ends the process, without a stack trace when the message is enough. */
export function exitWithError(error: unknown): never {
	const isExplained = error instanceof StartupError;
	process.stderr.write(`${isExplained ? error.message : inspect(error)}\n`);
	process.exit(1);
}
