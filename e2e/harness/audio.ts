import type { Page } from "@playwright/test";

/** react-native-video's web build leaves the promise of a failed play() unhandled. */
export async function ignorePlayRejection(page: Page) {
	await page.evaluate(() =>
		addEventListener("unhandledrejection", (event) => {
			if (event.reason.name === "NotSupportedError") event.preventDefault();
		}),
	);
}
