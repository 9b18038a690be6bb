import { html } from "../page/html";
import { renderPage } from "../page/page-layout";
import type { Platform } from "../user/user.table";
import type { LicenseStatus, LicenseWithStatus } from "./license.service";

const PLATFORM_NAMES: Record<Platform, string> = {
	tiktok: "TikTok",
	instagram: "Instagram",
	youtube: "YouTube",
	facebook: "Facebook",
	x: "X",
	other: "other platforms",
};

const STATUS_TEXTS: Record<LicenseStatus, { label: string; summary: string }> =
	{
		provisional: {
			label: "✓ Valid",
			summary:
				"The influencer has permission to use this song. The deal is still under way.",
		},
		final: {
			label: "✓ Valid",
			summary:
				"The influencer has permission to use this song. The deal is complete.",
		},
		void: {
			label: "✕ Void",
			summary:
				"This deal ended unpaid, so the license gives no permission to use the song.",
		},
	};

const dateFormat = new Intl.DateTimeFormat("en-GB", {
	dateStyle: "long",
	timeZone: "UTC",
});
const listFormat = new Intl.ListFormat("en-GB");

const RECORD = html`<svg width="72" height="72" viewBox="0 0 72 72" fill="none" stroke="var(--background)" aria-hidden="true">
	<circle cx="36" cy="36" r="36" fill="currentColor" stroke="none"/>
	<g opacity=".35"><circle cx="36" cy="36" r="30"/><circle cx="36" cy="36" r="25"/><circle cx="36" cy="36" r="20"/></g>
	<circle cx="36" cy="36" r="7.5" stroke-width="10"/>
</svg>`;

const STYLES = html`<style>
	.license { padding: 0; border: 1px solid var(--divider); }
	.license > * { padding: 20px; }
	.song { display: flex; align-items: center; gap: 16px; border-bottom: 1px dashed var(--divider); }
	.song svg { flex: none; }
	.song h2 { margin: 8px 0 0; font-weight: 600; }
	.void .song svg { opacity: 0.3; }
	.license dl { display: grid; grid-template-columns: 1fr 1fr; gap: 16px; }
	.license dd { margin: 0; }
	.reference { grid-column: 1 / -1; }
	.reference dd { font: 13px/20px ui-monospace, monospace; }
	ol { margin: 0 0 24px; padding-left: 24px; }
	li { margin-bottom: 8px; padding-left: 4px; }
	@media print { body > footer { display: none; } }
</style>`;

export function renderLicensePage(
	license: LicenseWithStatus,
	operatorName: string,
): string {
	const { label, summary } = STATUS_TEXTS[license.status];
	const platformNames = license.platforms.map((name) => PLATFORM_NAMES[name]);
	return renderPage({
		title: "Song license",
		body: html`${STYLES}
			<p class="muted">${summary}</p>
			<section class="card license ${license.status}">
				<div class="song">${RECORD}<div>
					<span class="badge ${license.status === "void" ? "error" : "success"}">${label}</span>
					<h2><bdi>${license.songTitle}</bdi></h2>
					<bdi class="muted">${license.songArtist}</bdi>
				</div></div>
				<dl>
					<div><dt>Song owner</dt><dd><bdi>${license.ownerName}</bdi></dd></div>
					<div><dt>Influencer</dt><dd><bdi>${license.influencerName}</bdi></dd></div>
					<div><dt>Platforms</dt><dd>${listFormat.format(platformNames) || "Any platform"}</dd></div>
					<div><dt>Issued</dt><dd>${dateFormat.format(license.issuedAt)}</dd></div>
					<div class="reference"><dt>License number</dt><dd>${license.id}</dd></div>
				</dl>
			</section>
			<h2>Terms</h2>
			<ol>${license.terms.map((term) => html`<li>${term}</li>`)}</ol>
			<p class="muted">${operatorName} recorded this license when both sides agreed the deal. This page always shows its current status.</p>`,
	});
}

export function renderMissingLicensePage(): string {
	return renderPage({
		title: "License not found",
		body: html`<p>No license has this address. Check that you have the whole link, or ask its sender to share it again.</p>`,
	});
}
