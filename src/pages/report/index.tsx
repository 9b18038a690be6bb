import { useState } from "react";
import { useTranslation } from "react-i18next";
import { ActionBar } from "~/components/screen/action-bar";
import { Screen } from "~/components/screen/screen";
import { ScreenScrollView } from "~/components/screen/screen-scroll-view";
import { EmptyState } from "~/components/states/empty-state";
import { announceMessage } from "~/primitives/announcement";
import { Button } from "~/primitives/button";
import { playSuccessHaptic } from "~/primitives/haptics";
import { SuccessIcon } from "~/primitives/icons";
import { goBack } from "~/utils/navigation";
import { ReportForm } from "./report-form";

export function ReportPage() {
	const { t } = useTranslation();
	const [isSent, setIsSent] = useState(false);

	function showConfirmation() {
		playSuccessHaptic();
		announceMessage(t("safety.report.sentTitle"));
		setIsSent(true);
	}

	if (!isSent) return <ReportForm onSent={showConfirmation} />;
	return (
		<Screen
			title={t("safety.report.title")}
			footer={
				<ActionBar
					primary={<Button label={t("common.done")} onPress={goBack} />}
				/>
			}
		>
			<ScreenScrollView>
				<EmptyState
					icon={SuccessIcon}
					title={t("safety.report.sentTitle")}
					message={t("safety.report.sentMessage")}
				/>
			</ScreenScrollView>
		</Screen>
	);
}
