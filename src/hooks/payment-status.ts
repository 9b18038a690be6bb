import { useQuery } from "@tanstack/react-query";
import { type PaymentStatus, paymentAccountQuery } from "~/api/payment-account";
import { currentUserQuery } from "~/api/user";

/** Undefined until the user has loaded. */
export function usePaymentStatus(): PaymentStatus | undefined {
	return useQuery({
		...currentUserQuery,
		select: (user) => user.paymentStatus,
	}).data;
}

/** Rereads an unfinished account on each return to the foreground, because the provider sends no webhooks. */
export function usePaymentStatusRefresh(): void {
	const status = usePaymentStatus();
	useQuery({
		...paymentAccountQuery,
		enabled: status === "pending" || status === "restricted",
		notifyOnChangeProps: [],
	});
}
