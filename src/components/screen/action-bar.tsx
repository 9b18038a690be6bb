import type { ReactNode } from "react";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { ErrorText } from "~/primitives/error-text";
import { Text } from "~/primitives/text";

type Props = {
	/** The main action, which takes the remaining width. */
	primary?: ReactNode;
	secondary?: ReactNode;
	/** Says what the action does, or why it is unavailable. */
	note?: string;
	errorMessage?: string;
};

/** A screen's footer. Its buttons wrap onto two rows when their labels do not fit. */
export function ActionBar({ primary, secondary, note, errorMessage }: Props) {
	return (
		<View style={styles.bar}>
			<ErrorText message={errorMessage} />
			{note && (
				<Text variant="secondary" color="secondary">
					{note}
				</Text>
			)}
			<View style={styles.buttons}>
				{secondary && <View style={styles.secondary}>{secondary}</View>}
				{primary && <View style={styles.primary}>{primary}</View>}
			</View>
		</View>
	);
}

const styles = StyleSheet.create((theme) => ({
	bar: {
		gap: theme.spacing.sm,
		paddingVertical: 12,
		paddingHorizontal: theme.spacing.md,
	},
	buttons: { flexDirection: "row", flexWrap: "wrap", gap: theme.spacing.sm },
	secondary: { flexGrow: 1, maxWidth: "100%" },
	primary: { flexGrow: 20, maxWidth: "100%" },
}));
