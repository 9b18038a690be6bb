import { BlurView } from "expo-blur";
import type { RefObject } from "react";
import { View } from "react-native";
import { StyleSheet, useUnistyles } from "react-native-unistyles";

export type BlurTarget = RefObject<View | null>;

/** Fills its parent with a tinted blur. Android blurs only the given `target`. */
export function BarBlur({ target }: { target: BlurTarget | undefined }) {
	const { theme } = useUnistyles();
	return (
		<View style={styles.fill}>
			<BlurView
				blurTarget={target}
				blurMethod={target ? "dimezisBlurViewSdk31Plus" : "none"}
				tint={theme.isDark ? "dark" : "light"}
				intensity={60}
				style={{ flex: 1 }}
			/>
			<View style={[styles.fill, styles.tint]} />
		</View>
	);
}

const styles = StyleSheet.create((theme) => ({
	fill: { ...StyleSheet.absoluteFillObject, pointerEvents: "none" },
	tint: { backgroundColor: theme.colors.barTint },
}));
