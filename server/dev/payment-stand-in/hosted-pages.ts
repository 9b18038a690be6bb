import { html } from "../../src/page/html";
import { renderPage } from "../../src/page/page-layout";
import type {
	AuthenticationOutcome,
	CardOutcome,
	PayoutOutcome,
} from "./state";

type Choice = { label: string; hint: string };

/** The first choice is the main button, and the others are test cases. */
export type OutcomeForm<Outcome extends string = string> = {
	title: string;
	introduction: string;
	choices: Record<Outcome, Choice>;
};

export const PAYOUT_FORM: OutcomeForm<PayoutOutcome> = {
	title: "Set up payouts",
	introduction: "Choose the bank account that receives what you earn.",
	choices: {
		active: { label: "Use test bank account", hint: "Test Bank •••• 6789" },
		pending: { label: "Finish later", hint: "Setup stays unfinished." },
		restricted: {
			label: "Fail verification",
			hint: "The account cannot receive payouts.",
		},
	},
};

export const CARD_FORM: OutcomeForm<CardOutcome> = {
	title: "Add a card",
	introduction:
		"Your card is charged only when an influencer's post is approved.",
	choices: {
		active: { label: "Save test card", hint: "Visa •••• 4242" },
		pending: { label: "Finish later", hint: "No card is saved." },
		restricted: { label: "Expired card", hint: "It cannot be charged." },
		card_declined: {
			label: "Declined card",
			hint: "It is saved, and the bank refuses every charge.",
		},
		authentication_required: {
			label: "Card that needs confirmation",
			hint: "The bank asks you to confirm every charge.",
		},
		timeout: {
			label: "Slow bank",
			hint: "Charges succeed, but the answer never arrives.",
		},
	},
};

export const AUTHENTICATION_FORM: OutcomeForm<AuthenticationOutcome> = {
	title: "Confirm with your bank",
	introduction: "Your bank wants to be sure that this payment is yours.",
	choices: {
		succeeded: { label: "Confirm payment", hint: "Visa •••• 0341" },
		failed: { label: "Fail confirmation", hint: "Nothing is charged." },
	},
};

const STYLES = html`<style>
	body > footer { display: none; }
	.choices { margin-top: 0; padding-block: 0; }
	.choices button { display: block; width: 100%; padding: 12px 0; border: 0; border-radius: 0;
		background: none; color: inherit; font: inherit; text-align: start; cursor: pointer; }
	.choices button + button { border-top: 1px solid var(--divider); }
	.choices button:hover, .choices button:active { opacity: 0.6; }
	.choices strong { display: block; font-weight: 500; }
</style>`;

export function renderOutcomeForm(
	{ title, introduction, choices }: OutcomeForm,
	detail: { label: string; value: string },
): string {
	const [[mainOutcome, mainChoice], ...testCases] = Object.entries(choices);
	return renderPage({
		title,
		body: html`${STYLES}
			<p class="muted">${introduction}</p>
			<p class="notice"><strong>Test mode.</strong> This page stands in for the payment provider. No real money moves.</p>
			<form method="post">
				<div class="card"><dl>
					<dt>${detail.label}</dt><dd>${detail.value}</dd>
					<dt>Method</dt><dd>${mainChoice.hint}</dd>
				</dl></div>
				<button class="button" name="outcome" value="${mainOutcome}">${mainChoice.label}</button>
				<h2>Other outcomes</h2>
				<div class="card choices">${testCases.map(
					([outcome, { label, hint }]) =>
						html`<button name="outcome" value="${outcome}"><strong>${label}</strong><span class="muted">${hint}</span></button>`,
				)}</div>
			</form>`,
	});
}

export function renderUnavailablePage(): string {
	return renderPage({
		title: "This link no longer works",
		body: html`${STYLES}<p class="muted">Go back to Cuebird and start again.</p>`,
	});
}
