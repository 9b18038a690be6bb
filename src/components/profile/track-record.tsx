import { t } from "i18next";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import type { Profile } from "~/api/profile";
import { Notice } from "~/components/notice";
import { formatReviewTime } from "~/components/user-statistics";
import { Card } from "~/primitives/card";
import { LicenseIcon } from "~/primitives/icons";
import { Skeleton, SkeletonGroup } from "~/primitives/skeleton";
import { Text } from "~/primitives/text";
import { formatCount } from "~/utils/format-number";

type Statistics = Profile["userStatistics"];

const TILE_HEIGHT = 82;
/** Scales with the text, so that large text gets one tile a row. */
const TILE_MINIMUM_WIDTH = 136;

const formatPercent = (percent: number) =>
	t("profile.public.percent", { percent });

const capitalizeText = (text: string) =>
	text.charAt(0).toUpperCase() + text.slice(1);

/** The figures of the other role are null, and are left out. */
function getFigures(statistics: Statistics) {
	const {
		paidDealCount,
		onTimePercent,
		approvalPercent,
		typicalReviewSeconds,
	} = statistics;
	return [
		{
			value: formatCount(paidDealCount),
			label: t("profile.public.paidDeals", { count: paidDealCount }),
		},
		onTimePercent !== null && {
			value: formatPercent(onTimePercent),
			label: t("profile.public.onTime"),
		},
		approvalPercent !== null && {
			value: formatPercent(approvalPercent),
			label: t("profile.public.approved"),
		},
		typicalReviewSeconds !== null && {
			value: capitalizeText(formatReviewTime(typicalReviewSeconds)),
			label: t("profile.public.reviewTime"),
		},
	].filter((figure) => figure !== false);
}

type Props = {
	/** Undefined renders a skeleton. */
	statistics: Statistics | undefined;
};

export function TrackRecord({ statistics }: Props) {
	if (!statistics)
		return (
			<SkeletonGroup>
				<Skeleton style={styles.skeleton} />
			</SkeletonGroup>
		);
	if (statistics.isNew) {
		return (
			<Notice
				icon={LicenseIcon}
				title={t("requests.statistics.newcomer")}
				message={t("profile.public.newcomerMessage")}
			/>
		);
	}
	return (
		<View style={styles.tiles}>
			{getFigures(statistics).map(({ value, label }) => (
				<Card key={label} accessible style={styles.tile}>
					<Text variant="heading">{value}</Text>
					<Text variant="secondary" color="secondary">
						{label}
					</Text>
				</Card>
			))}
		</View>
	);
}

const styles = StyleSheet.create((theme, runtime) => ({
	skeleton: { height: TILE_HEIGHT },
	tiles: { flexDirection: "row", flexWrap: "wrap", gap: theme.spacing.sm },
	tile: {
		minHeight: TILE_HEIGHT,
		flexGrow: 1,
		flexBasis: TILE_MINIMUM_WIDTH * runtime.fontScale,
		maxWidth: "100%",
		gap: 2,
	},
}));
