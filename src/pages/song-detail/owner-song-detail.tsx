import { useInfiniteQuery } from "@tanstack/react-query";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { flattenPages } from "~/api/pagination";
import { getRequestsQuery } from "~/api/request";
import { useSongQuery } from "~/api/song";
import { ChipGroup } from "~/components/chip-group";
import { Notice } from "~/components/notice";
import {
	type OfferSort,
	RequestSortButton,
} from "~/components/request/request-sort-button";
import { PagedList } from "~/components/screen/paged-list";
import { Screen } from "~/components/screen/screen";
import { ScreenScrollView } from "~/components/screen/screen-scroll-view";
import { SectionTitle } from "~/components/section-title";
import { EmptyState } from "~/components/states/empty-state";
import {
	getQueryFallback,
	RefreshErrorNotice,
} from "~/components/states/query-state";
import { EyeOffIcon, RequestsIcon } from "~/primitives/icons";
import { getSongPalette } from "~/theme/palettes";
import { BudgetCard } from "./budget-card";
import { OwnerMenuButton } from "./owner-menu-button";
import {
	getDefaultGroup,
	groupFilters,
	REQUEST_GROUPS,
	type RequestGroup,
} from "./request-groups";
import { SongHero } from "./song-hero";
import { SongRequestRow } from "./song-request-row";

export function OwnerSongDetail({ songId }: { songId: string }) {
	const { t } = useTranslation();
	const songQuery = useSongQuery(songId);
	const song = songQuery.data;
	// Without a cached song, following its default would take a second round trip.
	const [chosenGroup, setChosenGroup] = useState<RequestGroup | undefined>(
		song ? undefined : "new",
	);
	const [offerSort, setOfferSort] = useState<OfferSort>("recent");
	const group = chosenGroup ?? getDefaultGroup(song);
	const requestsQuery = useInfiniteQuery(
		getRequestsQuery({
			songId,
			...groupFilters[group],
			sort: group === "new" ? offerSort : "recent",
		}),
	);
	const requests = requestsQuery.data && flattenPages(requestsQuery.data);

	const fallback = getQueryFallback(songQuery);
	if (fallback) {
		return (
			<Screen>
				<ScreenScrollView>{fallback}</ScreenScrollView>
			</Screen>
		);
	}

	const header = (
		<>
			<View style={styles.summary}>
				{!requestsQuery.error && <RefreshErrorNotice query={songQuery} />}
				<SongHero song={song} />
				{song && !song.active && (
					<Notice
						icon={EyeOffIcon}
						title={t("songs.inactive")}
						message={t("songs.detail.inactiveMessage")}
					/>
				)}
				<BudgetCard song={song} />
			</View>
			<View style={styles.sectionTitle}>
				<SectionTitle
					title={t("songs.offers.title")}
					action={
						group === "new" &&
						(song?.openOfferCount ?? 0) > 1 && (
							<RequestSortButton value={offerSort} onChange={setOfferSort} />
						)
					}
				/>
			</View>
			<ChipGroup
				label={t("songs.offers.filter")}
				options={REQUEST_GROUPS.map((value) => ({
					value,
					label: t(`songs.offers.${value}.label`),
				}))}
				value={group}
				onChange={setChosenGroup}
			/>
		</>
	);

	return (
		<Screen
			scrolledTitle={song?.title}
			palette={song && getSongPalette(song)}
			headerActions={song && <OwnerMenuButton song={song} />}
		>
			<PagedList
				query={requestsQuery}
				items={requests}
				onRefresh={() =>
					Promise.all([songQuery.refetch(), requestsQuery.refetch()])
				}
				header={header}
				renderItem={(request) => <SongRequestRow request={request} />}
				emptyState={
					<EmptyState
						isCompact
						icon={RequestsIcon}
						title={t(`songs.offers.${group}.emptyTitle`)}
						message={t(`songs.offers.${group}.emptyMessage`)}
					/>
				}
			/>
		</Screen>
	);
}

const styles = StyleSheet.create((theme) => ({
	summary: { gap: theme.spacing.md },
	// The height holds whether or not the sort button shows.
	sectionTitle: {
		minHeight: theme.sizes.touchTarget + theme.spacing.sm,
		justifyContent: "center",
		marginBottom: -theme.spacing.sm,
	},
}));
