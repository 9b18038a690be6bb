import type { ReactNode } from "react";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { Pressable } from "~/primitives/pressable";
import { TextOrSkeleton } from "~/primitives/skeleton";

type Props = {
	/** Undefined renders the row's skeleton. */
	title: string | undefined;
	subtitle?: string;
	/** Shown under the subtitle. */
	children?: ReactNode;
	leading?: ReactNode;
	trailing?: ReactNode;
	onPress?: () => void;
	/** Replaces the accessible name that the row's texts would give. */
	label?: string;
	lineCount?: number;
};

export function ListRow({
	title,
	subtitle,
	children,
	leading,
	trailing,
	onPress,
	label,
	lineCount = 1,
}: Props) {
	const isLoading = title === undefined;
	const content = (
		<>
			{leading}
			<View style={styles.texts}>
				<TextOrSkeleton variant="label" numberOfLines={lineCount}>
					{title}
				</TextOrSkeleton>
				{(isLoading || subtitle) && (
					<TextOrSkeleton
						variant="secondary"
						color="secondary"
						numberOfLines={2}
						skeletonWidth="40%"
					>
						{subtitle}
					</TextOrSkeleton>
				)}
				{children}
			</View>
			{trailing && <View style={styles.trailing}>{trailing}</View>}
		</>
	);
	if (isLoading || !onPress) return <View style={styles.row}>{content}</View>;
	return (
		<Pressable aria-label={label} onPress={onPress} style={styles.row}>
			{content}
		</Pressable>
	);
}

const styles = StyleSheet.create((theme) => ({
	row: {
		minHeight: theme.sizes.row,
		flexDirection: "row",
		alignItems: "center",
		gap: 14,
		paddingVertical: theme.spacing.sm,
	},
	texts: { flex: 1 },
	trailing: { maxWidth: "50%", alignItems: "flex-end", gap: 2 },
}));
