import {
	approveAndSettle,
	createPayableRequest,
} from "../../test/factories/payment.factory";
import {
	createRequest,
	postAction,
} from "../../test/factories/request.factory";
import { suspendUser } from "../../test/factories/user.factory";
import type { TestApp } from "../../test/setup-app";
import {
	type PaymentStandIn,
	setupPaymentApp,
} from "../../test/setup-payment-app";
import { DAY_MS } from "../clock/durations";

let app: TestApp;
let standIn: PaymentStandIn;

beforeAll(async () => {
	({ app, standIn } = await setupPaymentApp());
});
afterAll(() => app.close());

const selectRows = (view: string, id: string, column = "request_id") =>
	app.query(`SELECT * FROM admin.${view} WHERE ${column} = $1`, [id]);

async function advanceDays(dayCount: number): Promise<void> {
	app.clock.advance(dayCount * DAY_MS);
	await app.runTask("process_deadlines");
}

it("describes the record that an open report is about", async () => {
	const { id, influencer, owner, song } = await createRequest(app);
	const conversation = await app
		.request(influencer)
		.post("/conversations")
		.send({ participantId: owner.id });
	for (const relatedId of [
		id,
		song.id,
		owner.id,
		conversation.body.id,
		undefined,
	]) {
		await app
			.request(influencer)
			.post("/reports")
			.send({
				category: "other",
				description: "Something is wrong here.",
				relatedId,
			})
			.expect(201);
	}

	const rows = await selectRows("open_reports", influencer.id, "reporter_id");

	expect(new Set(rows.map((row) => row.related_type))).toEqual(
		new Set(["request", "song", "user", "conversation", null]),
	);
});

it("lists a failed payment with its reason", async () => {
	const request = await createPayableRequest(app, { card: "card_declined" });

	await approveAndSettle(app, request);

	expect(await selectRows("failed_payments", request.id)).toMatchObject([
		{ payment_failure_reason: "card_declined" },
	]);
});

it("lists a charge without a transfer as incomplete", async () => {
	const request = await createPayableRequest(app);
	standIn.injectFault({ kind: "missing_transfer", route: /confirm$/ });

	await approveAndSettle(app, request);

	expect(await selectRows("incomplete_payments", request.id)).toMatchObject([
		{ problem: "charge_without_transfer" },
	]);
});

it("lists an owner only once their payment is overdue", async () => {
	const { owner } = await createRequest(app, { status: "payment_failed" });
	const selectOwner = () =>
		selectRows("owners_with_overdue_payments", owner.id, "owner_id");
	const rowsBeforeDeadline = await selectOwner();

	await advanceDays(3);

	expect(rowsBeforeDeadline).toEqual([]);
	expect(await selectOwner()).toMatchObject([{ request_count: 1 }]);
});

it("lists a suspended user's open requests as frozen", async () => {
	const { id, influencer } = await createRequest(app, { status: "accepted" });
	await createRequest(app, { influencer, status: "paid" });

	await suspendUser(app, influencer);

	expect(
		await selectRows("frozen_requests", influencer.id, "influencer_id"),
	).toMatchObject([{ request_id: id }]);
});

it("lists an overdue proof that cannot be approved automatically", async () => {
	const url = "https://example.com/my-video";
	const request = await createRequest(app, {
		status: "proof_submitted",
		urls: [url],
	});

	await advanceDays(3);

	expect(await selectRows("overdue_proofs", request.id)).toMatchObject([
		{ links: [{ url }] },
	]);
});

it("lists a deal past its delivery date", async () => {
	const request = await createRequest(app, { status: "accepted" });

	await advanceDays(7);

	expect(await selectRows("overdue_deliveries", request.id)).toHaveLength(1);
});

it("lists a dispute with both sides' words", async () => {
	const request = await createRequest(app, { status: "declined" });
	const description = "The song plays from start to finish.";
	await postAction(app, request, "influencer", "proofs", {
		urls: ["https://example.com/second"],
	});
	await postAction(app, request, "owner", "decline", {
		reason: "Still too quiet",
	});

	await postAction(app, request, "influencer", "dispute", { description });

	expect(await selectRows("disputes", request.id)).toMatchObject([
		{ decline_reason: "Still too quiet", description },
	]);
});

it("lists only the songs whose totals disagree with their requests", async () => {
	const { song } = await createRequest(app, { status: "accepted" });

	await app.query("UPDATE songs SET committed_cents = 1 WHERE id = $1", [
		song.id,
	]);

	expect(
		await app.query("SELECT * FROM admin.inconsistent_songs"),
	).toMatchObject([
		{ song_id: song.id, committed_cents: 1, expected_committed_cents: "8000" },
	]);
});
