import type { UserRole } from "../user/user.table";
import type { UserStatisticsResponse } from "./models/user-statistics.response";
import type { UserTotals } from "./user-totals.table";

type StatisticsColumn =
	| "paidCount"
	| "deliveryCount"
	| "onTimeDeliveryCount"
	| "reviewCount"
	| "approvedReviewCount"
	| "recentReviewSeconds";

export type StatisticsTotals = Pick<UserTotals, StatisticsColumn>;

/** The select fields for toUserStatistics, from `userTotals` or an alias. */
export function selectStatisticsTotals<
	Table extends Record<StatisticsColumn, unknown>,
>(table: Table): Pick<Table, StatisticsColumn> {
	return {
		paidCount: table.paidCount,
		deliveryCount: table.deliveryCount,
		onTimeDeliveryCount: table.onTimeDeliveryCount,
		reviewCount: table.reviewCount,
		approvedReviewCount: table.approvedReviewCount,
		recentReviewSeconds: table.recentReviewSeconds,
	};
}

/** Rounded down, so that 100 means every time. */
function calculatePercent(count: number, totalCount: number): number | null {
	return totalCount === 0 ? null : Math.floor((100 * count) / totalCount);
}

function calculateMedian(values: number[]): number | null {
	if (values.length === 0) return null;
	const sorted = values.toSorted((left, right) => left - right);
	const middle = (sorted.length - 1) / 2;
	return Math.round(
		(sorted[Math.floor(middle)] + sorted[Math.ceil(middle)]) / 2,
	);
}

export function toUserStatistics(
	role: UserRole,
	totals: StatisticsTotals | null,
): UserStatisticsResponse {
	const paidDealCount = totals?.paidCount ?? 0;
	const influencerTotals = role === "influencer" ? totals : null;
	const ownerTotals = role === "owner" ? totals : null;
	const onTimePercent =
		influencerTotals &&
		calculatePercent(
			influencerTotals.onTimeDeliveryCount,
			influencerTotals.deliveryCount,
		);
	const approvalPercent =
		ownerTotals &&
		calculatePercent(ownerTotals.approvedReviewCount, ownerTotals.reviewCount);
	return {
		// A late delivery or a decline must show even before the first paid deal.
		isNew:
			paidDealCount === 0 && (onTimePercent ?? approvalPercent ?? 100) === 100,
		paidDealCount,
		onTimePercent,
		approvalPercent,
		typicalReviewSeconds:
			ownerTotals && calculateMedian(ownerTotals.recentReviewSeconds),
	};
}
