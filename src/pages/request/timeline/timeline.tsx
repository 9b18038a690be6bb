import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { useDeadlines } from "~/components/request/use-deadlines";
import { SectionTitle } from "~/components/section-title";
import { useRole } from "~/hooks/role";
import type { BodyProps } from "../body-props";
import { getPastEntries, getRemainingEntries } from "./timeline-entries";
import { TimelineRow } from "./timeline-row";

type Props = BodyProps & { hasTitle?: boolean };

/** What has happened to a request, whose turn it is, and what comes next. */
export function Timeline({
	request,
	detail,
	isDetailLoading,
	hasTitle = false,
}: Props) {
	const { t } = useTranslation();
	const viewer = useRole();
	const deadlines = useDeadlines();
	const entries = [
		...(isDetailLoading ? [undefined] : []),
		...(detail ? getPastEntries(detail, viewer) : []),
		...getRemainingEntries(request, viewer, deadlines?.proofReviewHours),
	];
	return (
		<>
			{hasTitle && <SectionTitle title={t("requests.timeline.title")} />}
			<View>
				{entries.map((entry, index) => (
					<TimelineRow
						key={entry?.key ?? "skeleton"}
						entry={entry}
						isLast={index === entries.length - 1}
					/>
				))}
			</View>
		</>
	);
}

export function TimelineSkeleton() {
	return (
		<View>
			<TimelineRow entry={undefined} isLast={false} />
			<TimelineRow entry={undefined} isLast={false} />
			<TimelineRow entry={undefined} isLast />
		</View>
	);
}
