import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { Cover } from "~/components/image/cover";
import { TextOrSkeleton } from "~/primitives/skeleton";
import { Text } from "~/primitives/text";

type Props = {
	/** Undefined renders a skeleton. */
	song:
		| {
				id: string;
				title: string;
				coverUrl: string | null;
				coverBlurhash: string | null;
		  }
		| undefined;
	subtitle: string | undefined;
	amount?: string;
};

/** Says which song a form or a card is about. A long amount wraps below the title. */
export function SongSummary({ song, subtitle, amount }: Props) {
	return (
		<View style={styles.summary}>
			<View style={styles.song}>
				<Cover song={song} size={48} />
				<View style={styles.texts}>
					<TextOrSkeleton variant="label" numberOfLines={2}>
						{song?.title}
					</TextOrSkeleton>
					<TextOrSkeleton
						variant="secondary"
						color="secondary"
						numberOfLines={2}
						skeletonWidth="40%"
					>
						{subtitle}
					</TextOrSkeleton>
				</View>
			</View>
			{amount && (
				<Text variant="heading" numberOfLines={1} adjustsFontSizeToFit>
					{amount}
				</Text>
			)}
		</View>
	);
}

const styles = StyleSheet.create((theme) => ({
	summary: {
		flexDirection: "row",
		flexWrap: "wrap",
		alignItems: "center",
		gap: theme.spacing.sm,
	},
	song: {
		flexGrow: 1,
		flexBasis: 160,
		flexDirection: "row",
		alignItems: "center",
		gap: 12,
	},
	texts: { flex: 1 },
}));
