import { t } from "i18next";
import type { PromotionRequest } from "~/api/request";
import {
	acceptCounterOffer,
	acceptOffer,
	approveProof,
	cancelDeal,
	rejectOffer,
	withdrawRequest,
} from "~/api/request-actions";
import { AcceptanceTerms } from "~/components/request/acceptance-terms";
import { CostCard } from "~/components/request/cost-card";
import { formatDayCount } from "~/utils/format-deadline";
import { formatMoney } from "~/utils/format-number";

/** The actions that need a confirmation and no input. */
export const CONFIRMED_WRITES = {
	accept: acceptOffer,
	accept_counter: acceptCounterOffer,
	approve: approveProof,
	reject: rejectOffer,
	withdraw: withdrawRequest,
	cancel: cancelDeal,
};

export type ConfirmedAction = keyof typeof CONFIRMED_WRITES;

function renderDetails(request: PromotionRequest, action: ConfirmedAction) {
	if (action === "approve") {
		return (
			<CostCard request={request} totalLabel={t("requests.fees.totalNow")} />
		);
	}
	if (action !== "accept") return undefined;
	return (
		<>
			<CostCard request={request} />
			<AcceptanceTerms request={request} />
		</>
	);
}

export function getConfirmation(
	request: PromotionRequest,
	action: ConfirmedAction,
) {
	const { currency, amountCents, counterAmountCents } = request;
	const values = {
		name: request.influencer.fullName,
		amount: formatMoney(amountCents, currency),
		counterAmount: formatMoney(counterAmountCents ?? amountCents, currency),
		total: formatMoney(request.totalCents, currency),
		duration: formatDayCount(request.contentRequirements.deliveryDays),
	};
	return {
		title: t(`requests.confirm.${action}.title`, values),
		message: t(`requests.confirm.${action}.message`, values),
		details: renderDetails(request, action),
		confirmLabel: t(`requests.confirm.${action}.label`, values),
		cancelLabel: t("requests.confirm.keep"),
		isDestructive: ["reject", "withdraw", "cancel"].includes(action),
	};
}
