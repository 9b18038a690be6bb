import { formatFileSize, getAudioFileError } from "./audio-file";

const LIMIT_BYTES = 20 * 1024 * 1024;

function createFile(name: string, sizeBytes: number) {
	return { uri: "file:///audio", mimeType: "audio/mpeg", name, sizeBytes };
}

it.each([
	["song.mp3", LIMIT_BYTES],
	["SONG.MP3", 1],
	["voice memo.v2.m4a", 1000],
])("accepts name=%s with sizeBytes=%d", (name, sizeBytes) => {
	expect(getAudioFileError(createFile(name, sizeBytes))).toBeUndefined();
});

it.each([
	["song.mp3", LIMIT_BYTES + 1, "The limit is 20 MB"],
	["song.mp3", 0, "empty or can't be opened"],
	["song.ogg", 1000, "Choose an MP3 or M4A"],
	["song.mp3.mp4", 1000, "Choose an MP3 or M4A"],
])("refuses name=%s with sizeBytes=%d", (name, sizeBytes, expected) => {
	expect(getAudioFileError(createFile(name, sizeBytes))).toContain(expected);
});

it("formats a size just over the limit as more than the limit", () => {
	expect(formatFileSize(LIMIT_BYTES + 1)).toBe("20.1 MB");
});
