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

let app: TestApp;
beforeAll(async () => {
	app = await setupApp();
});
afterAll(() => app.close());

function blockUser(blocker: TestUser, blocked: TestUser) {
	return app.request(blocker).put(`/users/${blocked.id}/block`);
}

async function listIds(user: TestUser, path: string): Promise<string[]> {
	const { body } = await app.request(user).get(path).expect(200);
	return body.items.map((item: { id: string }) => item.id);
}

describe.each([
	["owner", "influencer"],
	["influencer", "owner"],
] as const)("when the %s blocks the %s", (blocker, blocked) => {
	async function createBlockedSong() {
		const song = await createSong(app, { title: "Night Ferry" });
		const parties = {
			owner: song.owner,
			influencer: await createInfluencer(app),
		};
		await blockUser(parties[blocker], parties[blocked]).expect(204);
		return { song, ...parties };
	}

	it.each(["/songs", "/songs?search=ferry"])(
		"hides the song from %s",
		async (path) => {
			const { song, influencer } = await createBlockedSong();

			expect(await listIds(influencer, path)).not.toContain(song.id);
			expect(await listIds(await createInfluencer(app), path)).toContain(
				song.id,
			);
		},
	);

	it("refuses a new offer", async () => {
		const { song, influencer } = await createBlockedSong();

		const response = await app
			.request(influencer)
			.post("/requests")
			.send({ songId: song.id, amountCents: 8000 });

		expect(response.status).toBe(404);
	});

	it("lets a deal under way finish", async () => {
		const request = await createRequest(app, { status: "accepted" });
		await blockUser(request[blocker], request[blocked]);

		await postAction(app, request, "influencer", "proofs", {
			urls: [createPostUrl()],
		});
		const response = await postAction(app, request, "owner", "approve");

		expect(response.body.status).toBe("approved");
	});

	it("shows the song again after an unblock", async () => {
		const { song, ...parties } = await createBlockedSong();

		await app
			.request(parties[blocker])
			.delete(`/users/${parties[blocked].id}/block`);

		expect(await listIds(parties.influencer, "/songs")).toContain(song.id);
	});

	it("cannot be undone by the blocked user", async () => {
		const { song, ...parties } = await createBlockedSong();

		await app
			.request(parties[blocked])
			.delete(`/users/${parties[blocker].id}/block`);

		expect(await listIds(parties.influencer, "/songs")).not.toContain(song.id);
	});

	it("shows the block on the profile to the blocker only", async () => {
		const parties = await createBlockedSong();

		const blockerView = await app
			.request(parties[blocker])
			.get(`/users/${parties[blocked].id}`);
		const blockedView = await app
			.request(parties[blocked])
			.get(`/users/${parties[blocker].id}`);

		expect([blockerView.body.isBlocked, blockedView.body.isBlocked]).toEqual([
			true,
			false,
		]);
	});
});

it("pages the blocked users, newest first, each once", async () => {
	const owner = await createOwner(app);
	const first = await createInfluencer(app);
	const second = await createInfluencer(app);
	for (const user of [first, first, second]) {
		await blockUser(owner, user).expect(204);
	}

	const { body } = await app.request(owner).get("/users/me/blocks?limit=1");

	expect(body.items).toMatchObject([{ id: second.id }]);
	expect(
		await listIds(owner, `/users/me/blocks?cursor=${body.nextCursor}`),
	).toEqual([first.id]);
});

it("refuses to block oneself", async () => {
	const owner = await createOwner(app);

	expect((await blockUser(owner, owner)).status).toBe(404);
});
