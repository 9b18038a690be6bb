import { BottomSheetModalProvider } from "@gorhom/bottom-sheet";
import { useFonts } from "expo-font";
import { hide, preventAutoHideAsync } from "expo-splash-screen";
import { type ReactNode, useEffect } from "react";
import { useTranslation } from "react-i18next";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { KeyboardProvider } from "react-native-keyboard-controller";
import { SheetHost } from "~/components/sheet/sheet-host";
import { useIsOffline } from "~/hooks/offline";
import { useAnnouncement } from "~/primitives/announcement";
import { ToastHost } from "~/primitives/toast";
import { fontFiles } from "~/theme/fonts";
import { NavigationTheme } from "./navigation-theme";

void preventAutoHideAsync();

/** Provides what every screen draws with, and keeps the splash up until the fonts load. */
export function AppShell({ children }: { children: ReactNode }) {
	const { t } = useTranslation();
	const isOffline = useIsOffline();
	const [areFontsLoaded, fontError] = useFonts(fontFiles);
	const isReady = areFontsLoaded || fontError !== null;
	// Every mounted screen has an Offline banner, so the announcement is made here.
	useAnnouncement(isOffline ? t("common.offline.title") : undefined);

	useEffect(() => {
		if (isReady) hide();
	}, [isReady]);

	if (!isReady) return null;
	return (
		<GestureHandlerRootView>
			<KeyboardProvider>
				<NavigationTheme>
					<BottomSheetModalProvider>
						<SheetHost>{children}</SheetHost>
					</BottomSheetModalProvider>
					<ToastHost />
				</NavigationTheme>
			</KeyboardProvider>
		</GestureHandlerRootView>
	);
}
