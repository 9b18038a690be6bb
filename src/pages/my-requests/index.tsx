import { useInfiniteQuery } from "@tanstack/react-query";
import { router, useLocalSearchParams } from "expo-router";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { flattenPages } from "~/api/pagination";
import { getRequestsQuery, type RequestStatus } from "~/api/request";
import { ChipGroup } from "~/components/chip-group";
import { FirstStepButton } from "~/components/first-step-button";
import { RequestRow } from "~/components/request/request-row";
import { PagedList } from "~/components/screen/paged-list";
import { Screen } from "~/components/screen/screen";
import { SectionTitle } from "~/components/section-title";
import { EmptyState } from "~/components/states/empty-state";
import { Button } from "~/primitives/button";
import { Divider } from "~/primitives/divider";
import { RequestsIcon } from "~/primitives/icons";
import { brandPalette, getSongPalette } from "~/theme/palettes";
import { SubmitProofButton } from "./submit-proof-button";

const FILTERS = [
	"all",
	"pending",
	"upcoming",
	"paid",
	"declined",
	"ended",
] as const;
type Filter = (typeof FILTERS)[number];

/** `pending`, `upcoming` and `paid` list what the Dashboard's figures count. */
const FILTER_STATUSES: Record<Filter, RequestStatus[] | undefined> = {
	all: undefined,
	pending: ["offered", "accepted", "proof_submitted"],
	upcoming: ["accepted", "proof_submitted", "approved", "payment_failed"],
	paid: ["paid"],
	declined: ["declined"],
	ended: ["rejected", "withdrawn"],
};

function selectFilter(filter: Filter) {
	router.setParams({ filter });
}

export function MyRequestsPage() {
	const { t } = useTranslation();
	const parameters = useLocalSearchParams<{ filter?: string }>();
	const filter = FILTERS.find((name) => name === parameters.filter) ?? "all";
	const query = useInfiniteQuery(
		getRequestsQuery({ status: FILTER_STATUSES[filter], sort: "status" }),
	);
	const requests = query.data && flattenPages(query.data);
	const firstSong = requests?.[0]?.song;

	return (
		<Screen
			isRoot
			title={t("requests.list.title")}
			palette={firstSong ? getSongPalette(firstSong) : brandPalette}
		>
			<PagedList
				query={query}
				items={requests}
				hasDividers={false}
				header={
					<ChipGroup
						label={t("requests.list.filterLabel")}
						options={FILTERS.map((value) => ({
							value,
							label: t(`requests.list.filters.${value}`),
						}))}
						value={filter}
						onChange={selectFilter}
					/>
				}
				renderItem={(request, index) => (
					<View>
						{request && request.status !== requests?.[index - 1]?.status ? (
							<SectionTitle title={t(`requests.status.${request.status}`)} />
						) : (
							index > 0 && <Divider />
						)}
						<RequestRow subject="song" request={request} />
						{request && <SubmitProofButton request={request} />}
					</View>
				)}
				emptyState={<NoRequests filter={filter} />}
			/>
		</Screen>
	);
}

function NoRequests({ filter }: { filter: Filter }) {
	const { t } = useTranslation();
	if (filter === "all") {
		return (
			<EmptyState
				icon={RequestsIcon}
				title={t("requests.list.empty.title")}
				message={t("requests.list.empty.message")}
				action={<FirstStepButton />}
			/>
		);
	}
	return (
		<EmptyState
			icon={RequestsIcon}
			title={t("requests.list.noMatch.title", {
				filter: t(`requests.list.filters.${filter}`),
			})}
			message={t("requests.list.noMatch.message")}
			action={
				<Button
					variant="outlined"
					label={t("requests.list.noMatch.action")}
					onPress={() => selectFilter("all")}
				/>
			}
		/>
	);
}
