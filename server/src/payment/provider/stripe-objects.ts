import {
	CardSetup,
	PaymentIntent,
	PaymentProviderError,
	PayoutAccountState,
	RefusalReason,
} from "./payment-provider";

export type StripeAccount = {
	closed?: boolean;
	configuration?: {
		recipient?: {
			capabilities?: {
				stripe_balance?: {
					stripe_transfers?: {
						status: string;
						status_details: { code: string }[];
					};
				};
			};
		};
	};
};

/** With `setup_intent.payment_method` expanded. */
export type StripeCheckoutSession = {
	status: "open" | "complete" | "expired";
	url: string | null;
	customer: string | null;
	setup_intent: {
		status: string;
		payment_method: {
			id: string;
			card: {
				brand: string;
				last4: string;
				exp_month: number;
				exp_year: number;
			};
		} | null;
	} | null;
};

/** With `latest_charge` expanded. */
export type StripePaymentIntent = {
	id: string;
	status: string;
	latest_charge: { transfer?: string | null; refunded: boolean } | null;
	next_action: { redirect_to_url?: { url: string | null } } | null;
};

const ONBOARDING_CODES = [
	"requirements_past_due",
	"requirements_pending_verification",
];

export function toPayoutAccountState(
	account: StripeAccount,
): PayoutAccountState {
	const transfers =
		account.configuration?.recipient?.capabilities?.stripe_balance
			?.stripe_transfers;
	if (account.closed || !transfers) return "restricted";
	if (transfers.status === "active" || transfers.status === "pending") {
		return transfers.status;
	}
	const isOnboarding =
		transfers.status === "restricted" &&
		transfers.status_details.every(({ code }) =>
			ONBOARDING_CODES.includes(code),
		);
	return isOnboarding ? "incomplete" : "restricted";
}

export function toCardSetup(session: StripeCheckoutSession): CardSetup {
	if (session.status === "open" && session.url) {
		return { state: "open", url: session.url };
	}
	const method = session.setup_intent?.payment_method;
	if (
		session.status !== "complete" ||
		session.setup_intent?.status !== "succeeded" ||
		!method
	) {
		return { state: "expired" };
	}
	return {
		state: "complete",
		card: {
			id: method.id,
			brand: method.card.brand,
			last4: method.card.last4,
			expiryMonth: method.card.exp_month,
			expiryYear: method.card.exp_year,
		},
	};
}

export function toPaymentIntent(intent: StripePaymentIntent): PaymentIntent {
	const { id, status } = intent;
	switch (status) {
		case "succeeded": {
			const transferId = intent.latest_charge?.transfer ?? null;
			// After a full refund of a charge without a transfer, no money has moved.
			return !transferId && intent.latest_charge?.refunded
				? { id, state: "canceled" }
				: { id, state: "charged", transferId };
		}
		case "requires_action":
			return {
				id,
				state: "requires_authentication",
				authenticationUrl: intent.next_action?.redirect_to_url?.url ?? null,
			};
		case "requires_confirmation":
		case "requires_payment_method":
			return { id, state: "unpaid" };
		case "processing":
		case "canceled":
			return { id, state: status };
		default:
			throw new PaymentProviderError(
				`intentId=${id} has the unexpected status=${status}`,
			);
	}
}

/** Returns null when `error` leaves the outcome of the call unknown. */
export function toRefusalReason(
	error: PaymentProviderError,
): RefusalReason | null {
	switch (error.providerCode) {
		case "expired_card":
			return "card_expired";
		case "authentication_required":
			return "authentication_required";
		case "insufficient_capabilities_for_transfer":
			return "payout_account_restricted";
		default:
			return error.providerType === "card_error" ? "card_declined" : null;
	}
}
