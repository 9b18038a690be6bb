import { useTranslation } from "react-i18next";
import { Notice } from "~/components/notice";
import { LockIcon } from "~/primitives/icons";

export function OpenDealsNotice() {
	const { t } = useTranslation();
	return (
		<Notice
			icon={LockIcon}
			title={t("songs.edit.openDealsTitle")}
			message={t("songs.edit.openDealsMessage")}
		/>
	);
}
