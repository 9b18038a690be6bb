import { advanceTime } from "../../test/advance-time";
import {
	createPostUrl,
	createRequest,
	postAction,
} from "../../test/factories/request.factory";
import { createSong } from "../../test/factories/song.factory";
import {
	createInfluencer,
	createOwner,
	type TestUser,
} from "../../test/factories/user.factory";
import { setupApp, type TestApp } from "../../test/setup-app";
import { DAY_MS, HOUR_MS } from "../clock/durations";

let app: TestApp;
beforeAll(async () => {
	app = await setupApp();
});
afterAll(() => app.close());

async function getStatistics(user: TestUser) {
	const response = await app
		.request(await createOwner(app))
		.get(`/users/${user.id}`);
	return response.body.userStatistics;
}

it("marks a user with only an offer as new", async () => {
	const { influencer } = await createRequest(app);

	expect(await getStatistics(influencer)).toEqual({
		isNew: true,
		paidDealCount: 0,
		onTimePercent: null,
		approvalPercent: null,
		typicalReviewSeconds: null,
	});
});

it("keeps an influencer new while their first proof is in review", async () => {
	const { influencer } = await createRequest(app, {
		status: "proof_submitted",
	});

	expect(await getStatistics(influencer)).toMatchObject({ isNew: true });
});

it("ends an owner's newcomer status at their first decline", async () => {
	const { owner } = await createRequest(app, { status: "declined" });

	expect(await getStatistics(owner)).toMatchObject({ isNew: false });
});

it.each(["proofs", "withdraw"])(
	"counts a missed delivery date as late after the influencer's %s",
	async (route) => {
		const influencer = await createInfluencer(app);
		await createRequest(app, { influencer, status: "paid" });
		const late = await createRequest(app, { influencer, status: "accepted" });
		await advanceTime(app, 8 * DAY_MS);

		await postAction(app, late, "influencer", route, {
			urls: [createPostUrl()],
		});

		expect(await getStatistics(influencer)).toMatchObject({
			isNew: false,
			paidDealCount: 1,
			onTimePercent: 50,
		});
	},
);

it("counts a deal approved on resubmission as approved", async () => {
	const song = await createSong(app);
	await createRequest(app, { song, status: "declined" });
	const resubmitted = await createRequest(app, { song, status: "declined" });
	await postAction(app, resubmitted, "influencer", "proofs", {
		urls: [createPostUrl()],
	});

	await postAction(app, resubmitted, "owner", "approve");

	expect((await getStatistics(song.owner)).approvalPercent).toBe(50);
});

it("gives the median of the owner's review times", async () => {
	const song = await createSong(app);
	for (const hours of [60, 1, 2]) {
		const request = await createRequest(app, {
			song,
			status: "proof_submitted",
		});
		app.clock.advance(hours * HOUR_MS);
		await postAction(app, request, "owner", "approve");
	}

	expect((await getStatistics(song.owner)).typicalReviewSeconds).toBe(7200);
});
