import type { PromotionRequestResponse } from "../request/models/request.response";
import type { UserTotals } from "../statistics/user-totals.table";
import type { DashboardResponse } from "./models/dashboard.response";

export function toDashboardResponse(
	totals: UserTotals | undefined,
	recentActivity: PromotionRequestResponse[],
	currency: string,
): DashboardResponse {
	return {
		songsUsed: totals?.paidCount ?? 0,
		earningsCents: totals?.paidCents ?? 0,
		ownerCount: totals?.ownerCount ?? 0,
		pending: totals?.pendingCount ?? 0,
		upcomingCents: totals?.committedCents ?? 0,
		currency,
		recentActivity,
	};
}
