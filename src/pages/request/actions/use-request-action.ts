import {
	useIsMutating,
	useMutation,
	useQueryClient,
} from "@tanstack/react-query";
import { addDays } from "date-fns/addDays";
import { router } from "expo-router";
import { useTranslation } from "react-i18next";
import { getErrorMessage } from "~/api/error-message";
import {
	commitRequestWrite,
	getRequestQuery,
	type PromotionRequest,
	type RequestAction,
	type RequestDetail,
} from "~/api/request";
import { extendDelivery, retryPayment } from "~/api/request-actions";
import { useConfirmation } from "~/components/sheet/use-confirmation";
import { useMenu } from "~/components/sheet/use-menu";
import { useDevice } from "~/device/context";
import { CalendarIcon } from "~/primitives/icons";
import { showErrorToast, showSuccessToast } from "~/primitives/toast";
import { formatDayCount } from "~/utils/format-deadline";
import { formatWeekdayDate } from "~/utils/format-time";
import {
	CONFIRMED_WRITES,
	type ConfirmedAction,
	getConfirmation,
} from "./confirmations";

const EXTENSION_DAY_COUNTS = [2, 7, 14];

const FORM_ROUTES = {
	submit_proof: "proof",
	decline: "decline",
	counter: "counter",
	revise: "revise",
	dispute: "dispute",
};

/** Starts `action`: opens its form, or asks in a sheet and sends it. */
export function useRequestAction(
	request: PromotionRequest,
	action: RequestAction,
) {
	const { t } = useTranslation();
	const device = useDevice();
	const queryClient = useQueryClient();
	const requestConfirmation = useConfirmation();
	const openMenu = useMenu();
	const mutationKey = ["requests", request.id];
	const pendingCount = useIsMutating({ mutationKey });
	const { mutate, isPending } = useMutation({
		mutationKey,
		mutationFn: (task: () => Promise<void>) => task(),
		onError: (error) => showErrorToast(getErrorMessage(error)),
	});

	function send(write: () => Promise<RequestDetail>, successMessage: string) {
		mutate(async () => {
			await commitRequestWrite(queryClient, write());
			showSuccessToast(successMessage);
			if (action === "accept" && !request.owner.paymentReady) {
				router.push("/payment-setup");
			}
		});
	}

	// `request` is the one that was on screen at the tap, so the server gets the amount that was seen.
	async function confirmAndSend(confirmedAction: ConfirmedAction) {
		if (await requestConfirmation(getConfirmation(request, confirmedAction))) {
			send(
				() => CONFIRMED_WRITES[confirmedAction](request),
				t(`requests.confirm.${confirmedAction}.done`),
			);
		}
	}

	function chooseExtension() {
		const items = EXTENSION_DAY_COUNTS.map((dayCount) => {
			const dueAt = addDays(new Date(), dayCount).toISOString();
			return {
				icon: CalendarIcon,
				label: formatDayCount(dayCount),
				description: t("requests.confirm.extend.option", {
					date: formatWeekdayDate(dueAt),
				}),
				onPress: () =>
					send(
						() => extendDelivery(request, dueAt),
						t("requests.confirm.extend.done"),
					),
			};
		});
		const name = request.influencer.fullName;
		return openMenu(t("requests.confirm.extend.title", { name }), items);
	}

	async function retryAndAuthenticate() {
		const result = await commitRequestWrite(queryClient, retryPayment(request));
		let { status } = result;
		if (result.authenticationUrl) {
			await device.openHostedPage(result.authenticationUrl);
			({ status } = await queryClient.fetchQuery(getRequestQuery(request.id)));
		}
		if (status === "paid") {
			showSuccessToast(t("requests.paymentFailure.retrySucceeded"));
		} else {
			showErrorToast(t("requests.paymentFailure.retryFailed"));
		}
	}

	function start() {
		// The buttons are disabled only at the next render, after a quick second tap.
		if (queryClient.isMutating({ mutationKey }) > 0) return;
		switch (action) {
			case "submit_proof":
			case "decline":
			case "counter":
			case "revise":
			case "dispute":
				return router.push(`/requests/${request.id}/${FORM_ROUTES[action]}`);
			case "extend":
				return chooseExtension();
			case "retry_payment":
				return mutate(retryAndAuthenticate);
			default:
				return confirmAndSend(action);
		}
	}

	return { start, isPending, isOtherPending: pendingCount > 0 && !isPending };
}
