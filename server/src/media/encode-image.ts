import { stat } from "node:fs/promises";
import { encode } from "blurhash";
import sharp from "sharp";
import { FieldErrorsException } from "../exceptions/api-exception";
import { getDominantColors } from "./dominant-colors";
import { UploadTooLargeException } from "./media.exceptions";
import {
	IMAGE_WIDTHS,
	LARGEST_IMAGE_WIDTH,
	MAXIMUM_IMAGE_BYTES,
	MAXIMUM_IMAGE_PIXELS,
} from "./media-limits";

const SAMPLE_WIDTH = 32;

// Each file is read once, and only the decoders of accepted formats see it.
sharp.cache(false);
sharp.block({ operation: ["VipsForeignLoad"] });
sharp.unblock({
	operation: [
		"VipsForeignLoadJpeg",
		"VipsForeignLoadPng",
		"VipsForeignLoadWebp",
	],
});

/** Square WebP files without metadata, with the image's blurhash and colors. */
export async function encodeImage(filePath: string, field: string) {
	const { data, info } = await decodeSquare(filePath, field);
	const resizeTo = (width: number, withoutEnlargement: boolean) =>
		sharp(data, { raw: info }).resize({ width, withoutEnlargement });
	const variants = await Promise.all(
		IMAGE_WIDTHS.map(async (width) => ({
			width,
			content: await resizeTo(width, true).webp().toBuffer(),
		})),
	);
	const sample = await resizeTo(SAMPLE_WIDTH, false)
		.ensureAlpha()
		.raw()
		.toBuffer();
	return {
		variants,
		blurhash: encode(
			new Uint8ClampedArray(sample),
			SAMPLE_WIDTH,
			SAMPLE_WIDTH,
			4,
			4,
		),
		colors: getDominantColors(sample),
	};
}

async function decodeSquare(filePath: string, field: string) {
	if ((await stat(filePath)).size > MAXIMUM_IMAGE_BYTES) {
		throw new UploadTooLargeException(field, MAXIMUM_IMAGE_BYTES);
	}
	const refuseImage = () => {
		throw new FieldErrorsException({ [field]: "image_unsupported" });
	};
	// Cameras write JPEG files that draw warnings and still decode in full.
	const image = sharp(filePath, { limitInputPixels: false, failOn: "error" });
	const { width, height } = await image.metadata().catch(refuseImage);
	if (width * height > MAXIMUM_IMAGE_PIXELS) {
		throw new FieldErrorsException({ [field]: "image_too_large" });
	}
	const side = Math.min(width, height, LARGEST_IMAGE_WIDTH);
	return image
		.autoOrient()
		.resize(side, side)
		.flatten({ background: "white" })
		.raw()
		.toBuffer({ resolveWithObject: true })
		.catch(refuseImage);
}
