import type { Page } from "@playwright/test";
import { getServerUrl } from "~test/server/environment";

/** Answers the API calls to `pathname` with an error. */
export async function failRoute(page: Page, pathname: string, status = 500) {
	await page.route(matchPathname(pathname), (route) =>
		route.fulfill({
			status,
			headers: { "Access-Control-Allow-Origin": "*" },
			json: { statusCode: status, code: "internal_error" },
		}),
	);
}

/** Leaves the API calls to `pathname` unanswered, which holds a loading state. */
export async function hangRoute(page: Page, pathname: string) {
	await page.route(matchPathname(pathname), () => {});
}

function matchPathname(pathname: string) {
	return (url: URL) =>
		url.origin === getServerUrl() && url.pathname === pathname;
}
