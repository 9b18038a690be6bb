import express, { Router } from "express";
import {
	AUTHENTICATION_FORM,
	CARD_FORM,
	type OutcomeForm,
	PAYOUT_FORM,
	renderOutcomeForm,
	renderUnavailablePage,
} from "./hosted-pages";
import { chargeIntent } from "./intent-operations";
import { createId, type State } from "./state";

type HostedPage<Outcome> =
	| { redirectUrl: string }
	| {
			detail: { label: string; value: string };
			/** Applies the outcome, and returns the URL to redirect to. */
			submit: (outcome: Outcome) => string;
	  };

export function createHostedRouter(
	state: State,
	persistState: () => void,
): Router {
	const router = Router().use(express.urlencoded());

	function addPage<Outcome extends string>(
		path: string,
		form: OutcomeForm<Outcome>,
		getPage: (id: string) => HostedPage<Outcome> | undefined,
	) {
		router.all(`/${path}/:id`, (request, response) => {
			const page = getPage(request.params.id);
			if (!page) {
				response.status(404).send(renderUnavailablePage());
			} else if ("redirectUrl" in page) {
				response.redirect(303, page.redirectUrl);
			} else if (request.method !== "POST") {
				response.send(renderOutcomeForm(form, page.detail));
			} else if (!Object.hasOwn(form.choices, request.body?.outcome)) {
				response.status(400).send(renderOutcomeForm(form, page.detail));
			} else {
				const redirectUrl = page.submit(request.body.outcome);
				persistState();
				response.redirect(303, redirectUrl);
			}
		});
	}

	addPage("onboarding", PAYOUT_FORM, (id) => {
		const link = state.accountLinks[id];
		const account = state.accounts[link?.accountId];
		if (!account) return undefined;
		if (link.isUsed || link.expiresAtMs < Date.now()) {
			return { redirectUrl: link.refreshUrl };
		}
		return {
			detail: { label: "Account", value: account.email },
			submit(outcome) {
				link.isUsed = true;
				if (outcome !== "pending") account.outcome = outcome;
				return link.returnUrl;
			},
		};
	});

	addPage("checkout", CARD_FORM, (id) => {
		const session = state.checkoutSessions[id];
		const customer = state.customers[session?.customerId];
		if (!customer) return undefined;
		if (session.cardId) return { redirectUrl: session.successUrl };
		return {
			detail: { label: "Account", value: customer.email },
			submit(outcome) {
				if (outcome === "pending") return session.cancelUrl;
				const cardId = createId("pm");
				state.cards[cardId] = { id: cardId, customerId: customer.id, outcome };
				session.cardId = cardId;
				return session.successUrl;
			},
		};
	});

	addPage("authentication", AUTHENTICATION_FORM, (id) => {
		const intent = state.intents[id];
		const returnUrl = intent?.authentication?.returnUrl;
		if (!returnUrl) return undefined;
		if (intent.status !== "requires_action") return { redirectUrl: returnUrl };
		const { format } = new Intl.NumberFormat("en", {
			style: "currency",
			currency: intent.currency,
		});
		return {
			detail: { label: "Amount", value: format(intent.amount / 100) },
			submit(outcome) {
				if (outcome === "succeeded") chargeIntent(state, intent);
				else intent.status = "requires_payment_method";
				return returnUrl;
			},
		};
	});

	return router;
}
