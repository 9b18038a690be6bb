import { StyleSheet } from "react-native-unistyles";
import { getThemePreference } from "./preference";
import { darkTheme, lightTheme, type Theme } from "./themes";

declare module "react-native-unistyles" {
	export interface UnistylesThemes {
		light: Theme;
		dark: Theme;
	}
}

const preference = getThemePreference();

StyleSheet.configure({
	themes: { light: lightTheme, dark: darkTheme },
	settings:
		preference === "system"
			? { adaptiveThemes: true }
			: { initialTheme: preference },
});
