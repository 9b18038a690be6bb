import { useInfiniteQuery } from "@tanstack/react-query";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { flattenPages } from "~/api/pagination";
import { getRequestsQuery, type RequestStatus } from "~/api/request";
import { ChipGroup } from "~/components/chip-group";
import { RequestRow } from "~/components/request/request-row";
import {
	type OfferSort,
	RequestSortButton,
} from "~/components/request/request-sort-button";
import { PagedList } from "~/components/screen/paged-list";
import { Screen } from "~/components/screen/screen";
import { EmptyState } from "~/components/states/empty-state";
import { Button } from "~/primitives/button";
import { QueueIcon } from "~/primitives/icons";
import { brandPalette, getSongPalette } from "~/theme/palettes";
import { goBack } from "~/utils/navigation";

const FILTERS = ["all", "offers", "proofs", "payments", "latePosts"] as const;
type Filter = (typeof FILTERS)[number];

const FILTER_STATUSES: Record<Filter, RequestStatus[] | undefined> = {
	all: undefined,
	offers: ["offered"],
	proofs: ["proof_submitted"],
	payments: ["payment_failed"],
	latePosts: ["accepted"],
};

/** Everything that waits for an owner across songs, nearest deadline first. */
export function QueuePage() {
	const { t } = useTranslation();
	const [filter, setFilter] = useState<Filter>("all");
	const [offerSort, setOfferSort] = useState<OfferSort>("deadline");
	const query = useInfiniteQuery(
		getRequestsQuery({
			waiting: true,
			status: FILTER_STATUSES[filter],
			sort: filter === "offers" ? offerSort : "deadline",
		}),
	);
	const requests = query.data && flattenPages(query.data);
	const firstSong = requests?.[0]?.song;
	const emptyName = filter === "all" ? "empty" : "noMatch";

	return (
		<Screen
			title={t("requests.queue.title")}
			palette={firstSong ? getSongPalette(firstSong) : brandPalette}
			headerActions={
				filter === "offers" && (
					<RequestSortButton
						options={["deadline", "recent", "amount", "followers"]}
						value={offerSort}
						onChange={setOfferSort}
					/>
				)
			}
		>
			<PagedList
				query={query}
				items={requests}
				header={
					<ChipGroup
						label={t("requests.queue.filterLabel")}
						options={FILTERS.map((value) => ({
							value,
							label: t(`requests.queue.filters.${value}`),
						}))}
						value={filter}
						onChange={setFilter}
					/>
				}
				renderItem={(request) => (
					<RequestRow subject="both" request={request} />
				)}
				emptyState={
					<EmptyState
						icon={QueueIcon}
						title={t(`requests.queue.${emptyName}.title`, {
							filter: t(`requests.queue.filters.${filter}`),
						})}
						message={t(`requests.queue.${emptyName}.message`)}
						action={
							<Button
								variant="outlined"
								label={t(`requests.queue.${emptyName}.action`)}
								onPress={filter === "all" ? goBack : () => setFilter("all")}
							/>
						}
					/>
				}
			/>
		</Screen>
	);
}
