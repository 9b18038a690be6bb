import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import type { Song } from "~/api/song";
import { Avatar } from "~/components/image/avatar";
import { ListRow } from "~/components/item/list-row";
import { useOpenProfile } from "~/components/profile/use-open-profile";
import { formatUserStatistics } from "~/components/user-statistics";
import { Badge } from "~/primitives/badge";
import { Card } from "~/primitives/card";
import { Divider } from "~/primitives/divider";
import { Icon } from "~/primitives/icon";
import { ForwardIcon } from "~/primitives/icons";
import { TextOrSkeleton } from "~/primitives/skeleton";
import { Text } from "~/primitives/text";
import { RemainingBudget } from "./remaining-budget";

type Props = {
	/** Undefined renders a skeleton. */
	song: Song | undefined;
};

/** What an influencer weighs before offering: the budget, and whether its owner pays. */
export function OwnerCard({ song }: Props) {
	const { t } = useTranslation();
	const openProfile = useOpenProfile();
	const owner = song?.owner;
	return (
		<Card style={styles.card}>
			<View style={styles.budget}>
				<RemainingBudget song={song} />
				{owner && (
					<Badge
						tone={owner.paymentReady ? "success" : "warning"}
						label={t(
							owner.paymentReady
								? "requests.parties.paymentReady"
								: "songs.detail.paymentNotReady",
						)}
					/>
				)}
			</View>
			{owner && !owner.paymentReady && (
				<Text variant="secondary" color="secondary" style={styles.warning}>
					{t("songs.detail.paymentNotReadyMessage")}
				</Text>
			)}
			<Divider />
			<ListRow
				leading={<Avatar user={owner} size={44} />}
				title={owner?.fullName}
				subtitle={owner && t("profile.roles.owner")}
				lineCount={2}
				trailing={
					owner && <Icon source={ForwardIcon} size={16} color="secondary" />
				}
				onPress={owner && (() => openProfile(owner))}
			/>
			<TextOrSkeleton variant="secondary" color="secondary">
				{owner && formatUserStatistics(owner.userStatistics)}
			</TextOrSkeleton>
		</Card>
	);
}

const styles = StyleSheet.create((theme) => ({
	card: { gap: 0 },
	budget: {
		flexDirection: "row",
		flexWrap: "wrap",
		alignItems: "center",
		justifyContent: "space-between",
		gap: theme.spacing.sm,
		marginBottom: 12,
	},
	warning: { marginBottom: 12 },
}));
