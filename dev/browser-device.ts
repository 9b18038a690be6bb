import { getDocumentAsync } from "expo-document-picker";
import { nativeDevice } from "~/device/native";
import type { Device, SystemNotifications } from "~/device/types";

const SESSION_KEY = "session";
const POPUP_POLL_INTERVAL_MS = 200;

const pickAudio: Device["pickAudio"] = async () => {
	const result = await getDocumentAsync({ type: "audio/*", base64: false });
	const file = result.assets?.[0]?.file;
	if (!file) {
		return { status: "canceled" };
	}
	return {
		status: "picked",
		file: {
			uri: URL.createObjectURL(file),
			name: file.name,
			mimeType: file.type,
			sizeBytes: file.size,
		},
	};
};

/** A browser cannot follow the link back into the app, so closing the popup is the return. */
function openHostedPage(url: string) {
	const popup = window.open(url, "_blank", "popup,width=420,height=760");
	return new Promise<void>((resolve) => {
		const pollTimer = setInterval(() => {
			if (!popup || popup.closed) {
				clearInterval(pollTimer);
				resolve();
			}
		}, POPUP_POLL_INTERVAL_MS);
	});
}

async function saveFile(url: string, baseName: string) {
	const response = await fetch(url);
	if (!response.ok) {
		throw new Error(`The download failed: status=${response.status}`);
	}
	const link = document.createElement("a");
	link.href = URL.createObjectURL(await response.blob());
	link.download = baseName;
	link.click();
}

const consoleNotifications: SystemNotifications = {
	getPermission: async () => "granted",
	requestPermission: async () => "granted",
	show: async ({ title, body }) =>
		console.info(`System notification: ${title}: ${body}`),
	dismiss: async () => {},
	dismissAll: async () => {},
	subscribeToTaps: () => () => {},
};

export function createBrowserDevice(): Device {
	return {
		...nativeDevice,
		// The end-to-end tests point one exported build at the server of each run.
		apiUrl:
			localStorage.getItem("apiUrl") ??
			process.env.EXPO_PUBLIC_API_URL ??
			nativeDevice.apiUrl,
		// sessionStorage is per tab, so two tabs can hold an owner and an influencer.
		tokenStorage: {
			read: () => sessionStorage.getItem(SESSION_KEY),
			write: (value) => sessionStorage.setItem(SESSION_KEY, value),
			clear: () => sessionStorage.removeItem(SESSION_KEY),
		},
		notifications: consoleNotifications,
		pickAudio,
		async appendFile(form, fieldName, file) {
			const response = await fetch(file.uri);
			form.append(fieldName, await response.blob(), file.name);
		},
		openHostedPage,
		saveFile,
		openSettings: async () =>
			window.alert("On a phone, this opens Cuebird's system settings."),
	};
}
