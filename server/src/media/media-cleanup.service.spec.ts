import { existsSync } from "node:fs";
import { writeFile } from "node:fs/promises";
import path from "node:path";
import { createMedia } from "../../test/factories/media.factory";
import { createSong } from "../../test/factories/song.factory";
import { createOwner } from "../../test/factories/user.factory";
import { MP3_CLIP } from "../../test/media-files";
import { setupApp, type TestApp } from "../../test/setup-app";
import { HOUR_MS } from "../clock/durations";
import { getIncomingDirectory, MediaStorage } from "./media-storage";

let app: TestApp;
beforeAll(async () => {
	app = await setupApp();
});
afterAll(() => app.close());

async function cleanUpAfter(hours: number): Promise<void> {
	app.clock.advance(hours * HOUR_MS);
	await app.runTask("delete_unused_uploads");
	await app.runJobs();
}

it.each([
	[23, true],
	[25, false],
])("after %i hours, an unused upload exists: %s", async (hours, expected) => {
	const { body } = await app
		.request(await createOwner(app))
		.post("/songs/media")
		.attach("audio", MP3_CLIP, "song.mp3");

	await cleanUpAfter(hours);

	expect(existsSync(app.get(MediaStorage).getDirectory(body.audioId))).toBe(
		expected,
	);
});

it("keeps a song's audio and cover and a profile's photo", async () => {
	const owner = await createOwner(app);
	const cover = await createMedia(app, owner, "cover");
	const photo = await createMedia(app, owner, "photo");
	await createSong(app, { owner, coverId: cover.id });
	await app.request(owner).patch("/users/me").send({ photoId: photo.id });

	await cleanUpAfter(25);

	expect(
		await app.query("select from media where user_id = $1", [owner.id]),
	).toHaveLength(3);
});

it("deletes the partial file of a killed instance", async () => {
	const filePath = path.join(getIncomingDirectory(app.settings), "partial");
	await writeFile(filePath, "ID3");

	await cleanUpAfter(25);

	expect(existsSync(filePath)).toBe(false);
});
