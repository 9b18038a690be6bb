import { yupResolver } from "@hookform/resolvers/yup";
import { useForm, useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import type { PromotionRequest } from "~/api/request";
import { reviseOffer } from "~/api/request-actions";
import { FormAmountField } from "~/components/form/form-amount-field";
import { getParsedValue, parseTypedAmount } from "~/components/form/schemas";
import {
	createOfferAmountSchema,
	parseOfferAmount,
} from "~/components/request/offer-amount";
import { OverBudgetWarning } from "~/components/request/over-budget-warning";
import { RequestForm } from "~/components/request/request-form";
import { RequestFormLoader } from "~/components/request/request-form-loader";
import { formatMoney } from "~/utils/format-number";

export function ReviseOfferPage() {
	const { t } = useTranslation();
	return (
		<RequestFormLoader title={t("requests.revise.title")} form={ReviseForm} />
	);
}

function ReviseForm({ request }: { request: PromotionRequest }) {
	const { t } = useTranslation();
	const { currency, counterAmountCents } = request;
	const form = useForm({
		resolver: yupResolver(createOfferAmountSchema(currency)),
		defaultValues: { amount: "" },
	});
	const { control } = form;
	const amountCents = parseOfferAmount(useWatch({ control, name: "amount" }));

	return (
		<RequestForm
			title={t("requests.revise.title")}
			request={request}
			action="revise"
			form={form}
			fieldNames={{ amountCents: "amount" }}
			send={({ amount }) =>
				reviseOffer(request, getParsedValue(parseTypedAmount(amount)))
			}
			submitLabel={
				amountCents === undefined
					? t("requests.offer.submit")
					: t("requests.offer.submitAmount", {
							amount: formatMoney(amountCents, currency),
						})
			}
			successMessage={t("requests.revise.sent")}
		>
			<FormAmountField
				autoFocus
				control={control}
				name="amount"
				currency={currency}
				label={t("requests.revise.label")}
				hint={
					counterAmountCents === null
						? t("requests.offer.amountHint")
						: t("requests.revise.counterHint", {
								name: request.owner.fullName,
								amount: formatMoney(counterAmountCents, currency),
							})
				}
			/>
			<OverBudgetWarning
				amountCents={amountCents}
				remainingCents={request.song.remainingCents}
				currency={currency}
			/>
		</RequestForm>
	);
}
