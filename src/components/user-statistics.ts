import { t } from "i18next";
import type { Schemas } from "~/api/client";
import { formatDayCount, formatHourCount } from "~/utils/format-deadline";
import { formatCount } from "~/utils/format-number";

const SECONDS_PER_HOUR = 3600;

export function formatReviewTime(secondCount: number): string {
	const hourCount = secondCount / SECONDS_PER_HOUR;
	if (hourCount < 1) return t("requests.statistics.underAnHour");
	return hourCount < 48
		? formatHourCount(Math.round(hourCount))
		: formatDayCount(Math.round(hourCount / 24));
}

/** Returns, for example, "14 paid deals · 93% on time". The other role's figures are null. */
export function formatUserStatistics({
	isNew,
	paidDealCount,
	onTimePercent,
	approvalPercent,
	typicalReviewSeconds,
}: Schemas["UserStatisticsResponse"]): string {
	if (isNew) return t("requests.statistics.newcomer");
	return [
		t("requests.statistics.paidDeals", {
			count: paidDealCount,
			value: formatCount(paidDealCount),
		}),
		onTimePercent !== null &&
			t("requests.statistics.onTime", { percent: onTimePercent }),
		approvalPercent !== null &&
			t("requests.statistics.approved", { percent: approvalPercent }),
		typicalReviewSeconds !== null &&
			t("requests.statistics.reviewTime", {
				duration: formatReviewTime(typicalReviewSeconds),
			}),
	]
		.filter(Boolean)
		.join(t("requests.separator"));
}
