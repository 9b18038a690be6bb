import { useTranslation } from "react-i18next";
import { AcceptanceTerms } from "~/components/request/acceptance-terms";
import { FeeBreakdown } from "~/components/request/fee-breakdown";
import { formatLastActivity } from "~/components/request/request-summary";
import { SongSummary } from "~/components/request/song-summary";
import { SocialAccountList } from "~/components/social/social-account-list";
import { Card } from "~/primitives/card";
import { Divider } from "~/primitives/divider";
import { TextOrSkeleton } from "~/primitives/skeleton";
import { Text } from "~/primitives/text";
import { formatMoney } from "~/utils/format-number";
import { ExtraActions } from "./actions/extra-actions";
import type { BodyProps } from "./body-props";
import { RequestNotices } from "./notices/request-notices";
import { PartyHeader } from "./party-header";
import { Timeline } from "./timeline/timeline";

export function OfferReview(props: BodyProps) {
	const { request, detail, isDetailLoading } = props;
	const { t } = useTranslation();
	const { largestSocialAccount } = request.influencer;
	const accounts =
		detail?.influencerSocialAccounts ??
		(largestSocialAccount ? [largestSocialAccount] : []);
	return (
		<>
			<RequestNotices request={request} />
			<PartyHeader isProminent request={request} />
			{isDetailLoading && <TextOrSkeleton skeletonWidth="90%" />}
			{detail?.influencerBio && <Text>{detail.influencerBio}</Text>}
			<SocialAccountList accounts={accounts} />
			{accounts.length === 0 && (
				<Text variant="secondary" color="secondary">
					{t("requests.offerReview.noAccounts")}
				</Text>
			)}
			<Card>
				<SongSummary
					song={request.song}
					subtitle={formatLastActivity(request)}
					amount={formatMoney(request.amountCents, request.currency)}
				/>
				{request.note && (
					<Text>{t("requests.quote", { text: request.note })}</Text>
				)}
				<Divider />
				<FeeBreakdown showsBudget fees={request} currency={request.currency} />
			</Card>
			<ExtraActions request={request} />
			<AcceptanceTerms request={request} />
			<Timeline hasTitle {...props} />
		</>
	);
}
