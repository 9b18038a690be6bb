import type { ReactNode } from "react";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { Icon, type IconSource } from "~/primitives/icon";
import { ForwardIcon } from "~/primitives/icons";
import { Pressable } from "~/primitives/pressable";
import { Text } from "~/primitives/text";
import type { Tone } from "~/theme/themes";

type Props = {
	icon: IconSource;
	title: string;
	message?: string;
	tone?: Tone;
	/** A button under the message. */
	action?: ReactNode;
	/** Makes the whole notice a button with a chevron. */
	onPress?: () => void;
};

export function Notice({
	icon,
	title,
	message,
	tone = "neutral",
	action,
	onPress,
}: Props) {
	const content = (
		<>
			<Icon source={icon} size={24} color={tone} />
			<View style={styles.texts}>
				<Text variant="label">{title}</Text>
				{message && (
					<Text variant="secondary" color="secondary">
						{message}
					</Text>
				)}
				{action && <View style={styles.action}>{action}</View>}
			</View>
		</>
	);
	if (!onPress) {
		return <View style={styles.notice(tone, "flex-start")}>{content}</View>;
	}
	return (
		<Pressable onPress={onPress} style={styles.notice(tone, "center")}>
			{content}
			<Icon source={ForwardIcon} size={16} color="secondary" />
		</Pressable>
	);
}

const styles = StyleSheet.create((theme) => ({
	notice: (tone: Tone, alignItems: "flex-start" | "center") => ({
		flexDirection: "row",
		alignItems,
		gap: 12,
		padding: theme.spacing.md,
		borderRadius: theme.radius.card,
		backgroundColor:
			tone === "neutral" ? theme.colors.surface : theme.colors.toneFill[tone],
	}),
	texts: { flex: 1 },
	action: { alignItems: "flex-start", marginTop: 12 },
}));
