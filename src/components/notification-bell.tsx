import { useQuery } from "@tanstack/react-query";
import { router } from "expo-router";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { badgesQuery } from "~/api/notification";
import { CountBadge } from "~/primitives/count-badge";
import { IconButton } from "~/primitives/icon-button";
import { BellIcon } from "~/primitives/icons";

/** A header action that opens the notifications of a user who has no tab for them. */
export function NotificationBell() {
	const { t } = useTranslation();
	const count = useQuery(badgesQuery).data?.unreadNotificationCount ?? 0;
	const label = t("notifications.title");
	return (
		<View style={styles.bell}>
			<IconButton
				icon={BellIcon}
				label={count > 0 ? t("common.tabs.unread", { label, count }) : label}
				onPress={() => router.push("/inbox")}
			/>
			<CountBadge count={count} style={styles.badge} />
		</View>
	);
}

const styles = StyleSheet.create({
	bell: { marginRight: -8 },
	badge: { position: "absolute", top: 4, right: 2, pointerEvents: "none" },
});
