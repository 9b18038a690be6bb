import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import type { Song } from "~/api/song";

type Part = "paid" | "committed";

type Props = {
	/** Undefined renders the empty track. */
	song: Pick<Song, "budgetCents" | "paidCents" | "committedCents"> | undefined;
	height: number;
};

/** Decorative: the text beside the bar states the amounts. */
export function BudgetBar({ song, height }: Props) {
	return (
		<View aria-hidden style={styles.track(height)}>
			{song && (
				<>
					<View
						style={[
							styles.fill("paid"),
							styles.share(song.paidCents / song.budgetCents),
						]}
					/>
					<View
						style={[
							styles.fill("committed"),
							styles.share(song.committedCents / song.budgetCents),
						]}
					/>
				</>
			)}
		</View>
	);
}

/** The legend's sample of one part of the bar. */
export function BudgetSwatch({ part }: { part: Part }) {
	return <View style={[styles.fill(part), styles.swatch]} />;
}

const styles = StyleSheet.create((theme) => ({
	track: (height: number) => ({
		height,
		flexDirection: "row",
		overflow: "hidden",
		borderRadius: theme.radius.round,
		backgroundColor: theme.colors.divider,
	}),
	fill: (part: Part) => ({
		backgroundColor: theme.colors.text,
		opacity: part === "paid" ? 1 : 0.45,
	}),
	share: (fraction: number) => ({ width: `${fraction * 100}%` }),
	swatch: { width: 8, height: 8, borderRadius: 2 },
}));
