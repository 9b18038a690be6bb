import { LinearGradient } from "expo-linear-gradient";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { Icon } from "~/primitives/icon";
import { MusicIcon } from "~/primitives/icons";
import { generatePalette } from "~/theme/palettes";
import { sizes } from "~/theme/themes";
import { RemoteImage } from "./remote-image";

type CoverSong = {
	id: string;
	coverUrl: string | null;
	coverBlurhash: string | null;
};

type Props = {
	/** Undefined renders a skeleton. */
	song: CoverSong | undefined;
	size?: number;
};

export function Cover({ song, size = sizes.thumbnail }: Props) {
	return (
		<View aria-hidden style={styles.frame(size)}>
			{song?.coverUrl && (
				<RemoteImage
					url={song.coverUrl}
					blurhash={song.coverBlurhash}
					size={size}
				/>
			)}
			{song && !song.coverUrl && (
				<LinearGradient
					colors={generatePalette(song.id)}
					start={{ x: 0, y: 0 }}
					end={{ x: 1, y: 1 }}
					style={{ flex: 1, alignItems: "center", justifyContent: "center" }}
				>
					<Icon
						source={MusicIcon}
						size={size * 0.4}
						color="onArtwork"
						isFilled
					/>
				</LinearGradient>
			)}
		</View>
	);
}

const styles = StyleSheet.create((theme) => ({
	frame: (size: number) => ({
		width: size,
		height: size,
		overflow: "hidden",
		borderRadius: theme.radius.control,
		backgroundColor: theme.colors.divider,
	}),
}));
