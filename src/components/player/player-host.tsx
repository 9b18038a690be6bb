import { useAtomValue, useSetAtom, useStore } from "jotai";
import { useEffect, useRef } from "react";
import { AppState, View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import Video, { type VideoRef } from "react-native-video";
import {
	type AudioSource,
	playbackAtom,
	positionSecondsAtom,
	updatePlaybackAtom,
} from "~/state/player";
import { useSourceRenewal } from "./use-source-renewal";

/** The app's one native player. Mount it once, under the signed-in layout. */
export function PlayerHost() {
	const playback = useAtomValue(playbackAtom);
	if (!playback || playback.hasFailed) return null;
	return (
		<NativePlayer
			key={playback.source.key}
			songId={playback.song.id}
			source={playback.source}
			isPaused={playback.isPaused}
			seekRequest={playback.seekRequest}
		/>
	);
}

type Props = {
	songId: string;
	source: AudioSource;
	isPaused: boolean;
	seekRequest: { seconds: number } | null;
};

function NativePlayer({ songId, source, isPaused, seekRequest }: Props) {
	const store = useStore();
	const updatePlayback = useSetAtom(updatePlaybackAtom);
	const renewSource = useSourceRenewal();
	const videoRef = useRef<VideoRef>(null);
	const { key } = source;

	useEffect(() => {
		if (seekRequest) videoRef.current?.seek(seekRequest.seconds);
	}, [seekRequest]);

	// The library stops in the background, and would resume unasked on return.
	useEffect(() => {
		const subscription = AppState.addEventListener("change", (state) => {
			if (state === "background") updatePlayback(key, { isPaused: true });
		});
		return () => subscription.remove();
	}, [updatePlayback, key]);

	function rewindAndPause() {
		store.set(positionSecondsAtom, 0);
		updatePlayback(key, { isPaused: true, seekRequest: { seconds: 0 } });
	}

	return (
		<View aria-hidden style={styles.host}>
			<Video
				ref={videoRef}
				source={{
					uri: source.url,
					startPosition: Math.round(source.startSeconds * 1000),
				}}
				paused={isPaused}
				ignoreSilentSwitch="ignore"
				playWhenInactive
				preventsDisplaySleepDuringVideoPlayback={false}
				onLoad={() => updatePlayback(key, { isBuffering: false })}
				onBuffer={({ isBuffering }) => updatePlayback(key, { isBuffering })}
				onProgress={({ currentTime }) =>
					store.set(positionSecondsAtom, currentTime)
				}
				onEnd={rewindAndPause}
				onError={() => void renewSource(songId, source)}
				onAudioBecomingNoisy={() => updatePlayback(key, { isPaused: true })}
				onAudioFocusChanged={({ hasAudioFocus }) => {
					if (!hasAudioFocus) updatePlayback(key, { isPaused: true });
				}}
			/>
		</View>
	);
}

const styles = StyleSheet.create({
	host: { position: "absolute", width: 0, height: 0, overflow: "hidden" },
});
