import { type ChildProcess, spawn } from "node:child_process";
import { once } from "node:events";
import { createInterface } from "node:readline";
import { inject } from "vitest";
import type { Environment } from "../src/settings/load-settings";

const LISTENING_PATTERN = /Listening on (http:[^"]+)/;
const ULIMIT_BLOCK_BYTES = 512;

/** One instance of the production build. It gets a new port at each start. */
export class ServerProcess {
	/** Undefined unless the instance is listening. */
	url?: string;
	/** The standard output and error of every start. */
	readonly outputLines: string[] = [];
	/** The last output of each process that ended by itself while listening. */
	readonly crashes: string[] = [];

	private child?: ChildProcess;

	constructor(private readonly environment: Environment) {}

	/** Resolves with the address. A write beyond `maximumFileBytes` fails. */
	start({ maximumFileBytes }: { maximumFileBytes?: number } = {}) {
		const limit = maximumFileBytes
			? `ulimit -f ${maximumFileBytes / ULIMIT_BLOCK_BYTES};`
			: "";
		const child = spawn("sh", ["-c", `${limit} exec node dist/main.js`], {
			cwd: inject("releaseDirectory"),
			env: { PATH: process.env.PATH, ...this.environment },
		});
		this.child = child;
		return new Promise<string>((resolve, reject) => {
			for (const input of [child.stdout, child.stderr]) {
				createInterface({ input }).on("line", (line) => {
					this.outputLines.push(line);
					const url = line.match(LISTENING_PATTERN)?.[1];
					if (url) {
						this.url = url;
						resolve(url);
					}
				});
			}
			child.once("close", () => {
				const output = this.outputLines.slice(-20).join("\n");
				if (this.url) this.crashes.push(output);
				this.url = undefined;
				this.child = undefined;
				reject(
					new Error(`pid=${child.pid} ended before listening:\n${output}`),
				);
			});
		});
	}

	/** As a supervisor does: a start fails if it loses its database connection. */
	startUntilListening(remainingAttemptCount = 10): Promise<string> {
		return this.start().catch((error) =>
			remainingAttemptCount > 1
				? this.startUntilListening(remainingAttemptCount - 1)
				: Promise.reject(error),
		);
	}

	/** Sends `signal` at once, and resolves when the process has ended. */
	async stop(signal: "SIGKILL" | "SIGTERM"): Promise<void> {
		if (this.child) {
			this.url = undefined;
			this.child.kill(signal);
			await once(this.child, "close");
		}
	}

	/** The log lines of level error or above. */
	getErrorLines(): string[] {
		return this.outputLines.filter((line) => /"level":[56]0/.test(line));
	}
}
