import { memo, useId } from "react";
import { View } from "react-native";
import Animated, { FadeIn } from "react-native-reanimated";
import Svg, { Defs, RadialGradient, Rect, Stop } from "react-native-svg";
import { StyleSheet, useUnistyles } from "react-native-unistyles";
import { clampLuminance, saturateColor } from "~/theme/color-math";
import { durations } from "~/theme/themes";

type Props = { first: string; second: string; third: string };

/** Three radial gradients in a cover's colors, clamped so that text keeps its contrast. */
export const Backdrop = memo(function Backdrop({
	first,
	second,
	third,
}: Props) {
	const { backdrop } = useUnistyles().theme;
	const idPrefix = useId();
	const gradients = [
		{ id: `${idPrefix}c`, color: third, x: 0.3, y: 1.6, radius: 1.25 },
		{ id: `${idPrefix}b`, color: second, x: 1.1, y: 0.1, radius: 0.95 },
		{ id: `${idPrefix}a`, color: first, x: -0.05, y: -0.05, radius: 0.8 },
	].map((gradient) => ({
		...gradient,
		color: clampLuminance(saturateColor(gradient.color), backdrop.luminance),
	}));

	return (
		<View aria-hidden style={styles.backdrop}>
			<Animated.View
				key={`${first}${second}${third}`}
				entering={FadeIn.duration(durations.gradient)}
				style={{ flex: 1 }}
			>
				<Svg
					width="100%"
					height="100%"
					viewBox="0 0 1 1"
					preserveAspectRatio="none"
				>
					<Defs>
						{gradients.map(({ id, color, x, y, radius }) => (
							<RadialGradient
								key={id}
								id={id}
								cx={x}
								cy={y}
								fx={x}
								fy={y}
								r={radius}
								gradientUnits="userSpaceOnUse"
							>
								<Stop offset={0} stopColor={color} stopOpacity={1} />
								<Stop offset={1} stopColor={color} stopOpacity={0} />
							</RadialGradient>
						))}
					</Defs>
					{gradients.map(({ id }) => (
						<Rect key={id} width={1} height={1} fill={`url(#${id})`} />
					))}
				</Svg>
			</Animated.View>
		</View>
	);
});

const styles = StyleSheet.create((theme) => ({
	backdrop: {
		...StyleSheet.absoluteFillObject,
		opacity: theme.backdrop.opacity,
		pointerEvents: "none",
	},
}));
