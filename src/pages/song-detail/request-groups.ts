import type { RequestStatus } from "~/api/request";
import type { Song } from "~/api/song";

export const REQUEST_GROUPS = ["new", "inProgress", "paid", "closed"] as const;

export type RequestGroup = (typeof REQUEST_GROUPS)[number];

export const groupStatuses: Record<RequestGroup, RequestStatus[]> = {
	new: ["offered"],
	inProgress: [
		"accepted",
		"proof_submitted",
		"declined",
		"approved",
		"payment_failed",
	],
	paid: ["paid"],
	closed: ["rejected", "withdrawn"],
};

/** Returns the first group that has requests, so that the list does not open empty. */
export function getDefaultGroup(song: Song | undefined): RequestGroup {
	if (!song || song.openOfferCount > 0) return "new";
	if (song.hasOpenDeals) return "inProgress";
	return song.paidCents > 0 ? "paid" : "new";
}
