import { getDocumentAsync } from "expo-document-picker";
import { File } from "expo-file-system";
import type { AudioFile, PickResult } from "../types";

export async function pickAudio(): Promise<PickResult<AudioFile>> {
	// iOS drops MIME filters that it does not know, so the filter stays general.
	const result = await getDocumentAsync({ type: "audio/*" });
	const asset = result.assets?.[0];
	if (!asset) {
		return { status: "canceled" };
	}
	// Android's document providers can omit both mimeType and size.
	return {
		status: "picked",
		file: {
			uri: asset.uri,
			name: asset.name,
			mimeType: asset.mimeType ?? "application/octet-stream",
			sizeBytes: new File(asset.uri).size,
		},
	};
}
