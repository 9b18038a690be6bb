import { type IFormat, parseFile } from "music-metadata";
import { FieldErrorsException } from "../exceptions/api-exception";

/** `filePath` has no extension, so that only the content decides the type. */
export async function readAudio(filePath: string) {
	// Without `duration`, a VBR file that lacks a Xing header reports none.
	const format = await parseFile(filePath, {
		duration: true,
		skipCovers: true,
	}).then(
		(metadata) => metadata.format,
		() => undefined,
	);
	const extension = format && getExtension(format);
	if (!extension || !format.duration || !isPlausibleDuration(format.duration)) {
		throw new FieldErrorsException({ audio: "audio_unsupported" });
	}
	return { extension, durationSec: Math.max(1, Math.round(format.duration)) };
}

function getExtension({ container, codec = "", hasVideo }: IFormat) {
	if (container === "MPEG" && codec.endsWith("Layer 3")) {
		return "mp3" as const;
	}
	const isMp4Audio =
		codec === "MPEG-4/AAC" || (codec === "ALAC" && container !== "CAF");
	return isMp4Audio && !hasVideo ? ("m4a" as const) : undefined;
}

/** A header can state any duration, also one that overflows the column. */
function isPlausibleDuration(seconds: number): boolean {
	return seconds > 0 && seconds <= 24 * 60 * 60;
}
