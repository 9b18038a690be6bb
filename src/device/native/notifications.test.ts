import { notifications } from "./notifications";

jest.mock("expo-notifications", () => ({
	AndroidImportance: { HIGH: 6 },
	setNotificationHandler: jest.fn(),
	getPermissionsAsync: jest.fn(),
	requestPermissionsAsync: jest.fn(async () => ({ granted: true })),
	setNotificationChannelAsync: jest.fn(),
	scheduleNotificationAsync: jest.fn(),
	getLastNotificationResponse: jest.fn(),
	clearLastNotificationResponse: jest.fn(),
	addNotificationResponseReceivedListener: jest.fn(() => ({ remove() {} })),
}));

const expoNotifications = jest.requireMock("expo-notifications");

const createResponse = (path: string) => ({
	notification: { request: { identifier: "1", content: { data: { path } } } },
});

it.each([
	{ granted: true, canAskAgain: true, expected: "granted" },
	{ granted: false, canAskAgain: true, expected: "undetermined" },
	{ granted: false, canAskAgain: false, expected: "denied" },
])(
	"maps granted=$granted canAskAgain=$canAskAgain to $expected",
	async ({ expected, ...response }) => {
		expoNotifications.getPermissionsAsync.mockResolvedValue(response);

		expect(await notifications.getPermission()).toBe(expected);
	},
);

it("creates the Android channel before it asks for permission", async () => {
	const { setNotificationChannelAsync, requestPermissionsAsync } =
		expoNotifications;

	await notifications.requestPermission("Activity");

	expect(setNotificationChannelAsync.mock.invocationCallOrder[0]).toBeLessThan(
		requestPermissionsAsync.mock.invocationCallOrder[0],
	);
});

it("shows a notification at once, with the path in its data", async () => {
	await notifications.show({
		id: "1",
		title: "Mara",
		body: "Hi",
		path: "/chat/1",
	});

	expect(expoNotifications.scheduleNotificationAsync).toHaveBeenCalledWith({
		identifier: "1",
		content: { title: "Mara", body: "Hi", data: { path: "/chat/1" } },
		trigger: { channelId: "activity" },
	});
});

it("reports a tap while the app runs", () => {
	const listener = jest.fn();
	notifications.subscribeToTaps(listener);

	const [handleResponse] =
		expoNotifications.addNotificationResponseReceivedListener.mock.lastCall;
	handleResponse(createResponse("/chat/1"));

	expect(listener).toHaveBeenCalledWith({ id: "1", path: "/chat/1" });
});

it("reports the tap that launched the app, and clears it", () => {
	const listener = jest.fn();
	expoNotifications.getLastNotificationResponse.mockReturnValueOnce(
		createResponse("/requests/1"),
	);

	notifications.subscribeToTaps(listener);

	expect(listener).toHaveBeenCalledWith({ id: "1", path: "/requests/1" });
	expect(expoNotifications.clearLastNotificationResponse).toHaveBeenCalled();
});
