import { calculateFeeCents } from "../fee/fee";
import type { MediaUrlService } from "../media/media-url.service";
import type { Settings } from "../settings/settings";
import { toOwnerSummary, toSongSummary } from "../song/song-mapping";
import { toUserStatistics } from "../statistics/user-statistics";
import type { PromotionRequestResponse } from "./models/request.response";
import type { RequestRow } from "./request.table";
import type { RequestRecord } from "./request-record";
import { toRequestState } from "./transition/request-state";
import {
	exceedsBudget,
	isPastDeadline,
} from "./transition/transition-conditions";
import { getActionAvailability } from "./transition/transition-lookup";

export type MappingContext = {
	viewerId: string;
	now: Date;
	settings: Settings;
	mediaUrls: MediaUrlService;
};

export function isOpenOrPaid({ isOpen, status }: RequestRow): boolean {
	return isOpen || status === "paid";
}

export function toRequestResponse(
	record: RequestRecord,
	{ viewerId, now, settings, mediaUrls }: MappingContext,
): PromotionRequestResponse {
	const state = toRequestState(record, now);
	const { request, remainingCents } = state;
	const { song, influencer } = record;
	const { amountCents, status, isOpen } = request;
	const party = viewerId === request.ownerId ? "owner" : "influencer";
	const feeCents = request.feeCents ?? calculateFeeCents(amountCents, settings);
	const needsBudget = isOpen && (status === "offered" || status === "declined");
	return {
		id: request.id,
		songId: request.songId,
		ownerId: request.ownerId,
		influencerId: request.influencerId,
		song: {
			...toSongSummary(song, mediaUrls),
			isAvailable:
				song.deletedAt === null &&
				(party === "owner" || record.isSongOffered || isOpenOrPaid(request)),
		},
		owner: toOwnerSummary(record, mediaUrls),
		influencer: {
			id: influencer.id,
			fullName: influencer.fullName,
			photoUrl: mediaUrls.getImageUrl(influencer.photoId),
			largestSocialAccount: record.largestSocialAccount,
			userStatistics: toUserStatistics("influencer", record.influencerTotals),
		},
		status,
		lastEventType: request.lastEventType,
		currency: song.currency,
		amountCents,
		counterAmountCents: request.counterAmountCents,
		feeCents,
		totalCents: amountCents + feeCents,
		remainingCents,
		remainingAfterAcceptCents:
			status === "offered" ? remainingCents - amountCents : null,
		exceedsBudget: needsBudget && exceedsBudget(state),
		note: request.note,
		declineReason: request.declineReason,
		contentRequirements: request.contentRequirements,
		paymentFailureReason: request.paymentFailureReason,
		proofLinks: record.proofLinks ?? [],
		proofCount: request.proofCount,
		isAutoApprovable:
			status === "proof_submitted" &&
			request.overdueAt === null &&
			state.isAutoApprovable,
		...getActionAvailability(party, state),
		isOpen,
		isFrozen: state.isFrozen,
		isDisputed: request.waitingOn === "administrator",
		waitingOn: request.waitingOn,
		deadlineAt: request.deadlineAt,
		isOverdue: isPastDeadline(state),
		createdAt: request.createdAt,
		updatedAt: request.updatedAt,
	};
}
