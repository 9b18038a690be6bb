import { randomUUID } from "node:crypto";
import { Injectable } from "@nestjs/common";
import { and, eq, inArray, isNull, ne, sql } from "drizzle-orm";
import { Clock } from "../clock/clock";
import { Database } from "../database/database";
import type { PaymentFailureReason } from "../request/request.constants";
import { InvalidStatusException } from "../request/request.exceptions";
import { type RequestRow, requests } from "../request/request.table";
import { RequestTransitionService } from "../request/transition/request-transition.service";
import type { TransitionCommand } from "../request/transition/transition";
import { songs } from "../song/song.table";
import { users } from "../user/user.table";
import { type Payment, payments } from "./payment.table";

export const IS_AWAITING_PAYMENT = inArray(requests.status, [
	"approved",
	"payment_failed",
]);

export type Settlement = {
	request: RequestRow;
	payment: Payment;
	isFrozen: boolean;
};

/** The database side of settlement. Every write is safe to repeat or to race. */
@Injectable()
export class PaymentRecordService {
	constructor(
		private readonly database: Database,
		private readonly transitions: RequestTransitionService,
		private readonly clock: Clock,
	) {}

	/** Creates the payment if needed. Null unless the request awaits payment. */
	async openSettlement(requestId: string): Promise<Settlement | null> {
		const [row] = await this.database
			.select({
				request: requests,
				currency: songs.currency,
				isFrozen: sql<boolean>`exists (
					select from ${users} where ${users.status} = 'suspended'
					and ${users.id} in (${requests.ownerId}, ${requests.influencerId}))`,
			})
			.from(requests)
			.innerJoin(songs, eq(songs.id, requests.songId))
			.where(and(eq(requests.id, requestId), IS_AWAITING_PAYMENT));
		if (!row) {
			return null;
		}
		const { request, currency, isFrozen } = row;
		const { amountCents, feeCents } = request;
		if (feeCents === null) {
			throw new Error(`requestId=${requestId} is approved without feeCents`);
		}
		const now = this.clock.now();
		const [payment] = await this.database
			.insert(payments)
			.values({
				requestId,
				amountCents,
				feeCents,
				currency,
				reconciledAt: now,
				createdAt: now,
			})
			.onConflictDoUpdate({
				target: payments.requestId,
				set: { reconciledAt: now },
			})
			.returning();
		return { request, payment, isFrozen };
	}

	/**
	 * Commits the intent and a new idempotency key, and returns the key. Returns
	 * null, and nothing may be confirmed, if another attempt or a cancellation
	 * has started since `payment` was read.
	 */
	startAttempt(payment: Payment, intentId: string): Promise<string | null> {
		return this.database.transaction(async (transaction) => {
			// The lock orders this against a cancellation, which reads the intent.
			const [request] = await transaction
				.select({ id: requests.id })
				.from(requests)
				.where(and(eq(requests.id, payment.requestId), IS_AWAITING_PAYMENT))
				.for("share");
			if (!request) {
				return null;
			}
			const idempotencyKey = randomUUID();
			const { rowCount } = await transaction
				.update(payments)
				.set({
					providerIntentId: intentId,
					idempotencyKey,
					status: "pending",
					chargedAt: null,
				})
				.where(
					and(
						eq(payments.id, payment.id),
						eq(payments.idempotencyKey, payment.idempotencyKey),
						isNull(payments.cancellationRequestedAt),
					),
				);
			return rowCount ? idempotencyKey : null;
		});
	}

	/** Only a charge with a transfer makes the request paid. */
	async recordCharge(payment: Payment, transferId: string | null) {
		const chargedAt = payment.chargedAt ?? this.clock.now();
		if (transferId) {
			await this.recordOutcome(
				{ action: "record_payment", requestId: payment.requestId },
				{ status: "succeeded", providerTransferId: transferId, chargedAt },
			);
		} else {
			await this.database
				.update(payments)
				.set({ status: "pending", chargedAt })
				.where(
					and(eq(payments.id, payment.id), ne(payments.status, "succeeded")),
				);
		}
	}

	recordFailure({ requestId }: Payment, reason: PaymentFailureReason) {
		return this.recordOutcome(
			{ action: "record_failure", requestId, reason },
			{ status: "failed" },
		);
	}

	private async recordOutcome(
		command: TransitionCommand,
		changes: Partial<Payment>,
	): Promise<void> {
		try {
			await this.database.transaction(async (transaction) => {
				await this.transitions.applyTransition(transaction, command);
				await transaction
					.update(payments)
					.set(changes)
					.where(eq(payments.requestId, command.requestId));
			});
		} catch (error) {
			// A concurrent settlement or cancellation has already closed the request.
			if (!(error instanceof InvalidStatusException)) {
				throw error;
			}
		}
	}
}
