import { router } from "expo-router";
import { useTranslation } from "react-i18next";
import type { PromotionRequest } from "~/api/request";
import { Avatar } from "~/components/image/avatar";
import { Cover } from "~/components/image/cover";
import { ListRow } from "~/components/item/list-row";
import { Text } from "~/primitives/text";
import { formatMoney } from "~/utils/format-number";
import { type RequestParty, useViewerParty } from "./request-parties";
import {
	formatRequestStatus,
	RequestStatusBadge,
} from "./request-status-badge";
import { formatAudience, formatRequestSummary } from "./request-summary";

type Props = {
	/** Undefined renders a skeleton. */
	request: PromotionRequest | undefined;
	/** What tells the rows of the list apart; "both" is for an owner's list across songs. */
	subject: "song" | "influencer" | "both";
};

function getRowTexts(
	request: PromotionRequest,
	subject: Props["subject"],
	viewer: RequestParty,
) {
	const summary = formatRequestSummary(request, viewer);
	const { song, influencer } = request;
	if (subject === "song") return { title: song.title, details: [summary] };
	if (subject === "both") {
		return { title: influencer.fullName, details: [song.title, summary] };
	}
	const audience = request.status === "offered" && formatAudience(request);
	return { title: influencer.fullName, details: [audience || summary] };
}

export function RequestRow({ request, subject }: Props) {
	const { t } = useTranslation();
	const viewer = useViewerParty();
	const leading =
		subject === "influencer" ? (
			<Avatar user={request?.influencer} />
		) : (
			<Cover song={request?.song} />
		);
	if (!request) return <ListRow title={undefined} leading={leading} />;

	const { title, details } = getRowTexts(request, subject, viewer);
	const amount = formatMoney(request.amountCents, request.currency);
	return (
		<ListRow
			title={title}
			subtitle={details.join(t("requests.separator"))}
			label={[title, amount, formatRequestStatus(request), ...details].join(
				", ",
			)}
			leading={leading}
			trailing={
				<>
					<Text variant="label">{amount}</Text>
					<RequestStatusBadge request={request} />
				</>
			}
			onPress={() => router.push(`/requests/${request.id}`)}
		/>
	);
}
