import type { Response } from "express";
import { html } from "../page/html";
import { renderPage } from "../page/page-layout";

type ReturnPage = { title: string; message: string; appPath: string };

/**
 * The provider redirects to https addresses only, so this page forwards to the
 * app. A browser that does not follow the Refresh header still shows the page.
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
