import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import type { Tone } from "~/theme/themes";
import { Text } from "./text";

type Props = { label: string; tone?: Tone };

export function Badge({ label, tone = "neutral" }: Props) {
	return (
		<View style={styles.badge(tone)}>
			<Text variant="caption" weight="medium" color={tone}>
				{label}
			</Text>
		</View>
	);
}

const styles = StyleSheet.create((theme) => ({
	badge: (tone: Tone) => ({
		paddingHorizontal: theme.spacing.sm,
		paddingVertical: 2,
		borderRadius: theme.radius.chip,
		backgroundColor: theme.colors.toneFill[tone],
	}),
}));
