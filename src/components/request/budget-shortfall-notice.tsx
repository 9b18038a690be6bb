import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import type { PromotionRequest } from "~/api/request";
import { MessageButton } from "~/components/message-button";
import { Notice } from "~/components/notice";
import { openReport } from "~/components/safety/open-report";
import { useRole } from "~/hooks/role";
import { Button } from "~/primitives/button";
import { WarningIcon } from "~/primitives/icons";
import { formatMoney } from "~/utils/format-number";
import { AddBudgetButton } from "./add-budget-button";
import { getReportSubject } from "./report-subject";
import { getOtherParty } from "./request-parties";

type Props = { request: PromotionRequest };

/** Explains that a declined proof cannot be resubmitted within the remaining budget. */
export function BudgetShortfallNotice({ request }: Props) {
	const { t } = useTranslation();
	const viewer = useRole();
	const isRequested =
		viewer === "influencer" && request.lastEventType === "budget_needed";
	return (
		<Notice
			tone="warning"
			icon={WarningIcon}
			title={t("requests.notices.shortfall.title")}
			message={t(
				`requests.notices.shortfall.${isRequested ? "requested" : viewer}`,
				{
					name: getOtherParty(request, viewer).fullName,
					title: request.song.title,
					amount: formatMoney(request.remainingCents, request.currency),
				},
			)}
			action={
				viewer === "owner" ? (
					<AddBudgetButton request={request} />
				) : (
					<View style={styles.buttons}>
						<MessageButton participantId={request.ownerId} />
						<Button
							variant="outlined"
							size="small"
							label={t("requests.actions.report")}
							onPress={() => openReport(getReportSubject(request, viewer))}
						/>
					</View>
				)
			}
		/>
	);
}

const styles = StyleSheet.create((theme) => ({
	buttons: { flexDirection: "row", flexWrap: "wrap", gap: theme.spacing.sm },
}));
