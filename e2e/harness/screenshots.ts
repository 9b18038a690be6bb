import path from "node:path";
import type { Page } from "@playwright/test";
import type { ColorScheme } from "./test";

const SCREENSHOT_DIRECTORY = path.join(__dirname, "../output/screenshots");

/** Covers and gradients fade in for 300 ms, from JavaScript, with no event at the end. */
const FADE_DURATION_MS = 400;

/** The app follows the system's theme unless the user has overridden it. */
export async function switchTheme(page: Page, colorScheme: ColorScheme) {
	await page.emulateMedia({ colorScheme });
}

/** Writes `<name>-light.png` and `<name>-dark.png`, and leaves the theme dark. */
export async function captureScreen(page: Page, name: string) {
	await page.waitForFunction(() =>
		Array.from(document.images).every((image) => image.complete),
	);
	for (const colorScheme of ["light", "dark"] as const) {
		await switchTheme(page, colorScheme);
		await page.waitForTimeout(FADE_DURATION_MS);
		await page.screenshot({
			path: path.join(SCREENSHOT_DIRECTORY, `${name}-${colorScheme}.png`),
		});
	}
}
