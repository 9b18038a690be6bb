import type { ExpoConfig } from "expo/config";
import { withEntitlementsPlist } from "expo/config-plugins";

type Variant = "development" | "production";

const LIGHT_BACKGROUND = "#f3f1ee";
const DARK_BACKGROUND = "#1e1b1a";

/** Gradle would merge these from libraries, for features that the app does not use. */
const UNUSED_ANDROID_PERMISSIONS = [
	// expo-network's IP address
	"android.permission.ACCESS_WIFI_STATE",
	// expo-secure-store's biometric prompt
	"android.permission.USE_BIOMETRIC",
	"android.permission.USE_FINGERPRINT",
	// expo-application's install referrer
	"com.google.android.finsky.permission.BIND_GET_INSTALL_REFERRER_SERVICE",
	// expo-notifications' scheduled and remote notifications
	"android.permission.RECEIVE_BOOT_COMPLETED",
	"com.google.android.c2dm.permission.RECEIVE",
	// expo-notifications' launcher badges
	"android.permission.READ_APP_BADGE",
	"com.anddoes.launcher.permission.UPDATE_COUNT",
	"com.htc.launcher.permission.READ_SETTINGS",
	"com.htc.launcher.permission.UPDATE_SHORTCUT",
	"com.huawei.android.launcher.permission.CHANGE_BADGE",
	"com.huawei.android.launcher.permission.READ_SETTINGS",
	"com.huawei.android.launcher.permission.WRITE_SETTINGS",
	"com.majeur.launcher.permission.UPDATE_BADGE",
	"com.oppo.launcher.permission.READ_SETTINGS",
	"com.oppo.launcher.permission.WRITE_SETTINGS",
	"com.sec.android.provider.badge.permission.READ",
	"com.sec.android.provider.badge.permission.WRITE",
	"com.sonyericsson.home.permission.BROADCAST_BADGE",
	"com.sonymobile.home.permission.PROVIDER_INSERT_BADGE",
	"me.everything.badger.permission.BADGE_COUNT_READ",
	"me.everything.badger.permission.BADGE_COUNT_WRITE",
];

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
			// React Native registers its back callback on Android 16 and later only. With this on,
			// Back would leave the app from any screen on Android 13 to 15.
			predictiveBackGestureEnabled: false,
			// The query cache and the outbox hold private messages.
			allowBackup: false,
			blockedPermissions: [
				...UNUSED_ANDROID_PERMISSIONS,
				...(isDevelopment ? [] : ["android.permission.SYSTEM_ALERT_WINDOW"]),
			],
		},
		plugins: [
			["expo-router", { sitemap: false }],
			["expo-dev-client", { addGeneratedScheme: isDevelopment }],
			// The texts are English, and Android would mirror the layout under a right-to-left locale.
			["expo-localization", { supportsRTL: false }],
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
