import { ImageManipulator, SaveFormat } from "expo-image-manipulator";
import {
	launchImageLibraryAsync,
	requestMediaLibraryPermissionsAsync,
} from "expo-image-picker";
import type { LocalFile, PickResult } from "../types";

/** The largest width that the server stores. */
const MAXIMUM_SIDE_PIXELS = 1024;

/** Saves a JPEG, because the server cannot decode HEIC. */
async function cropToSquare(uri: string): Promise<string> {
	// The picker can report a size of 0, so the size comes from the decoded image.
	const source = await ImageManipulator.manipulate(uri).renderAsync();
	const side = Math.min(source.width, source.height);
	const outputSide = Math.min(side, MAXIMUM_SIDE_PIXELS);
	const square = await ImageManipulator.manipulate(uri)
		.crop({
			originX: Math.floor((source.width - side) / 2),
			originY: Math.floor((source.height - side) / 2),
			width: side,
			height: side,
		})
		.resize({ width: outputSide, height: outputSide })
		.renderAsync();
	const saved = await square.saveAsync({
		format: SaveFormat.JPEG,
		compress: 0.9,
	});
	return saved.uri;
}

export async function pickSquareImage(): Promise<PickResult<LocalFile>> {
	const permission = await requestMediaLibraryPermissionsAsync();
	if (!permission.granted) {
		return { status: "denied" };
	}
	const result = await launchImageLibraryAsync({
		mediaTypes: "images",
		allowsEditing: true,
		aspect: [1, 1],
	});
	const asset = result.assets?.[0];
	if (!asset) {
		return { status: "canceled" };
	}
	const uri = await cropToSquare(asset.uri);
	return {
		status: "picked",
		file: { uri, name: "image.jpg", mimeType: "image/jpeg" },
	};
}
