import {
	createRequest,
	getRequest,
} from "../../test/factories/request.factory";
import { createSong, type TestSong } from "../../test/factories/song.factory";
import { createOwner } from "../../test/factories/user.factory";
import { setupApp, type TestApp } from "../../test/setup-app";

let app: TestApp;
beforeAll(async () => {
	app = await setupApp();
});
afterAll(() => app.close());

function deleteSong(song: TestSong) {
	return app.request(song.owner).delete(`/songs/${song.id}`);
}

describe("DELETE /songs/:id", () => {
	it.each([
		"accepted",
		"proof_submitted",
		"approved",
		"declined",
		"payment_failed",
	] as const)("is refused while a request is %s", async (status) => {
		const { song } = await createRequest(app, { status });

		const response = await deleteSong(song);

		expect(response.body.code).toBe("song_has_open_deals");
	});

	it("rejects the waiting offers", async () => {
		const offer = await createRequest(app);

		await deleteSong(offer.song).expect(204);

		expect(await getRequest(app, offer, "influencer")).toMatchObject({
			status: "rejected",
			lastEventType: "song_removed",
		});
	});

	it("keeps a paid request readable", async () => {
		const request = await createRequest(app, { status: "paid" });

		await deleteSong(request.song).expect(204);

		expect(await getRequest(app, request, "influencer")).toMatchObject({
			status: "paid",
			audioUrl: null,
			song: { title: "Night Ferry", isAvailable: false },
		});
	});

	it("answers 404 to another owner", async () => {
		const { id } = await createSong(app);

		const response = await deleteSong({ id, owner: await createOwner(app) });

		expect(response.status).toBe(404);
	});
});
