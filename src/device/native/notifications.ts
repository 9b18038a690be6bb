import * as Notifications from "expo-notifications";
import type { NotificationPermission, SystemNotifications } from "../types";

const CHANNEL_ID = "activity";

Notifications.setNotificationHandler({
	handleNotification: async () => ({
		shouldShowBanner: true,
		shouldShowList: true,
		shouldPlaySound: true,
		shouldSetBadge: false,
	}),
});

function toPermission(
	response: Notifications.NotificationPermissionsStatus,
): NotificationPermission {
	if (response.granted) {
		return "granted";
	}
	// Android 13 reports "denied" before the first request.
	return response.canAskAgain ? "undetermined" : "denied";
}

export const notifications: SystemNotifications = {
	getPermission: async () =>
		toPermission(await Notifications.getPermissionsAsync()),

	async requestPermission(channelName) {
		// Android shows no prompt until a channel exists. iOS ignores this call.
		await Notifications.setNotificationChannelAsync(CHANNEL_ID, {
			name: channelName,
			importance: Notifications.AndroidImportance.HIGH,
		});
		return toPermission(await Notifications.requestPermissionsAsync());
	},

	async show({ id, title, body, path }) {
		await Notifications.scheduleNotificationAsync({
			identifier: id,
			content: { title, body, data: { path } },
			trigger: { channelId: CHANNEL_ID },
		});
	},

	dismiss: (id) => Notifications.dismissNotificationAsync(id),
	dismissAll: () => Notifications.dismissAllNotificationsAsync(),

	subscribeToTaps(listener) {
		const handleResponse = (response: Notifications.NotificationResponse) => {
			Notifications.clearLastNotificationResponse();
			const { identifier, content } = response.notification.request;
			const path = content.data?.path;
			if (typeof path === "string") {
				listener({ id: identifier, path });
			}
		};
		const launchResponse = Notifications.getLastNotificationResponse();
		if (launchResponse) {
			handleResponse(launchResponse);
		}
		const subscription =
			Notifications.addNotificationResponseReceivedListener(handleResponse);
		return () => subscription.remove();
	},
};
