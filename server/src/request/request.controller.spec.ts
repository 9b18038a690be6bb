import {
	createPostUrl,
	createRequest,
	getRequest,
	postAction,
} from "../../test/factories/request.factory";
import { createSong, type TestSong } from "../../test/factories/song.factory";
import {
	createInfluencer,
	createOwner,
	createSocialAccount,
	type TestUser,
} from "../../test/factories/user.factory";
import { setupApp, type TestApp } from "../../test/setup-app";

let app: TestApp;
beforeAll(async () => {
	app = await setupApp();
});
afterAll(() => app.close());

function postOffer(
	influencer: TestUser,
	song: TestSong,
	amountCents: unknown = 8000,
) {
	return app
		.request(influencer)
		.post("/requests")
		.send({ songId: song.id, amountCents });
}

describe("POST /requests", () => {
	it("takes an offer above the remaining budget, and blocks its accept", async () => {
		const song = await createSong(app, { budgetCents: 10_000 });
		const offer = await createRequest(app, { song, amountCents: 15_000 });

		expect(await getRequest(app, offer, "owner")).toMatchObject({
			exceedsBudget: true,
			remainingAfterAcceptCents: -5000,
			allowedActions: ["reject", "counter"],
			blockedActions: [{ action: "accept", reason: "budget_exceeded" }],
		});
	});

	it.each([
		[99, "too_small"],
		[50_000_001, "too_large"],
		[100.5, "invalid"],
		["8000", "invalid"],
	])("refuses amountCents=%j as %s", async (amountCents, code) => {
		const response = await postOffer(
			await createInfluencer(app),
			await createSong(app),
			amountCents,
		);

		expect(response.body.fieldErrors).toEqual({ amountCents: code });
	});

	it("needs an active payout account", async () => {
		const influencer = await createInfluencer(app, {
			paymentStatus: "pending",
		});

		const response = await postOffer(influencer, await createSong(app));

		expect(response.body.code).toBe("payment_account_inactive");
	});

	it("answers 404 for an inactive song", async () => {
		const song = await createSong(app, { active: false });

		const response = await postOffer(await createInfluencer(app), song);

		expect(response.status).toBe(404);
	});

	it("answers 404 when the owner has blocked the influencer", async () => {
		const song = await createSong(app);
		const influencer = await createInfluencer(app);
		await app.request(song.owner).put(`/users/${influencer.id}/block`);

		const response = await postOffer(influencer, song);

		expect(response.status).toBe(404);
	});

	it("creates one request from two concurrent offers", async () => {
		const song = await createSong(app);
		const influencer = await createInfluencer(app);

		const responses = await Promise.all([
			postOffer(influencer, song),
			postOffer(influencer, song),
		]);

		expect(
			responses.map(({ body }) => body.code ?? body.status).sort(),
		).toEqual(["offered", "open_request_exists"]);
	});

	it.each([
		["declined", 409],
		["payment_failed", 409],
		["rejected", 201],
		["withdrawn", 201],
		["paid", 201],
	] as const)(
		"after a request that is %s answers %i",
		async (status, expectedStatusCode) => {
			const { influencer, song } = await createRequest(app, { status });

			const response = await postOffer(influencer, song);

			expect(response.status).toBe(expectedStatusCode);
		},
	);

	it("keeps the content requirements that the song had at the offer", async () => {
		const song = await createSong(app, {
			contentRequirements: { brief: "Use the drop" },
		});
		const offer = await createRequest(app, { song });

		await app
			.request(song.owner)
			.patch(`/songs/${song.id}`)
			.send({ contentRequirements: { deliveryDays: 1 } })
			.expect(200);

		expect((await getRequest(app, offer)).contentRequirements).toEqual({
			brief: "Use the drop",
			platforms: [],
			deliveryDays: 7,
			soundUrl: null,
		});
	});
});

describe("GET /requests/:id", () => {
	it("gives the timeline with each event's actor and reason", async () => {
		const request = await createRequest(app, { status: "declined" });

		const response = await app
			.request(request.influencer)
			.get(`/requests/${request.id}`);

		expect(response.body.events).toMatchObject([
			{ type: "offer_created", actor: "influencer", amountCents: 8000 },
			{ type: "offer_accepted", actor: "owner" },
			{ type: "proof_submitted", actor: "influencer" },
			{
				type: "proof_declined",
				actor: "owner",
				declineReason: "The song is not audible",
			},
		]);
	});

	it("gives the influencer's bio and social accounts", async () => {
		const influencer = await createInfluencer(app, { bio: "Dance" });
		await createSocialAccount(app, influencer, { followers: 184_000 });
		const offer = await createRequest(app, { influencer });

		expect(await getRequest(app, offer)).toMatchObject({
			influencerBio: "Dance",
			influencerSocialAccounts: [{ followers: 184_000 }],
		});
	});

	it("holds neither user's email nor mobile number", async () => {
		const { id, owner, influencer } = await createRequest(app);

		const response = await app
			.request(owner)
			.get(`/requests/${id}`)
			.expect(200);

		for (const value of [owner.email, influencer.email, influencer.mobile]) {
			expect(response.text).not.toContain(value);
		}
	});

	it.each([
		["offered", false],
		["accepted", true],
		["paid", true],
	] as const)("when %s has an audioUrl: %s", async (status, expected) => {
		const request = await createRequest(app, { status });

		const { audioUrl } = await getRequest(app, request, "influencer");

		expect(audioUrl !== null).toBe(expected);
	});

	it.each([createOwner, createInfluencer])(
		"answers 404 to a stranger from %o",
		async (createStranger) => {
			const offer = await createRequest(app);

			const response = await app
				.request(await createStranger(app))
				.get(`/requests/${offer.id}`);

			expect(response.status).toBe(404);
		},
	);
});

describe.each([
	["accept", "owner"],
	["reject", "owner"],
	["counter", "owner"],
	["extend", "owner"],
	["cancel", "owner"],
	["approve", "owner"],
	["decline", "owner"],
	["accept-counter", "influencer"],
	["revise", "influencer"],
	["withdraw", "influencer"],
	["proofs", "influencer"],
	["dispute", "influencer"],
] as const)("POST /requests/:id/%s", (route, party) => {
	const body = {
		amountCents: 8000,
		dueAt: "2030-01-01T00:00:00Z",
		reason: "The song is muted",
		description: "The song plays from 0:12 to the end.",
		urls: [createPostUrl()],
	};

	it(`answers 404 to another ${party}`, async () => {
		const request = await createRequest(app);
		const stranger = await (party === "owner" ? createOwner : createInfluencer)(
			app,
		);

		const response = await app
			.request(stranger)
			.post(`/requests/${request.id}/${route}`)
			.send(body);

		expect(response.status).toBe(404);
	});

	it("answers 403 to the request's other user", async () => {
		const request = await createRequest(app);

		const response = await postAction(
			app,
			request,
			party === "owner" ? "influencer" : "owner",
			route,
			body,
		);

		expect(response.status).toBe(403);
	});
});
