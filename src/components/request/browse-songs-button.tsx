import { router } from "expo-router";
import { useTranslation } from "react-i18next";
import { Button } from "~/primitives/button";
import { SearchIcon } from "~/primitives/icons";

export function BrowseSongsButton() {
	const { t } = useTranslation();
	return (
		<Button
			icon={SearchIcon}
			label={t("requests.browseSongs")}
			onPress={() => router.navigate("/browse")}
		/>
	);
}
