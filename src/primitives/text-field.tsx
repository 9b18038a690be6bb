import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { Field, type FieldProps, InputFrame } from "./field";
import { IconButton } from "./icon-button";
import { EyeIcon, EyeOffIcon } from "./icons";
import { Text } from "./text";
import { TextInput, type TextInputProps } from "./text-input";

export type TextFieldProps = TextInputProps &
	FieldProps & {
		/** Fixed text before the input, such as a currency symbol. */
		prefix?: string;
		/** An icon button at the end of the input. */
		trailing?: ReactNode;
		isPassword?: boolean;
	};

export function TextField({
	hint,
	errorMessage,
	counter,
	prefix,
	trailing,
	isPassword = false,
	onFocus,
	onBlur,
	...props
}: TextFieldProps) {
	const { t } = useTranslation();
	const [isFocused, setIsFocused] = useState(false);
	const [isRevealed, setIsRevealed] = useState(false);
	const focusState = isFocused ? "focused" : "idle";
	const action = isPassword ? (
		<IconButton
			icon={isRevealed ? EyeOffIcon : EyeIcon}
			label={t(isRevealed ? "common.hidePassword" : "common.showPassword")}
			onPress={() => setIsRevealed(!isRevealed)}
		/>
	) : (
		trailing
	);

	return (
		<Field
			label={props.label}
			hint={hint}
			errorMessage={errorMessage}
			counter={counter}
		>
			<InputFrame state={errorMessage ? "invalid" : focusState}>
				{prefix && (
					<Text variant="label" color="secondary">
						{prefix}
					</Text>
				)}
				<TextInput
					accessibilityHint={errorMessage ?? hint}
					secureTextEntry={isPassword && !isRevealed}
					autoCapitalize={isPassword ? "none" : undefined}
					autoCorrect={isPassword ? false : undefined}
					style={props.multiline && styles.multiline}
					{...props}
					onFocus={(event) => {
						setIsFocused(true);
						onFocus?.(event);
					}}
					onBlur={(event) => {
						setIsFocused(false);
						onBlur?.(event);
					}}
				/>
				{action && <View style={styles.action}>{action}</View>}
			</InputFrame>
		</Field>
	);
}

const styles = StyleSheet.create({
	// The height is capped so that the whole input fits above the keyboard.
	multiline: { minHeight: 104, maxHeight: 160, verticalAlign: "top" },
	action: { marginRight: -12 },
});
