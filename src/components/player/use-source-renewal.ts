import { useQueryClient } from "@tanstack/react-query";
import { t } from "i18next";
import { useStore } from "jotai";
import { getSongQuery } from "~/api/song";
import { showErrorToast } from "~/primitives/toast";
import {
	type AudioSource,
	createAudioSource,
	playbackAtom,
	positionSecondsAtom,
	updatePlaybackAtom,
} from "~/state/player";

/**
 * Returns the handler of a playback error. Audio URLs expire, so it asks the
 * server for the current one, and reports a failure only when none is newer.
 */
export function useSourceRenewal() {
	const store = useStore();
	const queryClient = useQueryClient();

	return async function renewSource(songId: string, source: AudioSource) {
		store.set(updatePlaybackAtom, source.key, { isBuffering: true });
		const song = await queryClient
			// The default network mode would buffer until the device is online.
			.fetchQuery({
				...getSongQuery(songId),
				staleTime: 0,
				networkMode: "always",
			})
			.catch(() => undefined);
		if (store.get(playbackAtom)?.source.key !== source.key) return;

		if (song && song.audioUrl !== source.url) {
			store.set(updatePlaybackAtom, source.key, {
				song,
				source: createAudioSource(
					song.audioUrl,
					store.get(positionSecondsAtom),
				),
				seekRequest: null,
			});
			return;
		}
		store.set(updatePlaybackAtom, source.key, { hasFailed: true });
		showErrorToast(t("player.failureToast"));
	};
}
