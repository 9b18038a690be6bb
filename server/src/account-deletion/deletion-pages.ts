import { type Html, html } from "../page/html";
import { renderPage } from "../page/page-layout";

export function renderDeletionForm(email = "", refusal?: Html): string {
	return renderPage({
		title: "Delete your account",
		body: html`
			${refusal && html`<div class="notice error" role="alert">${refusal}</div>`}
			<p>This can’t be undone. You can also do it in the app, under My Profile.</p>
			<div class="card">
				<dl>
					<dt>What is erased</dt>
					<dd>Your name, contact details, profile, songs, photos and conversations. Waiting offers end.</dd>
					<dt>What stays</dt>
					<dd>The people you worked with keep the song title, amount and date of each deal, under “Deleted user”.</dd>
				</dl>
			</div>
			<form method="post">
				<label for="email">Email</label>
				<input id="email" name="email" type="email" autocomplete="username" value="${email}" required>
				<label for="password">Password</label>
				<input id="password" name="password" type="password" autocomplete="current-password" required>
				<p class="muted"><small>Forgot it? Reset it from Sign in, in the app.</small></p>
				<button class="button destructive">Delete my account for good</button>
			</form>`,
	});
}

export function renderDeletedPage(): string {
	return renderPage({
		title: "Your account is deleted",
		body: html`<p>Your personal data has been erased, and you are signed out on every device. Thank you for using Cuebird.</p>`,
	});
}
