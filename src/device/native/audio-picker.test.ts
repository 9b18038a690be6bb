import { getDocumentAsync } from "expo-document-picker";
import { pickAudio } from "./audio-picker";

jest.mock("expo-document-picker", () => ({ getDocumentAsync: jest.fn() }));
jest.mock("expo-file-system", () => ({
	File: class {
		size = 5_000_000;
	},
}));

function pickDocument(asset: { mimeType?: string; size?: number }) {
	jest.mocked(getDocumentAsync).mockResolvedValue({
		canceled: false,
		assets: [
			{ uri: "file:///a.mp3", name: "a.mp3", lastModified: 0, ...asset },
		],
	});
}

it("returns the picked file with its size on disk", async () => {
	pickDocument({ mimeType: "audio/mpeg", size: 1 });

	expect(await pickAudio()).toEqual({
		status: "picked",
		file: {
			uri: "file:///a.mp3",
			name: "a.mp3",
			mimeType: "audio/mpeg",
			sizeBytes: 5_000_000,
		},
	});
});

it("supplies a mimeType when the document provider omits it", async () => {
	pickDocument({});

	expect(await pickAudio()).toMatchObject({
		file: { mimeType: "application/octet-stream" },
	});
});

it("reports a canceled picker", async () => {
	jest
		.mocked(getDocumentAsync)
		.mockResolvedValue({ canceled: true, assets: null });

	expect(await pickAudio()).toEqual({ status: "canceled" });
});
