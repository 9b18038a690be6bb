import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { TextOrSkeleton } from "~/primitives/skeleton";
import { Text } from "~/primitives/text";

type Props = {
	label: string;
	/** Undefined while it loads. */
	value: string | undefined;
	isTotal?: boolean;
};

/** One line of a breakdown, such as a fee or a total. */
export function ValueRow({ label, value, isTotal = false }: Props) {
	return (
		<View accessible style={styles.row}>
			<Text
				variant="secondary"
				color={isTotal ? "neutral" : "secondary"}
				style={styles.label}
			>
				{label}
			</Text>
			<TextOrSkeleton
				weight={isTotal ? "semiBold" : "regular"}
				skeletonWidth={56}
			>
				{value}
			</TextOrSkeleton>
		</View>
	);
}

const styles = StyleSheet.create((theme) => ({
	row: { flexDirection: "row", alignItems: "center", gap: theme.spacing.md },
	label: { flex: 1 },
}));
