const {
	transformIgnorePatterns: [, ...presetIgnorePatterns],
} = require("jest-expo/jest-preset");

const UNCOMPILED_PACKAGE_PREFIXES = [
	"react-native",
	"@react-native",
	"expo",
	"@expo",
	"standard-navigation",
	"@gorhom",
	"@shopify/flash-list",
	"iconsax-react-nativejs",
];

function createProject(platform) {
	return {
		displayName: platform,
		preset: `jest-expo/${platform}`,
		roots: ["<rootDir>/src", "<rootDir>/test"],
		testMatch: ["**/*.test.ts?(x)"],
		resolver: "react-native-worklets/jest/resolver.js",
		moduleNameMapper: {
			// The Node builds let a rendered screen reach a real server.
			"^axios$": require.resolve("axios"),
			"^ws$": require.resolve("ws"),
		},
		transformIgnorePatterns: [
			`/node_modules/(?!(${UNCOMPILED_PACKAGE_PREFIXES.join("|")}))`,
			...presetIgnorePatterns,
		],
		setupFiles: [
			"react-native-gesture-handler/jestSetup",
			"react-native-unistyles/mocks",
			"<rootDir>/test/setup/native-modules.ts",
		],
		setupFilesAfterEnv: ["<rootDir>/test/setup/after-environment.ts"],
		clearMocks: true,
	};
}

module.exports = {
	projects: [createProject("ios"), createProject("android")],
	globalSetup: "<rootDir>/test/setup/global-setup.js",
	globalTeardown: "<rootDir>/test/setup/global-teardown.js",
	// Each test file leaves a copy of React Native in its worker's heap.
	workerIdleMemoryLimit: "1GB",
	testTimeout: 60_000,
};
