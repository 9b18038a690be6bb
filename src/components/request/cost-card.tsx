import { useTranslation } from "react-i18next";
import type { PromotionRequest } from "~/api/request";
import { ValueRow } from "~/components/value-row";
import { Card } from "~/primitives/card";
import { formatMoney } from "~/utils/format-number";
import { FeeBreakdown } from "./fee-breakdown";

type Props = { request: PromotionRequest; totalLabel?: string };

/** What a request costs its owner. */
export function CostCard({ request, totalLabel }: Props) {
	const { t } = useTranslation();
	return (
		<Card>
			<ValueRow
				label={t("requests.fees.amount")}
				value={formatMoney(request.amountCents, request.currency)}
			/>
			<FeeBreakdown
				fees={request}
				currency={request.currency}
				totalLabel={totalLabel}
			/>
		</Card>
	);
}
