import { Injectable } from "@nestjs/common";
import { eq } from "drizzle-orm";
import { Clock } from "../clock/clock";
import { Database } from "../database/database";
import { RequestTransitionService } from "../request/transition/request-transition.service";
import { payments } from "./payment.table";
import { PaymentRecordService } from "./payment-record.service";
import { PaymentProvider } from "./provider/payment-provider";

/** Carries out the administrator's decision to pay or to cancel a request. */
@Injectable()
export class ResolutionService {
	constructor(
		private readonly database: Database,
		private readonly transitions: RequestTransitionService,
		private readonly records: PaymentRecordService,
		private readonly provider: PaymentProvider,
		private readonly clock: Clock,
	) {}

	/**
	 * Rejects a request, once the provider confirms that its intent can no longer
	 * be charged. If a charge came first, the request is paid instead.
	 * @throws While the outcome is unknown. The call can be repeated.
	 */
	async cancelRequest(requestId: string): Promise<"cancelled" | "charged"> {
		const [payment] = await this.database
			.update(payments)
			.set({ cancellationRequestedAt: this.clock.now() })
			.where(eq(payments.requestId, requestId))
			.returning();
		const intentId = payment?.providerIntentId ?? null;
		if (intentId) {
			const intent = await this.provider.cancelIntent(intentId);
			if (intent.state === "charged") {
				await this.records.recordCharge(payment, intent.transferId);
				return "charged";
			}
			if (intent.state !== "canceled") {
				throw new Error(`intentId=${intentId} still has state=${intent.state}`);
			}
		}
		await this.database.transaction(async (transaction) => {
			await this.transitions.applyTransition(transaction, {
				action: "resolve_cancel",
				requestId,
			});
			const [lockedPayment] = await transaction
				.update(payments)
				.set({ status: "failed", chargedAt: null })
				.where(eq(payments.requestId, requestId))
				.returning();
			if (lockedPayment && lockedPayment.providerIntentId !== intentId) {
				throw new Error(
					`requestId=${requestId} got an intent during cancellation`,
				);
			}
		});
		return "cancelled";
	}

	approveRequest(requestId: string): Promise<void> {
		return this.database.transaction(async (transaction) => {
			await this.transitions.applyTransition(transaction, {
				action: "resolve_pay",
				requestId,
			});
			await transaction
				.update(payments)
				.set({ cancellationRequestedAt: null })
				.where(eq(payments.requestId, requestId));
		});
	}
}
