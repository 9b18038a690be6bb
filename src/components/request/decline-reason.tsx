import { useTranslation } from "react-i18next";
import type { PromotionRequest } from "~/api/request";
import { Notice } from "~/components/notice";
import { useRole } from "~/hooks/role";
import { InfoIcon } from "~/primitives/icons";

export function DeclineReason({ request }: { request: PromotionRequest }) {
	const { t } = useTranslation();
	const viewer = useRole();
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
