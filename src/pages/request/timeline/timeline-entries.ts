import { t } from "i18next";
import type { PromotionRequest, RequestDetail } from "~/api/request";
import {
	getOtherParty,
	type RequestParty,
} from "~/components/request/request-parties";
import type { Tone } from "~/theme/themes";
import {
	formatDayCount,
	formatDeadline,
	formatHourCount,
} from "~/utils/format-deadline";
import { formatMoney } from "~/utils/format-number";
import { formatDateTime } from "~/utils/format-time";

export type TimelineEntry = {
	key: string;
	state: "done" | "current" | "upcoming";
	tone: Tone;
	title: string;
	details: string[];
	/** What a user wrote at this step. */
	quote?: string | null;
};

type Step =
	| "answerOffer"
	| "answerCounter"
	| "deliver"
	| "review"
	| "answerDecline"
	| "decideDispute"
	| "fixPayment"
	| "pay";

const EVENT_TONES: Partial<Record<PromotionRequest["lastEventType"], Tone>> = {
	delivery_overdue: "warning",
	review_overdue: "warning",
	proof_declined: "error",
	payment_failed: "error",
	payment_overdue: "error",
	payout_sent: "success",
};

export function getPastEntries(
	request: RequestDetail,
	viewer: RequestParty,
): TimelineEntry[] {
	const name = getOtherParty(request, viewer).fullName;
	return request.events.map((event) => {
		const subject = event.type === "payout_sent" ? "influencer" : event.actor;
		const isOfferNoteShown =
			event.type === "offer_created" &&
			!(viewer === "owner" && request.status === "offered");
		return {
			key: String(event.id),
			state: "done",
			tone: EVENT_TONES[event.type] ?? "neutral",
			title: t(`requests.timeline.events.${event.type}`, {
				context: subject === viewer ? "own" : undefined,
				name,
				amount: formatMoney(event.amountCents, request.currency),
			}),
			details: [formatDateTime(event.createdAt)],
			quote: isOfferNoteShown ? request.note : event.declineReason,
		};
	});
}

/** The steps still ahead if all goes well, for display only. */
function getRemainingSteps(request: PromotionRequest): Step[] {
	if (!request.isOpen) return [];
	switch (request.status) {
		case "offered":
			return [
				request.counterAmountCents === null ? "answerOffer" : "answerCounter",
				"deliver",
				"review",
				"pay",
			];
		case "accepted":
			return ["deliver", "review", "pay"];
		case "proof_submitted":
			return ["review", "pay"];
		case "declined":
			return [request.isDisputed ? "decideDispute" : "answerDecline"];
		default:
			return request.waitingOn === "owner" ? ["fixPayment", "pay"] : ["pay"];
	}
}

function getConsequence(request: PromotionRequest, viewer: RequestParty) {
	if (request.status === "offered") return "expires";
	if (request.status === "declined") return "closes";
	if (request.status === "payment_failed" && viewer === "owner") {
		return "blocksDeals";
	}
	if (request.status !== "proof_submitted") return undefined;
	return request.isAutoApprovable ? "autoApproves" : "escalates";
}

/** Returns the current deadline, and what happens when it passes. */
export function formatCurrentDetails(
	request: PromotionRequest,
	viewer: RequestParty,
): string[] {
	if (request.status === "approved")
		return [t("requests.timeline.steps.paying")];
	if (request.isFrozen) return [t("requests.deadline.paused")];
	if (!request.deadlineAt) return [];
	const deadline = formatDeadline(request.deadlineAt);
	const consequence = !request.isOverdue && getConsequence(request, viewer);
	return consequence
		? [deadline, t(`requests.timeline.consequences.${consequence}`)]
		: [deadline];
}

export function getRemainingEntries(
	request: PromotionRequest,
	viewer: RequestParty,
	proofReviewHours: number | undefined,
): TimelineEntry[] {
	const { currency, counterAmountCents } = request;
	const formatWithin = (duration: string) =>
		t("requests.timeline.steps.within", { duration });
	// The server's total is for `amountCents`, which an accepted counter-offer would replace.
	const hasTotal = viewer === "influencer" || counterAmountCents === null;
	const total = formatMoney(request.totalCents, currency);
	const upcomingDetails: Partial<Record<Step, string[]>> = {
		deliver: [
			formatWithin(formatDayCount(request.contentRequirements.deliveryDays)),
		],
		review: proofReviewHours
			? [formatWithin(formatHourCount(proofReviewHours))]
			: [],
		pay: hasTotal
			? [t(`requests.timeline.steps.${viewer}.payDetail`, { total })]
			: [],
	};
	return getRemainingSteps(request).map((step, index) => ({
		key: step,
		state: index === 0 ? "current" : "upcoming",
		tone: "info",
		title: t(`requests.timeline.steps.${viewer}.${step}`, {
			name: getOtherParty(request, viewer).fullName,
			amount: formatMoney(counterAmountCents ?? request.amountCents, currency),
		}),
		details:
			index === 0
				? formatCurrentDetails(request, viewer)
				: (upcomingDetails[step] ?? []),
	}));
}
