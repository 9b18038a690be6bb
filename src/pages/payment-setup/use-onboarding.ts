import { useMutation, useQueryClient } from "@tanstack/react-query";
import { useTranslation } from "react-i18next";
import { paymentAccountQuery, startOnboarding } from "~/api/payment-account";
import { useDevice } from "~/device/context";
import { announceMessage } from "~/primitives/announcement";
import { playErrorHaptic, playSuccessHaptic } from "~/primitives/haptics";

/** Opens the provider's hosted page, and rereads the account when the user is back. */
export function useOnboarding() {
	const { t } = useTranslation();
	const device = useDevice();
	const queryClient = useQueryClient();
	const { queryKey } = paymentAccountQuery;

	return useMutation({
		mutationFn: async (country: string | undefined) => {
			await device.openHostedPage(await startOnboarding(country));
			// A read that started before the page closed can miss what the user did there.
			await queryClient.cancelQueries({ queryKey });
			await queryClient.invalidateQueries({ queryKey });
			return queryClient.getQueryData(queryKey)?.paymentStatus ?? "pending";
		},
		onSuccess: (paymentStatus) => {
			if (paymentStatus === "active") playSuccessHaptic();
			const status = t(`paymentSetup.status.${paymentStatus}`);
			announceMessage(t("paymentSetup.statusLabel", { status }));
		},
		onError: playErrorHaptic,
	});
}
