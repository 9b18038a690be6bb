import type { RequestFilter } from "~/api/request";
import type { Song } from "~/api/song";

export const REQUEST_GROUPS = ["new", "inProgress", "paid", "closed"] as const;

export type RequestGroup = (typeof REQUEST_GROUPS)[number];

/** A declined request is in progress while it is open, and closed afterwards. */
export const groupFilters: Record<RequestGroup, RequestFilter> = {
	new: { status: ["offered"] },
	inProgress: {
		open: true,
		status: [
			"accepted",
			"proof_submitted",
			"declined",
			"approved",
			"payment_failed",
		],
	},
	paid: { status: ["paid"] },
	closed: { open: false, status: ["rejected", "withdrawn", "declined"] },
};

/** Returns the first group that has requests, so that the list does not open empty. */
export function getDefaultGroup(song: Song | undefined): RequestGroup {
	if (!song || song.openOfferCount > 0) return "new";
	if (song.hasOpenDeals) return "inProgress";
	return song.paidCents > 0 ? "paid" : "new";
}
