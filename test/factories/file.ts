import { randomUUID } from "node:crypto";
import { readFileSync, statSync, writeFileSync } from "node:fs";
import path from "node:path";
import type { AudioFile, LocalFile } from "~/device/types";
import { getTemporaryDirectory } from "../server/environment";

const MEDIA_DIRECTORY = path.join(__dirname, "../../server/dev/media");
const CLIP_PATH = path.join(MEDIA_DIRECTORY, "deep-end.mp3");

/** `name` is that of a demo cover. */
export function getCoverFile(name = "deep-end"): LocalFile {
	return {
		uri: path.join(MEDIA_DIRECTORY, `${name}.webp`),
		name: `${name}.webp`,
		mimeType: "image/webp",
	};
}

/** Leaves out the clip's tag and its first frame, which states the clip's own duration. */
function readAudioFrames() {
	const clip = readFileSync(CLIP_PATH);
	const firstFrameIndex = clip.indexOf(0xff);
	const frameSync = clip.subarray(firstFrameIndex, firstFrameIndex + 2);
	return clip.subarray(clip.indexOf(frameSync, firstFrameIndex + 2));
}

/** A playable mp3: a demo clip, with its frames repeated up to `sizeBytes` when that is given. */
export function createAudioFile(sizeBytes?: number): AudioFile {
	let uri = CLIP_PATH;
	if (sizeBytes !== undefined) {
		uri = path.join(getTemporaryDirectory(), `${randomUUID()}.mp3`);
		writeFileSync(uri, Buffer.alloc(sizeBytes, readAudioFrames()));
	}
	return {
		uri,
		name: "song.mp3",
		mimeType: "audio/mpeg",
		sizeBytes: statSync(uri).size,
	};
}

export async function appendFile(
	form: FormData,
	fieldName: string,
	file: LocalFile,
) {
	const content = new Uint8Array(readFileSync(file.uri));
	form.append(
		fieldName,
		new Blob([content], { type: file.mimeType }),
		file.name,
	);
}
