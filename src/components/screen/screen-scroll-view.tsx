import type { ReactNode } from "react";
import { ScrollView } from "react-native";
import { spacing } from "~/theme/themes";
import { useScreenLayout } from "./screen-context";
import { useContentPadding } from "./use-content-padding";
import { useRefreshControl } from "./use-refresh-control";

type Props = { onRefresh?: () => Promise<unknown>; children: ReactNode };

/** The scrolling body of a `Screen`. */
export function ScreenScrollView({ onRefresh, children }: Props) {
	const { onScroll } = useScreenLayout();
	const padding = useContentPadding();
	const refreshControl = useRefreshControl(onRefresh);
	return (
		<ScrollView
			onScroll={onScroll}
			scrollEventThrottle={32}
			refreshControl={refreshControl}
			contentContainerStyle={{ ...padding, flexGrow: 1, gap: spacing.md }}
		>
			{children}
		</ScrollView>
	);
}
