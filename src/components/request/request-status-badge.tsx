import { t } from "i18next";
import type { PromotionRequest, RequestStatus } from "~/api/request";
import { Badge } from "~/primitives/badge";
import type { Tone } from "~/theme/themes";

type DisplayStatus =
	| RequestStatus
	| "countered"
	| "expired"
	| "canceled"
	| "overdue"
	| "disputed"
	| "frozen";

const TONES: Record<DisplayStatus, Tone> = {
	offered: "neutral",
	countered: "warning",
	accepted: "info",
	overdue: "error",
	proof_submitted: "warning",
	declined: "error",
	disputed: "warning",
	approved: "success",
	payment_failed: "error",
	paid: "success",
	rejected: "neutral",
	expired: "neutral",
	canceled: "neutral",
	withdrawn: "neutral",
	frozen: "warning",
};

/** Names the cause where one status covers several situations. */
function getDisplayStatus(request: PromotionRequest): DisplayStatus {
	const { status, isOpen, lastEventType } = request;
	if (isOpen && request.isFrozen) return "frozen";
	if (request.isDisputed) return "disputed";
	if (status === "accepted" && request.isOverdue) return "overdue";
	if (status === "offered" && request.counterAmountCents) return "countered";
	if (status !== "rejected" || lastEventType === "offer_rejected")
		return status;
	return lastEventType === "offer_expired" ? "expired" : "canceled";
}

export function formatRequestStatus(request: PromotionRequest): string {
	return t(`requests.status.${getDisplayStatus(request)}`);
}

export function RequestStatusBadge({ request }: { request: PromotionRequest }) {
	return (
		<Badge
			label={formatRequestStatus(request)}
			tone={TONES[getDisplayStatus(request)]}
		/>
	);
}
