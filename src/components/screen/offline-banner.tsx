import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { useIsOffline } from "~/hooks/offline";
import { Icon } from "~/primitives/icon";
import { OfflineIcon } from "~/primitives/icons";
import { Text } from "~/primitives/text";

export function OfflineBanner({ message }: { message?: string }) {
	const { t } = useTranslation();
	const isOffline = useIsOffline();
	if (!isOffline) return null;
	return (
		<View role="status" style={styles.banner}>
			<Icon source={OfflineIcon} size={18} />
			<Text variant="caption" style={styles.text}>
				<Text variant="caption" weight="semiBold">
					{t("common.offline.title")}
				</Text>{" "}
				{message ?? t("common.offline.message")}
			</Text>
		</View>
	);
}

const styles = StyleSheet.create((theme) => ({
	banner: {
		flexDirection: "row",
		alignItems: "center",
		gap: theme.spacing.sm,
		paddingVertical: 10,
		paddingHorizontal: theme.spacing.md,
		backgroundColor: theme.colors.toneFill.neutral,
	},
	text: { flex: 1 },
}));
