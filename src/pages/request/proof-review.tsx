import { useTranslation } from "react-i18next";
import { ContentRequirementsCard } from "~/components/content-requirements-card";
import { Notice } from "~/components/notice";
import { FeeBreakdown } from "~/components/request/fee-breakdown";
import { formatLastActivity } from "~/components/request/request-summary";
import { SongSummary } from "~/components/request/song-summary";
import { Card } from "~/primitives/card";
import { Divider } from "~/primitives/divider";
import { ClockIcon } from "~/primitives/icons";
import { Text } from "~/primitives/text";
import { formatMoney } from "~/utils/format-number";
import type { BodyProps } from "./body-props";
import { DealResources } from "./deal-resources";
import { RequestNotices } from "./notices/request-notices";
import { PartyHeader } from "./party-header";
import { ProofLinks } from "./proof-links";
import { Timeline } from "./timeline/timeline";
import { formatCurrentDetails } from "./timeline/timeline-entries";

export function ProofReview(props: BodyProps) {
	const { request, detail } = props;
	const { t } = useTranslation();
	const [deadline, consequence] = formatCurrentDetails(request, "owner");
	return (
		<>
			<RequestNotices request={request} />
			<PartyHeader isProminent request={request} />
			<Text color="secondary">{t("requests.proofReview.instructions")}</Text>
			<ProofLinks showsChecks request={request} detail={detail} />
			<Card>
				<SongSummary
					song={request.song}
					subtitle={formatLastActivity(request)}
					amount={formatMoney(request.amountCents, request.currency)}
				/>
				<Divider />
				<FeeBreakdown fees={request} currency={request.currency} />
			</Card>
			{deadline && (
				<Notice icon={ClockIcon} title={deadline} message={consequence} />
			)}
			<ContentRequirementsCard requirements={request.contentRequirements} />
			{detail && <DealResources request={detail} />}
			<Timeline hasTitle {...props} />
		</>
	);
}
