import { t } from "i18next";
import { limits } from "~/api/generated/limits";
import type { AudioFile } from "~/device/types";
import { formatCount } from "~/utils/format-number";

export const MAXIMUM_AUDIO_BYTES = limits.SongMediaDto.audio.maxLength;
const BYTES_PER_MEGABYTE = 1024 * 1024;
// The pickers' MIME types are unreliable, and the server checks the content.
const AUDIO_EXTENSION = /\.(mp3|m4a)$/i;

/** Rounds up, so that a file over the limit never reads as the limit. */
export function formatFileSize(sizeBytes: number): string {
	const megabytes = Math.ceil((sizeBytes * 10) / BYTES_PER_MEGABYTE) / 10;
	return t("songs.audio.megabytes", { value: formatCount(megabytes) });
}

/** Returns why `file` cannot be uploaded, or undefined. */
export function getAudioFileError(file: AudioFile): string | undefined {
	if (!AUDIO_EXTENSION.test(file.name)) return t("songs.audio.wrongType");
	if (file.sizeBytes === 0) return t("common.picker.audio.unreadable");
	if (file.sizeBytes > MAXIMUM_AUDIO_BYTES) {
		return t("songs.audio.tooLarge", {
			limit: formatFileSize(MAXIMUM_AUDIO_BYTES),
		});
	}
	return undefined;
}
