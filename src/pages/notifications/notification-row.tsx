import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import type { Notification } from "~/api/notification";
import { Avatar } from "~/components/image/avatar";
import { Cover } from "~/components/image/cover";
import { ListRow } from "~/components/item/list-row";
import { Text } from "~/primitives/text";
import { formatNotification } from "~/realtime/notification-text";
import type { Session } from "~/state/session";
import { formatTimeAgo } from "~/utils/format-time";

type Props = {
	/** Undefined renders the row's skeleton. */
	notification: Notification | undefined;
	userRole: Session["role"];
	onPress: (notification: Notification) => void;
};

export function NotificationRow({ notification, userRole, onPress }: Props) {
	const { t } = useTranslation();
	if (!notification) {
		return <ListRow title={undefined} leading={<Cover song={undefined} />} />;
	}
	const { song, person, read, createdAt } = notification;
	const { title, body } = formatNotification(notification, userRole);
	const timeText = formatTimeAgo(createdAt);

	return (
		<ListRow
			title={title}
			subtitle={body}
			// The event comes after the name, so the title is never cut.
			lineCount={0}
			label={[!read && t("notifications.unread"), title, body, timeText]
				.filter(Boolean)
				.join(", ")}
			leading={
				<View>
					<Cover song={song} />
					<View style={styles.avatar}>
						<Avatar user={person} size={24} />
					</View>
				</View>
			}
			trailing={
				<>
					<Text variant="caption" color={read ? "secondary" : "neutral"}>
						{timeText}
					</Text>
					<View style={styles.unreadMark(read)} />
				</>
			}
			onPress={() => onPress(notification)}
		/>
	);
}

const styles = StyleSheet.create((theme) => ({
	avatar: {
		position: "absolute",
		right: -6,
		bottom: -4,
		padding: 2,
		borderRadius: theme.radius.round,
		backgroundColor: theme.colors.background,
	},
	unreadMark: (isRead: boolean) => ({
		width: 10,
		height: 10,
		marginVertical: 6,
		borderRadius: theme.radius.round,
		backgroundColor: theme.colors.unread,
		opacity: isRead ? 0 : 1,
	}),
}));
