import { t } from "i18next";
import type { PromotionRequest, RequestAction } from "~/api/request";
import { WriteButton } from "~/components/write-button";
import { formatMoney } from "~/utils/format-number";
import { useRequestAction } from "./use-request-action";

type Props = {
	request: PromotionRequest;
	action: RequestAction;
	variant?: "filled" | "outlined";
};

function getActionLabel(request: PromotionRequest, action: RequestAction) {
	const cents =
		action === "accept_counter" && request.counterAmountCents !== null
			? request.counterAmountCents
			: request.totalCents;
	const needsBank =
		action === "retry_payment" &&
		request.paymentFailureReason === "authentication_required";
	return t(`requests.actions.${needsBank ? "authenticate" : action}`, {
		amount: formatMoney(cents, request.currency),
	});
}

export function ActionButton({ request, action, variant = "outlined" }: Props) {
	const { start, isPending, isOtherPending } = useRequestAction(
		request,
		action,
	);
	return (
		<WriteButton
			variant={variant}
			label={getActionLabel(request, action)}
			isDisabled={!request.allowedActions.includes(action) || isOtherPending}
			isLoading={isPending}
			onPress={() => void start()}
		/>
	);
}
