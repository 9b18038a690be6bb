import {
	approveAndSettle,
	createPayableRequest,
	getPaymentOutcome,
	PAID_ONCE,
	reconcilePayments,
} from "../../test/factories/payment.factory";
import {
	postAction,
	type TestRequest,
} from "../../test/factories/request.factory";
import { getSong } from "../../test/factories/song.factory";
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

it("charges the amount plus the fee, and transfers the amount", async () => {
	const request = await createPayableRequest(app, { amountCents: 8000 });

	await approveAndSettle(app, request);

	expect(await getOutcome(request)).toMatchObject({
		status: "paid",
		charges: [8800],
		transfers: [8000],
	});
});

it("records the provider's transfer on the payment", async () => {
	const request = await createPayableRequest(app);

	await approveAndSettle(app, request);

	expect(
		await app.query(
			"SELECT status, amount_cents, fee_cents, provider_transfer_id FROM payments WHERE request_id = $1",
			[request.id],
		),
	).toEqual([
		{
			status: "succeeded",
			amount_cents: 8000,
			fee_cents: 800,
			provider_transfer_id: standIn.getTransfers(request.id)[0].id,
		},
	]);
});

it("pays once after a double approve", async () => {
	const request = await createPayableRequest(app);

	const responses = await Promise.all([
		postAction(app, request, "owner", "approve"),
		postAction(app, request, "owner", "approve"),
	]);
	await app.runJobs();

	expect(responses.map(({ status }) => status).sort()).toEqual([200, 409]);
	expect(await getOutcome(request)).toEqual(PAID_ONCE);
});

it("pays once when ten settlements run at the same time", async () => {
	const request = await createPayableRequest(app, { status: "approved" });

	await Promise.all(
		Array.from({ length: 10 }, () =>
			app.runTask("settle_payment", { requestId: request.id }),
		),
	);

	expect(await getOutcome(request)).toEqual(PAID_ONCE);
});

it.each([
	["card_declined", "card_declined"],
	["authentication_required", "authentication_required"],
	["restricted", "card_expired"],
	["pending", "payment_account_inactive"],
] as const)("fails with a %s card, for %s", async (card, reason) => {
	const request = await createPayableRequest(app, { status: "approved", card });

	await app.runJobs();

	expect(await getOutcome(request)).toEqual({
		status: "payment_failed",
		reason,
		charges: [],
		transfers: [],
	});
});

it("keeps the amount committed after a failure", async () => {
	const request = await createPayableRequest(app, { card: "card_declined" });

	await approveAndSettle(app, request);

	expect(await getSong(app, request.song)).toMatchObject({
		committedCents: 8000,
		paidCents: 0,
	});
});

it("completes an approval that came before a suspension", async () => {
	const request = await createPayableRequest(app, { status: "approved" });
	await suspendUser(app, request.influencer);

	await app.runJobs();

	expect(await getOutcome(request)).toEqual(PAID_ONCE);
});

it("pays once when the provider answers 500 after charging", async () => {
	const request = await createPayableRequest(app);
	standIn.injectFault({ kind: "late_server_error", route: /confirm$/ });

	await approveAndSettle(app, request);
	await reconcilePayments(app);

	expect(await getPaymentOutcome(app, standIn, request)).toEqual(PAID_ONCE);
});
