import { advanceTime, sendDueReminder } from "../../test/advance-time";
import {
	applyCommand,
	countSettlementJobs,
	createRequest,
	getRequest,
	postAction,
	type RequestOptions,
} from "../../test/factories/request.factory";
import { createSong } from "../../test/factories/song.factory";
import { type Mailbox, startMailbox } from "../../test/mailbox";
import { setupApp, type TestApp } from "../../test/setup-app";
import { addMilliseconds, DAY_MS, HOUR_MS } from "../clock/durations";

let app: TestApp;
let mailbox: Mailbox;
beforeAll(async () => {
	mailbox = await startMailbox();
	app = await setupApp({ SMTP_URL: mailbox.url });
	app.onClose(mailbox.close);
});
afterAll(() => app.close());

/** A proof whose owner was reminded, and whose deadline has not yet fired. */
async function createDueProof(options?: RequestOptions) {
	const request = await createRequest(app, {
		...options,
		status: "proof_submitted",
	});
	app.clock.advance(48 * HOUR_MS);
	await sendDueReminder(app, request);
	app.clock.advance(24 * HOUR_MS);
	return request;
}

describe("offered", () => {
	it.each([
		[13, "offered", "offer_created"],
		[14, "rejected", "offer_expired"],
	])("after %i days of silence is %s", async (days, status, lastEventType) => {
		const offer = await createRequest(app);

		await advanceTime(app, days * DAY_MS);

		expect(await getRequest(app, offer)).toMatchObject({
			status,
			lastEventType,
		});
	});

	it.each([
		[13, "offered"],
		[14, "rejected"],
	])("%i days after an unanswered counter is %s", async (days, status) => {
		const offer = await createRequest(app);
		await advanceTime(app, 10 * DAY_MS);
		await postAction(app, offer, "owner", "counter", { amountCents: 6000 });

		await advanceTime(app, days * DAY_MS);

		expect((await getRequest(app, offer)).status).toBe(status);
	});
});

describe("accepted", () => {
	it("cannot be cancelled before the song's delivery days have passed", async () => {
		const song = await createSong(app, {
			contentRequirements: { deliveryDays: 10 },
		});
		const request = await createRequest(app, { song, status: "accepted" });
		await advanceTime(app, 9 * DAY_MS);

		const response = await postAction(app, request, "owner", "cancel");

		expect(response.body.code).toBe("invalid_status");
	});

	it("waits for the owner once the delivery date has passed", async () => {
		const request = await createRequest(app, { status: "accepted" });

		await advanceTime(app, 7 * DAY_MS);

		expect(await getRequest(app, request)).toMatchObject({
			isOverdue: true,
			waitingOn: "owner",
			allowedActions: ["extend", "cancel"],
		});
	});

	it("releases the budget when the owner cancels", async () => {
		const request = await createRequest(app, { status: "accepted" });
		await advanceTime(app, 7 * DAY_MS);

		const response = await postAction(app, request, "owner", "cancel");

		expect(response.body).toMatchObject({
			status: "rejected",
			lastEventType: "delivery_cancelled",
			remainingCents: 50_000,
		});
	});

	it("gets a new delivery date when the owner extends", async () => {
		const request = await createRequest(app, { status: "accepted" });
		await advanceTime(app, 7 * DAY_MS);
		const dueAt = addMilliseconds(app.clock.now(), 3 * DAY_MS).toISOString();

		const response = await postAction(app, request, "owner", "extend", {
			dueAt,
		});

		expect(response.body).toMatchObject({
			deadlineAt: dueAt,
			isOverdue: false,
			allowedActions: [],
		});
	});

	it.each([
		["2020-01-01T00:00:00Z", "too_small"],
		["2999-01-01T00:00:00Z", "too_large"],
		["2999-02-30T00:00:00Z", "invalid"],
		["tomorrow", "invalid"],
	])("refuses dueAt=%s as %s", async (dueAt, code) => {
		const request = await createRequest(app, { status: "accepted" });
		await advanceTime(app, 7 * DAY_MS);

		const response = await postAction(app, request, "owner", "extend", {
			dueAt,
		});

		expect(response.body.fieldErrors).toEqual({ dueAt: code });
	});
});

describe("proof_submitted", () => {
	it("is approved and queued for payment after 72 hours", async () => {
		const request = await createDueProof();

		await app.runTask("process_deadlines");

		expect(await getRequest(app, request)).toMatchObject({
			status: "approved",
			lastEventType: "proof_auto_approved",
		});
		expect(await countSettlementJobs(app, request)).toBe(1);
	});

	it.each([
		["an unrecognized link", "https://example.com/my-video"],
		["a warning", "https://www.tiktok.com/@someone_else/video/1"],
	])("becomes overdue instead with %s", async (_name, url) => {
		const request = await createDueProof({ urls: [url] });

		await app.runTask("process_deadlines");

		expect(await getRequest(app, request)).toMatchObject({
			status: "proof_submitted",
			lastEventType: "review_overdue",
		});
	});

	it("becomes overdue instead when the reminder was only queued", async () => {
		const request = await createRequest(app, { status: "proof_submitted" });
		app.clock.advance(48 * HOUR_MS);
		await app.runTask("queue_reminders");

		await advanceTime(app, 24 * HOUR_MS);

		expect((await getRequest(app, request)).lastEventType).toBe(
			"review_overdue",
		);
	});
});

describe("declined", () => {
	it.each([
		[6, true],
		[7, false],
	])("after %i days of silence has isOpen=%s", async (days, isOpen) => {
		const request = await createRequest(app, { status: "declined" });

		await advanceTime(app, days * DAY_MS);

		expect(await getRequest(app, request)).toMatchObject({
			status: "declined",
			isOpen,
		});
	});
});

describe("payment_failed", () => {
	async function createOfferBesideFailure(options?: RequestOptions) {
		const failure = await createRequest(app, {
			...options,
			status: "payment_failed",
		});
		return { failure, offer: await createRequest(app, { song: failure.song }) };
	}

	it.each([
		["accept", 8000],
		["counter", 6000],
	])("blocks the owner's %s after 72 hours", async (route, amountCents) => {
		const { offer } = await createOfferBesideFailure();
		await advanceTime(app, 72 * HOUR_MS);

		const response = await postAction(app, offer, "owner", route, {
			amountCents,
		});

		expect(response.body.code).toBe("payment_overdue");
	});

	it("keeps its deadline when another card fails", async () => {
		const { failure } = await createOfferBesideFailure();
		await advanceTime(app, 71 * HOUR_MS);
		await applyCommand(app, {
			action: "record_failure",
			requestId: failure.id,
			reason: "card_expired",
		});

		await advanceTime(app, HOUR_MS);

		expect((await getRequest(app, failure)).lastEventType).toBe(
			"payment_overdue",
		);
	});

	it("stops blocking once it is paid", async () => {
		const { failure, offer } = await createOfferBesideFailure();
		await advanceTime(app, 72 * HOUR_MS);

		await applyCommand(app, {
			action: "record_payment",
			requestId: failure.id,
		});

		expect((await getRequest(app, offer)).allowedActions).toContain("accept");
	});

	it.each(["payout_account_restricted", "provider_unavailable"] as const)(
		"never blocks the owner for %s",
		async (failureReason) => {
			const { offer } = await createOfferBesideFailure({ failureReason });

			await advanceTime(app, 72 * HOUR_MS);

			expect((await getRequest(app, offer)).allowedActions).toContain("accept");
		},
	);
});
