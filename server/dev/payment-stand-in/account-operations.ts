import { createReply, getResource, Operation } from "./operation";
import { Account, Card, CheckoutSession, createId, State } from "./state";

const ACCOUNT_LINK_LIFETIME_MS = 10 * 60_000;

const TRANSFER_CAPABILITIES = {
	active: { status: "active", status_details: [] },
	pending: {
		status: "restricted",
		status_details: [
			{ code: "requirements_past_due", resolution: "provide_info" },
		],
	},
	restricted: {
		status: "restricted",
		status_details: [
			{ code: "restricted_other", resolution: "contact_stripe" },
		],
	},
};

function formatAccount({ id, outcome }: Account, include?: string) {
	const capabilities = {
		stripe_balance: { stripe_transfers: TRANSFER_CAPABILITIES[outcome] },
	};
	return {
		id,
		object: "v2.core.account",
		closed: false,
		configuration:
			include === "configuration.recipient"
				? { recipient: { applied: true, capabilities } }
				: null,
	};
}

function formatCard({ id, outcome }: Card) {
	const yearOffset = outcome === "restricted" ? -2 : 4;
	return {
		id,
		object: "payment_method",
		card: {
			brand: "visa",
			last4: outcome === "active" ? "4242" : "0341",
			exp_month: 12,
			exp_year: new Date().getUTCFullYear() + yearOffset,
		},
	};
}

function formatSession(
	state: State,
	session: CheckoutSession,
	expand?: string,
) {
	const card = session.cardId ? state.cards[session.cardId] : null;
	const setupIntent = {
		id: session.id.replace("cs_", "seti_"),
		status: card ? "succeeded" : "requires_payment_method",
		payment_method: card && formatCard(card),
	};
	return {
		id: session.id,
		object: "checkout.session",
		customer: session.customerId,
		status: card ? "complete" : "open",
		url: card ? null : session.url,
		setup_intent:
			expand === "setup_intent.payment_method" ? setupIntent : setupIntent.id,
	};
}

export const accountOperations: Operation[] = [
	{
		method: "post",
		path: "/v2/core/accounts",
		required: [
			"contact_email",
			"identity.country",
			"dashboard",
			"defaults.responsibilities.fees_collector",
			"defaults.responsibilities.losses_collector",
			"configuration.recipient.capabilities.stripe_balance.stripe_transfers.requested",
		],
		execute({ state, parameters }) {
			const id = createId("acct");
			const email = parameters.contact_email;
			state.accounts[id] = { id, email, outcome: "pending" };
			return createReply(formatAccount(state.accounts[id]));
		},
	},
	{
		method: "get",
		path: "/v2/core/accounts/:id",
		optional: ["include[0]"],
		execute: ({ state, id, parameters }) =>
			createReply(
				formatAccount(
					getResource(state.accounts, id),
					parameters["include[0]"],
				),
			),
	},
	{
		method: "post",
		path: "/v2/core/account_links",
		required: [
			"account",
			"use_case.type",
			"use_case.account_onboarding.refresh_url",
			"use_case.account_onboarding.return_url",
		],
		execute({ state, parameters, hostedUrl }) {
			const id = createId("link");
			const link = {
				accountId: getResource(state.accounts, parameters.account).id,
				returnUrl: parameters["use_case.account_onboarding.return_url"],
				refreshUrl: parameters["use_case.account_onboarding.refresh_url"],
				expiresAtMs: Date.now() + ACCOUNT_LINK_LIFETIME_MS,
				isUsed: false,
			};
			state.accountLinks[id] = link;
			return createReply({
				object: "v2.core.account_link",
				account: link.accountId,
				url: `${hostedUrl}/onboarding/${id}`,
				expires_at: new Date(link.expiresAtMs).toISOString(),
			});
		},
	},
	{
		method: "post",
		path: "/v1/customers",
		required: ["email", "name"],
		execute({ state, parameters }) {
			const id = createId("cus");
			state.customers[id] = { id, email: parameters.email };
			return createReply({ id, object: "customer" });
		},
	},
	{
		method: "post",
		path: "/v1/checkout/sessions",
		required: [
			"mode",
			"customer",
			"currency",
			"allowed_payment_method_types[0]",
			"success_url",
			"cancel_url",
		],
		execute({ state, parameters, hostedUrl }) {
			const id = createId("cs");
			state.checkoutSessions[id] = {
				id,
				url: `${hostedUrl}/checkout/${id}`,
				customerId: getResource(state.customers, parameters.customer).id,
				successUrl: parameters.success_url,
				cancelUrl: parameters.cancel_url,
				cardId: null,
			};
			return createReply(formatSession(state, state.checkoutSessions[id]));
		},
	},
	{
		method: "get",
		path: "/v1/checkout/sessions/:id",
		optional: ["expand[0]"],
		execute({ state, id, parameters }) {
			const session = getResource(state.checkoutSessions, id);
			return createReply(
				formatSession(state, session, parameters["expand[0]"]),
			);
		},
	},
];
