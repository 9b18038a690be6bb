import { sql } from "drizzle-orm";
import { advanceTime, sendDueReminder } from "../../test/advance-time";
import {
	completeOnboarding,
	createPayableRequest,
	getPaymentOutcome,
	PAID_ONCE,
} from "../../test/factories/payment.factory";
import {
	createPostUrl,
	createRequest,
	getRequest,
	postAction,
	type TestRequest,
} from "../../test/factories/request.factory";
import { createSong } from "../../test/factories/song.factory";
import {
	createOwner,
	reinstateUser,
	suspendUser,
} from "../../test/factories/user.factory";
import { startMailbox } from "../../test/mailbox";
import type { TestApp } from "../../test/setup-app";
import {
	type PaymentStandIn,
	setupPaymentApp,
} from "../../test/setup-payment-app";
import { DAY_MS, HOUR_MS } from "../clock/durations";

let app: TestApp;
let standIn: PaymentStandIn;
beforeAll(async () => {
	const mailbox = await startMailbox();
	({ app, standIn } = await setupPaymentApp({ SMTP_URL: mailbox.url }));
	app.onClose(mailbox.close);
});
afterAll(() => app.close());

it.each([
	[3, "offered"],
	[4, "rejected"],
])(
	"pauses while frozen: %i days after the last 4 resume, the offer is %s",
	async (days, status) => {
		const offer = await createRequest(app);
		await suspendUser(app, offer.owner);
		await advanceTime(app, 10 * DAY_MS);
		await advanceTime(app, 30 * DAY_MS);
		await reinstateUser(app, offer.owner);
		await app.runTask("process_deadlines");

		await advanceTime(app, days * DAY_MS);

		expect((await getRequest(app, offer)).status).toBe(status);
	},
);

it("counts a pause that the sweep has not yet ended", async () => {
	const request = await createRequest(app, { status: "accepted" });
	await suspendUser(app, request.influencer);
	await app.runTask("process_deadlines");
	await advanceTime(app, 30 * DAY_MS);
	await reinstateUser(app, request.influencer);

	const response = await postAction(app, request, "owner", "cancel");

	expect(response.body.code).toBe("invalid_status");
});

it("fires once across two instances and repeated runs", async () => {
	const request = await createRequest(app, { status: "accepted" });
	const otherInstance = await app.startInstance();
	app.clock.advance(7 * DAY_MS);

	await Promise.all(
		[app, otherInstance].map((instance) =>
			instance.runTask("process_deadlines"),
		),
	);
	await advanceTime(app, DAY_MS);

	const { events } = await getRequest(app, request);
	expect(events.map((event) => event.type)).toEqual([
		"offer_created",
		"offer_accepted",
		"delivery_overdue",
	]);
});

it("takes the proof of a silent owner without a card to the administrator", async () => {
	const owner = await createOwner(app, { paymentStatus: "none" });
	const song = await createSong(app, { owner });
	const request = await createRequest(app, { song, status: "proof_submitted" });
	await completeOnboarding(app, request.influencer);
	app.clock.advance(48 * HOUR_MS);
	await sendDueReminder(app, request);
	await advanceTime(app, 24 * HOUR_MS);
	await app.runJobs();

	await advanceTime(app, 72 * HOUR_MS);

	const rows = await app.query(
		"SELECT FROM admin.owners_with_overdue_payments WHERE owner_id = $1",
		[owner.id],
	);
	expect(rows).toHaveLength(1);
});

describe("race with a user's action", () => {
	async function countLockWaits(): Promise<number> {
		const rows = await app.query(
			"SELECT FROM pg_stat_activity WHERE datname = current_database() AND wait_event_type = 'Lock'",
		);
		return rows.length;
	}

	/** Holds the song's lock until both sides wait for it, `first` in front. */
	async function raceDeadline(
		request: TestRequest,
		sendAction: () => Promise<unknown>,
		first: "user" | "deadline",
	): Promise<void> {
		const runSweep = () => app.runTask("process_deadlines");
		const starters =
			first === "user" ? [sendAction, runSweep] : [runSweep, sendAction];
		const results: Promise<unknown>[] = [];
		await app.database.transaction(async (transaction) => {
			await transaction.execute(
				sql`SELECT FROM songs WHERE id = ${request.song.id} FOR UPDATE`,
			);
			for (const start of starters) {
				results.push(Promise.resolve(start()));
				await expect
					.poll(countLockWaits, { timeout: 20_000 })
					.toBe(results.length);
			}
		});
		await Promise.all(results);
		await app.runJobs();
	}

	const UNPAID = {
		status: "declined",
		reason: null,
		charges: [],
		transfers: [],
	};

	it.each([
		["approve", "user", PAID_ONCE],
		["approve", "deadline", PAID_ONCE],
		["decline", "user", UNPAID],
		["decline", "deadline", PAID_ONCE],
	] as const)(
		"pays at most once for %s against auto-approval, with the %s first",
		async (route, first, expected) => {
			const request = await createPayableRequest(app);
			app.clock.advance(48 * HOUR_MS);
			await sendDueReminder(app, request);
			app.clock.advance(24 * HOUR_MS);

			await raceDeadline(
				request,
				() =>
					postAction(app, request, "owner", route, {
						reason: "The song is muted",
					}),
				first,
			);

			expect(await getPaymentOutcome(app, standIn, request)).toEqual(expected);
		},
	);

	it.each([
		["offered", "owner", "accept", "user", "offer_accepted", 42_000],
		["offered", "owner", "accept", "deadline", "offer_expired", 50_000],
		["declined", "influencer", "proofs", "user", "proof_submitted", 42_000],
		["declined", "influencer", "proofs", "deadline", "request_closed", 50_000],
	] as const)(
		"from %s, the %s's %s with the %s first gives only %s",
		async (status, party, route, first, eventType, remainingCents) => {
			const request = await createRequest(app, { status });
			const { events } = await getRequest(app, request);
			app.clock.advance(14 * DAY_MS);

			await raceDeadline(
				request,
				() =>
					postAction(app, request, party, route, {
						amountCents: 8000,
						urls: [createPostUrl()],
					}),
				first,
			);

			expect(await getRequest(app, request)).toMatchObject({
				events: [...events, { type: eventType }],
				remainingCents,
			});
		},
	);
});
