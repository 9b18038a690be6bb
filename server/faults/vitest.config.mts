import { defineConfig } from "vitest/config";
import baseConfig from "../vitest.config.mjs";

const MINUTE_MS = 60_000;

export default defineConfig(({ mode }) => ({
	...baseConfig,
	test: {
		globals: true,
		include: ["faults/*.spec.ts"],
		globalSetup: "faults/global-setup.ts",
		setupFiles: "reflect-metadata",
		provide: { isShortRun: mode === "short" },
		// Much of a run is waiting for periodic tasks, even on two cores.
		maxWorkers: 3,
		reporters: "verbose",
		testTimeout: 10 * MINUTE_MS,
		hookTimeout: 40 * MINUTE_MS,
	},
}));
