import type { Ref } from "react";
import {
	TextInput as NativeTextInput,
	type TextInputProps as NativeTextInputProps,
} from "react-native";
import { StyleSheet, useUnistyles } from "react-native-unistyles";

export type TextInputProps = NativeTextInputProps & {
	/** The accessible name. */
	label: string;
	ref?: Ref<NativeTextInput>;
};

/** A themed input without a frame. */
export function TextInput({ label, style, ...props }: TextInputProps) {
	const { theme } = useUnistyles();
	return (
		<NativeTextInput
			aria-label={label}
			maxFontSizeMultiplier={2}
			placeholderTextColor={theme.colors.secondaryText}
			cursorColor={theme.colors.text}
			keyboardAppearance={theme.isDark ? "dark" : "light"}
			{...props}
			style={[styles.input, style]}
		/>
	);
}

const styles = StyleSheet.create((theme) => ({
	input: {
		flex: 1,
		minWidth: 0,
		minHeight: 46,
		paddingVertical: 12,
		paddingHorizontal: 0,
		outlineWidth: 0,
		outlineStyle: "solid",
		fontSize: 16,
		fontFamily: theme.fonts.regular,
		color: theme.colors.text,
	},
}));
