/** Returns the UTC years from `now` back to `createdAt`, newest first. */
export function getStatementYears(createdAt: string, now: Date): number[] {
	const firstYear = new Date(createdAt).getUTCFullYear();
	const lastYear = Math.max(now.getUTCFullYear(), firstYear);
	return Array.from(
		{ length: lastYear - firstYear + 1 },
		(_, index) => lastYear - index,
	);
}
