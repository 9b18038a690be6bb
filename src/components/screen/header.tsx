import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { IconButton } from "~/primitives/icon-button";
import { BackIcon } from "~/primitives/icons";
import { Text } from "~/primitives/text";
import { goBack } from "~/utils/navigation";

export type HeaderProps = {
	title?: string;
	/** A tab's first screen has a large title and no Back button. */
	isRoot?: boolean;
	/** Shown before the title, such as an avatar. */
	headerLeading?: ReactNode;
	headerActions?: ReactNode;
};

export function Header({
	title,
	isRoot = false,
	headerLeading,
	headerActions,
}: HeaderProps) {
	const { t } = useTranslation();
	return (
		<View style={styles.header}>
			{!isRoot && (
				<IconButton
					icon={BackIcon}
					label={t("common.back")}
					onPress={goBack}
					style={styles.backButton}
				/>
			)}
			{headerLeading}
			<View style={styles.title}>
				{title && (
					<Text
						role="heading"
						variant={isRoot ? "title" : "label"}
						numberOfLines={1}
						maxFontSizeMultiplier={1.3}
					>
						{title}
					</Text>
				)}
			</View>
			{headerActions}
		</View>
	);
}

const styles = StyleSheet.create((theme) => ({
	header: {
		minHeight: theme.sizes.header,
		flexDirection: "row",
		alignItems: "center",
		gap: theme.spacing.sm,
		paddingHorizontal: theme.spacing.md,
	},
	backButton: { marginLeft: -12, marginRight: -theme.spacing.xs },
	title: { flex: 1 },
}));
