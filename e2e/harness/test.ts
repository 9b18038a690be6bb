import {
	type BrowserContext,
	test as baseTest,
	expect,
	type Page,
} from "@playwright/test";
import { serializeSession, type TestUser } from "~test/factories/user";
import { getServerUrl } from "~test/server/environment";

export type ColorScheme = "light" | "dark";

type AppOptions = {
	/** Starts signed in as this user. */
	user?: TestUser;
	location?: string;
	colorScheme?: ColorScheme;
	/** For the capture of the crash screen, whose error React logs. */
	expectsConsoleError?: boolean;
};

type Fixtures = {
	/** Opens the app in a browser context of its own, which stands for one phone. */
	openApp: (options?: AppOptions) => Promise<Page>;
};

/** The status bar and home indicator of a 390 x 844 phone. */
const SAFE_AREA_INSETS = { top: 47, bottom: 34 };

/** Chromium logs every refused request and dropped socket, which tests cause on purpose. */
const NETWORK_LOG_PATTERN =
	/^(Failed to load resource|WebSocket connection to)/;

function prepareStorage(values: { apiUrl: string; session?: string }) {
	// This runs on every load; a reload must keep the session that the app has stored.
	if (localStorage.getItem("apiUrl")) {
		return;
	}
	localStorage.setItem("apiUrl", values.apiUrl);
	if (values.session) {
		sessionStorage.setItem("session", values.session);
	}
}

/** Fails when a page throws or calls console.error. */
export const test = baseTest.extend<Fixtures>({
	openApp: async ({ browser }, provideFixture) => {
		const contexts: BrowserContext[] = [];
		const pageErrors: string[] = [];

		await provideFixture(
			async ({
				user,
				location = "/",
				colorScheme = "dark",
				expectsConsoleError = false,
			} = {}) => {
				const context = await browser.newContext({
					baseURL: process.env.TEST_WEB_URL,
					colorScheme,
					permissions: ["clipboard-read", "clipboard-write"],
				});
				contexts.push(context);
				const page = await context.newPage();
				const devTools = await context.newCDPSession(page);
				await devTools.send("Emulation.setSafeAreaInsetsOverride", {
					insets: SAFE_AREA_INSETS,
				});
				page.on("pageerror", (error) => pageErrors.push(String(error.stack)));
				page.on("console", (message) => {
					if (
						message.type() === "error" &&
						!expectsConsoleError &&
						!NETWORK_LOG_PATTERN.test(message.text())
					) {
						pageErrors.push(message.text());
					}
				});
				await page.addInitScript(prepareStorage, {
					apiUrl: getServerUrl(),
					session: user && serializeSession(user),
				});
				await page.goto(location);
				return page;
			},
		);

		await Promise.all(contexts.map((context) => context.close()));
		expect(pageErrors).toEqual([]);
	},
});

export { expect };
