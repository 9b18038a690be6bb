import { addMilliseconds } from "../../clock/durations";
import { getRemainingCents } from "../../song/song.table";
import type { RequestRow } from "../request.table";
import type { RequestRecord } from "../request-record";
import type { RequestState } from "./transition";

/** Adds the time since pausedAt to the deadline, as if the pause ended now. */
function applyPause(
	{ request, isFrozen }: RequestRecord,
	now: Date,
): RequestRow {
	const { deadlineAt, pausedAt } = request;
	if (!deadlineAt || !pausedAt) return request;
	return {
		...request,
		deadlineAt: addMilliseconds(deadlineAt, now.getTime() - pausedAt.getTime()),
		pausedAt: isFrozen ? now : null,
	};
}

export function toRequestState(record: RequestRecord, now: Date): RequestState {
	return {
		request: applyPause(record, now),
		remainingCents: getRemainingCents(record.song),
		isFrozen: record.isFrozen && record.request.isOpen,
		isOwnerPaymentReady: record.owner.paymentStatus === "active",
		hasOwnerOverduePayment: (record.overduePaymentCount ?? 0) > 0,
		isAutoApprovable:
			record.proofLinks?.every(
				(link) => link.kind !== "other" && link.warnings.length === 0,
			) ?? false,
		now,
	};
}
