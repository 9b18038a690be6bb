import type { Response } from "express";
import { html } from "./html";
import { renderPage } from "./page-layout";

type ReturnPage = { title: string; message: string; appPath: string };

/**
 * Forwards to the app, for providers and mails, which can link to https only.
 * A browser that does not follow the Refresh header still shows the page.
 */
export function renderReturnPage(
	response: Response,
	{ title, message, appPath }: ReturnPage,
): string {
	const appUrl = `cuebird://${appPath}`;
	response.setHeader("Refresh", `0; url=${appUrl}`);
	return renderPage({
		title,
		body: html`<p>${message}</p>
			<p><a class="button" href="${appUrl}">Open Cuebird</a></p>
			<p class="muted">On a computer? Close this window to go back.</p>`,
	});
}
