import {
	approveAndSettle,
	completeOnboarding,
	createPayableRequest,
	getPaymentOutcome,
	PAID_ONCE,
	reconcilePayments,
} from "../../test/factories/payment.factory";
import {
	createRequest,
	getRequest,
	postAction,
	type TestRequest,
} from "../../test/factories/request.factory";
import { createSong, getSong } from "../../test/factories/song.factory";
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

async function resolveRequest(request: TestRequest, decision: string) {
	await app.query("SELECT admin.resolve_request($1, $2, 'Reviewed')", [
		request.id,
		decision,
	]);
	await app.runJobs();
}

async function getAuditOutcomes(recordId: string) {
	const rows = await app.query(
		"SELECT outcome FROM admin.audit_log WHERE record_id = $1 ORDER BY id",
		[recordId],
	);
	return rows.map((row) => row.outcome);
}

async function createDeclinedCardRequest() {
	const request = await createPayableRequest(app, { card: "card_declined" });
	await approveAndSettle(app, request);
	return request;
}

describe("admin.resolve_request", () => {
	it("pays a frozen deal", async () => {
		const request = await createPayableRequest(app);
		await suspendUser(app, request.owner);

		await resolveRequest(request, "pay");

		expect(await getOutcome(request)).toEqual(PAID_ONCE);
	});

	it("raises the budget by the shortfall to pay a dispute", async () => {
		const song = await createSong(app, { budgetCents: 10_000 });
		const request = await createPayableRequest(app, {
			song,
			status: "declined",
		});
		await createRequest(app, { song, status: "accepted", amountCents: 7000 });
		await postAction(app, request, "influencer", "dispute", {
			description: "The post follows the brief exactly.",
		}).expect(200);

		await resolveRequest(request, "pay");

		expect(await getSong(app, song)).toMatchObject({
			budgetCents: 15_000,
			committedCents: 7000,
			paidCents: 8000,
		});
	});

	it("releases the budget of a frozen deal that it cancels", async () => {
		const request = await createRequest(app, { status: "accepted" });
		await suspendUser(app, request.influencer);

		await resolveRequest(request, "cancel");

		expect((await getRequest(app, request)).status).toBe("rejected");
		expect((await getSong(app, request.song)).committedCents).toBe(0);
	});

	it("cancels the provider's intent of a failed payment", async () => {
		const request = await createDeclinedCardRequest();

		await resolveRequest(request, "cancel");

		expect(Object.values(standIn.state.intents)).toContainEqual(
			expect.objectContaining({ requestId: request.id, status: "canceled" }),
		);
		expect((await getRequest(app, request)).status).toBe("rejected");
	});

	it("neither releases nor charges until the provider confirms a cancellation", async () => {
		const request = await createDeclinedCardRequest();
		await completeOnboarding(app, request.owner, "active");
		standIn.injectFault({
			kind: "rate_limit",
			route: /cancel$/,
			count: Infinity,
		});

		await resolveRequest(request, "cancel");
		await postAction(app, request, "owner", "retry-payment");

		expect((await getSong(app, request.song)).committedCents).toBe(8000);
		expect(standIn.getCharges(request.id)).toEqual([]);
	});

	it("records the payment when a charge came before the cancellation", async () => {
		const request = await createPayableRequest(app, { card: "timeout" });
		await approveAndSettle(app, request);

		await resolveRequest(request, "cancel");

		expect(await getOutcome(request)).toEqual(PAID_ONCE);
		expect(await getAuditOutcomes(request.id)).toEqual(["already_charged"]);
	});

	it("cancels a charge without a transfer after its refund", async () => {
		const request = await createPayableRequest(app);
		standIn.injectFault({ kind: "missing_transfer", route: /confirm$/ });
		await approveAndSettle(app, request);
		await resolveRequest(request, "cancel");
		standIn.getCharges(request.id)[0].isRefunded = true;
		await reconcilePayments(app);

		await resolveRequest(request, "cancel");

		expect(await getOutcome(request)).toMatchObject({
			status: "rejected",
			charges: [8800],
		});
	});

	it("lets a later decision supersede one that has not run", async () => {
		const request = await createPayableRequest(app);
		await suspendUser(app, request.owner);
		await app.query("SELECT admin.resolve_request($1, 'cancel', 'Mistake')", [
			request.id,
		]);

		await resolveRequest(request, "pay");

		expect(await getAuditOutcomes(request.id)).toEqual(["superseded", "done"]);
	});

	it.each([
		["accepted", "cancel", "is not disputed, frozen, overdue"],
		["rejected", "pay", "No open request"],
		["accepted", "refund", "must be pay or cancel"],
	] as const)(
		"refuses an %s request with %s",
		async (status, decision, message) => {
			const request = await createRequest(app, { status });

			await expect(resolveRequest(request, decision)).rejects.toThrow(message);
		},
	);
});

it("removes a song, and rejects its waiting offers", async () => {
	const offer = await createRequest(app);

	await app.query("SELECT admin.remove_song($1, 'Rights claim')", [
		offer.song.id,
	]);
	await app.runJobs();

	expect((await getRequest(app, offer)).status).toBe("rejected");
	await app
		.request(offer.influencer)
		.get(`/songs/${offer.song.id}`)
		.expect(404);
});

it("audits a suspension with its reason", async () => {
	const user = await createOwner(app);

	await app.query("SELECT admin.suspend_user($1, 'Stolen songs')", [user.id]);

	await app.request(user).get("/users/me").expect(403);
	expect(
		await app.query(
			"SELECT action, reason FROM admin.audit_log WHERE record_id = $1",
			[user.id],
		),
	).toEqual([{ action: "suspend_user", reason: "Stolen songs" }]);
});

it("changes nothing when the reason is blank", async () => {
	const user = await createOwner(app);

	const suspension = app.query("SELECT admin.suspend_user($1, ' ')", [user.id]);

	await expect(suspension).rejects.toThrow("reason is required");
	await app.request(user).get("/users/me").expect(200);
});
