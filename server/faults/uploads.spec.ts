import { randomBytes } from "node:crypto";
import { utimes } from "node:fs/promises";
import sharp from "sharp";
import { DAY_MS } from "../src/clock/durations";
import { MP3_CLIP } from "../test/media-files";
import { ApiUser } from "./api-user";
import { createUploadForm } from "./deal-steps";
import { createDeployment, type Deployment } from "./deployment";
import { startPartialUpload } from "./partial-upload";
import { waitUntil } from "./wait-until";

const KIBIBYTE = 1024;

let deployment: Deployment;
beforeEach(async () => {
	deployment = await createDeployment();
});
afterEach(() => deployment.close());

async function startInstance(options?: { maximumFileBytes: number }) {
	const [instance] = deployment.instances;
	await instance.start(options);
	return { instance, owner: await ApiUser.signUp(deployment.url, "owner") };
}

const waitUntilNoFileRemains = () =>
	waitUntil(async () => (await deployment.listMediaFiles()).length === 0);

const listMediaRows = () => deployment.queryRows("select id from media");

it("keeps nothing of an upload that the client cuts off", async () => {
	const { instance, owner } = await startInstance();
	const upload = await startPartialUpload(deployment, owner);

	upload.abort();

	await waitUntilNoFileRemains();
	await instance.stop("SIGTERM");
	expect(await listMediaRows()).toEqual([]);
	expect(instance.getErrorLines()).toEqual([]);
});

it("deletes the partial file of a killed instance after a day", async () => {
	const { instance, owner } = await startInstance();
	await startPartialUpload(deployment, owner);
	await instance.stop("SIGKILL");
	const [filePath] = await deployment.listMediaFiles();
	const modifiedAt = new Date(Date.now() - 2 * DAY_MS);
	await utimes(filePath, modifiedAt, modifiedAt);

	await instance.start();
	await deployment.queryRows(
		"select graphile_worker.add_job('delete_unused_uploads')",
	);

	await waitUntilNoFileRemains();
	expect(await listMediaRows()).toEqual([]);
});

// A file size limit fails a write halfway, as a full disk does, and needs no root.
describe("on a full disk", () => {
	it("keeps nothing of audio that does not fit", async () => {
		const { owner } = await startInstance({ maximumFileBytes: 64 * KIBIBYTE });
		const form = createUploadForm({ audio: MP3_CLIP });

		const response = await owner.sendRequest("POST", "/songs/media", form);

		expect(response.status).toBe(500);
		expect(await deployment.listMediaFiles()).toEqual([]);
		expect(await listMediaRows()).toEqual([]);
	});

	it("keeps nothing of a cover whose largest width does not fit", async () => {
		const raw = { width: 1024, height: 1024, channels: 1 } as const;
		// One bit of noise per pixel takes 128 KiB as PNG, and far more as WebP.
		const cover = await sharp(randomBytes(raw.width * raw.height), { raw })
			.threshold()
			.png({ colors: 2 })
			.toBuffer();
		const maximumFileBytes = 192 * KIBIBYTE;
		const { owner } = await startInstance({ maximumFileBytes });
		const form = createUploadForm({ cover });

		const response = await owner.sendRequest("POST", "/songs/media", form);

		expect(cover.length).toBeLessThan(maximumFileBytes);
		expect(response.status).toBe(500);
		expect(await deployment.listMediaFiles()).toEqual([]);
		expect(await listMediaRows()).toEqual([]);
	});
});
