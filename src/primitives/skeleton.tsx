import { useTranslation } from "react-i18next";
import { type DimensionValue, View, type ViewProps } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { Text, type Props as TextProps, type TextVariant } from "./text";

/** A placeholder block; `style` gives it the size of the content that it precedes. */
export function Skeleton({ style }: Pick<ViewProps, "style">) {
	return <View aria-hidden style={[styles.block, style]} />;
}

/** Presents the skeletons inside it to a screen reader as one loading indicator. */
export function SkeletonGroup(props: Pick<ViewProps, "style" | "children">) {
	const { t } = useTranslation();
	return (
		<View
			accessible
			role="progressbar"
			aria-label={t("common.loading")}
			{...props}
		/>
	);
}

type TextOrSkeletonProps = TextProps & { skeletonWidth?: DimensionValue };

/** Renders a skeleton of the line's height while `children` is undefined. */
export function TextOrSkeleton({
	skeletonWidth = "60%",
	...props
}: TextOrSkeletonProps) {
	if (props.children !== undefined) return <Text {...props} />;
	return (
		<Skeleton
			style={styles.line(
				props.variant ?? "body",
				skeletonWidth,
				props.align === "center",
			)}
		/>
	);
}

const styles = StyleSheet.create((theme) => ({
	block: {
		backgroundColor: theme.colors.divider,
		borderRadius: theme.radius.control,
	},
	line: (variant: TextVariant, width: DimensionValue, isCentered: boolean) => {
		const { fontSize, lineHeight } = theme.typography[variant];
		return {
			width,
			height: fontSize,
			marginVertical: (lineHeight - fontSize) / 2,
			marginHorizontal: isCentered ? "auto" : 0,
		};
	},
}));
