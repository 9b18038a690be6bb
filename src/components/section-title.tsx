import type { ReactNode } from "react";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { Text } from "~/primitives/text";

type Props = { title: string; action?: ReactNode };

export function SectionTitle({ title, action }: Props) {
	return (
		<View style={styles.row}>
			<Text role="heading" variant="section" style={styles.title}>
				{title}
			</Text>
			{action}
		</View>
	);
}

const styles = StyleSheet.create((theme) => ({
	row: {
		flexDirection: "row",
		alignItems: "center",
		gap: theme.spacing.sm,
		paddingTop: theme.spacing.sm,
	},
	title: { flex: 1 },
}));
