import { Injectable, Logger } from "@nestjs/common";
import { JobTask } from "../job/job-task.decorator";
import type { PaymentFailureReason } from "../request/request.constants";
import type { RequestRow } from "../request/request.table";
import { Settings } from "../settings/settings";
import { PaymentAccountService } from "./account/payment-account.service";
import {
	PaymentRecordService,
	type Settlement,
} from "./payment-record.service";
import {
	type Confirmation,
	type PaymentIntent,
	PaymentProvider,
	PaymentProviderError,
} from "./provider/payment-provider";

/** A refused card is not charged again until its owner asks for that. */
const CARD_REFUSALS: (PaymentFailureReason | null)[] = [
	"card_declined",
	"card_expired",
	"authentication_required",
];

type Parties = { customerId: string; cardId: string; payoutAccountId: string };

/**
 * Pays approved requests. A request has one live intent, which the provider
 * charges at most once, so any number of settlements may run for it at a time.
 */
@Injectable()
export class SettlementService {
	private readonly logger = new Logger(SettlementService.name);

	constructor(
		private readonly records: PaymentRecordService,
		private readonly accounts: PaymentAccountService,
		private readonly provider: PaymentProvider,
		private readonly settings: Settings,
	) {}

	/** Runs on approval and from reconciliation, while the owner is absent. */
	@JobTask("settle_payment")
	async settlePayment({ requestId }: { requestId: string }): Promise<void> {
		await this.runSettlement(requestId, { isOwnerPresent: false });
	}

	/** Returns the bank's authentication page, if the owner must pass it. */
	retryPayment(requestId: string): Promise<string | null> {
		return this.runSettlement(requestId, { isOwnerPresent: true });
	}

	private async runSettlement(
		requestId: string,
		{ isOwnerPresent }: { isOwnerPresent: boolean },
	): Promise<string | null> {
		const settlement = await this.records.openSettlement(requestId);
		if (!settlement) {
			return null;
		}
		const { request, payment } = settlement;
		// An outage during a mere check must not replace a known failure reason.
		let isOutcomeExpected = isOwnerPresent || request.status === "approved";
		try {
			const intent = payment.providerIntentId
				? await this.provider.getIntent(payment.providerIntentId)
				: null;
			if (intent?.state === "charged" || intent?.state === "processing") {
				return await this.recordConfirmation(settlement, intent);
			}
			const parties = await this.readParties(request);
			if (!canCharge(settlement, isOwnerPresent)) {
				return null;
			}
			if ("failureReason" in parties) {
				await this.records.recordFailure(payment, parties.failureReason);
				return null;
			}
			isOutcomeExpected = true;
			return await this.chargeOwner(
				settlement,
				parties,
				intent,
				isOwnerPresent,
			);
		} catch (error) {
			if (!(error instanceof PaymentProviderError)) {
				throw error;
			}
			this.logger.warn(`requestId=${requestId}: ${error.message}`);
			if (isOutcomeExpected) {
				await this.records.recordFailure(payment, "provider_unavailable");
			}
			return null;
		}
	}

	private async readParties(
		request: RequestRow,
	): Promise<Parties | { failureReason: PaymentFailureReason }> {
		const [owner, influencer] = await Promise.all([
			this.accounts.refreshAccount(request.ownerId),
			this.accounts.refreshAccount(request.influencerId),
		]);
		if (!owner.providerId || !owner.card) {
			return { failureReason: "payment_account_inactive" };
		}
		if (owner.paymentStatus !== "active") {
			return { failureReason: "card_expired" };
		}
		if (!influencer.providerId || influencer.paymentStatus !== "active") {
			return { failureReason: "payout_account_restricted" };
		}
		return {
			customerId: owner.providerId,
			cardId: owner.card.id,
			payoutAccountId: influencer.providerId,
		};
	}

	private async chargeOwner(
		settlement: Settlement,
		{ customerId, cardId, payoutAccountId }: Parties,
		storedIntent: PaymentIntent | null,
		isOwnerPresent: boolean,
	): Promise<string | null> {
		const { payment } = settlement;
		const intent =
			storedIntent && storedIntent.state !== "canceled"
				? storedIntent
				: await this.provider.createIntent({
						requestId: payment.requestId,
						customerId,
						payoutAccountId,
						currency: payment.currency,
						chargeCents: payment.amountCents + payment.feeCents,
						transferCents: payment.amountCents,
					});
		const idempotencyKey = await this.records.startAttempt(payment, intent.id);
		if (!idempotencyKey) {
			return null;
		}
		const returnUrl = `${this.settings.publicUrl}/payments/${payment.id}/return`;
		const confirmation = await this.provider.confirmIntent(intent.id, {
			cardId,
			idempotencyKey,
			authenticationReturnUrl: isOwnerPresent ? returnUrl : undefined,
		});
		return this.recordConfirmation(settlement, confirmation);
	}

	private async recordConfirmation(
		{ request, payment }: Settlement,
		confirmation: Confirmation,
	): Promise<string | null> {
		switch (confirmation.state) {
			case "refused":
				await this.records.recordFailure(payment, confirmation.reason);
				return null;
			case "requires_authentication":
				await this.records.recordFailure(payment, "authentication_required");
				return confirmation.authenticationUrl;
			case "charged":
				await this.records.recordCharge(payment, confirmation.transferId);
				if (confirmation.transferId) {
					return null;
				}
		}
		// The provider holds the payment now, so an earlier refusal no longer applies.
		if (request.status === "payment_failed") {
			await this.records.recordFailure(payment, "provider_unavailable");
		}
		return null;
	}
}

function canCharge(
	{ request, payment, isFrozen }: Settlement,
	isOwnerPresent: boolean,
): boolean {
	if (payment.cancellationRequestedAt) {
		return false;
	}
	// An approval is already in flight, so a later suspension does not stop it.
	if (request.status === "approved") {
		return true;
	}
	const isCardRefused = CARD_REFUSALS.includes(request.paymentFailureReason);
	return !isFrozen && (isOwnerPresent || !isCardRefused);
}
