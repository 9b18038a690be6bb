import { router } from "expo-router";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import type { Song } from "~/api/song";
import { Cover } from "~/components/image/cover";
import { BudgetBar } from "~/components/song/budget-bar";
import { Badge } from "~/primitives/badge";
import { Pressable } from "~/primitives/pressable";
import { TextOrSkeleton } from "~/primitives/skeleton";
import { Text } from "~/primitives/text";
import { formatMoney } from "~/utils/format-number";

const COVER_SIZE = 72;

type Props = {
	/** Undefined renders a skeleton. */
	song: Song | undefined;
};

export function SongRow({ song }: Props) {
	const { t } = useTranslation();
	const content = (
		<>
			<Cover song={song} size={COVER_SIZE} />
			<View style={styles.details}>
				<View style={styles.heading}>
					<View style={styles.title}>
						<TextOrSkeleton variant="label" numberOfLines={2}>
							{song?.title}
						</TextOrSkeleton>
					</View>
					{song && !song.active && <Badge label={t("songs.inactive")} />}
					{song && song.openOfferCount > 0 && (
						<Badge
							tone="info"
							label={t("songs.mine.offerCount", { count: song.openOfferCount })}
						/>
					)}
				</View>
				{song ? (
					<Text variant="secondary" color="secondary">
						<Text variant="secondary">
							{formatMoney(song.remainingCents, song.currency)}
						</Text>{" "}
						{t("songs.mine.leftOf", {
							total: formatMoney(song.budgetCents, song.currency),
						})}
					</Text>
				) : (
					<TextOrSkeleton variant="secondary" />
				)}
				<View style={styles.bar}>
					<BudgetBar song={song} height={4} />
				</View>
			</View>
		</>
	);

	if (!song) return <View style={styles.row}>{content}</View>;
	return (
		<Pressable
			onPress={() => router.push(`/my-songs/${song.id}`)}
			style={styles.row}
		>
			{content}
		</Pressable>
	);
}

const styles = StyleSheet.create((theme) => ({
	row: {
		flexDirection: "row",
		alignItems: "center",
		gap: theme.spacing.md,
		paddingVertical: 12,
	},
	details: { flex: 1, gap: 2 },
	// The badges move under a title that they would leave too little room for.
	heading: {
		flexDirection: "row",
		flexWrap: "wrap",
		alignItems: "center",
		columnGap: theme.spacing.sm,
		rowGap: theme.spacing.xs,
	},
	title: { flexGrow: 1, flexBasis: "50%", maxWidth: "100%", minWidth: 0 },
	bar: { marginTop: theme.spacing.sm },
}));
