import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { Icon, type IconSource } from "~/primitives/icon";
import { Pressable } from "~/primitives/pressable";
import { Text } from "~/primitives/text";

export type MenuRowProps = {
	label: string;
	onPress: () => void;
	icon?: IconSource;
	/** The current value of a setting, or why the row is disabled. */
	description?: string;
	trailingIcon?: IconSource;
	isDestructive?: boolean;
	isDisabled?: boolean;
	/** Makes the row one option of a single-choice group. */
	isSelected?: boolean;
};

export function MenuRow({
	label,
	onPress,
	icon,
	description,
	trailingIcon,
	isDestructive = false,
	isDisabled = false,
	isSelected,
}: MenuRowProps) {
	const enabledColor = isDestructive ? "error" : "neutral";
	const color = isDisabled ? "secondary" : enabledColor;
	return (
		<Pressable
			role={isSelected === undefined ? "button" : "radio"}
			aria-checked={isSelected}
			aria-label={label}
			accessibilityHint={description}
			disabled={isDisabled}
			onPress={onPress}
			style={styles.row}
		>
			{icon && <Icon source={icon} color={color} />}
			<View style={styles.texts}>
				<Text variant="label" color={color}>
					{label}
				</Text>
				{description && (
					<Text variant="secondary" color="secondary">
						{description}
					</Text>
				)}
			</View>
			{trailingIcon && <Icon source={trailingIcon} size={18} color={color} />}
		</Pressable>
	);
}

const styles = StyleSheet.create((theme) => ({
	row: {
		minHeight: 52,
		flexDirection: "row",
		alignItems: "center",
		gap: theme.spacing.md,
		paddingVertical: theme.spacing.sm,
	},
	texts: { flex: 1 },
}));
