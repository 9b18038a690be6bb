import { useTranslation } from "react-i18next";
import { Notice } from "~/components/notice";
import { useAnnouncement } from "~/primitives/announcement";
import { WarningIcon } from "~/primitives/icons";
import { formatMoney } from "~/utils/format-number";

type Props = {
	/** Undefined while the typed amount is invalid. */
	amountCents: number | undefined;
	remainingCents: number;
	currency: string;
};

/** Warns, while it is typed, about an amount that can be sent but not accepted. */
export function OverBudgetWarning({
	amountCents = 0,
	remainingCents,
	currency,
}: Props) {
	const { t } = useTranslation();
	const isVisible = amountCents > remainingCents;
	const title = t("errors.budget_exceeded");
	useAnnouncement(isVisible ? title : undefined);

	if (!isVisible) return null;
	return (
		<Notice
			tone="warning"
			icon={WarningIcon}
			title={title}
			message={t("requests.offer.overBudget", {
				amount: formatMoney(remainingCents, currency),
			})}
		/>
	);
}
