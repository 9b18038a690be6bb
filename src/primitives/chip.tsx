import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { Pressable } from "./pressable";
import { Text } from "./text";

type Props = {
	label: string;
	isSelected: boolean;
	onPress: () => void;
	/** `radio` in a single-choice group, `checkbox` in a multiple-choice one. */
	role?: "radio" | "checkbox";
};

export function Chip({ label, isSelected, onPress, role = "radio" }: Props) {
	styles.useVariants({ isSelected });
	return (
		<Pressable
			role={role}
			aria-checked={isSelected}
			onPress={onPress}
			style={styles.target}
		>
			<View style={styles.chip}>
				<Text
					variant="secondary"
					weight="medium"
					color={isSelected ? "inverse" : "neutral"}
				>
					{label}
				</Text>
			</View>
		</Pressable>
	);
}

const styles = StyleSheet.create((theme) => ({
	target: {
		minHeight: theme.sizes.touchTarget,
		minWidth: theme.sizes.touchTarget,
		justifyContent: "center",
	},
	chip: {
		alignItems: "center",
		paddingHorizontal: 14,
		paddingVertical: 6,
		borderWidth: 1,
		borderRadius: theme.radius.chip,
		variants: {
			isSelected: {
				true: {
					backgroundColor: theme.colors.text,
					borderColor: theme.colors.text,
				},
				false: { borderColor: theme.colors.border },
			},
		},
	},
}));
