import type {
	Device,
	NotificationPermission,
	NotificationTap,
	SystemNotification,
	SystemNotifications,
	TokenStorage,
} from "~/device/types";
import { appendFile } from "./factories/file";
import type { TestNetwork } from "./network";

export function createMemoryTokenStorage(): TokenStorage {
	let storedValue: string | null = null;
	return {
		read: () => storedValue,
		write: (value) => {
			storedValue = value;
		},
		clear: () => {
			storedValue = null;
		},
	};
}

class TestNotifications implements SystemNotifications {
	permission: NotificationPermission = "undetermined";
	/** What the user answers to the system's prompt. */
	promptAnswer: NotificationPermission = "granted";
	shown: SystemNotification[] = [];
	private tapListener: ((tap: NotificationTap) => void) | null = null;
	private launchTap: NotificationTap | null = null;

	async getPermission() {
		return this.permission;
	}

	async requestPermission() {
		this.permission = this.promptAnswer;
		return this.permission;
	}

	async show(notification: SystemNotification) {
		this.shown = [
			...this.shown.filter(({ id }) => id !== notification.id),
			notification,
		];
	}

	async dismiss(id: string) {
		this.shown = this.shown.filter((notification) => notification.id !== id);
	}

	async dismissAll() {
		this.shown = [];
	}

	subscribeToTaps(listener: (tap: NotificationTap) => void) {
		this.tapListener = listener;
		if (this.launchTap) {
			listener(this.launchTap);
			this.launchTap = null;
		}
		return () => {
			this.tapListener = null;
		};
	}

	/** While the app is not running, the tap is reported at its next start. */
	tap(tap: NotificationTap) {
		if (this.tapListener) {
			this.tapListener(tap);
		} else {
			this.launchTap = tap;
		}
	}
}

export function createTestDevice(apiUrl: string, network: TestNetwork) {
	const createPicker = <Picker extends () => Promise<unknown>>() =>
		jest.fn<ReturnType<Picker>, []>();
	const device = {
		apiUrl,
		tokenStorage: createMemoryTokenStorage(),
		notifications: new TestNotifications(),
		pickAudio: createPicker<Device["pickAudio"]>().mockResolvedValue({
			status: "canceled",
		}),
		pickSquareImage: createPicker<
			Device["pickSquareImage"]
		>().mockResolvedValue({
			status: "canceled",
		}),
		appendFile,
		openHostedPage: jest.fn(async (_url: string) => {}),
		saveFile: jest.fn(async (_url: string, _baseName: string) => {}),
		openSettings: jest.fn(async () => {}),
		openSocket: (url, listeners) => network.openSocket(url, listeners),
	} satisfies Device;
	return device;
}

export type TestDevice = ReturnType<typeof createTestDevice>;
