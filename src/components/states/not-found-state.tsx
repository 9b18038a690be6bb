import { router } from "expo-router";
import { useTranslation } from "react-i18next";
import { Button } from "~/primitives/button";
import { LinkIcon } from "~/primitives/icons";
import { EmptyState } from "./empty-state";

export function NotFoundState() {
	const { t } = useTranslation();
	return (
		<EmptyState
			icon={LinkIcon}
			title={t("common.gone.title")}
			message={t("common.gone.message")}
			action={
				<Button
					label={t("common.gone.action")}
					onPress={() => router.dismissTo("/")}
				/>
			}
		/>
	);
}
