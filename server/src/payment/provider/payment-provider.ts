/** `incomplete`: the provider still needs or is verifying the holder's details. */
export type PayoutAccountState =
	"active" | "pending" | "incomplete" | "restricted";

export type SavedCard = {
	id: string;
	brand: string;
	last4: string;
	expiryMonth: number;
	expiryYear: number;
};

export type CardSetup =
	| { state: "open"; url: string }
	| { state: "complete"; card: SavedCard }
	| { state: "expired" };

export type RefusalReason =
	| "card_declined"
	| "card_expired"
	| "authentication_required"
	| "payout_account_restricted";

export type PaymentIntent = { id: string } & (
	| { state: "unpaid" | "processing" | "canceled" }
	| { state: "requires_authentication"; authenticationUrl: string | null }
	| { state: "charged"; transferId: string | null }
);

export type Confirmation =
	PaymentIntent | { state: "refused"; reason: RefusalReason };

export type NewPaymentIntent = {
	requestId: string;
	customerId: string;
	payoutAccountId: string;
	currency: string;
	chargeCents: number;
	transferCents: number;
};

export type ConfirmationOptions = {
	cardId: string;
	idempotencyKey: string;
	/** Set only while the owner is present to pass the bank's authentication. */
	authenticationReturnUrl?: string;
};

/** A call failed or timed out. The provider may still have executed it. */
export class PaymentProviderError extends Error {
	constructor(
		message: string,
		readonly providerCode?: string,
		readonly providerType?: string,
	) {
		super(message);
	}
}

/** An abstract class, so that it is also the injection token. */
export abstract class PaymentProvider {
	/** Returns the ID of the account that receives an influencer's transfers. */
	abstract createPayoutAccount(holder: {
		email: string;
		country: string;
	}): Promise<string>;

	abstract createPayoutOnboardingUrl(
		payoutAccountId: string,
		urls: { returnUrl: string; refreshUrl: string },
	): Promise<string>;

	abstract getPayoutAccountState(
		payoutAccountId: string,
	): Promise<PayoutAccountState>;

	/** Returns the ID of the customer that holds an owner's cards. */
	abstract createCustomer(holder: {
		email: string;
		name: string;
	}): Promise<string>;

	abstract createCardSetup(
		customerId: string,
		options: { currency: string; returnUrl: string },
	): Promise<{ id: string; url: string }>;

	abstract getCardSetup(
		customerId: string,
		cardSetupId: string,
	): Promise<CardSetup>;

	/** Charges nothing: only `confirmIntent` moves money. */
	abstract createIntent(intent: NewPaymentIntent): Promise<PaymentIntent>;

	abstract getIntent(intentId: string): Promise<PaymentIntent>;

	/** An intent is charged at most once, however often it is confirmed. */
	abstract confirmIntent(
		intentId: string,
		options: ConfirmationOptions,
	): Promise<Confirmation>;

	/** Returns the resulting state, which is not `canceled` if a charge came first. */
	abstract cancelIntent(intentId: string): Promise<PaymentIntent>;
}
