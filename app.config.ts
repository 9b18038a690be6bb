import type { ExpoConfig } from "expo/config";
import { withEntitlementsPlist } from "expo/config-plugins";

type Variant = "development" | "production";

const LIGHT_BACKGROUND = "#f3f1ee";
const DARK_BACKGROUND = "#1e1b1a";

function getApiUrl(variant: Variant) {
	const apiUrl = process.env.EXPO_PUBLIC_API_URL;
	if (variant === "development") {
		return apiUrl ?? "http://localhost:4000";
	}
	if (!apiUrl?.startsWith("https://")) {
		throw new Error(
			`EXPO_PUBLIC_API_URL=${apiUrl} must be an https URL. For a development build, set APP_VARIANT=development.`,
		);
	}
	return apiUrl;
}

export function createAppConfig(variant: Variant): ExpoConfig {
	const isDevelopment = variant === "development";
	const applicationId = isDevelopment ? "app.cuebird.dev" : "app.cuebird";

	return {
		name: isDevelopment ? "Cuebird (Dev)" : "Cuebird",
		slug: "cuebird",
		scheme: "cuebird",
		version: "1.0.0",
		platforms: ["ios", "android"],
		orientation: "portrait",
		userInterfaceStyle: "automatic",
		icon: "./assets/icon.png",
		updates: { enabled: false },
		ios: {
			bundleIdentifier: applicationId,
			config: { usesNonExemptEncryption: false },
			infoPlist: {
				NSAppTransportSecurity: {
					NSAllowsArbitraryLoads: false,
					NSAllowsLocalNetworking: isDevelopment,
				},
			},
		},
		android: {
			package: applicationId,
			adaptiveIcon: {
				foregroundImage: "./assets/adaptive-icon.png",
				monochromeImage: "./assets/monochrome-icon.png",
				backgroundColor: DARK_BACKGROUND,
			},
			predictiveBackGestureEnabled: true,
			// The query cache and the outbox hold private messages.
			allowBackup: false,
			blockedPermissions: [
				"android.permission.RECEIVE_BOOT_COMPLETED",
				...(isDevelopment ? [] : ["android.permission.SYSTEM_ALERT_WINDOW"]),
			],
		},
		plugins: [
			["expo-router", { sitemap: false }],
			["expo-dev-client", { addGeneratedScheme: isDevelopment }],
			["expo-secure-store", { faceIDPermission: false }],
			[
				"expo-image-picker",
				{
					photosPermission:
						"Cuebird uses the photo that you choose as your song's cover or your profile picture.",
					cameraPermission: false,
					microphonePermission: false,
				},
			],
			["expo-notifications", { icon: "./assets/notification-icon.png" }],
			[
				"expo-splash-screen",
				{
					image: "./assets/splash-light.png",
					imageWidth: 160,
					backgroundColor: LIGHT_BACKGROUND,
					dark: {
						image: "./assets/splash-dark.png",
						backgroundColor: DARK_BACKGROUND,
					},
				},
			],
		],
		extra: { apiUrl: getApiUrl(variant) },
	};
}

/** expo-notifications always adds this entitlement, which local notifications do not need. */
function removePushEntitlement(config: ExpoConfig) {
	return withEntitlementsPlist(config, (entitlementsConfig) => {
		delete entitlementsConfig.modResults["aps-environment"];
		return entitlementsConfig;
	});
}

export default () =>
	removePushEntitlement(
		createAppConfig(
			process.env.APP_VARIANT === "development" ? "development" : "production",
		),
	);
