import { createSong } from "../../test/factories/song.factory";
import { createOwner } from "../../test/factories/user.factory";
import { setupApp, type TestApp } from "../../test/setup-app";

let app: TestApp;
beforeAll(async () => {
	app = await setupApp();
});
afterAll(() => app.close());

it.each([
	[100, 50, 150],
	[1004, 100, 1104],
	[1005, 101, 1106],
	[1_000_000_000, 100_000_000, 1_100_000_000],
])(
	"for amountCents=%i gives feeCents=%i and totalCents=%i",
	async (amountCents, feeCents, totalCents) => {
		const response = await app
			.request(await createOwner(app))
			.get("/fees")
			.query({ amountCents });

		expect(response.body).toEqual({
			feeCents,
			totalCents,
			remainingAfterAcceptCents: null,
		});
	},
);

it("gives the budget that would remain on a song", async () => {
	const song = await createSong(app, { budgetCents: 26_000 });

	const response = await app
		.request(song.owner)
		.get("/fees")
		.query({ amountCents: 12_000, songId: song.id });

	expect(response.body.remainingAfterAcceptCents).toBe(14_000);
});

it("answers 404 for another owner's song", async () => {
	const song = await createSong(app);

	const response = await app
		.request(await createOwner(app))
		.get("/fees")
		.query({ amountCents: 100, songId: song.id });

	expect(response.status).toBe(404);
});
