import { applyDecorators, Header } from "@nestjs/common";
import { ApiExcludeEndpoint } from "@nestjs/swagger";
import { type Html, html } from "./html";
import { PAGE_STYLES } from "./page-styles";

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
	${PAGE_STYLES}
</head>
<body>
	<header>Cuebird</header>
	<main>
		<h1>${page.title}</h1>
		${page.body}
	</main>
</body>
</html>`.markup;
}
