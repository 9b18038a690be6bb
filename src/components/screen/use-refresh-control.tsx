import { useState } from "react";
import { RefreshControl } from "react-native";
import { useUnistyles } from "react-native-unistyles";
import { useIsOffline } from "~/hooks/offline";
import { useScreenLayout } from "./screen-context";

/** Returns the pull-to-refresh control, which spins for a pull and not for a background refetch. */
export function useRefreshControl(onRefresh?: () => Promise<unknown>) {
	const { theme } = useUnistyles();
	const { topInset } = useScreenLayout();
	const isOffline = useIsOffline();
	const [isRefreshing, setIsRefreshing] = useState(false);
	if (!onRefresh) return undefined;

	return (
		<RefreshControl
			refreshing={isRefreshing && !isOffline}
			progressViewOffset={topInset}
			tintColor={theme.colors.text}
			colors={[theme.colors.text]}
			progressBackgroundColor={theme.colors.raised}
			onRefresh={() => {
				setIsRefreshing(true);
				void onRefresh().finally(() => setIsRefreshing(false));
			}}
		/>
	);
}
