import { spacing } from "~/theme/themes";
import { useScreenLayout } from "./screen-context";

/** Returns the padding that keeps scrolling content clear of the screen's bars. */
export function useContentPadding() {
	const { topInset, bottomInset } = useScreenLayout();
	return {
		paddingTop: topInset + spacing.sm,
		paddingBottom: bottomInset + spacing.lg,
		paddingHorizontal: spacing.md,
	};
}
