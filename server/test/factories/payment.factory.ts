import { submitHostedPage } from "../../dev/payment-stand-in/server";
import type { CardOutcome } from "../../dev/payment-stand-in/state";
import { MINUTE_MS } from "../../src/clock/durations";
import type { TestApp } from "../setup-app";
import type { PaymentStandIn } from "../setup-payment-app";
import {
	createRequest,
	getRequest,
	postAction,
	type RequestOptions,
	type TestRequest,
} from "./request.factory";
import type { TestUser } from "./user.factory";

/** Goes through the hosted page, and returns the refreshed account. */
export async function completeOnboarding(
	app: TestApp,
	user: TestUser,
	outcome: CardOutcome = "active",
) {
	const { body } = await app
		.request(user)
		.post("/payment-account/onboarding")
		.send({ country: "US" })
		.expect(200);
	await submitHostedPage(body.url, outcome);
	const response = await app.request(user).post("/payment-account/refresh");
	return response.body;
}

type PayableOptions = RequestOptions & { card?: CardOutcome };

/** An 80.00 request awaiting review, whose users both have provider accounts. */
export async function createPayableRequest(
	app: TestApp,
	{ card = "active", ...options }: PayableOptions = {},
): Promise<TestRequest> {
	const request = await createRequest(app, {
		status: "proof_submitted",
		...options,
	});
	await completeOnboarding(app, request.owner, card);
	await completeOnboarding(app, request.influencer);
	return request;
}

/** Approves a payable request, and runs its settlement. */
export async function approveAndSettle(app: TestApp, request: TestRequest) {
	await postAction(app, request, "owner", "approve").expect(200);
	await app.runJobs();
}

/** Runs the periodic reconciliation, once every payment is due for it. */
export async function reconcilePayments(app: TestApp): Promise<void> {
	app.clock.advance(10 * MINUTE_MS);
	await app.runTask("reconcile_payments");
	await app.runJobs();
}

/** The request's status, and the cents that the provider moved for it. */
export async function getPaymentOutcome(
	app: TestApp,
	standIn: PaymentStandIn,
	request: TestRequest,
) {
	const { status, paymentFailureReason } = await getRequest(app, request);
	return {
		status,
		reason: paymentFailureReason,
		charges: standIn.getCharges(request.id).map(({ amount }) => amount),
		transfers: standIn.getTransfers(request.id).map(({ amount }) => amount),
	};
}

/** The outcome of an 80.00 request with the default fee. */
export const PAID_ONCE = {
	status: "paid",
	reason: null,
	charges: [8800],
	transfers: [8000],
};
