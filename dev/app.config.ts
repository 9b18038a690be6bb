// Expo compiles this file alone; tsx compiles the root config that it imports.
import "tsx/cjs";
import type { ExpoConfig } from "expo/config";
import { createAppConfig } from "../app.config";

const rootConfig = createAppConfig("development");

// Native projects are generated from the root, so the icons and plugins are left out.
export default {
	name: rootConfig.name,
	slug: rootConfig.slug,
	scheme: rootConfig.scheme,
	userInterfaceStyle: rootConfig.userInterfaceStyle,
	extra: rootConfig.extra,
	platforms: ["ios", "android", "web"],
	web: { output: "single", name: "Cuebird" },
} satisfies ExpoConfig;
