import { once } from "node:events";
import { readdir } from "node:fs/promises";
import { request as createHttpRequest } from "node:http";
import {
	createInfluencer,
	createOwner,
	type TestUser,
} from "../../test/factories/user.factory";
import { createImage, M4A_CLIP, MP3_CLIP } from "../../test/media-files";
import { setupApp, type TestApp } from "../../test/setup-app";
import { getIncomingDirectory, MediaStorage } from "./media-storage";

const MEGABYTE = 1024 * 1024;

let app: TestApp;
let owner: TestUser;
beforeAll(async () => {
	app = await setupApp({ LOG_LEVEL: "silent" });
});
beforeEach(async () => {
	owner = await createOwner(app);
});
afterAll(() => app.close());

function upload(field: string, content: Buffer, fileName = "upload.mp3") {
	return app
		.request(owner)
		.post("/songs/media")
		.attach(field, content, fileName);
}

const listIncomingFiles = () => readdir(getIncomingDirectory(app.settings));

describe("audio", () => {
	it.each([
		["mp3", MP3_CLIP, "song.m4a"],
		["m4a", M4A_CLIP, "song.mp3"],
	])(
		"recognizes %s by content, not by name",
		async (extension, content, fileName) => {
			const { body } = await upload("audio", content, fileName);

			expect(body.audioUrl).toContain(`${body.audioId}.${extension}?`);
			expect(body.durationSec).toBeGreaterThan(5);
		},
	);

	it.each([
		["text", Buffer.from("not audio")],
		["an empty file", Buffer.alloc(0)],
		["an m4a cut off in its header", M4A_CLIP.subarray(0, 40)],
	])("refuses %s", async (_name, content) => {
		const response = await upload("audio", content);

		expect(response.body.fieldErrors).toEqual({ audio: "audio_unsupported" });
	});

	it.each([
		[20 * MEGABYTE, 201],
		[20 * MEGABYTE + 1, 413],
	])("answers %i bytes with %i", async (size, status) => {
		const response = await upload("audio", Buffer.concat([MP3_CLIP], size));

		expect(response.status).toBe(status);
	});

	it("is for owners only", async () => {
		const response = await app
			.request(await createInfluencer(app))
			.post("/songs/media");

		expect(response.body.code).toBe("wrong_role");
	});

	it("requires a file", async () => {
		const response = await app.request(owner).post("/songs/media");

		expect(response.body.fieldErrors).toEqual({ audio: "required" });
	});
});

describe("images", () => {
	it("stores a cover beside its audio in one call", async () => {
		const cover = await createImage(64, 64).png().toBuffer();

		const { body } = await upload("audio", MP3_CLIP).attach(
			"cover",
			cover,
			"cover.png",
		);

		expect(body).toMatchObject({
			audioId: expect.any(String),
			coverId: expect.any(String),
		});
	});

	it("stores a profile photo", async () => {
		const photo = await createImage(64, 64).jpeg().toBuffer();

		const { body } = await app
			.request(owner)
			.post("/users/me/photo")
			.attach("photo", photo, "me.jpg");

		expect(body.photoUrl).toContain(body.photoId);
	});

	it.each([
		["audio", MP3_CLIP],
		[
			"SVG",
			Buffer.from(
				'<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>',
			),
		],
	])("refuses %s as a cover", async (_name, content) => {
		const response = await upload("cover", content, "cover.png");

		expect(response.body.fieldErrors).toEqual({ cover: "image_unsupported" });
	});

	it("refuses more than 10 MB", async () => {
		const response = await upload("cover", Buffer.alloc(10 * MEGABYTE + 1));

		expect(response.status).toBe(413);
	});

	it("refuses more than 50 megapixels", async () => {
		const response = await upload(
			"cover",
			await createImage(10_000, 5001).png().toBuffer(),
		);

		expect(response.body.fieldErrors).toEqual({ cover: "image_too_large" });
	});
});

describe("a failed upload", () => {
	it("leaves no file when it is refused", async () => {
		await upload("audio", MP3_CLIP)
			.attach("cover", Buffer.from("x"), "cover.png")
			.expect(422);

		expect(await listIncomingFiles()).toEqual([]);
	});

	it("leaves no file when it is cut off", async () => {
		const request = createHttpRequest(`${app.url}/songs/media`, {
			method: "POST",
			headers: {
				Authorization: `Bearer ${app.getAccessToken(owner)}`,
				"Content-Type": "multipart/form-data; boundary=part",
			},
		});
		request.write(
			'--part\r\nContent-Disposition: form-data; name="audio"; filename="a.mp3"\r\n\r\n',
		);
		request.write(MP3_CLIP);
		await expect.poll(listIncomingFiles, { timeout: 10_000 }).toHaveLength(1);

		await once(request.destroy(), "error");

		await expect.poll(listIncomingFiles, { timeout: 10_000 }).toEqual([]);
	});

	it("leaves no row when the disk is full", async () => {
		vi.spyOn(app.get(MediaStorage), "moveFile").mockRejectedValueOnce(
			new Error("ENOSPC"),
		);

		await upload("audio", MP3_CLIP).expect(500);

		expect(
			await app.query("select from media where user_id = $1", [owner.id]),
		).toEqual([]);
	});
});

it("answers 400 to a multipart body that is not a form", async () => {
	const response = await app
		.request(await createOwner(app))
		.post("/songs/media")
		.type("multipart/mixed; boundary=b")
		.send("--b--");

	expect(response.status).toBe(400);
});
