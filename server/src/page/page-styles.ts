import { html } from "./html";

export const PAGE_STYLES = html`<style>
	body { font: 16px/1.55 Rubik, system-ui, sans-serif; }
</style>`;
