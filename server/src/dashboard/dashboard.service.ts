import { Injectable } from "@nestjs/common";
import { eq, sql } from "drizzle-orm";
import { Database } from "../database/database";
import { RequestQueryService } from "../request/request-query.service";
import { Settings } from "../settings/settings";
import { type UserTotals, userTotals } from "../statistics/user-totals.table";
import type {
	DashboardResponse,
	OwnerQueueResponse,
} from "./models/dashboard.response";

const RECENT_ACTIVITY_COUNT = 8;

function prepareTotalsQuery(database: Database) {
	return database
		.select()
		.from(userTotals)
		.where(eq(userTotals.userId, sql.placeholder("userId")))
		.prepare("user_totals");
}

@Injectable()
export class DashboardService {
	private readonly totalsQuery: ReturnType<typeof prepareTotalsQuery>;

	constructor(
		database: Database,
		private readonly settings: Settings,
		private readonly requestQueryService: RequestQueryService,
	) {
		this.totalsQuery = prepareTotalsQuery(database);
	}

	async getDashboard(influencerId: string): Promise<DashboardResponse> {
		const [totals, recentPage] = await Promise.all([
			this.findTotals(influencerId),
			this.requestQueryService.listRequests(
				{ id: influencerId, role: "influencer" },
				{ limit: RECENT_ACTIVITY_COUNT },
			),
		]);
		return {
			songsUsed: totals?.paidCount ?? 0,
			earningsCents: totals?.paidCents ?? 0,
			ownerCount: totals?.ownerCount ?? 0,
			pending: totals?.pendingCount ?? 0,
			upcomingCents: totals?.committedCents ?? 0,
			currency: this.settings.currency,
			recentActivity: recentPage.items,
		};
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
