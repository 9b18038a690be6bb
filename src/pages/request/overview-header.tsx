import { router } from "expo-router";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import type { PromotionRequest } from "~/api/request";
import { Cover } from "~/components/image/cover";
import { RequestStatusBadge } from "~/components/request/request-status-badge";
import { useRole } from "~/hooks/role";
import { Pressable } from "~/primitives/pressable";
import { TextOrSkeleton } from "~/primitives/skeleton";
import { Text } from "~/primitives/text";
import { formatMoney } from "~/utils/format-number";

const COVER_SIZE = 104;

type Props = {
	/** Undefined renders a skeleton. */
	request: PromotionRequest | undefined;
};

export function OverviewHeader({ request }: Props) {
	const { t } = useTranslation();
	const viewer = useRole();
	const song = request?.song;
	const cover = <Cover song={song} size={COVER_SIZE} />;
	return (
		<View style={styles.header}>
			{song?.isAvailable ? (
				<Pressable
					aria-label={t("requests.actions.openSong", { title: song.title })}
					onPress={() => router.push(`/songs/${song.id}`)}
				>
					{cover}
				</Pressable>
			) : (
				cover
			)}
			<View style={styles.texts}>
				<TextOrSkeleton role="heading" variant="heading" numberOfLines={3}>
					{song?.title}
				</TextOrSkeleton>
				<TextOrSkeleton
					variant="secondary"
					color="secondary"
					numberOfLines={2}
					skeletonWidth="40%"
				>
					{request && viewer === "owner"
						? t("requests.parties.with", { name: request.influencer.fullName })
						: song?.artist}
				</TextOrSkeleton>
				{request && (
					<View style={styles.amount}>
						<Text variant="heading" numberOfLines={1} adjustsFontSizeToFit>
							{formatMoney(request.amountCents, request.currency)}
						</Text>
						<RequestStatusBadge request={request} />
					</View>
				)}
			</View>
		</View>
	);
}

const styles = StyleSheet.create((theme) => ({
	header: { flexDirection: "row", alignItems: "center", gap: theme.spacing.md },
	texts: { flex: 1 },
	amount: {
		flexDirection: "row",
		flexWrap: "wrap",
		alignItems: "center",
		columnGap: theme.spacing.sm,
		marginTop: theme.spacing.sm,
	},
}));
