import { useEffect, useRef, useState } from "react";
import { ApiError } from "~/api/error";
import { uploadSongMedia } from "~/api/song";
import { useDevice } from "~/device/context";
import type { LocalFile } from "~/device/types";

const PARTS = ["audio", "cover"] as const;

type Part = (typeof PARTS)[number];
type Upload = { uri: string; id: Promise<string> };
type UploadIds = { audioId?: string; coverId?: string };

/**
 * Uploads each file in a request of its own and remembers it, so that a retry
 * sends only what is missing, and repeats the `audioId` that identifies the song.
 */
export function useMediaUploads() {
	const device = useDevice();
	const [audioPercent, setAudioPercent] = useState<number>();
	const uploadsRef = useRef(new Map<Part, Upload>());
	const abortControllerRef = useRef<AbortController>(undefined);

	useEffect(() => {
		const abortController = new AbortController();
		abortControllerRef.current = abortController;
		return () => abortController.abort();
	}, []);

	async function sendFile(part: Part, file: LocalFile): Promise<string> {
		const setPercent = part === "audio" ? setAudioPercent : undefined;
		setPercent?.(0);
		try {
			const form = new FormData();
			await device.appendFile(form, part, file);
			const media = await uploadSongMedia(form, {
				signal: abortControllerRef.current?.signal,
				onProgress: (fraction) => setPercent?.(Math.floor(fraction * 100)),
			});
			const id = media[`${part}Id`];
			if (!id) throw new Error(`POST /songs/media returned no ${part}Id`);
			return id;
		} finally {
			setPercent?.(undefined);
		}
	}

	async function getUploadId(part: Part, file: LocalFile | null) {
		if (!file) return undefined;
		const uploads = uploadsRef.current;
		const previous = uploads.get(part);
		const upload =
			previous?.uri === file.uri
				? previous
				: { uri: file.uri, id: sendFile(part, file) };
		uploads.set(part, upload);
		try {
			return await upload.id;
		} catch (error) {
			if (uploads.get(part) === upload) uploads.delete(part);
			throw error;
		}
	}

	/** Uploads `files`, then calls `save` with their IDs. */
	async function saveWithUploads<Result>(
		files: Record<Part, LocalFile | null>,
		save: (ids: UploadIds) => Promise<Result>,
	): Promise<Result> {
		const [audioId, coverId] = await Promise.all(
			PARTS.map((part) => getUploadId(part, files[part])),
		);
		try {
			return await save({ audioId, coverId });
		} catch (error) {
			// The server deletes an unused upload after a day; a retry must send it again.
			for (const part of PARTS) {
				if (error instanceof ApiError && error.fieldErrors[`${part}Id`]) {
					uploadsRef.current.delete(part);
				}
			}
			throw error;
		}
	}

	return { audioPercent, saveWithUploads };
}
