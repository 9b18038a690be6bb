import { useSetAtom } from "jotai";
import { useTranslation } from "react-i18next";
import { View, type ViewProps } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { Icon } from "~/primitives/icon";
import { PauseIcon, RetryIcon } from "~/primitives/icons";
import { PlayIcon } from "~/primitives/play-icon";
import { Pressable } from "~/primitives/pressable";
import { Spinner } from "~/primitives/spinner";
import {
	type PlayableSong,
	togglePlaybackAtom,
	usePlaybackStatus,
} from "~/state/player";

const appearances = {
	filled: { color: "inverse", iconSize: 22 },
	overlay: { color: "onArtwork", iconSize: 18 },
	plain: { color: "neutral", iconSize: 22 },
} as const;

const statusActions = {
	paused: { label: "player.play", icon: PlayIcon },
	buffering: { label: "player.pause", icon: PauseIcon },
	playing: { label: "player.pause", icon: PauseIcon },
	failed: { label: "player.retry", icon: RetryIcon },
} as const;

type Props = Pick<ViewProps, "style"> & {
	song: PlayableSong;
	/** `overlay` lies on a cover. */
	variant?: keyof typeof appearances;
};

export function PlayButton({ song, variant = "filled", style }: Props) {
	const { t } = useTranslation();
	const status = usePlaybackStatus(song.id);
	const togglePlayback = useSetAtom(togglePlaybackAtom);
	const { color, iconSize } = appearances[variant];
	const { label, icon } = statusActions[status];
	styles.useVariants({ variant });

	return (
		<Pressable
			aria-label={t(label, { title: song.title })}
			aria-busy={status === "buffering"}
			onPress={() => togglePlayback(song)}
			style={[styles.target, style]}
		>
			<View style={styles.circle}>
				{status === "buffering" ? (
					<Spinner color={color} />
				) : (
					<Icon
						source={icon}
						size={iconSize}
						color={color}
						isFilled={status !== "failed"}
					/>
				)}
			</View>
		</Pressable>
	);
}

const styles = StyleSheet.create((theme) => ({
	target: {
		width: theme.sizes.control,
		height: theme.sizes.control,
		alignItems: "center",
		justifyContent: "center",
	},
	circle: {
		aspectRatio: 1,
		alignItems: "center",
		justifyContent: "center",
		borderRadius: theme.radius.round,
		variants: {
			variant: {
				filled: { width: "100%", backgroundColor: theme.colors.text },
				overlay: { width: "75%", backgroundColor: theme.colors.artworkScrim },
				plain: {},
			},
		},
	},
}));
