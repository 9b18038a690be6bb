import { randomUUID } from "node:crypto";
import axios, { type AxiosRequestConfig, isAxiosError } from "axios";
import type { Schemas } from "~/api/client";
import { createTypedClient, type TypedClient } from "~/api/typed-client";
import { getServerUrl } from "../server/environment";

export const TEST_PASSWORD = "correct horse 1";

/** `api` calls the server as this user, apart from any rendered app. */
export type TestUser = Schemas["UserResponse"] &
	Schemas["TokensResponse"] & { api: TypedClient };

/** The outcomes that the payment stand-in's hosted page offers. */
export type PaymentOutcome =
	| "active"
	| "pending"
	| "restricted"
	| "card_declined"
	| "authentication_required"
	| "timeout";

type UserOptions = {
	fullName?: string;
	/** "none" skips payment setup. */
	paymentOutcome?: PaymentOutcome | "none";
};

export function createApiClient(accessToken?: string) {
	return createTypedClient(async <Data>(config: AxiosRequestConfig) => {
		try {
			const response = await axios.request<Data>({
				...config,
				baseURL: getServerUrl(),
				paramsSerializer: { indexes: null },
				headers: {
					...config.headers,
					// A long render blocks the event loop while the server closes an idle socket.
					Connection: "close",
					Authorization: accessToken && `Bearer ${accessToken}`,
				},
			});
			return response.data;
		} catch (error) {
			const reason =
				isAxiosError(error) && error.response
					? JSON.stringify(error.response.data)
					: String(error);
			throw new Error(`${config.method} ${config.url} failed: ${reason}`);
		}
	});
}

/** Submits the stand-in's hosted page as a user would, and follows its redirect. */
export async function submitHostedPage(url: string, outcome: string) {
	await axios.post(url, `outcome=${outcome}`, {
		headers: { Connection: "close" },
	});
}

export async function setUpPaymentAccount(
	user: TestUser,
	outcome: PaymentOutcome,
) {
	const { url } = await user.api.post("/payment-account/onboarding", {
		body: user.role === "influencer" ? { country: "US" } : {},
	});
	await submitHostedPage(url, outcome);
	const { paymentStatus } = await user.api.post("/payment-account/refresh");
	return { ...user, paymentStatus };
}

export const createEmail = () => `${randomUUID().slice(0, 8)}@example.com`;

async function createUser(
	role: Schemas["SignUpRole"],
	fullName: string,
	paymentOutcome: UserOptions["paymentOutcome"] = "active",
): Promise<TestUser> {
	const { user, ...tokens } = await createApiClient().post("/auth/signup", {
		body: {
			role,
			fullName,
			mobile: "+14155550123",
			email: createEmail(),
			password: TEST_PASSWORD,
			termsAccepted: true,
		},
	});
	const testUser = {
		...user,
		...tokens,
		api: createApiClient(tokens.accessToken),
	};
	return paymentOutcome === "none"
		? testUser
		: setUpPaymentAccount(testUser, paymentOutcome);
}

export function createOwner({
	fullName = "Mara Voss",
	paymentOutcome,
}: UserOptions = {}) {
	return createUser("owner", fullName, paymentOutcome);
}

export function createInfluencer({
	fullName = "Jules Park",
	paymentOutcome,
}: UserOptions = {}) {
	return createUser("influencer", fullName, paymentOutcome);
}

/** The value that the app keeps in its token storage while `user` is signed in. */
export function serializeSession({
	id,
	role,
	accessToken,
	refreshToken,
}: TestUser) {
	return JSON.stringify({ userId: id, role, accessToken, refreshToken });
}
