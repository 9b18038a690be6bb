import { execFile } from "node:child_process";
import { promisify } from "node:util";
import type { Environment } from "../src/settings/load-settings";

/** Rejects at the first command of `script` that fails. */
export async function runShellScript(
	script: string,
	options: { environment: Environment; directory?: string },
): Promise<void> {
	await promisify(execFile)("sh", ["-ec", script], {
		cwd: options.directory,
		env: { ...process.env, ...options.environment },
	});
}
