import { Injectable } from "@nestjs/common";
import { eq } from "drizzle-orm";
import { Database } from "../database/database";
import { RecordNotFoundException } from "../exceptions/api-exception";
import { RequestService } from "../request/request.service";
import { payments } from "./payment.table";
import { SettlementService } from "./settlement.service";

/** The owner's part in a failed payment. */
@Injectable()
export class PaymentService {
	constructor(
		private readonly database: Database,
		private readonly requestService: RequestService,
		private readonly settlementService: SettlementService,
	) {}

	/** Returns the bank's authentication page, if the owner must pass it. */
	async retryPayment(userId: string, requestId: string) {
		await this.requestService.applyCommand({
			action: "retry_payment",
			requestId,
			userId,
		});
		return this.settlementService.retryPayment(requestId);
	}

	/** Records the outcome of the bank's page, and returns the request's ID. */
	async finishAuthentication(paymentId: string): Promise<string> {
		const [payment] = await this.database
			.select({ requestId: payments.requestId })
			.from(payments)
			.where(eq(payments.id, paymentId));
		if (!payment) {
			throw new RecordNotFoundException("payment", paymentId);
		}
		await this.settlementService.settlePayment(payment);
		return payment.requestId;
	}
}
