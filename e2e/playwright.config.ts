import { execSync } from "node:child_process";
import { defineConfig } from "@playwright/test";

const chromiumPath =
	process.env.CHROMIUM_PATH ??
	execSync("command -v chromium || command -v chromium-browser", {
		encoding: "utf8",
	}).trim();

export default defineConfig({
	projects: [
		{ name: "flows", testMatch: "**/*.e2e.ts" },
		{ name: "screenshots", testMatch: "**/*.screenshots.ts" },
		{ name: "benchmark", testMatch: "**/*.benchmark.ts" },
	],
	globalSetup: "./harness/global-setup.ts",
	outputDir: "./output/results",
	reporter: "list",
	forbidOnly: Boolean(process.env.CI),
	workers: 1,
	timeout: 180_000,
	expect: { timeout: 15_000 },
	use: {
		actionTimeout: 15_000,
		viewport: { width: 390, height: 844 },
		deviceScaleFactor: 2,
		hasTouch: true,
		locale: "en-US",
		timezoneId: "UTC",
		screenshot: "only-on-failure",
		launchOptions: { executablePath: chromiumPath },
	},
});
