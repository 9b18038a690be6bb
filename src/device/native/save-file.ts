import { File, Paths } from "expo-file-system";
import { shareAsync } from "expo-sharing";

/** A file name holds 255 bytes, and a character takes up to four. */
const MAXIMUM_NAME_LENGTH = 60;

/** `File` treats its path as a URI, so characters that are special there go too. */
function getFileName(url: string, baseName: string): string {
	const [extension = ""] = /\.\w+(?=\?|$)/.exec(url) ?? [];
	const safeName = baseName.replace(/[^\p{L}\p{M}\p{N}()-]+/gu, " ");
	const shortName = [...safeName].slice(0, MAXIMUM_NAME_LENGTH).join("");
	return `${shortName.trim()}${extension}`;
}

/** The share sheet lets the user keep the file or hand it to a video editor. */
export async function saveFile(url: string, baseName: string): Promise<void> {
	const file = await File.downloadFileAsync(
		url,
		new File(Paths.cache, getFileName(url, baseName)),
		{ idempotent: true },
	);
	await shareAsync(file.uri);
}
