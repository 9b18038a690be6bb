import { Injectable } from "@nestjs/common";
import { Database } from "../database/database";
import { RequestQueryService } from "../request/request-query.service";
import { Settings } from "../settings/settings";
import { selectUserTotals } from "../statistics/user-totals.queries";
import type { UserTotals } from "../statistics/user-totals.table";
import { toDashboardResponse } from "./dashboard-mapping";
import type {
	DashboardResponse,
	OwnerQueueResponse,
} from "./models/dashboard.response";

export const RECENT_ACTIVITY_COUNT = 8;

@Injectable()
export class DashboardService {
	private readonly totalsQuery;

	constructor(
		database: Database,
		private readonly settings: Settings,
		private readonly requestQueryService: RequestQueryService,
	) {
		this.totalsQuery = selectUserTotals(database).prepare("user_totals");
	}

	async getDashboard(influencerId: string): Promise<DashboardResponse> {
		const [totals, recentPage] = await Promise.all([
			this.findTotals(influencerId),
			this.requestQueryService.listRequests(
				{ id: influencerId, role: "influencer" },
				{ limit: RECENT_ACTIVITY_COUNT },
			),
		]);
		return toDashboardResponse(
			totals,
			recentPage.items,
			this.settings.currency,
		);
	}

	async getOwnerQueue(ownerId: string): Promise<OwnerQueueResponse> {
		const totals = await this.findTotals(ownerId);
		const counts = {
			offerCount: totals?.waitingOfferCount ?? 0,
			proofCount: totals?.waitingProofCount ?? 0,
			lateDeliveryCount: totals?.lateDeliveryCount ?? 0,
			failedPaymentCount: totals?.failedPaymentCount ?? 0,
		};
		const totalCount = Object.values(counts).reduce(
			(sum, count) => sum + count,
		);
		return { totalCount, ...counts };
	}

	private async findTotals(userId: string): Promise<UserTotals | undefined> {
		const [totals] = await this.totalsQuery.execute({ userId });
		return totals;
	}
}
