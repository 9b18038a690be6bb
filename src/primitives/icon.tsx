import type { ComponentType } from "react";
import { View } from "react-native";
import { useUnistyles } from "react-native-unistyles";
import { type ContentColor, getContentColor } from "./text";

export type IconSource = ComponentType<{
	color: string;
	size: number;
	variant: "Linear" | "Bold";
}>;

type Props = {
	source: IconSource;
	size?: number;
	color?: ContentColor;
	isFilled?: boolean;
};

/** Icons are decorative: the control or text beside one carries its meaning. */
export function Icon({
	source: Source,
	size = 22,
	color = "neutral",
	isFilled = false,
}: Props) {
	const { theme } = useUnistyles();
	return (
		<View aria-hidden>
			<Source
				size={size}
				color={getContentColor(theme, color)}
				variant={isFilled ? "Bold" : "Linear"}
			/>
		</View>
	);
}
