import { keepPreviousData, useInfiniteQuery } from "@tanstack/react-query";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { flattenPages } from "~/api/pagination";
import { type Genre, getBrowseQuery } from "~/api/song";
import { ChipGroup } from "~/components/chip-group";
import { PagedList } from "~/components/screen/paged-list";
import { Screen } from "~/components/screen/screen";
import { getGenreOptions } from "~/components/song/genre-options";
import { useListPalette } from "~/components/song/use-list-palette";
import { useDebouncedValue } from "~/hooks/debounced-value";
import { useIsOffline } from "~/hooks/offline";
import { SearchField } from "~/primitives/search-field";
import { cleanText } from "~/utils/input/text";
import { BrowseEmptyState } from "./browse-empty-state";
import { COLUMN_COUNT, SongTile } from "./song-tile";

export function BrowsePage() {
	const { t } = useTranslation();
	const isOffline = useIsOffline();
	const [searchText, setSearchText] = useState("");
	const [genre, setGenre] = useState<Genre>();
	const search = useDebouncedValue(cleanText(searchText)) || undefined;
	const query = useInfiniteQuery({
		...getBrowseQuery({ search, genre }),
		// Offline, the previous results would stay under a filter that they do not match.
		placeholderData: isOffline ? undefined : keepPreviousData,
	});
	const songs = query.data && flattenPages(query.data);
	const palette = useListPalette(songs);
	const isAwaitingResults = query.isPlaceholderData && songs?.length === 0;

	return (
		<Screen isRoot title={t("songs.browse.title")} palette={palette}>
			<PagedList
				query={query}
				items={isAwaitingResults ? undefined : songs}
				columnCount={COLUMN_COUNT}
				renderItem={(song, index) => <SongTile song={song} index={index} />}
				header={
					<>
						<SearchField
							label={t("songs.browse.search")}
							value={searchText}
							onChangeText={setSearchText}
						/>
						<ChipGroup
							label={t("songs.form.genre")}
							options={[
								{ value: undefined, label: t("songs.browse.allGenres") },
								...getGenreOptions(),
							]}
							value={genre}
							onChange={setGenre}
						/>
					</>
				}
				emptyState={
					<BrowseEmptyState
						search={search}
						genre={genre}
						isRefreshing={query.isFetching}
						onClearSearch={() => setSearchText("")}
						onClearGenre={() => setGenre(undefined)}
						onRefresh={() => void query.refetch()}
					/>
				}
			/>
		</Screen>
	);
}
