import { clampLuminance } from "~/theme/color-math";
import { getMostVividColor, getSongPalette } from "~/theme/palettes";

// Both ranges keep 3:1 against the tinted background of their theme.
const DARK_THEME_LUMINANCE = { minimum: 0.42, maximum: 1 };
const LIGHT_THEME_LUMINANCE = { minimum: 0, maximum: 0.13 };

/** Returns the cover's most vivid color, adjusted to stand out as a progress fill. */
export function getAccentColor(
	song: { id: string; coverColors: string[] },
	isDark: boolean,
): string {
	return clampLuminance(
		getMostVividColor(getSongPalette(song)),
		isDark ? DARK_THEME_LUMINANCE : LIGHT_THEME_LUMINANCE,
	);
}
