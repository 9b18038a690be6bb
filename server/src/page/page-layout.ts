import { applyDecorators, Header } from "@nestjs/common";
import { ApiExcludeEndpoint } from "@nestjs/swagger";
import { type Html, html } from "./html";
import { PAGE_STYLES } from "./page-styles";

const MARK = html`<svg width="32" height="32" viewBox="0 0 100 100" aria-hidden="true">
	<path fill="currentColor" fill-rule="evenodd" d="M4.5 84C2.8 84 2.2 81.9 3.6 81C18 71.5 26 59 26 42A26 26 0 0 1 78 42V46A38 38 0 0 1 40 84ZM55.2 39a4.8 4.8 0 1 0 9.6 0a4.8 4.8 0 1 0-9.6 0ZM81.5 34.6Q81.5 31.2 84.4 32.9L97 40.3Q99.9 42 97 43.7L84.4 51.1Q81.5 52.8 81.5 49.4Z"/>
</svg>`;

/** Marks a route that returns `renderPage(...)` to a browser. */
export function HtmlPage() {
	return applyDecorators(
		Header("Content-Type", "text/html; charset=utf-8"),
		ApiExcludeEndpoint(),
	);
}

export function renderPage(page: { title: string; body: Html }): string {
	return html`<!doctype html>
<html lang="en">
<head>
	<meta charset="utf-8">
	<meta name="viewport" content="width=device-width, initial-scale=1">
	<title>${page.title} · Cuebird</title>
	<link rel="icon" href="data:,">
	<link rel="stylesheet" href="/fonts/index.css">
	${PAGE_STYLES}
</head>
<body>
	<header>${MARK} Cuebird</header>
	<main>
		<h1>${page.title}</h1>
		${page.body}
	</main>
	<footer><a href="/terms">Terms</a><a href="/privacy">Privacy Policy</a></footer>
</body>
</html>`.markup;
}
