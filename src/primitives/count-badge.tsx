import { View, type ViewProps } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { Text } from "./text";

const MAXIMUM_COUNT = 99;

type Props = Pick<ViewProps, "style"> & { count: number };

/** An unread count. Its parent's accessible name states the count. */
export function CountBadge({ count, style }: Props) {
	if (count === 0) return null;
	return (
		<View aria-hidden style={[styles.badge, style]}>
			<Text
				variant="caption"
				weight="medium"
				color="onArtwork"
				maxFontSizeMultiplier={1.3}
			>
				{count > MAXIMUM_COUNT ? `${MAXIMUM_COUNT}+` : count}
			</Text>
		</View>
	);
}

const styles = StyleSheet.create((theme) => ({
	badge: {
		minWidth: 18,
		paddingHorizontal: 5,
		paddingVertical: 1,
		alignItems: "center",
		borderRadius: theme.radius.round,
		backgroundColor: theme.colors.unread,
	},
}));
