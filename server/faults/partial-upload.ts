import { request } from "node:http";
import { MP3_CLIP } from "../test/media-files";
import type { ApiUser } from "./api-user";
import { createUploadForm } from "./deal-steps";
import type { Deployment } from "./deployment";
import { waitUntil } from "./wait-until";

/** Sends half of an audio upload, and resolves once its file is on disk. */
export async function startPartialUpload(
	deployment: Deployment,
	owner: ApiUser,
) {
	const form = new Response(createUploadForm({ audio: MP3_CLIP }));
	const body = Buffer.from(await form.arrayBuffer());
	const sentByteCount = Math.floor(body.length / 2);
	const upload = request(`${deployment.url}/songs/media`, {
		method: "POST",
		agent: false,
		headers: {
			...Object.fromEntries(form.headers),
			"Content-Length": body.length,
			Authorization: `Bearer ${owner.accessToken}`,
		},
	});
	const statusCode = new Promise<number | undefined>((resolve) => {
		upload.on("response", (response) => resolve(response.resume().statusCode));
		upload.on("error", () => resolve(undefined));
	});
	upload.write(body.subarray(0, sentByteCount));
	await waitUntil(async () => (await deployment.listMediaFiles()).length);
	return {
		abort: () => upload.destroy(),
		/** Resolves with the status code, or undefined if the connection is lost. */
		finish() {
			upload.end(body.subarray(sentByteCount));
			return statusCode;
		},
	};
}
