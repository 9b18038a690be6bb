import { StyleSheet } from "react-native-unistyles";
import { Skeleton, SkeletonGroup } from "~/primitives/skeleton";

const BUBBLES = [
	{ widthPercent: 58, isOwn: false },
	{ widthPercent: 72, isOwn: false },
	{ widthPercent: 64, isOwn: true },
	{ widthPercent: 40, isOwn: true },
	{ widthPercent: 48, isOwn: false },
];

export function ChatSkeleton() {
	return (
		<SkeletonGroup style={styles.list}>
			{BUBBLES.map(({ widthPercent, isOwn }) => (
				<Skeleton
					key={widthPercent}
					style={styles.bubble(widthPercent, isOwn)}
				/>
			))}
		</SkeletonGroup>
	);
}

const styles = StyleSheet.create((theme) => ({
	list: {
		flex: 1,
		justifyContent: "flex-end",
		gap: theme.spacing.sm,
		padding: theme.spacing.md,
	},
	bubble: (widthPercent: number, isOwn: boolean) => ({
		width: `${widthPercent}%`,
		height: 40,
		alignSelf: isOwn ? "flex-end" : "flex-start",
		borderRadius: theme.radius.round,
	}),
}));
