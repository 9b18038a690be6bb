import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { Icon, type IconSource } from "./icon";
import { Pressable } from "./pressable";
import { Text } from "./text";

type Props = {
	label: string;
	description?: string;
	icon?: IconSource;
	isOn: boolean;
	onChange: (isOn: boolean) => void;
	isDisabled?: boolean;
};

/** A labelled switch whose whole row is the touch target. */
export function SwitchRow({
	label,
	description,
	icon,
	isOn,
	onChange,
	isDisabled = false,
}: Props) {
	styles.useVariants({ isOn, isDisabled });
	return (
		<Pressable
			role="switch"
			aria-label={label}
			aria-checked={isOn}
			accessibilityHint={description}
			disabled={isDisabled}
			onPress={() => onChange(!isOn)}
			style={styles.row}
		>
			{icon && <Icon source={icon} />}
			<View style={styles.texts}>
				<Text variant="label">{label}</Text>
				{description && (
					<Text variant="secondary" color="secondary">
						{description}
					</Text>
				)}
			</View>
			<View style={styles.track}>
				<View style={styles.thumb} />
			</View>
		</Pressable>
	);
}

const styles = StyleSheet.create((theme) => ({
	row: {
		minHeight: 56,
		paddingVertical: theme.spacing.sm,
		flexDirection: "row",
		alignItems: "center",
		gap: theme.spacing.md,
		variants: { isDisabled: { true: { opacity: 0.4 }, false: {} } },
	},
	texts: { flex: 1 },
	track: {
		width: 50,
		padding: 3,
		borderWidth: 1,
		borderRadius: theme.radius.round,
		variants: {
			isOn: {
				true: {
					alignItems: "flex-end",
					backgroundColor: theme.colors.text,
					borderColor: theme.colors.text,
				},
				false: { borderColor: theme.colors.border },
			},
		},
	},
	thumb: {
		width: 22,
		height: 22,
		borderRadius: theme.radius.round,
		variants: {
			isOn: {
				true: { backgroundColor: theme.colors.inverseText },
				false: { backgroundColor: theme.colors.secondaryText },
			},
		},
	},
}));
