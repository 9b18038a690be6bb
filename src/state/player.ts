import { atom, useAtomValue } from "jotai";
import { useMemo } from "react";

export type PlayableSong = {
	id: string;
	title: string;
	artist: string;
	coverUrl: string | null;
	coverBlurhash: string | null;
	coverColors: string[];
	audioUrl: string;
	durationSec: number;
};

/** A new `key` replaces the native player, which cannot recover from an error. */
export type AudioSource = { key: number; url: string; startSeconds: number };

type Playback = {
	song: PlayableSong;
	source: AudioSource;
	isPaused: boolean;
	isBuffering: boolean;
	hasFailed: boolean;
	/** A new object for each seek, so that the same position can be requested twice. */
	seekRequest: { seconds: number } | null;
};

type PlaybackStatus = "paused" | "buffering" | "playing" | "failed";

export const playbackAtom = atom<Playback | null>(null);

export const loadedSongAtom = atom((get) => get(playbackAtom)?.song);

/** Kept out of `playbackAtom`, so that playback re-renders only the progress. */
export const positionSecondsAtom = atom(0);

let sourceCount = 0;

export function createAudioSource(
	url: string,
	startSeconds: number,
): AudioSource {
	return { key: ++sourceCount, url, startSeconds };
}

/** Does nothing once `sourceKey` is replaced, which discards a late event or response. */
export const updatePlaybackAtom = atom(
	null,
	(get, set, sourceKey: number, changes: Partial<Playback>) => {
		const playback = get(playbackAtom);
		if (playback?.source.key === sourceKey) {
			set(playbackAtom, { ...playback, ...changes });
		}
	},
);

const loadSongAtom = atom(
	null,
	(_get, set, song: PlayableSong, startSeconds: number) => {
		set(positionSecondsAtom, startSeconds);
		set(playbackAtom, {
			song,
			source: createAudioSource(song.audioUrl, startSeconds),
			isPaused: false,
			isBuffering: true,
			hasFailed: false,
			seekRequest: null,
		});
	},
);

/** Plays `song`, pauses it, or reloads it at the position where it failed. */
export const togglePlaybackAtom = atom(null, (get, set, song: PlayableSong) => {
	const playback = get(playbackAtom);
	if (playback?.song.id !== song.id) {
		set(loadSongAtom, song, 0);
	} else if (playback.hasFailed) {
		set(loadSongAtom, song, get(positionSecondsAtom));
	} else {
		set(playbackAtom, { ...playback, isPaused: !playback.isPaused });
	}
});

/** Seeking in a song that is not loaded starts it at `seconds`. */
export const seekSongAtom = atom(
	null,
	(get, set, song: PlayableSong, seconds: number) => {
		const playback = get(playbackAtom);
		if (playback?.song.id !== song.id || playback.hasFailed) {
			set(loadSongAtom, song, seconds);
			return;
		}
		set(positionSecondsAtom, seconds);
		set(playbackAtom, { ...playback, seekRequest: { seconds } });
	},
);

export const unloadSongAtom = atom(null, (get, set, songId: string) => {
	if (get(loadedSongAtom)?.id === songId) set(playbackAtom, null);
});

/** Applies an edit of the loaded song. New audio stops it. */
export const replaceSongAtom = atom(
	null,
	(get, set, song: PlayableSong, hasNewAudio: boolean) => {
		const playback = get(playbackAtom);
		if (playback?.song.id !== song.id) return;
		set(playbackAtom, hasNewAudio ? null : { ...playback, song });
	},
);

function getPlaybackStatus(
	playback: Playback | null,
	songId: string,
): PlaybackStatus {
	if (playback?.song.id !== songId) return "paused";
	if (playback.hasFailed) return "failed";
	if (playback.isPaused) return "paused";
	return playback.isBuffering ? "buffering" : "playing";
}

/** Re-renders only when the status of this song changes. */
export function usePlaybackStatus(songId: string): PlaybackStatus {
	const statusAtom = useMemo(
		() => atom((get) => getPlaybackStatus(get(playbackAtom), songId)),
		[songId],
	);
	return useAtomValue(statusAtom);
}

/** Returns 0, without re-rendering, while another song is loaded. */
export function usePositionSeconds(songId: string): number {
	const songPositionAtom = useMemo(
		() =>
			atom((get) =>
				get(loadedSongAtom)?.id === songId ? get(positionSecondsAtom) : 0,
			),
		[songId],
	);
	return useAtomValue(songPositionAtom);
}
