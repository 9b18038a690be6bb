import { type QueryClient, queryOptions } from "@tanstack/react-query";
import { api, type Schemas } from "./client";
import { DEAL_RESOURCES, invalidateResources } from "./invalidation";
import { currentUserQuery } from "./user";

export type PaymentAccount = Schemas["PaymentAccountResponse"];
export type PaymentStatus = PaymentAccount["paymentStatus"];

function applyPaymentStatus(client: QueryClient, paymentStatus: PaymentStatus) {
	const user = client.getQueryData(currentUserQuery.queryKey);
	if (!user || user.paymentStatus === paymentStatus) return;
	client.setQueryData(currentUserQuery.queryKey, { ...user, paymentStatus });
	// The status decides which actions the server allows on songs and requests.
	invalidateResources(client, DEAL_RESOURCES);
}

/** Each fetch makes the server reread the account from the payment provider. */
export const paymentAccountQuery = queryOptions({
	queryKey: ["payment-account"],
	queryFn: async ({ client, signal }) => {
		const account = await api.post("/payment-account/refresh", { signal });
		applyPaymentStatus(client, account.paymentStatus);
		return account;
	},
	staleTime: 0,
});

/** Returns the URL of the provider's hosted page. */
export async function startOnboarding(country?: string): Promise<string> {
	const body = { country };
	const { url } = await api.post("/payment-account/onboarding", { body });
	return url;
}
