import {
	approveAndSettle,
	completeOnboarding,
	createPayableRequest,
	getPaymentOutcome,
	PAID_ONCE,
	reconcilePayments,
} from "../../test/factories/payment.factory";
import { type TestRequest } from "../../test/factories/request.factory";
import { suspendUser } from "../../test/factories/user.factory";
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

it("finds the one charge of a timeout that succeeded", async () => {
	const request = await createPayableRequest(app, { card: "timeout" });
	await approveAndSettle(app, request);
	const { reason } = await getOutcome(request);

	await reconcilePayments(app);

	expect(reason).toBe("provider_unavailable");
	expect(await getOutcome(request)).toEqual(PAID_ONCE);
});

it.each([
	["timeout", /confirm$/],
	["server_error", /confirm$/],
	["lost_response", /payment_intents$/],
] as const)("pays once after a %s on %s", async (kind, route) => {
	const request = await createPayableRequest(app);
	standIn.injectFault({ kind, route });
	await approveAndSettle(app, request);
	const { reason } = await getOutcome(request);

	await reconcilePayments(app);

	expect(reason).toBe("provider_unavailable");
	expect(await getOutcome(request)).toEqual(PAID_ONCE);
});

it("pays an approval whose job was lost", async () => {
	const request = await createPayableRequest(app, { status: "approved" });
	await app.query(
		"SELECT graphile_worker.complete_jobs(array(SELECT id FROM graphile_worker.jobs))",
	);

	await reconcilePayments(app);

	expect(await getOutcome(request)).toEqual(PAID_ONCE);
});

async function createRestrictedRequest() {
	const request = await createPayableRequest(app);
	await completeOnboarding(app, request.influencer, "restricted");
	await approveAndSettle(app, request);
	return request;
}

it("pays once a restricted payout account is active again", async () => {
	const request = await createRestrictedRequest();
	const { reason } = await getOutcome(request);
	await completeOnboarding(app, request.influencer, "active");

	await reconcilePayments(app);

	expect(reason).toBe("payout_account_restricted");
	expect(await getOutcome(request)).toEqual(PAID_ONCE);
});

it("starts no charge while the request is frozen", async () => {
	const request = await createRestrictedRequest();
	await completeOnboarding(app, request.influencer, "active");
	await suspendUser(app, request.influencer);

	await reconcilePayments(app);

	expect((await getOutcome(request)).charges).toEqual([]);
});

it("records a charge that was in flight before a suspension", async () => {
	const request = await createPayableRequest(app, { card: "timeout" });
	await approveAndSettle(app, request);
	await suspendUser(app, request.influencer);

	await reconcilePayments(app);

	expect(await getOutcome(request)).toEqual(PAID_ONCE);
});

it("leaves the retry of a refused card to its owner", async () => {
	const request = await createPayableRequest(app, { card: "card_declined" });
	await approveAndSettle(app, request);
	await completeOnboarding(app, request.owner, "active");

	await reconcilePayments(app);

	expect(await getOutcome(request)).toMatchObject({
		reason: "card_declined",
		charges: [],
	});
});

it("keeps a refusal's reason through an outage", async () => {
	const request = await createPayableRequest(app, { card: "card_declined" });
	await approveAndSettle(app, request);
	standIn.injectFault({ kind: "rate_limit", count: Infinity });

	await app.runTask("settle_payment", { requestId: request.id });

	expect((await getOutcome(request)).reason).toBe("card_declined");
});

describe("a charge without a transfer", () => {
	async function createUntransferredRequest() {
		const request = await createPayableRequest(app);
		standIn.injectFault({ kind: "missing_transfer", route: /confirm$/ });
		await approveAndSettle(app, request);
		return request;
	}

	it("is neither paid nor repeated", async () => {
		const request = await createUntransferredRequest();

		await reconcilePayments(app);

		expect(await getOutcome(request)).toMatchObject({
			status: "approved",
			charges: [8800],
			transfers: [],
		});
	});

	it("is paid anew once it has been refunded", async () => {
		const request = await createUntransferredRequest();
		standIn.getCharges(request.id)[0].isRefunded = true;

		await reconcilePayments(app);

		expect(await getOutcome(request)).toMatchObject({
			status: "paid",
			transfers: [8000],
		});
	});
});
