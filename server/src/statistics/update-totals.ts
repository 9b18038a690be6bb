import { and, eq, ne, notExists, sql } from "drizzle-orm";
import { SECOND_MS } from "../clock/durations";
import type { Transaction } from "../database/database";
import {
	COMMITTED_STATUSES,
	type RequestEventType,
	type RequestStatus,
} from "../request/request.constants";
import { type RequestRow, requests } from "../request/request.table";
import { songs } from "../song/song.table";
import { userTotals } from "./user-totals.table";

const RECENT_REVIEW_COUNT = 25;
const PENDING_STATUSES: RequestStatus[] = [
	"offered",
	"accepted",
	"proof_submitted",
];
const REVIEW_EVENTS: RequestEventType[] = [
	"proof_approved",
	"proof_auto_approved",
	"proof_declined",
];

/** One request's contribution to the totals of its song. */
function getSongTotals({ status, amountCents, isOpen }: RequestRow) {
	return {
		committedCents: COMMITTED_STATUSES.includes(status) ? amountCents : 0,
		paidCents: status === "paid" ? amountCents : 0,
		openOfferCount: Number(status === "offered"),
		openDealCount: Number(isOpen && status !== "offered"),
	};
}

/** One request's contribution to the totals of each of its two users. */
function getUserTotals(request: RequestRow) {
	const { status } = request;
	const { committedCents, paidCents } = getSongTotals(request);
	const ownerQueue = request.waitingOn === "owner" ? status : null;
	return {
		committedCents,
		paidCents,
		paidCount: Number(status === "paid"),
		pendingCount: Number(PENDING_STATUSES.includes(status)),
		deliveryCount: Number(request.isDeliveredOnTime !== null),
		onTimeDeliveryCount: Number(request.isDeliveredOnTime === true),
		reviewCount: Number(request.isProofApproved !== null),
		approvedReviewCount: Number(request.isProofApproved === true),
		waitingOfferCount: Number(ownerQueue === "offered"),
		waitingProofCount: Number(ownerQueue === "proof_submitted"),
		lateDeliveryCount: Number(ownerQueue === "accepted"),
		failedPaymentCount: Number(ownerQueue === "payment_failed"),
		overduePaymentCount: Number(
			ownerQueue === "payment_failed" && request.overdueAt !== null,
		),
	};
}

/** The `set` clause that adds `after - before` to each column. */
function toIncrements<Column extends string>(
	table: Record<NoInfer<Column>, unknown>,
	before: Record<Column, number> | null,
	after: Record<Column, number>,
) {
	const columns = Object.keys(after) as Column[];
	return Object.fromEntries(
		columns.map((column) => [
			column,
			sql`${table[column]} + ${after[column] - (before?.[column] ?? 0)}`,
		]),
	);
}

/** Brings the song's and both users' totals in step with a changed request. */
export async function updateTotals(
	transaction: Transaction,
	before: RequestRow | null,
	after: RequestRow,
): Promise<void> {
	await transaction
		.update(songs)
		.set(
			toIncrements(
				songs,
				before && getSongTotals(before),
				getSongTotals(after),
			),
		)
		.where(eq(songs.id, after.songId));

	// The owner's row is locked before the influencer's in every transaction.
	const totals = getUserTotals(after);
	await transaction
		.insert(userTotals)
		.values([
			{ userId: after.ownerId, ...totals },
			{ userId: after.influencerId, ...totals },
		])
		.onConflictDoUpdate({
			target: userTotals.userId,
			set: toIncrements(userTotals, before && getUserTotals(before), totals),
		});

	if (after.status === "paid") await countNewOwner(transaction, after);
	if (REVIEW_EVENTS.includes(after.lastEventType))
		await recordReviewTime(transaction, after);
}

/** Runs under the locks above, so concurrent payments count an owner once. */
async function countNewOwner(
	transaction: Transaction,
	request: RequestRow,
): Promise<void> {
	const earlierPayments = transaction
		.select({ id: requests.id })
		.from(requests)
		.where(
			and(
				eq(requests.ownerId, request.ownerId),
				eq(requests.influencerId, request.influencerId),
				eq(requests.status, "paid"),
				ne(requests.id, request.id),
			),
		);
	await transaction
		.update(userTotals)
		.set({ ownerCount: sql`${userTotals.ownerCount} + 1` })
		.where(
			and(
				eq(userTotals.userId, request.influencerId),
				notExists(earlierPayments),
			),
		);
}

async function recordReviewTime(
	transaction: Transaction,
	{ ownerId, proofSubmittedAt, updatedAt }: RequestRow,
): Promise<void> {
	const durationMs =
		updatedAt.getTime() - (proofSubmittedAt ?? updatedAt).getTime();
	const seconds = Math.round(durationMs / SECOND_MS);
	await transaction
		.update(userTotals)
		.set({
			recentReviewSeconds: sql`(${seconds}::integer || ${userTotals.recentReviewSeconds})[1:${RECENT_REVIEW_COUNT}]`,
		})
		.where(eq(userTotals.userId, ownerId));
}
