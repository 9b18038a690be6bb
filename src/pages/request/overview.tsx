import { router } from "expo-router";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native-unistyles";
import { ContentRequirementsCard } from "~/components/content-requirements-card";
import { CostCard } from "~/components/request/cost-card";
import { SectionTitle } from "~/components/section-title";
import { useRole } from "~/hooks/role";
import { Button } from "~/primitives/button";
import { Card } from "~/primitives/card";
import { SkeletonGroup } from "~/primitives/skeleton";
import { ExtraActions } from "./actions/extra-actions";
import type { BodyProps } from "./body-props";
import { DealResources } from "./deal-resources";
import { RequestNotices } from "./notices/request-notices";
import { OverviewHeader } from "./overview-header";
import { PartyHeader } from "./party-header";
import { ProofLinks } from "./proof-links";
import { Timeline, TimelineSkeleton } from "./timeline/timeline";

const APPROVED_STATUSES = ["approved", "payment_failed"];

export function Overview(props: BodyProps) {
	const { request, detail } = props;
	const { t } = useTranslation();
	const isOwner = useRole() === "owner";
	return (
		<>
			<OverviewHeader request={request} />
			<RequestNotices request={request} />
			<ExtraActions request={request} />
			<Timeline {...props} />
			{request.proofLinks.length > 0 && (
				<>
					<SectionTitle title={t("requests.links.title")} />
					<ProofLinks request={request} detail={detail} />
				</>
			)}
			{isOwner && (request.isOpen || request.status === "paid") && (
				<CostCard
					request={request}
					totalLabel={t(
						request.isOpen ? "requests.fees.total" : "requests.fees.totalPaid",
					)}
				/>
			)}
			{request.isOpen && !APPROVED_STATUSES.includes(request.status) && (
				<ContentRequirementsCard
					requirements={request.contentRequirements}
					ownerName={isOwner ? undefined : request.owner.fullName}
				/>
			)}
			{detail && <DealResources request={detail} />}
			<Card>
				<PartyHeader request={request} />
			</Card>
			{!isOwner && !request.isOpen && request.song.isAvailable && (
				<Button
					variant="outlined"
					label={t("requests.actions.viewSong")}
					onPress={() => router.push(`/songs/${request.songId}`)}
				/>
			)}
		</>
	);
}

export function OverviewSkeleton() {
	return (
		<SkeletonGroup style={styles.skeleton}>
			<OverviewHeader request={undefined} />
			<TimelineSkeleton />
		</SkeletonGroup>
	);
}

const styles = StyleSheet.create((theme) => ({
	skeleton: { gap: theme.spacing.md },
}));
