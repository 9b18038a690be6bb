import { router } from "expo-router";
import { useTranslation } from "react-i18next";
import { useWindowDimensions, View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import type { Song } from "~/api/song";
import { Cover } from "~/components/image/cover";
import { PlayButton } from "~/components/player/play-button";
import { Pressable } from "~/primitives/pressable";
import { TextOrSkeleton } from "~/primitives/skeleton";
import { Text } from "~/primitives/text";
import { spacing } from "~/theme/themes";
import { formatShortMoney } from "~/utils/format-number";

export const COLUMN_COUNT = 2;
const COLUMN_GAP = 12;
/** Under this width, at 100% text, the amount takes its own line below the artist. */
const SHARED_LINE_MINIMUM_WIDTH = 160;

type Props = {
	/** Undefined renders a skeleton. */
	song: Song | undefined;
	index: number;
};

export function SongTile({ song, index }: Props) {
	const { t } = useTranslation();
	const { width, fontScale } = useWindowDimensions();
	const size = (width - 2 * spacing.md - COLUMN_GAP) / COLUMN_COUNT;
	styles.useVariants({
		isStacked: size / fontScale < SHARED_LINE_MINIMUM_WIDTH,
	});

	const content = (
		<>
			<Cover song={song} size={size} />
			<View style={styles.texts}>
				<TextOrSkeleton variant="label" numberOfLines={1}>
					{song?.title}
				</TextOrSkeleton>
				<View style={styles.details}>
					<View style={styles.artist}>
						<TextOrSkeleton
							variant="secondary"
							color="secondary"
							numberOfLines={1}
							skeletonWidth="40%"
						>
							{song?.artist}
						</TextOrSkeleton>
					</View>
					{song && (
						<Text variant="secondary">
							{t("songs.browse.amountLeft", {
								amount: formatShortMoney(song.remainingCents, song.currency),
							})}
						</Text>
					)}
				</View>
			</View>
		</>
	);

	const tileStyle = styles.tile(size, index % COLUMN_COUNT === 0);
	if (!song) return <View style={tileStyle}>{content}</View>;
	// The play button is a sibling, because a screen reader cannot reach a button inside another.
	return (
		<View style={tileStyle}>
			<Pressable onPress={() => router.push(`/songs/${song.id}`)}>
				{content}
			</Pressable>
			<PlayButton
				song={song}
				variant="overlay"
				style={styles.playButton(size)}
			/>
		</View>
	);
}

const styles = StyleSheet.create((theme) => ({
	tile: (size: number, isFirstColumn: boolean) => ({
		width: size,
		marginLeft: isFirstColumn ? 0 : COLUMN_GAP / 2,
		marginTop: theme.spacing.xs,
		marginBottom: 12,
	}),
	texts: { marginTop: 6 },
	details: {
		variants: {
			isStacked: {
				true: {},
				false: { flexDirection: "row", gap: theme.spacing.sm },
			},
		},
	},
	artist: { variants: { isStacked: { true: {}, false: { flex: 1 } } } },
	playButton: (size: number) => ({
		position: "absolute",
		top: size - theme.sizes.control - 2,
		right: 2,
	}),
}));
