import { useMMKVString } from "react-native-mmkv";
import { UnistylesRuntime } from "react-native-unistyles";
import { preferenceStorage } from "~/utils/storage";

export const THEME_PREFERENCES = ["system", "light", "dark"] as const;
type ThemePreference = (typeof THEME_PREFERENCES)[number];

const STORAGE_KEY = "theme";

function parseThemePreference(text: string | undefined): ThemePreference {
	return THEME_PREFERENCES.find((name) => name === text) ?? "system";
}

export function getThemePreference(): ThemePreference {
	return parseThemePreference(preferenceStorage.getString(STORAGE_KEY));
}

export function useThemePreference(): ThemePreference {
	const [text] = useMMKVString(STORAGE_KEY, preferenceStorage);
	return parseThemePreference(text);
}

export function setThemePreference(preference: ThemePreference): void {
	preferenceStorage.set(STORAGE_KEY, preference);
	UnistylesRuntime.setAdaptiveThemes(preference === "system");
	if (preference !== "system") UnistylesRuntime.setTheme(preference);
}
