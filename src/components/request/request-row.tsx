import { router } from "expo-router";
import { t } from "i18next";
import { useWindowDimensions, View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import type { PromotionRequest } from "~/api/request";
import { Avatar } from "~/components/image/avatar";
import { Cover } from "~/components/image/cover";
import { ListRow } from "~/components/item/list-row";
import { useRole } from "~/hooks/role";
import { Text } from "~/primitives/text";
import { formatCompactCount, formatMoney } from "~/utils/format-number";
import type { RequestParty } from "./request-parties";
import {
	formatRequestStatus,
	RequestStatusBadge,
} from "./request-status-badge";
import { formatRequestSummary } from "./request-summary";

/** The amount goes under the title when it would leave the row less than this, in unscaled points. */
const MINIMUM_REMAINING_WIDTH = 240;
const AMOUNT_CHARACTER_WIDTH = 9;

type Props = {
	/** Undefined renders a skeleton. */
	request: PromotionRequest | undefined;
	/** What tells the rows of the list apart; "both" is for an owner's list across songs. */
	subject: "song" | "influencer" | "both";
};

type RowTexts = { title: string; subtitle: string; detail?: string };

function getRowTexts(
	request: PromotionRequest,
	subject: Props["subject"],
	viewer: RequestParty,
): RowTexts {
	const summary = formatRequestSummary(request, viewer);
	if (subject === "song")
		return { title: request.song.title, subtitle: summary };
	const { fullName: title, largestSocialAccount } = request.influencer;
	const account = request.status === "offered" ? largestSocialAccount : null;
	const followers =
		account &&
		t("requests.summary.followers", {
			followers: formatCompactCount(account.followers),
		});
	const joinTexts = (...texts: (string | null)[]) =>
		texts.filter(Boolean).join(t("requests.separator"));
	if (subject === "both") {
		return {
			title,
			subtitle: joinTexts(request.song.title, followers),
			detail: summary,
		};
	}
	return {
		title,
		subtitle: account
			? joinTexts(t(`profile.platforms.${account.platform}`), followers)
			: summary,
	};
}

export function RequestRow({ request, subject }: Props) {
	const viewer = useRole();
	const { width, fontScale } = useWindowDimensions();
	const leading =
		subject === "influencer" ? (
			<Avatar user={request?.influencer} />
		) : (
			<Cover song={request?.song} />
		);
	if (!request) return <ListRow title={undefined} leading={leading} />;

	const { title, subtitle, detail } = getRowTexts(request, subject, viewer);
	const amount = formatMoney(request.amountCents, request.currency);
	const isStacked =
		width / fontScale - amount.length * AMOUNT_CHARACTER_WIDTH <
		MINIMUM_REMAINING_WIDTH;
	const amountAndStatus = (
		<>
			<Text variant="label">{amount}</Text>
			<RequestStatusBadge request={request} />
		</>
	);
	return (
		<ListRow
			title={title}
			subtitle={subtitle}
			label={[title, amount, formatRequestStatus(request), subtitle, detail]
				.filter(Boolean)
				.join(", ")}
			leading={leading}
			trailing={!isStacked && amountAndStatus}
			onPress={() => router.push(`/requests/${request.id}`)}
		>
			{detail && <Text variant="secondary">{detail}</Text>}
			{isStacked && <View style={styles.stack}>{amountAndStatus}</View>}
		</ListRow>
	);
}

const styles = StyleSheet.create((theme) => ({
	stack: {
		flexDirection: "row",
		flexWrap: "wrap",
		alignItems: "center",
		columnGap: theme.spacing.sm,
	},
}));
