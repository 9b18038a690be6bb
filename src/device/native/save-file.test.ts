import { shareAsync } from "expo-sharing";
import { saveFile } from "./save-file";

const mockDownload = jest.fn();

jest.mock("expo-sharing", () => ({ shareAsync: jest.fn() }));
jest.mock("expo-file-system", () => ({
	Paths: { cache: "file:///cache" },
	File: class {
		uri: string;

		static downloadFileAsync(url: string, destination: unknown): unknown {
			return mockDownload(url, destination);
		}

		constructor(...segments: string[]) {
			this.uri = segments.join("/");
		}
	},
}));

const AUDIO_URL = "https://api.example.com/media/audio/1.m4a?expires=1";

beforeEach(() => {
	mockDownload.mockImplementation(async (_url, destination) => destination);
});

it("shares the download under baseName with the URL's extension", async () => {
	await saveFile(AUDIO_URL, "Lúa - Low Tide");

	expect(shareAsync).toHaveBeenCalledWith("file:///cache/Lúa - Low Tide.m4a");
});

it("keeps a baseName with path characters inside the cache directory", async () => {
	await saveFile(AUDIO_URL, "../AC/DC - 100% #1");

	expect(shareAsync).toHaveBeenCalledWith("file:///cache/AC DC - 100 1.m4a");
});

it("rejects without sharing when the download fails", async () => {
	mockDownload.mockRejectedValue(new Error("UnableToDownload"));

	await expect(saveFile(AUDIO_URL, "Low Tide")).rejects.toThrow();
	expect(shareAsync).not.toHaveBeenCalled();
});
