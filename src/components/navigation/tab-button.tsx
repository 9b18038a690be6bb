import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { CountBadge } from "~/primitives/count-badge";
import { Icon, type IconSource } from "~/primitives/icon";
import { Pressable } from "~/primitives/pressable";
import { Text } from "~/primitives/text";

type Props = {
	label: string;
	icon: IconSource;
	unreadCount: number;
	isSelected: boolean;
	onPress: () => void;
};

export function TabButton({
	label,
	icon,
	unreadCount,
	isSelected,
	onPress,
}: Props) {
	const { t } = useTranslation();
	const color = isSelected ? "neutral" : "secondary";
	return (
		<Pressable
			role="tab"
			aria-selected={isSelected}
			aria-label={
				unreadCount > 0
					? t("common.tabs.unread", { label, count: unreadCount })
					: label
			}
			accessibilityShowsLargeContentViewer
			accessibilityLargeContentTitle={label}
			onPress={onPress}
			style={styles.button}
		>
			<View>
				<Icon source={icon} size={24} color={color} isFilled={isSelected} />
				<CountBadge count={unreadCount} style={styles.badge} />
			</View>
			<Text
				variant="caption"
				color={color}
				weight={isSelected ? "medium" : "regular"}
				numberOfLines={1}
				allowFontScaling={false}
				style={styles.label}
			>
				{label}
			</Text>
		</Pressable>
	);
}

const styles = StyleSheet.create({
	button: { flex: 1, alignItems: "center", gap: 2, paddingVertical: 8 },
	badge: { position: "absolute", top: -5, left: 14 },
	label: { fontSize: 11 },
});
