import path from "node:path";
import { expect, type Page } from "@playwright/test";
import { auditScreen } from "./screen-audit";
import type { ColorScheme } from "./test";

const OUTPUT_DIRECTORY = path.join(__dirname, "../output/screenshots");
const DOCS_DIRECTORY = path.join(__dirname, "../../docs/screenshots");
const NARROW_VIEWPORT = { width: 320, height: 640 };

/** Covers and gradients fade in for 300 ms, from JavaScript, with no event at the end. */
const FADE_DURATION_MS = 400;

/** The longest name and title that are plausible, with a word that cannot wrap. */
export const LONG_NAME =
	"Maximiliana Wolfeschlegelsteinhausenbergerdorff de la Santísima Trinidad";
export const LONG_TITLE =
	"A Supercalifragilisticexpialidocious Night Ferry Home (Extended Anniversary Remix, Live in Reykjavík)";

/** The app follows the system's theme unless the user has overridden it. */
export async function switchTheme(page: Page, colorScheme: ColorScheme) {
	// useUnistyles subscribes in an effect, so a view that has just mounted would miss the change.
	await page.evaluate(
		() =>
			new Promise((resolve) => requestIdleCallback(resolve, { timeout: 1000 })),
	);
	await page.emulateMedia({ colorScheme });
}

async function saveScreenshot(page: Page, fileName: string) {
	// A lazy image outside the viewport, or on a covered screen, never loads.
	await page.waitForFunction(() =>
		Array.from(document.images).every((image) => {
			const box = image.getBoundingClientRect();
			return image.complete || box.width === 0 || box.top > window.innerHeight;
		}),
	);
	await page.waitForTimeout(FADE_DURATION_MS);
	await page.screenshot({
		path: path.join(OUTPUT_DIRECTORY, `${fileName}.png`),
	});
	expect.soft(await auditScreen(page), fileName).toEqual([]);
}

/**
 * Audits the screen and writes `<name>-light.png` and `<name>-dark.png`. The
 * name is `<screen>` for the image in the docs, and otherwise `<screen>--<state>`.
 */
export async function captureScreen(page: Page, name: string) {
	for (const colorScheme of ["light", "dark"] as const) {
		await switchTheme(page, colorScheme);
		await saveScreenshot(page, `${name}-${colorScheme}`);
	}
	if (process.env.UPDATE_DOCS && !name.includes("--")) {
		await page.screenshot({
			path: path.join(DOCS_DIRECTORY, `${name}.jpg`),
			quality: 70,
		});
	}
}

/** Audits the screen at 320 wide and writes `<name>--narrow.png`. */
export async function captureNarrowScreen(page: Page, name: string) {
	const viewport = page.viewportSize() ?? NARROW_VIEWPORT;
	await page.setViewportSize(NARROW_VIEWPORT);
	await saveScreenshot(page, `${name}--narrow`);
	await page.setViewportSize(viewport);
}
