import type { LocalFile } from "../types";

declare global {
	interface FormData {
		/** React Native streams a part of this shape from disk. */
		append(
			name: string,
			value: { uri: string; name: string; type: string },
		): void;
	}
}

export async function appendFile(
	form: FormData,
	fieldName: string,
	file: LocalFile,
): Promise<void> {
	form.append(fieldName, {
		uri: file.uri,
		name: file.name,
		type: file.mimeType,
	});
}
