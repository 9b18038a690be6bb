type FeeSchedule = { feePercent: number; minimumFeeCents: number };

/** The owner's service fee: feePercent of amountCents, rounded half up. */
export function calculateFeeCents(
	amountCents: number,
	{ feePercent, minimumFeeCents }: FeeSchedule,
): number {
	// Integer basis points keep a half cent exact for a fractional feePercent.
	const basisPoints = Math.round(feePercent * 100);
	const feeCents = Math.round((amountCents * basisPoints) / 10_000);
	return Math.max(feeCents, minimumFeeCents);
}
