import { t } from "i18next";
import type { PromotionRequest } from "~/api/request";
import type { ReportSubject } from "~/components/safety/open-report";
import { getOtherParty, type RequestParty } from "./request-parties";

export function getReportSubject(
	request: PromotionRequest,
	viewer: RequestParty,
): ReportSubject {
	const { fullName } = getOtherParty(request, viewer);
	return {
		relatedId: request.id,
		label: [request.song.title, fullName].join(t("requests.separator")),
		category: request.status === "offered" ? "user" : "payment",
	};
}
