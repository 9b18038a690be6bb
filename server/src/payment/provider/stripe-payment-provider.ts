import {
	CardSetup,
	Confirmation,
	ConfirmationOptions,
	NewPaymentIntent,
	PaymentIntent,
	PaymentProvider,
	PaymentProviderError,
	PayoutAccountState,
} from "./payment-provider";
import { StripeClient, StripeConnection } from "./stripe-client";
import {
	StripeAccount,
	StripeCheckoutSession,
	StripePaymentIntent,
	toCardSetup,
	toPaymentIntent,
	toPayoutAccountState,
	toRefusalReason,
} from "./stripe-objects";

const EXPAND_CHARGE = { expand: ["latest_charge"] };

/** Stripe Connect: Accounts v2, Checkout in setup mode, destination charges. */
export class StripePaymentProvider implements PaymentProvider {
	private readonly client: StripeClient;

	constructor(connection: StripeConnection) {
		this.client = new StripeClient(connection);
	}

	async createPayoutAccount(holder: { email: string; country: string }) {
		const { id } = await this.client.post<{ id: string }>("/v2/core/accounts", {
			contact_email: holder.email,
			identity: { country: holder.country },
			dashboard: "express",
			defaults: {
				responsibilities: {
					fees_collector: "application",
					losses_collector: "application",
				},
			},
			configuration: {
				recipient: {
					capabilities: {
						stripe_balance: { stripe_transfers: { requested: true } },
					},
				},
			},
		});
		return id;
	}

	async createPayoutOnboardingUrl(
		payoutAccountId: string,
		urls: { returnUrl: string; refreshUrl: string },
	) {
		const { url } = await this.client.post<{ url: string }>(
			"/v2/core/account_links",
			{
				account: payoutAccountId,
				use_case: {
					type: "account_onboarding",
					account_onboarding: {
						return_url: urls.returnUrl,
						refresh_url: urls.refreshUrl,
					},
				},
			},
		);
		return url;
	}

	async getPayoutAccountState(
		payoutAccountId: string,
	): Promise<PayoutAccountState> {
		return toPayoutAccountState(
			await this.client.get<StripeAccount>(
				`/v2/core/accounts/${payoutAccountId}`,
				{ include: ["configuration.recipient"] },
			),
		);
	}

	async createCustomer({ email, name }: { email: string; name: string }) {
		const { id } = await this.client.post<{ id: string }>("/v1/customers", {
			email,
			name,
		});
		return id;
	}

	async createCardSetup(
		customerId: string,
		options: { currency: string; returnUrl: string },
	) {
		const { id, url } = await this.client.post<{ id: string; url: string }>(
			"/v1/checkout/sessions",
			{
				mode: "setup",
				customer: customerId,
				currency: options.currency.toLowerCase(),
				allowed_payment_method_types: ["card"],
				success_url: options.returnUrl,
				cancel_url: options.returnUrl,
			},
		);
		return { id, url };
	}

	async getCardSetup(
		customerId: string,
		cardSetupId: string,
	): Promise<CardSetup> {
		const session = await this.client.get<StripeCheckoutSession>(
			`/v1/checkout/sessions/${cardSetupId}`,
			{ expand: ["setup_intent.payment_method"] },
		);
		if (session.customer !== customerId) {
			throw new PaymentProviderError(
				`cardSetupId=${cardSetupId} does not belong to customerId=${customerId}`,
			);
		}
		return toCardSetup(session);
	}

	async createIntent(intent: NewPaymentIntent): Promise<PaymentIntent> {
		return toPaymentIntent(
			await this.client.post<StripePaymentIntent>("/v1/payment_intents", {
				amount: intent.chargeCents,
				currency: intent.currency.toLowerCase(),
				customer: intent.customerId,
				allowed_payment_method_types: ["card"],
				// The default, automatic_async, reports the transfer up to an hour late.
				capture_method: "automatic",
				transfer_data: {
					destination: intent.payoutAccountId,
					amount: intent.transferCents,
				},
				metadata: { request_id: intent.requestId },
			}),
		);
	}

	async getIntent(intentId: string): Promise<PaymentIntent> {
		return toPaymentIntent(
			await this.client.get<StripePaymentIntent>(
				`/v1/payment_intents/${intentId}`,
				EXPAND_CHARGE,
			),
		);
	}

	async confirmIntent(
		intentId: string,
		{ cardId, idempotencyKey, authenticationReturnUrl }: ConfirmationOptions,
	): Promise<Confirmation> {
		const presence = authenticationReturnUrl
			? { return_url: authenticationReturnUrl }
			: { off_session: true };
		try {
			return await this.updateIntent(
				intentId,
				"confirm",
				{ payment_method: cardId, ...presence },
				idempotencyKey,
			);
		} catch (error) {
			const reason =
				error instanceof PaymentProviderError && toRefusalReason(error);
			if (!reason) throw error;
			return { state: "refused", reason };
		}
	}

	cancelIntent(intentId: string): Promise<PaymentIntent> {
		return this.updateIntent(intentId, "cancel", {
			cancellation_reason: "abandoned",
		});
	}

	/** Reads the intent instead when a concurrent call has already settled it. */
	private async updateIntent(
		intentId: string,
		action: "confirm" | "cancel",
		parameters: object,
		idempotencyKey?: string,
	): Promise<PaymentIntent> {
		try {
			return toPaymentIntent(
				await this.client.post<StripePaymentIntent>(
					`/v1/payment_intents/${intentId}/${action}`,
					{ ...parameters, ...EXPAND_CHARGE },
					idempotencyKey,
				),
			);
		} catch (error) {
			if (
				error instanceof PaymentProviderError &&
				error.providerCode === "payment_intent_unexpected_state"
			) {
				return this.getIntent(intentId);
			}
			throw error;
		}
	}
}
