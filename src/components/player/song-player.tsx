import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { Skeleton } from "~/primitives/skeleton";
import { Text } from "~/primitives/text";
import { type PlayableSong, usePlaybackStatus } from "~/state/player";
import { PlayButton } from "./play-button";
import { SeekBar } from "./seek-bar";

type Props = {
	/** Undefined renders a skeleton. */
	song: PlayableSong | undefined;
};

/** The controls of the app's one player, for `song`. */
export function SongPlayer({ song }: Props) {
	if (!song) {
		return (
			<View style={styles.row}>
				<Skeleton style={styles.buttonSkeleton} />
				<Skeleton style={styles.trackSkeleton} />
			</View>
		);
	}
	return (
		<View>
			<View style={styles.row}>
				<PlayButton song={song} />
				<SeekBar song={song} />
			</View>
			<FailureText songId={song.id} />
		</View>
	);
}

function FailureText({ songId }: { songId: string }) {
	const { t } = useTranslation();
	if (usePlaybackStatus(songId) !== "failed") return null;
	return (
		<Text variant="secondary" color="error" style={styles.failure}>
			{t("player.failure")}
		</Text>
	);
}

const styles = StyleSheet.create((theme) => ({
	row: { flexDirection: "row", alignItems: "center", gap: 12 },
	buttonSkeleton: {
		width: theme.sizes.control,
		height: theme.sizes.control,
		borderRadius: theme.radius.round,
	},
	trackSkeleton: { flex: 1, height: 6 },
	failure: { marginTop: theme.spacing.sm },
}));
