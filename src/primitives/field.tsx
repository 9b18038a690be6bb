import type { ReactNode } from "react";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { ErrorText } from "./error-text";
import { Text } from "./text";

export type FieldProps = {
	label: string;
	hint?: string;
	errorMessage?: string;
	/** Shown at the end of the label's line, such as a character count. */
	counter?: string;
};

/** The label above an input, and its hint or error below. */
export function Field({
	label,
	hint,
	errorMessage,
	counter,
	children,
}: FieldProps & { children: ReactNode }) {
	return (
		<View style={styles.field}>
			<View style={styles.labelRow}>
				<Text variant="secondary" weight="medium" style={styles.label}>
					{label}
				</Text>
				{counter && (
					<Text variant="caption" color="secondary">
						{counter}
					</Text>
				)}
			</View>
			{children}
			<ErrorText message={errorMessage} />
			{hint && !errorMessage && (
				<Text variant="secondary" color="secondary">
					{hint}
				</Text>
			)}
		</View>
	);
}

type InputState = "idle" | "focused" | "invalid" | "plain";

type InputFrameProps = { state: InputState; children: ReactNode };

/** The bordered box around an input. */
export function InputFrame({ state, children }: InputFrameProps) {
	styles.useVariants({ state });
	return <View style={styles.frame}>{children}</View>;
}

const styles = StyleSheet.create((theme) => ({
	field: { gap: 6 },
	labelRow: {
		flexDirection: "row",
		alignItems: "center",
		gap: theme.spacing.sm,
	},
	label: { flex: 1 },
	frame: {
		minHeight: theme.sizes.control,
		flexDirection: "row",
		alignItems: "center",
		gap: theme.spacing.sm,
		paddingHorizontal: 14,
		borderWidth: 1,
		borderRadius: theme.radius.control,
		backgroundColor: theme.colors.surface,
		variants: {
			state: {
				idle: { borderColor: theme.colors.border },
				focused: { borderColor: theme.colors.text },
				invalid: { borderColor: theme.colors.tone.error },
				plain: { borderColor: "transparent" },
			},
		},
	},
}));
