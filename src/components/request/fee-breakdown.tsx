import { useTranslation } from "react-i18next";
import { ValueRow } from "~/components/value-row";
import { formatMoney } from "~/utils/format-number";

type Fees = {
	feeCents: number;
	totalCents: number;
	/** Negative when the amount exceeds the remaining budget. */
	remainingAfterAcceptCents?: number | null;
};

type Props = {
	/** Undefined renders skeletons. */
	fees: Fees | undefined;
	currency: string;
	totalLabel?: string;
	showsBudget?: boolean;
};

/** The service fee and the total that an owner pays, as the server computed them. */
export function FeeBreakdown({
	fees,
	currency,
	totalLabel,
	showsBudget = false,
}: Props) {
	const { t } = useTranslation();
	const remainingCents = fees?.remainingAfterAcceptCents ?? 0;
	return (
		<>
			<ValueRow
				label={t("requests.fees.fee")}
				value={fees && formatMoney(fees.feeCents, currency)}
			/>
			<ValueRow
				isTotal
				label={totalLabel ?? t("requests.fees.totalOnApproval")}
				value={fees && formatMoney(fees.totalCents, currency)}
			/>
			{showsBudget && (
				<ValueRow
					label={t(
						remainingCents < 0
							? "requests.fees.budgetMissing"
							: "requests.fees.budgetAfter",
					)}
					value={fees && formatMoney(Math.abs(remainingCents), currency)}
				/>
			)}
		</>
	);
}
