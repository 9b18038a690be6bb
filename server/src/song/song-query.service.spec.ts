import { createRequest } from "../../test/factories/request.factory";
import { createSong } from "../../test/factories/song.factory";
import {
	createInfluencer,
	createOwner,
	suspendUser,
	type TestUser,
} from "../../test/factories/user.factory";
import { listPagedIds } from "../../test/list-paged-ids";
import { setupApp, type TestApp } from "../../test/setup-app";
import { SEARCH_WINDOW_SIZE } from "./song-query.service";

let app: TestApp;
let influencer: TestUser;
beforeAll(async () => {
	app = await setupApp();
	influencer = await createInfluencer(app);
});
beforeEach(() => app.query("UPDATE songs SET active = false WHERE active"));
afterAll(() => app.close());

function browseSongIds(query: object = {}) {
	return listPagedIds(app, influencer, "/songs", query);
}

/** Adds enough songs to push the existing ones out of the scanned window. */
async function fillSearchWindow(ownerId: string) {
	await app.query(
		`WITH audio AS (
			INSERT INTO media (user_id, kind, extension, created_at)
			SELECT $1, 'audio', 'mp3', $2 FROM generate_series(1, $3) RETURNING id
		)
		INSERT INTO songs (owner_id, title, artist, genre, audio_id, audio_extension, duration_sec,
			content_requirements, currency, budget_cents, active, created_at)
		SELECT $1, 'A', 'B', 'pop', id, 'mp3', 1, '{}', 'USD', 100, true, $2 FROM audio`,
		[ownerId, app.clock.now(), SEARCH_WINDOW_SIZE],
	);
}

describe("Browse", () => {
	it("lists songs newest first", async () => {
		const older = await createSong(app);
		const newer = await createSong(app);

		expect(await browseSongIds()).toEqual([newer.id, older.id]);
	});

	it.each([{}, { search: "ferry" }])(
		"hides inactive, deleted, spent and suspended owners' songs for %j",
		async (query) => {
			await createSong(app, { active: false });
			const deleted = await createSong(app);
			await app.request(deleted.owner).delete(`/songs/${deleted.id}`);
			const spent = await createSong(app, { budgetCents: 8000 });
			await createRequest(app, {
				song: spent,
				amountCents: 8000,
				status: "accepted",
			});
			await suspendUser(app, (await createSong(app)).owner);

			expect(await browseSongIds(query)).toEqual([]);
		},
	);

	it.each([{}, { search: "ferry" }])("filters %j by genre", async (query) => {
		const jazzSong = await createSong(app, { genre: "jazz" });
		await createSong(app, { genre: "pop" });

		expect(await browseSongIds({ ...query, genre: "jazz" })).toEqual([
			jazzSong.id,
		]);
	});

	it("hides the songs of an owner whom the influencer blocked", async () => {
		const { owner } = await createSong(app);

		await app.request(influencer).put(`/users/${owner.id}/block`);

		expect(await browseSongIds()).toEqual([]);
	});

	it("gives the influencer's own open request and no offer count", async () => {
		const offer = await createRequest(app, { influencer });
		await createRequest(app, { song: offer.song, status: "accepted" });

		const response = await app.request(influencer).get("/songs");

		expect(response.body.items).toMatchObject([
			{ openRequestId: offer.id, openOfferCount: 0, hasOpenDeals: false },
		]);
	});
});

describe("search", () => {
	it.each([
		["lua", "Lúa"],
		["LÚA", "Lua"],
		["lu\u0301a", "Lúa"],
		["ango", "Mango Season"],
		["se", "Mango Season"],
		["voss mango", "Mango Season"],
		["МОРЕ", "Море"],
		["東京", "夜の東京"],
		["京 夜", "夜の東京"],
		["🔥", "Heat 🔥"],
		["c++", "C++"],
		["…", "Wait..."],
		["%", "100% Love"],
		["_", "lo_fi"],
		["\\", "AC\\DC"],
	])("for %j finds only the title %j", async (search, title) => {
		const song = await createSong(app, { title, artist: "Mara Voss" });
		await createSong(app, { title: "Closer", artist: "Mara Voss" });

		expect(await browseSongIds({ search })).toEqual([song.id]);
	});

	it("needs the symbols of a term in their order", async () => {
		await createSong(app, { title: "夜の東京" });

		expect(await browseSongIds({ search: "京東" })).toEqual([]);
	});

	it("fills a page from beyond the window for a frequent term", async () => {
		const oldest = await createSong(app, { title: "Ember" });
		const older = await createSong(app, { title: "Ember" });
		await fillSearchWindow(older.owner.id);
		const newest = await createSong(app, { title: "Ember" });

		const { body } = await app
			.request(influencer)
			.get("/songs?search=ember&limit=2");

		expect(body.items).toMatchObject([{ id: newest.id }, { id: older.id }]);
		expect(
			await browseSongIds({ search: "ember", cursor: body.nextCursor }),
		).toEqual([oldest.id]);
	});

	it("pages across songs inside and outside the scanned window", async () => {
		const oldest = await createSong(app, { title: "Static Bloom" });
		await fillSearchWindow(oldest.owner.id);
		const newer = await createSong(app, { title: "Late Bloomer" });
		const newest = await createSong(app, { title: "Bloom" });

		expect(await browseSongIds({ search: "bloom" })).toEqual([
			newest.id,
			newer.id,
			oldest.id,
		]);
	});
});

describe("GET /songs/mine", () => {
	it("lists the owner's songs, inactive ones included", async () => {
		const active = await createSong(app);
		const inactive = await createSong(app, {
			owner: active.owner,
			active: false,
		});
		await createSong(app);

		expect(await listPagedIds(app, active.owner, "/songs/mine")).toEqual([
			inactive.id,
			active.id,
		]);
	});

	it("counts only the waiting offers", async () => {
		const song = await createSong(app);
		await createRequest(app, { song });
		await createRequest(app, { song, status: "accepted" });
		await createRequest(app, { song, status: "rejected" });

		const response = await app.request(song.owner).get("/songs/mine");

		expect(response.body.items).toMatchObject([
			{ openOfferCount: 1, hasOpenDeals: true },
		]);
	});
});

describe("GET /songs/:id", () => {
	it("answers 404 to another owner", async () => {
		const song = await createSong(app);

		const response = await app
			.request(await createOwner(app))
			.get(`/songs/${song.id}`);

		expect(response.status).toBe(404);
	});

	it("answers 404 for an inactive song", async () => {
		const song = await createSong(app, { active: false });

		const response = await app.request(influencer).get(`/songs/${song.id}`);

		expect(response.status).toBe(404);
	});

	it.each([
		["accepted", 200],
		["paid", 200],
		["rejected", 404],
	] as const)(
		"answers an influencer whose request on an inactive song is %s with %i",
		async (status, expectedStatusCode) => {
			const { song } = await createRequest(app, { influencer, status });
			await app
				.request(song.owner)
				.patch(`/songs/${song.id}`)
				.send({ active: false });

			const response = await app.request(influencer).get(`/songs/${song.id}`);

			expect(response.status).toBe(expectedStatusCode);
		},
	);
});
