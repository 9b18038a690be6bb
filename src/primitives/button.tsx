import type { ViewProps } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { Icon, type IconSource } from "./icon";
import { Pressable } from "./pressable";
import { Spinner } from "./spinner";
import { type ContentColor, Text } from "./text";

type Variant = "filled" | "outlined" | "plain" | "destructive";

export type ButtonProps = Pick<ViewProps, "style" | "aria-label"> & {
	label: string;
	onPress: () => void;
	variant?: Variant;
	size?: "regular" | "small";
	icon?: IconSource;
	isDisabled?: boolean;
	isLoading?: boolean;
};

const contentColors: Record<Variant, ContentColor> = {
	filled: "inverse",
	outlined: "neutral",
	plain: "neutral",
	destructive: "inverse",
};

export function Button({
	label,
	variant = "filled",
	size = "regular",
	icon,
	isDisabled = false,
	isLoading = false,
	style,
	...props
}: ButtonProps) {
	styles.useVariants({ variant, size, isDisabled });
	const color = contentColors[variant];
	return (
		<Pressable
			aria-label={label}
			aria-busy={isLoading}
			{...props}
			disabled={isDisabled || isLoading}
			style={[styles.button, style]}
		>
			{isLoading && <Spinner color={color} />}
			{icon && !isLoading && <Icon source={icon} size={20} color={color} />}
			<Text
				variant={size === "small" ? "secondary" : "label"}
				weight="medium"
				color={color}
				align="center"
				style={styles.label}
			>
				{label}
			</Text>
		</Pressable>
	);
}

const styles = StyleSheet.create((theme) => ({
	button: {
		flexDirection: "row",
		alignItems: "center",
		justifyContent: "center",
		paddingVertical: theme.spacing.sm,
		borderRadius: theme.radius.control,
		variants: {
			variant: {
				filled: { backgroundColor: theme.colors.text },
				outlined: { borderWidth: 1, borderColor: theme.colors.secondaryText },
				plain: {},
				destructive: { backgroundColor: theme.colors.tone.error },
			},
			size: {
				regular: {
					minHeight: theme.sizes.control,
					paddingHorizontal: theme.spacing.md,
					gap: theme.spacing.sm,
				},
				small: {
					minHeight: theme.sizes.touchTarget,
					paddingHorizontal: 12,
					gap: 6,
				},
			},
			isDisabled: { true: { opacity: 0.4 }, false: {} },
		},
	},
	label: { flexShrink: 1 },
}));
