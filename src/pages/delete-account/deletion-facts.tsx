import { useTranslation } from "react-i18next";
import { FactRow } from "~/components/item/fact-row";
import { Notice } from "~/components/notice";
import { useRole } from "~/hooks/role";
import { Card } from "~/primitives/card";
import {
	ClearIcon,
	DeleteIcon,
	DocumentIcon,
	WarningIcon,
} from "~/primitives/icons";

export function DeletionFacts() {
	const { t } = useTranslation();
	const role = useRole();
	return (
		<>
			<Notice
				tone="error"
				icon={WarningIcon}
				title={t("profile.deletion.warningTitle")}
				message={t("profile.deletion.warningMessage")}
			/>
			<Card>
				<FactRow
					icon={DeleteIcon}
					text={t(`profile.deletion.erased.${role}`)}
				/>
				<FactRow icon={ClearIcon} text={t(`profile.deletion.offers.${role}`)} />
				<FactRow icon={DocumentIcon} text={t("profile.deletion.kept")} />
			</Card>
		</>
	);
}
