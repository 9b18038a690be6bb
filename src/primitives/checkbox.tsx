import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { CheckIcon } from "./check-icon";
import { Icon } from "./icon";
import { Pressable } from "./pressable";
import { Text } from "./text";

type Props = {
	label: string;
	isChecked: boolean;
	onChange: (isChecked: boolean) => void;
	isInvalid?: boolean;
};

export function Checkbox({
	label,
	isChecked,
	onChange,
	isInvalid = false,
}: Props) {
	styles.useVariants({ isChecked, isInvalid });
	return (
		<Pressable
			role="checkbox"
			aria-checked={isChecked}
			onPress={() => onChange(!isChecked)}
			style={styles.row}
		>
			<View style={styles.box}>
				{isChecked && <Icon source={CheckIcon} size={16} color="inverse" />}
			</View>
			<Text style={styles.label}>{label}</Text>
		</Pressable>
	);
}

const styles = StyleSheet.create((theme) => ({
	row: {
		minHeight: theme.sizes.touchTarget,
		flexDirection: "row",
		alignItems: "center",
		gap: 12,
	},
	box: {
		width: 24,
		height: 24,
		alignItems: "center",
		justifyContent: "center",
		borderWidth: 2,
		borderRadius: 6,
		borderColor: theme.colors.text,
		variants: {
			isChecked: { true: { backgroundColor: theme.colors.text }, false: {} },
			isInvalid: { true: { borderColor: theme.colors.tone.error }, false: {} },
		},
	},
	label: { flex: 1 },
}));
