import { readFileSync } from "node:fs";
import path from "node:path";
import sharp from "sharp";

const readClip = (fileName: string) =>
	readFileSync(path.join(__dirname, "../dev/media", fileName));

export const MP3_CLIP = readClip("afterimage.mp3");
export const M4A_CLIP = readClip("third-set.m4a");

export function createImage(
	width: number,
	height: number,
	background = "#ff0000",
) {
	return sharp({ create: { width, height, channels: 4, background } });
}

/** The path and query of a URL that the API returned. */
export function getRelativeUrl(url: string): string {
	const { pathname, search } = new URL(url);
	return pathname + search;
}
