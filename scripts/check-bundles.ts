// Checks the output of `expo export --source-maps` in dist/.
import { readFileSync, statSync } from "node:fs";
import path from "node:path";

const OUTPUT_DIRECTORY = path.join(__dirname, "..", "dist");
const MAXIMUM_BUNDLE_BYTES = 6_500_000;
const DEVELOPMENT_SOURCE =
	/^\/(?:dev|e2e|test|node_modules\/(?:react-dom|react-native-web))\//;

type Metadata = {
	fileMetadata: Record<"ios" | "android", { bundle: string }>;
};

function readJson<Content>(filePath: string): Content {
	return JSON.parse(readFileSync(filePath, "utf8"));
}

const { fileMetadata } = readJson<Metadata>(
	path.join(OUTPUT_DIRECTORY, "metadata.json"),
);

for (const [platform, { bundle }] of Object.entries(fileMetadata)) {
	const bundlePath = path.join(OUTPUT_DIRECTORY, bundle);
	const { size } = statSync(bundlePath);
	const { sources } = readJson<{ sources: string[] }>(`${bundlePath}.map`);
	console.info(`${platform}: ${size} bytes, ${sources.length} modules`);

	if (size >= MAXIMUM_BUNDLE_BYTES) {
		throw new Error(
			`The ${platform} bundle has size=${size}, and must stay under ${MAXIMUM_BUNDLE_BYTES} bytes`,
		);
	}
	const source = sources.find((name) => DEVELOPMENT_SOURCE.test(name));
	if (source) {
		throw new Error(
			`The ${platform} bundle holds source=${source}, which is for development only`,
		);
	}
}
