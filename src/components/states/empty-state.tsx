import type { ReactNode } from "react";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { Icon, type IconSource } from "~/primitives/icon";
import { Text } from "~/primitives/text";

type Props = {
	icon: IconSource;
	title: string;
	message: string;
	/** The button for the next step. */
	action?: ReactNode;
	/** For a section of a screen, where the full picture would dominate. */
	isCompact?: boolean;
};

export function EmptyState({
	icon,
	title,
	message,
	action,
	isCompact = false,
}: Props) {
	const size = isCompact ? 56 : 104;
	return (
		<View style={styles.container(isCompact)}>
			<View style={styles.picture}>
				<View style={[styles.tile(size), styles.sideTile(-1, size)]} />
				<View style={[styles.tile(size), styles.sideTile(1, size)]} />
				<View style={[styles.tile(size), styles.frontTile]}>
					<Icon source={icon} size={size * 0.42} color="inverse" isFilled />
				</View>
			</View>
			<Text
				role="heading"
				variant={isCompact ? "label" : "section"}
				weight="medium"
				align="center"
			>
				{title}
			</Text>
			<Text color="secondary" align="center" style={styles.message}>
				{message}
			</Text>
			{action && <View style={styles.action}>{action}</View>}
		</View>
	);
}

const styles = StyleSheet.create((theme) => ({
	container: (isCompact: boolean) => ({
		alignItems: "center",
		gap: theme.spacing.sm,
		paddingTop: isCompact ? theme.spacing.lg : 88,
		paddingBottom: theme.spacing.md,
	}),
	picture: { marginBottom: theme.spacing.lg },
	tile: (size: number) => ({
		width: size,
		height: size,
		borderRadius: theme.radius.card,
	}),
	sideTile: (direction: number, size: number) => ({
		position: "absolute",
		backgroundColor: theme.colors.divider,
		transform: [
			{ translateX: direction * size * 0.45 },
			{ translateY: size * 0.1 },
			{ rotate: `${direction * 14}deg` },
			{ scale: 0.92 },
		],
	}),
	frontTile: {
		alignItems: "center",
		justifyContent: "center",
		backgroundColor: theme.colors.text,
	},
	message: { maxWidth: 332 },
	action: { maxWidth: "100%", marginTop: theme.spacing.md },
}));
