import { advanceTime } from "../../test/advance-time";
import {
	applyCommand,
	createRequest,
	postAction,
} from "../../test/factories/request.factory";
import { createSong } from "../../test/factories/song.factory";
import {
	createInfluencer,
	createOwner,
} from "../../test/factories/user.factory";
import { setupApp, type TestApp } from "../../test/setup-app";
import { DAY_MS } from "../clock/durations";
import { REQUEST_STATUSES } from "../request/request.constants";

let app: TestApp;
beforeAll(async () => {
	app = await setupApp();
});
afterAll(() => app.close());

it("is all zeros for a new influencer", async () => {
	const response = await app
		.request(await createInfluencer(app))
		.get("/dashboard");

	expect(response.body).toEqual({
		songsUsed: 0,
		earningsCents: 0,
		ownerCount: 0,
		pending: 0,
		upcomingCents: 0,
		currency: "USD",
		recentActivity: [],
	});
});

it("totals one request of 10.00 in each status", async () => {
	const influencer = await createInfluencer(app);
	for (const status of REQUEST_STATUSES) {
		await createRequest(app, { influencer, status, amountCents: 1000 });
	}

	const response = await app.request(influencer).get("/dashboard");

	expect(response.body).toMatchObject({
		songsUsed: 1,
		earningsCents: 1000,
		ownerCount: 1,
		pending: 3,
		upcomingCents: 4000,
	});
});

it("counts an owner once for two concurrent payments", async () => {
	const influencer = await createInfluencer(app);
	const first = await createRequest(app, { influencer, status: "approved" });
	const song = await createSong(app, { owner: first.owner });
	const second = await createRequest(app, {
		influencer,
		song,
		status: "approved",
	});
	await Promise.all(
		[first, second].map(({ id }) =>
			applyCommand(app, { action: "record_payment", requestId: id }),
		),
	);

	const response = await app.request(influencer).get("/dashboard");

	expect(response.body).toMatchObject({ songsUsed: 2, ownerCount: 1 });
});

it("lists recent activity by each request's latest event", async () => {
	const first = await createRequest(app);
	const second = await createRequest(app, { influencer: first.influencer });
	await postAction(app, first, "owner", "reject");

	const response = await app.request(first.influencer).get("/dashboard");

	expect(response.body.recentActivity).toMatchObject([
		{ id: first.id, lastEventType: "offer_rejected" },
		{ id: second.id, lastEventType: "offer_created" },
	]);
});

it("counts what waits for the owner, without countered offers", async () => {
	const song = await createSong(app);
	await createRequest(app, { song, status: "accepted" });
	await advanceTime(app, 7 * DAY_MS);
	await createRequest(app, { song, status: "offered" });
	await createRequest(app, { song, status: "proof_submitted" });
	await createRequest(app, { song, status: "payment_failed" });
	await postAction(
		app,
		await createRequest(app, { song }),
		"owner",
		"counter",
		{ amountCents: 500 },
	);

	const response = await app.request(song.owner).get("/dashboard/queue");

	expect(response.body).toEqual({
		totalCount: 4,
		offerCount: 1,
		proofCount: 1,
		lateDeliveryCount: 1,
		failedPaymentCount: 1,
	});
});

it("answers 403 to an owner", async () => {
	const response = await app.request(await createOwner(app)).get("/dashboard");

	expect(response.status).toBe(403);
});
