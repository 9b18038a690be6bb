import { DarkTheme, DefaultTheme, ThemeProvider } from "expo-router";
import { StatusBar } from "expo-status-bar";
import { type ReactNode, useMemo } from "react";
import { useUnistyles } from "react-native-unistyles";

/** Matches the status bar, and the color behind screen transitions, to the theme. */
export function NavigationTheme({ children }: { children: ReactNode }) {
	const { isDark, colors } = useUnistyles().theme;
	const navigationTheme = useMemo(() => {
		const base = isDark ? DarkTheme : DefaultTheme;
		return {
			...base,
			colors: { ...base.colors, background: colors.background },
		};
	}, [isDark, colors.background]);

	return (
		<ThemeProvider value={navigationTheme}>
			<StatusBar style={isDark ? "light" : "dark"} />
			{children}
		</ThemeProvider>
	);
}
