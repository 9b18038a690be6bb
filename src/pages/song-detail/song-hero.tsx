import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import type { Song } from "~/api/song";
import { Cover } from "~/components/image/cover";
import { SongPlayer } from "~/components/player/song-player";
import { TextOrSkeleton } from "~/primitives/skeleton";

const COVER_SIZE = 200;
const LONG_TITLE_LENGTH = 40;

type Props = {
	/** Undefined renders a skeleton. */
	song: Song | undefined;
};

/** The cover, the names and the player. */
export function SongHero({ song }: Props) {
	const { t } = useTranslation();
	const isTitleLong = song && song.title.length > LONG_TITLE_LENGTH;
	return (
		<View
			accessible={!song}
			role={song ? undefined : "progressbar"}
			aria-label={song ? undefined : t("common.loading")}
		>
			<View style={[styles.cover, song && styles.shadow]}>
				<Cover song={song} size={COVER_SIZE} />
			</View>
			<TextOrSkeleton
				role="heading"
				variant={isTitleLong ? "heading" : "title"}
				align="center"
			>
				{song?.title}
			</TextOrSkeleton>
			<TextOrSkeleton
				variant="label"
				weight="regular"
				color="secondary"
				align="center"
				skeletonWidth="40%"
			>
				{song &&
					t("songs.detail.credit", {
						artist: song.artist,
						genre: t(`songs.genres.${song.genre}`),
					})}
			</TextOrSkeleton>
			<View style={styles.player}>
				<SongPlayer song={song} />
			</View>
		</View>
	);
}

const styles = StyleSheet.create((theme) => ({
	cover: {
		alignSelf: "center",
		marginBottom: theme.spacing.md,
		borderRadius: theme.radius.control,
	},
	shadow: { boxShadow: `0 8px 28px ${theme.colors.shadow}` },
	player: { marginTop: theme.spacing.sm },
}));
