import { router, usePathname } from "expo-router";
import { useAtomValue, useSetAtom } from "jotai";
import { useMemo } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { StyleSheet, useUnistyles } from "react-native-unistyles";
import { Cover } from "~/components/image/cover";
import { IconButton } from "~/primitives/icon-button";
import { ClearIcon } from "~/primitives/icons";
import { Pressable } from "~/primitives/pressable";
import { Text } from "~/primitives/text";
import {
	loadedSongAtom,
	type PlayableSong,
	unloadSongAtom,
	usePlaybackStatus,
	usePositionSeconds,
} from "~/state/player";
import { blendColors } from "~/theme/color-math";
import { getAccentColor } from "./accent-color";
import { PlayButton } from "./play-button";

const TINT_OPACITY = 0.1;
const MAXIMUM_FONT_SCALE = 1.4;

/** Shows the loaded song above the tab bar, except over that song's own player. */
export function MiniPlayer() {
	const song = useAtomValue(loadedSongAtom);
	const pathname = usePathname();
	if (!song || pathname === `/my-songs/${song.id}`) return null;
	return <MiniPlayerCard song={song} />;
}

function MiniPlayerCard({ song }: { song: PlayableSong }) {
	const { t } = useTranslation();
	const { isDark, colors } = useUnistyles().theme;
	const unloadSong = useSetAtom(unloadSongAtom);
	const hasFailed = usePlaybackStatus(song.id) === "failed";
	const accent = useMemo(() => getAccentColor(song, isDark), [song, isDark]);

	return (
		<View style={styles.card(blendColors(accent, colors.raised, TINT_OPACITY))}>
			<Pressable
				aria-label={t("player.openSong", { title: song.title })}
				onPress={() => router.push(`/songs/${song.id}`)}
				style={styles.song}
			>
				<Cover song={song} size={44} />
				<View style={styles.texts}>
					<Text
						weight="medium"
						numberOfLines={1}
						maxFontSizeMultiplier={MAXIMUM_FONT_SCALE}
					>
						{song.title}
					</Text>
					<Text
						variant="secondary"
						color={hasFailed ? "error" : "secondary"}
						numberOfLines={1}
						maxFontSizeMultiplier={MAXIMUM_FONT_SCALE}
					>
						{hasFailed ? t("player.failureShort") : song.artist}
					</Text>
				</View>
			</Pressable>
			<PlayButton song={song} variant="plain" />
			<IconButton
				icon={ClearIcon}
				label={t("player.close")}
				onPress={() => unloadSong(song.id)}
			/>
			<ProgressLine song={song} color={accent} />
		</View>
	);
}

function ProgressLine({ song, color }: { song: PlayableSong; color: string }) {
	const fraction = Math.min(usePositionSeconds(song.id) / song.durationSec, 1);
	return (
		<View style={styles.track}>
			<View style={{ flex: fraction, backgroundColor: color }} />
		</View>
	);
}

const styles = StyleSheet.create((theme) => ({
	card: (backgroundColor: string) => ({
		flexDirection: "row",
		alignItems: "center",
		margin: 6,
		paddingRight: theme.spacing.xs,
		borderRadius: theme.radius.card,
		backgroundColor,
		boxShadow: `0 2px 12px ${theme.colors.shadow}`,
	}),
	song: {
		flex: 1,
		flexDirection: "row",
		alignItems: "center",
		gap: 12,
		padding: theme.spacing.sm,
	},
	texts: { flex: 1 },
	track: {
		position: "absolute",
		left: theme.spacing.sm,
		right: theme.spacing.sm,
		bottom: 0,
		height: 2,
		flexDirection: "row",
		pointerEvents: "none",
	},
}));
