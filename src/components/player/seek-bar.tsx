import { useSetAtom } from "jotai";
import { useCallback, useEffect, useMemo, useState } from "react";
import { useTranslation } from "react-i18next";
import { type AccessibilityActionEvent, View } from "react-native";
import { Slider } from "react-native-awesome-slider";
import { useDerivedValue, useSharedValue } from "react-native-reanimated";
import { StyleSheet, useUnistyles } from "react-native-unistyles";
import { Text } from "~/primitives/text";
import {
	type PlayableSong,
	seekSongAtom,
	usePositionSeconds,
} from "~/state/player";
import { formatDuration } from "~/utils/format-time";
import { getAccentColor } from "./accent-color";

const ACCESSIBILITY_STEP_SECONDS = 10;
const ACCESSIBILITY_ACTIONS = [{ name: "increment" }, { name: "decrement" }];
const TRACK_HEIGHT = 6;
const TRACK_STYLE = { borderRadius: TRACK_HEIGHT / 2 };
/** Extends the track to a 44-point target. */
const HIT_SLOP = { top: 19, bottom: 19 };
/** A drag becomes a seek past this horizontal distance, so that the screen still scrolls. */
const ACTIVE_OFFSET_X: [number, number] = [-6, 6];

function renderNothing() {
	return null;
}

export function SeekBar({ song }: { song: PlayableSong }) {
	const { t } = useTranslation();
	const { theme } = useUnistyles();
	const seekSong = useSetAtom(seekSongAtom);
	const { durationSec } = song;
	const positionSeconds = Math.min(usePositionSeconds(song.id), durationSec);
	const [scrubSeconds, setScrubSeconds] = useState<number>();
	const isScrubbing = scrubSeconds !== undefined;
	const progress = useSharedValue(positionSeconds);
	const minimum = useSharedValue(0);
	const maximum = useDerivedValue(() => durationSec, [durationSec]);

	useEffect(() => {
		if (!isScrubbing) progress.set(positionSeconds);
	}, [progress, positionSeconds, isScrubbing]);

	// The slider is memoized, and rebuilds its gestures when these props change.
	const sliderTheme = useMemo(
		() => ({
			minimumTrackTintColor: getAccentColor(song, theme.isDark),
			maximumTrackTintColor: theme.colors.divider,
		}),
		[song, theme],
	);
	const seekTo = useCallback(
		(seconds: number) => {
			seekSong(song, Math.max(0, Math.min(seconds, song.durationSec)));
			setScrubSeconds(undefined);
		},
		[seekSong, song],
	);

	function seekByStep({ nativeEvent }: AccessibilityActionEvent) {
		const direction = nativeEvent.actionName === "increment" ? 1 : -1;
		seekTo(positionSeconds + direction * ACCESSIBILITY_STEP_SECONDS);
	}

	const position = formatDuration(scrubSeconds ?? positionSeconds);
	const duration = formatDuration(durationSec);
	return (
		<View
			accessible
			// iOS gives role="slider" no trait, and VoiceOver could not adjust it.
			accessibilityRole="adjustable"
			aria-label={t("player.position")}
			aria-valuemin={0}
			aria-valuemax={durationSec}
			aria-valuenow={Math.floor(positionSeconds)}
			aria-valuetext={t("player.positionValue", { position, duration })}
			accessibilityActions={ACCESSIBILITY_ACTIONS}
			onAccessibilityAction={seekByStep}
			style={styles.bar}
		>
			<View style={styles.track}>
				<Slider
					progress={progress}
					minimumValue={minimum}
					maximumValue={maximum}
					theme={sliderTheme}
					sliderHeight={TRACK_HEIGHT}
					containerStyle={TRACK_STYLE}
					thumbWidth={0}
					renderThumb={renderNothing}
					renderBubble={renderNothing}
					panHitSlop={HIT_SLOP}
					activeOffsetX={ACTIVE_OFFSET_X}
					onValueChange={setScrubSeconds}
					onSlidingComplete={seekTo}
				/>
			</View>
			<View style={styles.times}>
				<Text variant="caption" color="secondary">
					{position}
				</Text>
				<Text variant="caption" color="secondary">
					{duration}
				</Text>
			</View>
		</View>
	);
}

const styles = StyleSheet.create((theme) => ({
	bar: { flex: 1 },
	track: { height: theme.sizes.touchTarget, justifyContent: "center" },
	times: {
		flexDirection: "row",
		justifyContent: "space-between",
		marginTop: -12,
		pointerEvents: "none",
	},
}));
