import { StyleSheet } from "react-native-unistyles";
import { Pressable } from "./pressable";
import { Text } from "./text";

type Props = { label: string; onPress: () => void };

export function TextLink({ label, onPress }: Props) {
	return (
		<Pressable role="link" onPress={onPress} style={styles.link}>
			<Text variant="secondary" weight="medium" style={styles.label}>
				{label}
			</Text>
		</Pressable>
	);
}

const styles = StyleSheet.create((theme) => ({
	link: {
		minHeight: theme.sizes.touchTarget,
		alignSelf: "flex-start",
		justifyContent: "center",
	},
	label: { textDecorationLine: "underline" },
}));
