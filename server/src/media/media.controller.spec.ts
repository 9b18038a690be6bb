import sharp from "sharp";
import { createOwner } from "../../test/factories/user.factory";
import {
	createImage,
	getRelativeUrl,
	M4A_CLIP,
	MP3_CLIP,
} from "../../test/media-files";
import { setupApp, type TestApp } from "../../test/setup-app";
import { HOUR_MS } from "../clock/durations";

let app: TestApp;
beforeAll(async () => {
	app = await setupApp();
});
afterAll(() => app.close());

async function upload(field: "audio" | "cover", content: Buffer) {
	const { body } = await app
		.request(await createOwner(app))
		.post("/songs/media")
		.attach(field, content, "file");
	return { id: body[`${field}Id`], url: getRelativeUrl(body[`${field}Url`]) };
}

async function downloadImage(url: string) {
	return sharp((await app.request().get(url)).body);
}

describe("GET /media/audio/:fileName", () => {
	it.each([
		["audio/mpeg", MP3_CLIP],
		["audio/mp4", M4A_CLIP],
	])("serves a range as %s", async (type, content) => {
		const { url } = await upload("audio", content);

		const response = await app.request().get(url).set("Range", "bytes=10-19");

		expect(response).toMatchObject({ status: 206, type });
		expect(response.body).toEqual(content.subarray(10, 20));
	});

	it("answers a range past the end with 416", async () => {
		const { url } = await upload("audio", MP3_CLIP);

		const response = await app
			.request()
			.get(url)
			.set("Range", "bytes=99999999-");

		expect(response.status).toBe(416);
	});

	it.each([
		[5, 200],
		[12, 403],
	])("after %i hours gives %i", async (hours, status) => {
		const { url } = await upload("audio", MP3_CLIP);
		app.clock.advance(hours * HOUR_MS);

		expect((await app.request().get(url)).status).toBe(status);
	});

	it("refuses another file's signature", async () => {
		const signed = await upload("audio", MP3_CLIP);
		const other = await upload("audio", MP3_CLIP);

		const response = await app
			.request()
			.get(signed.url.replace(signed.id, other.id));

		expect(response.body.code).toBe("link_expired");
	});

	it("refuses a changed expiry", async () => {
		const { url } = await upload("audio", MP3_CLIP);

		const response = await app
			.request()
			.get(url.replace("expires=", "expires=1"));

		expect(response.body.code).toBe("link_expired");
	});
});

describe("GET /media/images/:id", () => {
	it.each([
		["?width=56", 128],
		["?width=129", 384],
		["?width=4000", 1024],
		["", 1024],
	])("answers %j with a square of %i", async (query, side) => {
		const { url } = await upload(
			"cover",
			await createImage(1600, 1200).jpeg().toBuffer(),
		);

		const image = await downloadImage(url + query);

		expect(await image.metadata()).toMatchObject({ width: side, height: side });
	});

	it("rotates by EXIF", async () => {
		const blueHalf = await createImage(32, 64, "#0000ff").png().toBuffer();
		const blueOnLeft = createImage(64, 64).composite([
			{ input: blueHalf, gravity: "west" },
		]);
		const { url } = await upload(
			"cover",
			await blueOnLeft.withMetadata({ orientation: 6 }).jpeg().toBuffer(),
		);

		const image = await downloadImage(url);

		const topRight = { left: 60, top: 0, width: 1, height: 1 };
		const [, , blue] = await image.extract(topRight).raw().toBuffer();
		expect(blue).toBeGreaterThan(200);
	});

	it("strips metadata", async () => {
		const original = createImage(64, 64).withExif({ IFD0: { Artist: "Maya" } });
		const { url } = await upload("cover", await original.jpeg().toBuffer());

		const image = await downloadImage(url);

		expect((await image.metadata()).exif).toBeUndefined();
	});

	it("does not serve audio by its ID", async () => {
		const { id } = await upload("audio", MP3_CLIP);

		const response = await app.request().get(`/media/images/${id}`);

		expect(response.status).toBe(404);
	});
});
