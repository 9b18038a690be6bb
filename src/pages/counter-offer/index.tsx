import { yupResolver } from "@hookform/resolvers/yup";
import { useQuery } from "@tanstack/react-query";
import { useForm, useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { getErrorMessage } from "~/api/error-message";
import { getFeesQuery, type PromotionRequest } from "~/api/request";
import { counterOffer } from "~/api/request-actions";
import { FormAmountField } from "~/components/form/form-amount-field";
import { getParsedValue, parseTypedAmount } from "~/components/form/schemas";
import { AcceptanceTerms } from "~/components/request/acceptance-terms";
import { FeeBreakdown } from "~/components/request/fee-breakdown";
import {
	createOfferAmountSchema,
	parseOfferAmount,
} from "~/components/request/offer-amount";
import { OverBudgetWarning } from "~/components/request/over-budget-warning";
import { RequestForm } from "~/components/request/request-form";
import { RequestFormLoader } from "~/components/request/request-form-loader";
import { useDebouncedValue } from "~/hooks/debounced-value";
import { Card } from "~/primitives/card";
import { ErrorText } from "~/primitives/error-text";
import { Text } from "~/primitives/text";
import { formatMoney } from "~/utils/format-number";

export function CounterOfferPage() {
	const { t } = useTranslation();
	return (
		<RequestFormLoader title={t("requests.counter.title")} form={CounterForm} />
	);
}

function CounterForm({ request }: { request: PromotionRequest }) {
	const { t } = useTranslation();
	const { currency, song, influencer } = request;
	const form = useForm({
		resolver: yupResolver(createOfferAmountSchema(currency)),
		defaultValues: { amount: "" },
	});
	const { control } = form;
	const amountCents = parseOfferAmount(useWatch({ control, name: "amount" }));
	const settledCents = useDebouncedValue(amountCents);
	const feesQuery = useQuery({
		...getFeesQuery(amountCents ?? 0, song.id),
		enabled: amountCents !== undefined && amountCents === settledCents,
	});

	return (
		<RequestForm
			title={t("requests.counter.title")}
			request={request}
			action="counter"
			form={form}
			fieldNames={{ amountCents: "amount" }}
			send={({ amount }) =>
				counterOffer(request, getParsedValue(parseTypedAmount(amount)))
			}
			submitLabel={
				amountCents === undefined
					? t("requests.counter.submit")
					: t("requests.counter.submitAmount", {
							amount: formatMoney(amountCents, currency),
						})
			}
			successMessage={t("requests.counter.sent")}
		>
			<FormAmountField
				autoFocus
				control={control}
				name="amount"
				currency={currency}
				label={t("requests.counter.label")}
				hint={t("requests.counter.hint", {
					amount: formatMoney(request.amountCents, currency),
				})}
			/>
			<OverBudgetWarning
				amountCents={amountCents}
				remainingCents={song.remainingCents}
				currency={currency}
			/>
			{amountCents !== undefined && (
				<Card>
					<FeeBreakdown showsBudget fees={feesQuery.data} currency={currency} />
					{feesQuery.error && (
						<ErrorText message={getErrorMessage(feesQuery.error)} />
					)}
				</Card>
			)}
			<Text variant="secondary" color="secondary">
				{t("requests.counter.terms", { name: influencer.fullName })}
			</Text>
			<AcceptanceTerms request={request} />
		</RequestForm>
	);
}
