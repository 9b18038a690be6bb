import { Fragment } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import type { PromotionRequest } from "~/api/request";
import { FirstStepButton } from "~/components/first-step-button";
import { RequestRow } from "~/components/request/request-row";
import { SectionTitle } from "~/components/section-title";
import { EmptyState } from "~/components/states/empty-state";
import { Divider } from "~/primitives/divider";
import { MusicIcon } from "~/primitives/icons";
import { SkeletonGroup } from "~/primitives/skeleton";

type Props = {
	/** Undefined renders skeletons. */
	requests: PromotionRequest[] | undefined;
};

export function RecentActivity({ requests }: Props) {
	const { t } = useTranslation();
	return (
		<View>
			<SectionTitle title={t("dashboard.recentActivity")} />
			{!requests && (
				<SkeletonGroup>
					<RequestRow subject="song" request={undefined} />
					<RequestRow subject="song" request={undefined} />
					<RequestRow subject="song" request={undefined} />
				</SkeletonGroup>
			)}
			{requests?.length === 0 && (
				<EmptyState
					isCompact
					icon={MusicIcon}
					title={t("dashboard.empty.title")}
					message={t("dashboard.empty.message")}
					action={<FirstStepButton />}
				/>
			)}
			{requests?.map((request, index) => (
				<Fragment key={request.id}>
					{index > 0 && <Divider />}
					<RequestRow subject="song" request={request} />
				</Fragment>
			))}
		</View>
	);
}
