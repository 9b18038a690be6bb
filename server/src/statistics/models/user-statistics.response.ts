/** Computed from deals. A figure is null without data, or for the other role. */
export class UserStatisticsResponse {
	/** The user has no paid deal, late delivery or declined proof yet. */
	isNew: boolean;
	paidDealCount: number;
	/** An influencer's share of deals delivered on time, 0 to 100. */
	onTimePercent: number | null;
	/** An owner's share of reviewed deals that were approved, 0 to 100. */
	approvalPercent: number | null;
	/** The median of an owner's latest review times. */
	typicalReviewSeconds: number | null;
}
