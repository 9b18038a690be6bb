import { submitHostedPage } from "../../dev/payment-stand-in/server";
import {
	approveAndSettle,
	completeOnboarding,
	createPayableRequest,
	getPaymentOutcome,
	PAID_ONCE,
} from "../../test/factories/payment.factory";
import {
	postAction,
	type TestRequest,
} from "../../test/factories/request.factory";
import { createOwner, suspendUser } from "../../test/factories/user.factory";
import type { TestApp } from "../../test/setup-app";
import {
	type PaymentStandIn,
	setupPaymentApp,
} from "../../test/setup-payment-app";

let app: TestApp;
let standIn: PaymentStandIn;

beforeAll(async () => {
	({ app, standIn } = await setupPaymentApp());
});
afterAll(() => app.close());
afterEach(() => standIn.clearFaults());

const getOutcome = (request: TestRequest) =>
	getPaymentOutcome(app, standIn, request);

async function createFailedRequest(
	card: "card_declined" | "authentication_required",
) {
	const request = await createPayableRequest(app, { card });
	await approveAndSettle(app, request);
	return request;
}

const retryPayment = (request: TestRequest) =>
	postAction(app, request, "owner", "retry-payment");

/** Passes or fails the bank's page, and follows its redirect. */
async function authenticate(request: TestRequest, outcome: string) {
	const { body } = await retryPayment(request);
	const returnUrl = await submitHostedPage(body.authenticationUrl, outcome);
	return app.request().get(new URL(returnUrl).pathname);
}

describe("POST /requests/:id/retry-payment", () => {
	it("pays once after a declined card is replaced", async () => {
		const request = await createFailedRequest("card_declined");
		await completeOnboarding(app, request.owner, "active");

		const response = await retryPayment(request);

		expect(response.body).toMatchObject({
			status: "paid",
			authenticationUrl: null,
		});
		expect(await getOutcome(request)).toEqual(PAID_ONCE);
	});

	it("pays once after concurrent retries", async () => {
		const request = await createFailedRequest("card_declined");
		await completeOnboarding(app, request.owner, "active");

		await Promise.all([1, 2, 3, 4].map(() => retryPayment(request)));

		expect(await getOutcome(request)).toEqual(PAID_ONCE);
	});

	it("answers with the reason when the card is declined again", async () => {
		const request = await createFailedRequest("card_declined");

		const response = await retryPayment(request);

		expect(response.body.paymentFailureReason).toBe("card_declined");
	});

	it("does not charge again after a timeout that succeeded", async () => {
		const request = await createPayableRequest(app, { card: "timeout" });
		await approveAndSettle(app, request);

		await retryPayment(request);

		expect(await getOutcome(request)).toEqual(PAID_ONCE);
	});

	it("replaces an intent that the provider cancelled", async () => {
		const request = await createFailedRequest("card_declined");
		for (const intent of Object.values(standIn.state.intents)) {
			if (intent.requestId === request.id) intent.status = "canceled";
		}
		await completeOnboarding(app, request.owner, "active");

		await retryPayment(request);

		expect(await getOutcome(request)).toEqual(PAID_ONCE);
	});

	it("refuses a request that has not failed", async () => {
		const request = await createPayableRequest(app);

		expect((await retryPayment(request)).body.code).toBe("invalid_status");
	});

	it("refuses a frozen request", async () => {
		const request = await createFailedRequest("card_declined");
		await suspendUser(app, request.influencer);

		expect((await retryPayment(request)).body.code).toBe("request_frozen");
	});

	it("answers 404 to another owner", async () => {
		const request = await createFailedRequest("card_declined");

		const response = await retryPayment({
			...request,
			owner: await createOwner(app),
		});

		expect(response.status).toBe(404);
	});
});

describe("the bank's authentication page", () => {
	it("pays the request before it leads back to the app", async () => {
		const request = await createFailedRequest("authentication_required");

		const response = await authenticate(request, "succeeded");

		expect(response.headers.refresh).toBe(
			`0; url=cuebird://requests/${request.id}`,
		);
		expect(await getOutcome(request)).toEqual(PAID_ONCE);
	});

	it("charges nothing when the owner fails it", async () => {
		const request = await createFailedRequest("authentication_required");

		await authenticate(request, "failed");

		expect(await getOutcome(request)).toMatchObject({
			reason: "authentication_required",
			charges: [],
		});
	});
});
