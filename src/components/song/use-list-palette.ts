import { useAtomValue } from "jotai";
import type { Song } from "~/api/song";
import { loadedSongAtom } from "~/state/player";
import { getSongPalette, type Palette } from "~/theme/palettes";

/** A list takes its tint from the song in the player, or else from its first song. */
export function useListPalette(songs: Song[] | undefined): Palette | undefined {
	const song = useAtomValue(loadedSongAtom) ?? songs?.[0];
	return song && getSongPalette(song);
}
