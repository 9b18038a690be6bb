import { useTranslation } from "react-i18next";
import type { PromotionRequest } from "~/api/request";
import { Notice } from "~/components/notice";
import { InfoIcon } from "~/primitives/icons";
import { useViewerParty } from "./request-parties";

export function DeclineReason({ request }: { request: PromotionRequest }) {
	const { t } = useTranslation();
	const viewer = useViewerParty();
	if (!request.declineReason) return null;
	return (
		<Notice
			icon={InfoIcon}
			title={t(`requests.decline.reasonTitle.${viewer}`, {
				name: request.owner.fullName,
			})}
			message={t("requests.quote", { text: request.declineReason })}
		/>
	);
}
