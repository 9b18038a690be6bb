import { t } from "i18next";
import type { PromotionRequest } from "~/api/request";
import { formatTimeAgo, formatWeekdayDate } from "~/utils/format-time";
import type { RequestParty } from "./request-parties";

function formatOwnDeadline(request: PromotionRequest, date: string): string {
	switch (request.status) {
		case "accepted":
			return t("requests.summary.postBy", { date });
		case "proof_submitted":
			return t("requests.summary.reviewBy", { date });
		case "payment_failed":
			return t("requests.summary.payBy", { date });
		default:
			return t("requests.summary.answerBy", { date });
	}
}

/** Returns, for example, "Offered 2 h ago". */
export function formatLastActivity(request: PromotionRequest): string {
	const time = formatTimeAgo(request.updatedAt);
	if (request.status === "paid") return t("requests.summary.paid", { time });
	if (!request.isOpen) return t("requests.summary.ended", { time });
	if (request.status === "approved") return t("requests.summary.paying");
	switch (request.lastEventType) {
		case "offer_created":
		case "offer_revised":
			return t("requests.summary.offered", { time });
		case "proof_submitted":
			return t("requests.summary.proofSent", { time });
		default:
			return t("requests.summary.updated", { time });
	}
}

/** Returns the deadline where it matters to `viewer`, and else the last activity. */
export function formatRequestSummary(
	request: PromotionRequest,
	viewer: RequestParty,
): string {
	if (!request.deadlineAt || request.isFrozen) {
		return formatLastActivity(request);
	}
	const date = formatWeekdayDate(request.deadlineAt);
	if (request.isOverdue) return t("requests.summary.wasDue", { date });
	if (request.waitingOn === viewer) return formatOwnDeadline(request, date);
	return request.status === "accepted"
		? t("requests.summary.postDue", { date })
		: formatLastActivity(request);
}
