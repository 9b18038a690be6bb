import {
	focusManager,
	type QueryClient,
	useQueryClient,
} from "@tanstack/react-query";
import { router, usePathname } from "expo-router";
import { t } from "i18next";
import { useEffect, useEffectEvent } from "react";
import {
	findListedConversation,
	getConversationQuery,
} from "~/api/conversation";
import type { Message } from "~/api/message";
import { markNotificationsRead } from "~/api/notification";
import { useDevice } from "~/device/context";
import type {
	NotificationTap,
	SystemNotification,
	SystemNotifications,
} from "~/device/types";
import { getSession } from "~/state/session";
import { preferenceStorage } from "~/utils/storage";
import type { ServerFrame } from "./connection";
import { useRealtime } from "./context";
import { formatNotification } from "./notification-text";

const PERMISSION_REQUESTED_KEY = "notificationPermissionRequested";

/** Android allows a second prompt, which is left to the button on the Notifications screen. */
async function requestPermissionOnce(notifications: SystemNotifications) {
	if (
		preferenceStorage.getBoolean(PERMISSION_REQUESTED_KEY) ||
		!focusManager.isFocused()
	) {
		return;
	}
	preferenceStorage.set(PERMISSION_REQUESTED_KEY, true);
	await notifications.requestPermission(t("notifications.channelName"));
}

async function describeMessage(
	queryClient: QueryClient,
	{ conversationId, text }: Message,
): Promise<SystemNotification> {
	const { participant } =
		findListedConversation(queryClient, conversationId) ??
		(await queryClient.ensureQueryData(getConversationQuery(conversationId)));
	return {
		id: conversationId,
		title: participant.fullName,
		body: text,
		path: `/chat/${conversationId}`,
	};
}

/** Shows incoming events in the system's tray, and opens the record of a tapped one. */
export function SystemNotificationHost() {
	const { notifications } = useDevice();
	const { connection, session } = useRealtime();
	const queryClient = useQueryClient();
	const pathname = usePathname();

	const showUnlessVisible = useEffectEvent(
		async (notification: SystemNotification) => {
			const isVisible =
				notification.path === pathname && focusManager.isFocused();
			if (!isVisible && (await notifications.getPermission()) === "granted") {
				await notifications.show(notification);
			}
		},
	);

	// Permission first matters once the user has a message or a request to wait on.
	const handleFrame = useEffectEvent(async ({ event, data }: ServerFrame) => {
		if (event === "message.ack" || event === "request.changed") {
			await requestPermissionOnce(notifications);
		} else if (
			event === "message.new" &&
			data.message.senderId !== session.userId
		) {
			await showUnlessVisible(await describeMessage(queryClient, data.message));
		} else if (event === "message.read" && data.userId === session.userId) {
			await notifications.dismiss(data.conversationId);
		} else if (event === "notification.new") {
			await showUnlessVisible({
				...formatNotification(data.notification, session.role),
				id: data.notification.id,
				path: `/requests/${data.notification.recordId}`,
			});
		}
	});

	// The lists and badges carry every event, so a failure of the tray loses nothing.
	useEffect(
		() =>
			connection.subscribe((frame) => void handleFrame(frame).catch(() => {})),
		[connection],
	);

	const handleTap = useEffectEvent(({ id, path }: NotificationTap) => {
		if (path !== pathname) {
			router.push(path, { withAnchor: true });
		}
		if (path.startsWith("/requests/")) {
			markNotificationsRead(queryClient, [id]).catch(() => {});
		}
	});

	useEffect(
		() => notifications.subscribeToTaps((tap) => handleTap(tap)),
		[notifications],
	);

	useEffect(
		() => () => {
			if (getSession() !== session) {
				void notifications.dismissAll();
			}
		},
		[notifications, session],
	);

	return null;
}
