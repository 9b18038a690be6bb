import { mkdtemp, rm } from "node:fs/promises";
import { tmpdir } from "node:os";
import path from "node:path";
import type { TestProject } from "vitest/node";
import { runShellScript } from "./shell";

declare module "vitest" {
	interface ProvidedContext {
		releaseDirectory: string;
		isShortRun: boolean;
	}
}

/** Installs the build outside the checkout, with production dependencies alone. */
export async function setup(project: TestProject) {
	const releaseDirectory = await mkdtemp(
		path.join(tmpdir(), "cuebird-release-"),
	);
	await runShellScript(
		`npm run build
		cp -r dist migrations package.json package-lock.json "$RELEASE_DIRECTORY"
		npm ci --prefix "$RELEASE_DIRECTORY" --omit=dev --prefer-offline --no-audit`,
		{ environment: { RELEASE_DIRECTORY: releaseDirectory } },
	);
	project.provide("releaseDirectory", releaseDirectory);
	return () => rm(releaseDirectory, { recursive: true, force: true });
}
