import { ApiProperty } from "@nestjs/swagger";
import { PageOf } from "../../pagination/page";
import { ProofLinkResponse } from "../../proof/models/proof.response";
import { ContentRequirementsResponse } from "../../song/models/content-requirements.response";
import {
	OwnerSummaryResponse,
	SongSummaryResponse,
} from "../../song/models/song.response";
import { UserStatisticsResponse } from "../../statistics/models/user-statistics.response";
import {
	SocialAccountResponse,
	UserSummaryResponse,
} from "../../user/models/user.response";
import {
	BLOCK_REASONS,
	type BlockReason,
	PAYMENT_FAILURE_REASONS,
	type PaymentFailureReason,
	REQUEST_ACTIONS,
	REQUEST_ACTORS,
	REQUEST_EVENT_TYPES,
	REQUEST_STATUSES,
	type RequestAction,
	type RequestActor,
	type RequestEventType,
	type RequestStatus,
} from "../request.constants";

export class RequestSongResponse extends SongSummaryResponse {
	/** The caller can open the song with GET /songs/:id. */
	isAvailable: boolean;
}

export class InfluencerSummaryResponse extends UserSummaryResponse {
	largestSocialAccount: SocialAccountResponse | null;
	userStatistics: UserStatisticsResponse;
}

export class BlockedActionResponse {
	@ApiProperty({ enum: REQUEST_ACTIONS, enumName: "RequestAction" })
	action: RequestAction;

	@ApiProperty({ enum: BLOCK_REASONS, enumName: "BlockReason" })
	reason: BlockReason;
}

export class PromotionRequestResponse {
	id: string;
	songId: string;
	ownerId: string;
	influencerId: string;
	song: RequestSongResponse;
	owner: OwnerSummaryResponse;
	influencer: InfluencerSummaryResponse;

	@ApiProperty({ enum: REQUEST_STATUSES, enumName: "RequestStatus" })
	status: RequestStatus;

	/** The reason for the status, such as offer_expired. */
	@ApiProperty({ enum: REQUEST_EVENT_TYPES, enumName: "RequestEventType" })
	lastEventType: RequestEventType;

	currency: string;
	/** What the influencer receives. */
	amountCents: number;
	/** The owner's unanswered counter-offer. */
	counterAmountCents: number | null;
	/** The owner's fee on amountCents; fixed at acceptance. */
	feeCents: number;
	totalCents: number;
	/** The song's remaining budget. */
	remainingCents: number;
	/** Null unless offered. Negative when the amount exceeds the budget. */
	remainingAfterAcceptCents: number | null;
	/** An offer, or a resubmission, does not fit the remaining budget. */
	exceedsBudget: boolean;
	note: string | null;
	declineReason: string | null;
	contentRequirements: ContentRequirementsResponse;

	@ApiProperty({
		enum: PAYMENT_FAILURE_REASONS,
		enumName: "PaymentFailureReason",
	})
	paymentFailureReason: PaymentFailureReason | null;

	/** The links of the latest proof. */
	proofLinks: ProofLinkResponse[];
	proofCount: number;
	/** The latest proof is approved at deadlineAt unless the owner reviews it. */
	isAutoApprovable: boolean;

	@ApiProperty({
		enum: REQUEST_ACTIONS,
		enumName: "RequestAction",
		isArray: true,
	})
	allowedActions: RequestAction[];

	/** The caller's actions to show disabled, each with the reason. */
	blockedActions: BlockedActionResponse[];
	isOpen: boolean;
	/** One of the two users is suspended. */
	isFrozen: boolean;
	/** A dispute waits for the administrator. */
	isDisputed: boolean;

	/** Whose turn it is; null once the request is closed. */
	@ApiProperty({ enum: REQUEST_ACTORS, enumName: "RequestActor" })
	waitingOn: RequestActor | null;

	/** The end of the current wait. While accepted, it is the delivery date. */
	deadlineAt: Date | null;
	isOverdue: boolean;
	createdAt: Date;
	updatedAt: Date;
}

export class PromotionRequestPageResponse extends PageOf(
	PromotionRequestResponse,
) {}
