import { PromotionRequestResponse } from "../../request/models/request.response";

export class DashboardResponse {
	/** The number of paid requests. */
	songsUsed: number;
	earningsCents: number;
	/** The number of distinct owners with a paid request. */
	ownerCount: number;
	/** The number of offered, accepted and proof_submitted requests. */
	pending: number;
	/** The money still to come: accepted and not yet paid. */
	upcomingCents: number;
	currency: string;
	/** The requests with the latest events, newest first. */
	recentActivity: PromotionRequestResponse[];
}

/** The counts of `GET /requests?waiting=true` for an owner. */
export class OwnerQueueResponse {
	totalCount: number;
	offerCount: number;
	proofCount: number;
	lateDeliveryCount: number;
	failedPaymentCount: number;
}
