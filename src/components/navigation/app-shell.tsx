import { BottomSheetModalProvider } from "@gorhom/bottom-sheet";
import { useFonts } from "expo-font";
import { hide, preventAutoHideAsync } from "expo-splash-screen";
import { type ReactNode, useEffect } from "react";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { KeyboardProvider } from "react-native-keyboard-controller";
import { SheetHost } from "~/components/sheet/sheet-host";
import { ToastHost } from "~/primitives/toast";
import { fontFiles } from "~/theme/fonts";
import { NavigationTheme } from "./navigation-theme";

void preventAutoHideAsync();

/** Provides what every screen draws with, and keeps the splash up until the fonts load. */
export function AppShell({ children }: { children: ReactNode }) {
	const [areFontsLoaded, fontError] = useFonts(fontFiles);
	const isReady = areFontsLoaded || fontError !== null;

	useEffect(() => {
		if (isReady) hide();
	}, [isReady]);

	if (!isReady) return null;
	return (
		<GestureHandlerRootView>
			<KeyboardProvider>
				<NavigationTheme>
					<BottomSheetModalProvider>
						{children}
						<SheetHost />
					</BottomSheetModalProvider>
					<ToastHost />
				</NavigationTheme>
			</KeyboardProvider>
		</GestureHandlerRootView>
	);
}
