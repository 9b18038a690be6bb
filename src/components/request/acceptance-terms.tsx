import { useTranslation } from "react-i18next";
import type { PromotionRequest } from "~/api/request";
import { Text } from "~/primitives/text";
import { formatDayCount, formatHourCount } from "~/utils/format-deadline";
import { useDeadlines } from "./use-deadlines";

/** Tells an owner, before they commit, what happens if they stay silent. */
export function AcceptanceTerms({ request }: { request: PromotionRequest }) {
	const { t } = useTranslation();
	const deadlines = useDeadlines();
	return (
		<Text variant="secondary" color="secondary">
			{t("requests.offerReview.terms", {
				name: request.influencer.fullName,
				delivery: formatDayCount(request.contentRequirements.deliveryDays),
				review: deadlines
					? formatHourCount(deadlines.proofReviewHours)
					: t("requests.offerReview.reviewPeriod"),
			})}
		</Text>
	);
}
