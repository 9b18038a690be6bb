import { useTranslation } from "react-i18next";
import type { PromotionRequest } from "~/api/request";
import type { RequestParty } from "~/components/request/request-parties";
import { useRouteRequest } from "~/components/request/use-route-request";
import { QueryScrollView } from "~/components/screen/query-scroll-view";
import { Screen } from "~/components/screen/screen";
import { useRole } from "~/hooks/role";
import { getSongPalette } from "~/theme/palettes";
import { getActionLayout } from "./actions/action-layout";
import { RequestActionBar } from "./actions/request-action-bar";
import { HeaderActions } from "./header-actions";
import { OfferReview } from "./offer-review";
import { Overview, OverviewSkeleton } from "./overview";
import { ProofReview } from "./proof-review";
import { useStatusAnnouncement } from "./use-status-announcement";

const BODIES = {
	offerReview: OfferReview,
	proofReview: ProofReview,
	request: Overview,
};

function getBodyName(
	request: PromotionRequest | undefined,
	viewer: RequestParty,
): keyof typeof BODIES {
	if (viewer === "influencer") return "request";
	if (request?.status === "offered") return "offerReview";
	return request?.status === "proof_submitted" ? "proofReview" : "request";
}

/** One address for a request, so that a notification always opens its current step. */
export function RequestPage() {
	const { t } = useTranslation();
	const viewer = useRole();
	const { query, request, detail } = useRouteRequest();
	useStatusAnnouncement(request);
	const bodyName = getBodyName(request, viewer);
	const Body = BODIES[bodyName];
	const hasActions = request && getActionLayout(request).primary !== undefined;

	return (
		// The key scrolls back to the top when an action replaces the body.
		<Screen
			key={bodyName}
			title={t(`requests.titles.${bodyName}`)}
			palette={request && getSongPalette(request.song)}
			headerActions={request && <HeaderActions request={request} />}
			footer={hasActions && <RequestActionBar request={request} />}
		>
			<QueryScrollView query={query}>
				{request ? (
					<Body
						request={request}
						detail={detail}
						isDetailLoading={!detail && query.isFetching}
					/>
				) : (
					<OverviewSkeleton />
				)}
			</QueryScrollView>
		</Screen>
	);
}
