import { useQuery } from "@tanstack/react-query";
import { useController, useFormContext, useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { limits } from "~/api/generated/limits";
import { getFeesQuery } from "~/api/request";
import { settingsQuery } from "~/api/settings";
import { FormAmountField } from "~/components/form/form-amount-field";
import { getValidCents } from "~/components/form/schemas";
import { FeeBreakdown } from "~/components/request/fee-breakdown";
import { useDebouncedValue } from "~/hooks/debounced-value";
import { Card } from "~/primitives/card";
import { SwitchRow } from "~/primitives/switch-row";
import { Text } from "~/primitives/text";
import { formatMoney } from "~/utils/format-number";
import type { BudgetValues } from "./schema";

type Props = {
	currency: string;
	/** What the song has already paid and committed. */
	usedCents?: number;
};

export function BudgetFields({ currency, usedCents }: Props) {
	const { t } = useTranslation();
	const { control } = useFormContext<BudgetValues>();
	const active = useController({ control, name: "active" }).field;
	return (
		<>
			<FormAmountField
				control={control}
				name="budget"
				label={t("songs.form.budget")}
				currency={currency}
				hint={
					usedCents
						? t("songs.form.budgetUsedHint", {
								amount: formatMoney(usedCents, currency),
							})
						: t("songs.form.budgetHint")
				}
			/>
			<FeeCard currency={currency} />
			<SwitchRow
				label={t("songs.form.active")}
				description={t("songs.form.activeDescription")}
				isOn={active.value}
				onChange={active.onChange}
			/>
		</>
	);
}

function FeeCard({ currency }: { currency: string }) {
	const { t } = useTranslation();
	const budgetText = useWatch<BudgetValues, "budget">({ name: "budget" });
	const budgetCents = useDebouncedValue(
		getValidCents(budgetText, limits.CreateSongDto.budgetCents),
	);
	const settings = useQuery(settingsQuery).data;
	const feesQuery = useQuery({
		...getFeesQuery(budgetCents ?? 0),
		enabled: budgetCents !== undefined,
	});
	// The note below states the rate when the total cannot be loaded.
	const hasBreakdown =
		budgetCents !== undefined && (feesQuery.isLoading || feesQuery.isSuccess);

	return (
		<Card>
			{hasBreakdown && (
				<FeeBreakdown
					fees={feesQuery.data}
					currency={currency}
					totalLabel={t("songs.form.budgetTotal")}
				/>
			)}
			{settings && (
				<Text variant="secondary" color="secondary">
					{t("songs.form.feeNote", {
						percent: settings.feePercent,
						minimum: formatMoney(settings.minimumFeeCents, currency),
					})}
				</Text>
			)}
		</Card>
	);
}
