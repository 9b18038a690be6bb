export class FeeResponse {
	feeCents: number;
	totalCents: number;
	/** Null without songId. Negative when the amount exceeds the budget. */
	remainingAfterAcceptCents: number | null;
}
