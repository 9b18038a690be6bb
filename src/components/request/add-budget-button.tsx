import { router } from "expo-router";
import { useTranslation } from "react-i18next";
import type { PromotionRequest } from "~/api/request";
import { WriteButton } from "~/components/write-button";

export function AddBudgetButton({ request }: { request: PromotionRequest }) {
	const { t } = useTranslation();
	if (!request.song.isAvailable) return null;
	return (
		<WriteButton
			variant="outlined"
			size="small"
			label={t("requests.notices.overBudget.action")}
			onPress={() => router.push(`/songs/${request.songId}/edit`)}
		/>
	);
}
