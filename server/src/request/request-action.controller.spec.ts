import {
	applyCommand,
	countSettlementJobs,
	createPostUrl,
	createRequest,
	getNotificationTypes,
	getRequest,
	postAction,
} from "../../test/factories/request.factory";
import { createSong, getSong } from "../../test/factories/song.factory";
import { createOwner, suspendUser } from "../../test/factories/user.factory";
import { setupApp, type TestApp } from "../../test/setup-app";

let app: TestApp;
beforeAll(async () => {
	app = await setupApp();
});
afterAll(() => app.close());

describe("accept", () => {
	it("commits amountCents and notifies the influencer", async () => {
		const song = await createSong(app, { budgetCents: 50_000 });
		const offer = await createRequest(app, { song, amountCents: 8000 });

		const response = await postAction(app, offer, "owner", "accept", {
			amountCents: 8000,
		});

		expect(response.body).toMatchObject({
			status: "accepted",
			remainingCents: 42_000,
			feeCents: 800,
			totalCents: 8800,
		});
		expect(await getNotificationTypes(app, offer, "influencer")).toEqual([
			"offer_accepted",
		]);
	});

	it("admits exactly 6 of 20 concurrent accepts of 80.00 on 500.00", async () => {
		const song = await createSong(app, { budgetCents: 50_000 });
		const offers = await Promise.all(
			Array.from({ length: 20 }, () =>
				createRequest(app, { song, amountCents: 8000 }),
			),
		);

		const responses = await Promise.all(
			offers.map((offer) =>
				postAction(app, offer, "owner", "accept", { amountCents: 8000 }),
			),
		);

		expect(responses.filter(({ status }) => status === 200)).toHaveLength(6);
		expect(
			responses.filter(({ body }) => body.code === "budget_exceeded"),
		).toHaveLength(14);
		expect(await getSong(app, song)).toMatchObject({
			committedCents: 48_000,
			openOfferCount: 14,
		});
	});

	it("refuses 300.00 more after 300.00 of 500.00 is paid", async () => {
		const song = await createSong(app, { budgetCents: 50_000 });
		await createRequest(app, { song, amountCents: 30_000, status: "paid" });
		const offer = await createRequest(app, { song, amountCents: 30_000 });

		const response = await postAction(app, offer, "owner", "accept", {
			amountCents: 30_000,
		});

		expect(response.body).toMatchObject({
			statusCode: 409,
			code: "budget_exceeded",
		});
	});

	it("refuses an amount other than the offer's", async () => {
		const offer = await createRequest(app, { amountCents: 8000 });

		const response = await postAction(app, offer, "owner", "accept", {
			amountCents: 7000,
		});

		expect(response.body.code).toBe("amount_changed");
	});

	it("does not need the owner's payment account", async () => {
		const owner = await createOwner(app, { paymentStatus: "none" });
		const offer = await createRequest(app, {
			song: await createSong(app, { owner }),
		});

		const response = await postAction(app, offer, "owner", "accept", {
			amountCents: 8000,
		});

		expect(response.body).toMatchObject({
			status: "accepted",
			owner: { paymentReady: false },
		});
	});
});

describe("budget", () => {
	it.each([
		["offered", "owner", "reject", "rejected", 0],
		["offered", "influencer", "withdraw", "withdrawn", 0],
		["accepted", "influencer", "withdraw", "withdrawn", 0],
		["declined", "influencer", "withdraw", "withdrawn", 0],
		["accepted", "influencer", "proofs", "proof_submitted", 8000],
		["declined", "influencer", "proofs", "proof_submitted", 8000],
		["proof_submitted", "owner", "approve", "approved", 8000],
		["proof_submitted", "owner", "decline", "declined", 0],
	] as const)(
		"from %s, the %s's %s gives %s with committedCents=%i",
		async (status, party, route, expectedStatus, expectedCents) => {
			const request = await createRequest(app, { status, amountCents: 8000 });

			const response = await postAction(app, request, party, route, {
				urls: [createPostUrl()],
				reason: "The song is muted",
			});

			expect(response.body.status).toBe(expectedStatus);
			expect((await getSong(app, request.song)).committedCents).toBe(
				expectedCents,
			);
		},
	);

	it.each(["approved", "payment_failed"] as const)(
		"moves from committed to paid when a payment is recorded from %s",
		async (status) => {
			const request = await createRequest(app, { status, amountCents: 8000 });

			await applyCommand(app, {
				action: "record_payment",
				requestId: request.id,
			});

			expect(await getSong(app, request.song)).toMatchObject({
				committedCents: 0,
				paidCents: 8000,
				hasOpenDeals: false,
			});
		},
	);
});

