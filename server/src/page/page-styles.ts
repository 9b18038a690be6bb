import path from "node:path";
import { html } from "./html";

/** Served at /fonts, so that a page calls no third party. */
export const FONT_DIRECTORY = path.dirname(
	require.resolve("@fontsource-variable/rubik/index.css"),
);

/** The app's color and type tokens, for served pages. */
export const PAGE_STYLES = html`<style>
	:root {
		color-scheme: light dark;
		--background: #f3f1ee; --text: #1e1b1a; --muted: #5a5755;
		--surface: #ffffffa6; --divider: #00000017;
		--success: #0f5c33; --error: #a81c13;
	}
	@media (prefers-color-scheme: dark) {
		:root {
			--background: #1e1b1a; --text: #faf8f6; --muted: #bcbab8;
			--surface: #ffffff14; --divider: #ffffff21;
			--success: #7ee2a8; --error: #ffa39a;
		}
	}
	* { box-sizing: border-box; }
	body {
		max-width: 640px; margin: 0 auto; padding: 24px 16px 32px;
		background: var(--background); color: var(--text); overflow-wrap: anywhere;
		font: 16px/1.55 "Rubik Variable", system-ui, -apple-system, "Segoe UI", Roboto, sans-serif;
	}
	body > header { display: flex; align-items: center; gap: 8px; font-size: 21px; font-weight: 600; }
	body > footer { display: flex; flex-wrap: wrap; gap: 0 24px; margin-top: 40px; border-top: 1px solid var(--divider); font-size: 14px; }
	body > footer a { padding: 12px 0; color: var(--muted); }
	h1 { margin: 32px 0 8px; font-size: 28px; line-height: 34px; font-weight: 600; }
	h2 { margin: 32px 0 8px; font-size: 21px; line-height: 26px; font-weight: 400; }
	p, ul { margin: 0 0 12px; }
	ul { padding-left: 20px; }
	a { color: inherit; }
	dl { margin: 0; }
	dt { color: var(--muted); font-size: 14px; }
	dd { margin: 0 0 12px; font-weight: 500; }
	.muted { color: var(--muted); }
	.card { margin: 24px 0; padding: 16px; border-radius: 12px; background: var(--surface); }
	.card > :last-child, dd:last-child { margin-bottom: 0; }
	.badge, .notice { background: color-mix(in srgb, currentColor 14%, var(--background)); }
	.badge { display: inline-block; padding: 2px 12px; border-radius: 24px; font-size: 14px; font-weight: 500; }
	.notice { margin: 16px 0; padding: 12px 16px; border-radius: 8px; }
	.notice > :last-child { margin-bottom: 0; }
	.success { color: var(--success); }
	.error { color: var(--error); }
	label { display: block; margin: 16px 0 4px; font-size: 14px; font-weight: 500; }
	input, select {
		width: 100%; min-height: 48px; padding: 0 12px; border: 1px solid var(--muted);
		border-radius: 8px; background: var(--surface); color: inherit; font: inherit;
	}
	.button {
		display: block; width: 100%; min-height: 48px; margin-top: 24px; padding: 12px 16px;
		border: 0; border-radius: 8px; background: var(--text); color: var(--background);
		font: inherit; font-weight: 500; text-align: center; text-decoration: none; cursor: pointer;
	}
	.button.destructive { background: var(--error); }
	.button:active { opacity: 0.6; }
	:focus-visible { outline: 2px solid var(--text); outline-offset: 2px; }
</style>`;
