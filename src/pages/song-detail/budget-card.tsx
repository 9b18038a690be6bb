import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import type { Song } from "~/api/song";
import { BudgetBar, BudgetSwatch } from "~/components/song/budget-bar";
import { Card } from "~/primitives/card";
import { TextOrSkeleton } from "~/primitives/skeleton";
import { formatMoney } from "~/utils/format-number";
import { RemainingBudget } from "./remaining-budget";

const PARTS = ["paid", "committed"] as const;

type Props = {
	/** Undefined renders a skeleton. */
	song: Song | undefined;
};

export function BudgetCard({ song }: Props) {
	const { t } = useTranslation();
	return (
		<Card accessible>
			<View style={styles.amounts}>
				<RemainingBudget song={song} />
				<TextOrSkeleton
					variant="secondary"
					color="secondary"
					skeletonWidth={80}
				>
					{song &&
						t("songs.budget.total", {
							amount: formatMoney(song.budgetCents, song.currency),
						})}
				</TextOrSkeleton>
			</View>
			<BudgetBar song={song} height={8} />
			<View style={styles.legend}>
				{PARTS.map((part) => (
					<View key={part} style={styles.legendItem}>
						<BudgetSwatch part={part} />
						<TextOrSkeleton
							variant="caption"
							color="secondary"
							skeletonWidth={80}
							style={styles.legendText}
						>
							{song &&
								t(`songs.budget.${part}`, {
									amount: formatMoney(song[`${part}Cents`], song.currency),
								})}
						</TextOrSkeleton>
					</View>
				))}
			</View>
		</Card>
	);
}

const styles = StyleSheet.create((theme) => ({
	amounts: {
		flexDirection: "row",
		flexWrap: "wrap",
		alignItems: "baseline",
		justifyContent: "space-between",
		columnGap: theme.spacing.sm,
	},
	legend: {
		flexDirection: "row",
		flexWrap: "wrap",
		columnGap: theme.spacing.md,
		rowGap: theme.spacing.xs,
		marginTop: 2,
	},
	legendItem: {
		maxWidth: "100%",
		flexDirection: "row",
		alignItems: "center",
		gap: 6,
	},
	legendText: { flexShrink: 1 },
}));