describe("review", () => {
	it("enqueues one settle_payment job for a double approve", async () => {
		const request = await createRequest(app, { status: "proof_submitted" });

		const responses = await Promise.all([
			postAction(app, request, "owner", "approve"),
			postAction(app, request, "owner", "approve"),
		]);

		expect(responses.map(({ status }) => status).sort()).toEqual([200, 409]);
		expect(await countSettlementJobs(app, request)).toBe(1);
	});

	it("refuses an approval until the owner's payment account is active", async () => {
		const owner = await createOwner(app, { paymentStatus: "pending" });
		const song = await createSong(app, { owner });
		const request = await createRequest(app, {
			song,
			status: "proof_submitted",
		});

		const response = await postAction(app, request, "owner", "approve");

		expect(response.body.code).toBe("payment_account_inactive");
	});

	it("refuses a decline reason of under 10 characters", async () => {
		const request = await createRequest(app, { status: "proof_submitted" });

		const response = await postAction(app, request, "owner", "decline", {
			reason: "  muted      ",
		});

		expect(response.body.fieldErrors).toEqual({ reason: "too_short" });
	});

	it("does not let the influencer withdraw a submitted proof", async () => {
		const request = await createRequest(app, { status: "proof_submitted" });

		const response = await postAction(app, request, "influencer", "withdraw");

		expect(response.body.code).toBe("invalid_status");
	});
});

describe("payment failure", () => {
	it.each([
		["card_declined", ["payment_failed"]],
		["card_expired", ["payment_failed", "payment_failed"]],
	] as const)(
		"after card_declined, recording %s leaves the notifications %j",
		async (reason, expected) => {
			const request = await createRequest(app, {
				status: "payment_failed",
				failureReason: "card_declined",
			});

			await applyCommand(app, {
				action: "record_failure",
				requestId: request.id,
				reason,
			});

			const types = await getNotificationTypes(app, request, "owner");
			expect(types.filter((type) => type === "payment_failed")).toEqual(
				expected,
			);
			expect((await getRequest(app, request)).paymentFailureReason).toBe(
				reason,
			);
		},
	);
});

describe("frozen request", () => {
	it("refuses the other user's action", async () => {
		const offer = await createRequest(app);
		await suspendUser(app, offer.influencer);

		const response = await postAction(app, offer, "owner", "reject");

		expect(response.body.code).toBe("request_frozen");
	});

	it("tells the other user, and allows no action", async () => {
		const request = await createRequest(app, { status: "accepted" });
		await suspendUser(app, request.owner);

		expect(await getRequest(app, request, "influencer")).toMatchObject({
			isFrozen: true,
			allowedActions: [],
			blockedActions: [
				{ action: "withdraw", reason: "request_frozen" },
				{ action: "submit_proof", reason: "request_frozen" },
			],
		});
	});

	it("still records a payment in flight", async () => {
		const request = await createRequest(app, { status: "approved" });
		await suspendUser(app, request.influencer);

		await applyCommand(app, {
			action: "record_payment",
			requestId: request.id,
		});

		expect((await getRequest(app, request)).status).toBe("paid");
	});
});

describe("administrator", () => {
	it("raises the budget by the shortfall when paying a declined request", async () => {
		const song = await createSong(app, { budgetCents: 10_000 });
		const request = await createRequest(app, {
			song,
			amountCents: 8000,
			status: "declined",
		});
		await createRequest(app, { song, amountCents: 7000, status: "accepted" });

		await applyCommand(app, { action: "resolve_pay", requestId: request.id });

		expect(await getSong(app, song)).toMatchObject({
			budgetCents: 15_000,
			committedCents: 15_000,
		});
	});

	it("releases the budget when cancelling a frozen request", async () => {
		const request = await createRequest(app, { status: "proof_submitted" });
		await suspendUser(app, request.influencer);

		await applyCommand(app, {
			action: "resolve_cancel",
			requestId: request.id,
		});

		expect(await getRequest(app, request)).toMatchObject({
			status: "rejected",
			lastEventType: "administrator_cancelled",
			remainingCents: 50_000,
		});
	});
});
