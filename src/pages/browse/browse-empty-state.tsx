import { useTranslation } from "react-i18next";
import type { Genre } from "~/api/song";
import { EmptyState } from "~/components/states/empty-state";
import { NoResults } from "~/components/states/no-results";
import { Button } from "~/primitives/button";
import { MusicIcon, RetryIcon, SearchIcon } from "~/primitives/icons";

type Props = {
	search: string | undefined;
	genre: Genre | undefined;
	isRefreshing: boolean;
	onClearSearch: () => void;
	onClearGenre: () => void;
	onRefresh: () => void;
};

export function BrowseEmptyState({ search, genre, ...props }: Props) {
	const { t } = useTranslation();
	if (genre) {
		const names = { genre: t(`songs.genres.${genre}`), search };
		return (
			<EmptyState
				icon={search ? SearchIcon : MusicIcon}
				title={t(
					search ? "songs.browse.noGenreResults" : "songs.browse.noGenreSongs",
					names,
				)}
				message={t("songs.browse.otherGenresMessage")}
				action={
					<Button
						variant="outlined"
						label={t("songs.browse.showAllGenres")}
						onPress={props.onClearGenre}
					/>
				}
			/>
		);
	}
	if (search) {
		return <NoResults search={search} onClear={props.onClearSearch} />;
	}
	return (
		<EmptyState
			icon={MusicIcon}
			title={t("songs.browse.emptyTitle")}
			message={t("songs.browse.emptyMessage")}
			action={
				<Button
					variant="outlined"
					icon={RetryIcon}
					label={t("songs.browse.checkAgain")}
					isLoading={props.isRefreshing}
					onPress={props.onRefresh}
				/>
			}
		/>
	);
}
