import { Text as NativeText, type TextProps } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import type { Theme, Tone } from "~/theme/themes";

export type TextVariant = keyof Theme["typography"];
export type ContentColor = Tone | "secondary" | "inverse" | "onArtwork";

export type Props = TextProps & {
	variant?: TextVariant;
	color?: ContentColor;
	weight?: keyof Theme["fonts"];
	align?: "left" | "center" | "right";
};

const MAXIMUM_FONT_SCALE = 2;

export function getContentColor(theme: Theme, color: ContentColor): string {
	if (color === "secondary") return theme.colors.secondaryText;
	if (color === "inverse") return theme.colors.inverseText;
	if (color === "onArtwork") return theme.colors.onArtwork;
	return theme.colors.tone[color];
}

export function Text({
	variant = "body",
	color = "neutral",
	weight,
	align,
	style,
	...props
}: Props) {
	return (
		<NativeText
			maxFontSizeMultiplier={MAXIMUM_FONT_SCALE}
			{...props}
			style={[
				styles.text(variant, color, weight, align, props.adjustsFontSizeToFit),
				style,
			]}
		/>
	);
}

const styles = StyleSheet.create((theme) => ({
	text: (
		variant: TextVariant,
		color: ContentColor,
		weight: Props["weight"],
		align: Props["align"],
		canShrink: boolean | undefined,
	) => ({
		fontSize: theme.typography[variant].fontSize,
		// iOS shrinks the font but not the line, so a line that rounding clips would take the text down to 4 points.
		lineHeight: canShrink ? undefined : theme.typography[variant].lineHeight,
		fontFamily: weight
			? theme.fonts[weight]
			: theme.typography[variant].fontFamily,
		color: getContentColor(theme, color),
		textAlign: align,
	}),
}));
