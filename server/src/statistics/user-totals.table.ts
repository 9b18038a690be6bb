import { bigint, integer, pgTable, uuid } from "drizzle-orm/pg-core";
import { users } from "../user/user.table";

const countColumn = () => integer().notNull().default(0);
const centsColumn = () => bigint({ mode: "number" }).notNull().default(0);

/**
 * Sums over a user's requests (see update-totals.ts), kept by the transition
 * path so that a read costs the same however many deals the user has. A user
 * has no row until their first request.
 */
export const userTotals = pgTable("user_totals", {
	userId: uuid()
		.primaryKey()
		.references(() => users.id),
	paidCount: countColumn(),
	paidCents: centsColumn(),
	pendingCount: countColumn(),
	committedCents: centsColumn(),
	deliveryCount: countColumn(),
	onTimeDeliveryCount: countColumn(),
	reviewCount: countColumn(),
	approvedReviewCount: countColumn(),
	waitingOfferCount: countColumn(),
	waitingProofCount: countColumn(),
	lateDeliveryCount: countColumn(),
	failedPaymentCount: countColumn(),
	overduePaymentCount: countColumn(),
	/** An influencer's distinct owners with a paid request. */
	ownerCount: countColumn(),
	/** The durations of an owner's latest reviews, newest first. */
	recentReviewSeconds: integer().array().notNull().default([]),
});

export type UserTotals = typeof userTotals.$inferSelect;
