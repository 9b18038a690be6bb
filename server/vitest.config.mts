import swc from "unplugin-swc";
import { defineConfig } from "vitest/config";

export default defineConfig({
	// Dependency injection needs decorator metadata, which SWC emits.
	oxc: false,
	plugins: [swc.vite({ module: { type: "es6" } })],
	test: {
		globals: true,
		include: ["{src,dev,test}/**/*.spec.ts"],
		globalSetup: "test/global-setup.ts",
		setupFiles: "reflect-metadata",
		testTimeout: 60_000,
		hookTimeout: 120_000,
	},
});
