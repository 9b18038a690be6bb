import { BlurView } from "expo-blur";
import type { RefObject } from "react";
import { Platform, View } from "react-native";
import { StyleSheet, useUnistyles } from "react-native-unistyles";

export type BlurTarget = RefObject<View | null>;

const ANDROID_12_API_LEVEL = 31;

function canBlur(target: BlurTarget | undefined): boolean {
	if (Platform.OS !== "android") return true;
	return target !== undefined && Platform.Version >= ANDROID_12_API_LEVEL;
}

/** Fills its parent with a tinted blur. Android blurs only `target`, and is opaque without one. */
export function BarBlur({ target }: { target: BlurTarget | undefined }) {
	const { theme } = useUnistyles();
	if (!canBlur(target)) return <View style={[styles.fill, styles.opaque]} />;
	return (
		<View style={styles.fill}>
			<BlurView
				blurTarget={target}
				blurMethod="dimezisBlurViewSdk31Plus"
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
	opaque: { backgroundColor: theme.colors.background },
	tint: { backgroundColor: theme.colors.barTint },
}));
