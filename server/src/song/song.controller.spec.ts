import { createMedia } from "../../test/factories/media.factory";
import { createRequest } from "../../test/factories/request.factory";
import { createSong, type TestSong } from "../../test/factories/song.factory";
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

async function createUpload() {
	const owner = await createOwner(app);
	const audio = await createMedia(app, owner, "audio");
	return { owner, audioId: audio.id };
}

function postSong(owner: TestUser, fields: object) {
	return app
		.request(owner)
		.post("/songs")
		.send({
			title: "Low Tide",
			artist: "Lúa",
			genre: "indie",
			budgetCents: 50_000,
			active: true,
			...fields,
		});
}

function patchSong(song: TestSong, fields: object) {
	return app.request(song.owner).patch(`/songs/${song.id}`).send(fields);
}

describe("POST /songs", () => {
	it("creates a song with its whole budget remaining", async () => {
		const { owner, audioId } = await createUpload();
		const cover = await createMedia(app, owner, "cover");

		const response = await postSong(owner, {
			audioId,
			coverId: cover.id,
			budgetCents: 50_000,
		});

		expect(response.body).toMatchObject({
			remainingCents: 50_000,
			currency: "USD",
			durationSec: 180,
			coverColors: cover.colors,
			contentRequirements: { deliveryDays: 7 },
		});
	});

	it("makes one song from concurrent calls with one audioId", async () => {
		const { owner, audioId } = await createUpload();

		const responses = await Promise.all([
			postSong(owner, { audioId }).expect(201),
			postSong(owner, { audioId }).expect(201),
		]);

		expect(responses[0].body.id).toBe(responses[1].body.id);
	});

	it("applies the fields that changed before a retry", async () => {
		const { owner, audioId } = await createUpload();
		const first = await postSong(owner, { audioId, title: "Low Tid" });

		const retry = await postSong(owner, {
			audioId,
			title: "Low Tide",
			budgetCents: 20_000,
		});

		expect(retry.body).toMatchObject({
			id: first.body.id,
			title: "Low Tide",
			budgetCents: 20_000,
		});
	});

	it.each(["audio", "cover"] as const)(
		"refuses another user's %s upload",
		async (kind) => {
			const { owner, audioId } = await createUpload();
			const upload = await createMedia(app, await createOwner(app), kind);

			const response = await postSong(owner, {
				audioId,
				[`${kind}Id`]: upload.id,
			});

			expect(response.body.fieldErrors).toEqual({
				[`${kind}Id`]: "upload_not_found",
			});
		},
	);

	it.each([
		[{ title: "  " }, { title: "required" }],
		[{ genre: "polka" }, { genre: "invalid" }],
		[{ budgetCents: 99 }, { budgetCents: "too_small" }],
		[{ contentRequirements: [] }, { contentRequirements: "invalid" }],
		[
			{ contentRequirements: { deliveryDays: 0 } },
			{ "contentRequirements.deliveryDays": "too_small" },
		],
		[
			{ contentRequirements: { platforms: ["myspace"] } },
			{ "contentRequirements.platforms": "invalid" },
		],
		[
			{ contentRequirements: { soundUrl: "http://a.example" } },
			{ "contentRequirements.soundUrl": "https_required" },
		],
	])("refuses %j", async (fields, fieldErrors) => {
		const { owner, audioId } = await createUpload();

		const response = await postSong(owner, { audioId, ...fields });

		expect(response.body.fieldErrors).toEqual(fieldErrors);
	});

	it("answers 403 to an influencer", async () => {
		const response = await postSong(await createInfluencer(app), {});

		expect(response.status).toBe(403);
	});
});

describe("PATCH /songs/:id", () => {
	it.each([
		{ title: "Blue Hour" },
		{ budgetCents: 10_000 },
		{ coverId: null },
		{},
	])("with only a waiting offer accepts %j", async (fields) => {
		const { song } = await createRequest(app);

		const response = await patchSong(song, fields);

		expect(response.status).toBe(200);
	});

	it.each([
		{ active: false },
		{ budgetCents: 60_000 },
		{ title: "Night Ferry", contentRequirements: {} },
	])("with an open deal accepts %j", async (fields) => {
		const song = await createSong(app, {
			title: "Night Ferry",
			budgetCents: 50_000,
		});
		await createRequest(app, { song, status: "accepted" });

		const response = await patchSong(song, fields);

		expect(response.body).toMatchObject(fields);
	});

	it.each([
		{ title: "Blue Hour" },
		{ budgetCents: 40_000 },
		{ contentRequirements: { deliveryDays: 1 } },
	])("with an open deal refuses %j", async (fields) => {
		const { song } = await createRequest(app, { status: "accepted" });

		const response = await patchSong(song, fields);

		expect(response.body.code).toBe("song_has_open_deals");
	});

	it("refuses a budget below what was paid", async () => {
		const { song } = await createRequest(app, {
			status: "paid",
			amountCents: 8000,
		});

		const response = await patchSong(song, { budgetCents: 7999 });

		expect(response.body.fieldErrors).toEqual({ budgetCents: "below_spent" });
	});

	it("refuses null for a required field", async () => {
		const response = await patchSong(await createSong(app), { title: null });

		expect(response.body.fieldErrors).toEqual({ title: "required" });
	});

	it("refuses the audio of another song", async () => {
		const { owner, audioId } = await createUpload();
		await postSong(owner, { audioId });

		const response = await patchSong(await createSong(app, { owner }), {
			audioId,
		});

		expect(response.body.fieldErrors).toEqual({ audioId: "duplicate" });
	});

	it("answers 404 to another owner", async () => {
		const { id } = await createSong(app);

		const response = await patchSong(
			{ id, owner: await createOwner(app) },
			{ active: false },
		);

		expect(response.status).toBe(404);
	});
});
