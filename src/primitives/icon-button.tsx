import type { ViewProps } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { Icon, type IconSource } from "./icon";
import { Pressable } from "./pressable";

type Props = Pick<ViewProps, "style"> & {
	icon: IconSource;
	/** The accessible name, required because the button shows no text. */
	label: string;
	onPress: () => void;
	isDisabled?: boolean;
};

export function IconButton({
	icon,
	label,
	onPress,
	isDisabled = false,
	style,
}: Props) {
	styles.useVariants({ isDisabled });
	return (
		<Pressable
			aria-label={label}
			onPress={onPress}
			disabled={isDisabled}
			style={[styles.button, style]}
		>
			<Icon source={icon} />
		</Pressable>
	);
}

const styles = StyleSheet.create((theme) => ({
	button: {
		width: theme.sizes.touchTarget,
		height: theme.sizes.touchTarget,
		alignItems: "center",
		justifyContent: "center",
		variants: { isDisabled: { true: { opacity: 0.4 }, false: {} } },
	},
}));
