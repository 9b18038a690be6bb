import {
	useInfiniteQuery,
	usePrefetchQuery,
	useQueryClient,
} from "@tanstack/react-query";
import { router } from "expo-router";
import { useTranslation } from "react-i18next";
import { queueCountsQuery } from "~/api/dashboard";
import { flattenPages } from "~/api/pagination";
import { settingsQuery } from "~/api/settings";
import { mySongsQuery } from "~/api/song";
import { PaymentSetupBanner } from "~/components/payment-setup-banner";
import { QueueNotice } from "~/components/request/queue-notice";
import { PagedList } from "~/components/screen/paged-list";
import { Screen } from "~/components/screen/screen";
import { useListPalette } from "~/components/song/use-list-palette";
import { EmptyState } from "~/components/states/empty-state";
import { WriteButton } from "~/components/write-button";
import { AddIcon, MusicIcon } from "~/primitives/icons";
import { SongRow } from "./song-row";

function openUpload() {
	router.push("/songs/new");
}

export function MySongsPage() {
	const { t } = useTranslation();
	const queryClient = useQueryClient();
	const query = useInfiniteQuery(mySongsQuery);
	const songs = query.data && flattenPages(query.data);
	const palette = useListPalette(songs);
	// Upload New Song needs the currency for its first paint.
	usePrefetchQuery(settingsQuery);

	function refreshPage() {
		return Promise.all([
			query.refetch(),
			queryClient.refetchQueries(queueCountsQuery),
		]);
	}

	return (
		<Screen
			isRoot
			title={t("songs.mine.title")}
			palette={palette}
			headerActions={
				<WriteButton
					size="small"
					icon={AddIcon}
					label={t("songs.mine.add")}
					onPress={openUpload}
				/>
			}
		>
			<PagedList
				query={query}
				items={songs}
				onRefresh={refreshPage}
				renderItem={(song) => <SongRow song={song} />}
				header={
					<>
						<PaymentSetupBanner />
						<QueueNotice />
					</>
				}
				emptyState={
					<EmptyState
						icon={MusicIcon}
						title={t("songs.mine.emptyTitle")}
						message={t("songs.mine.emptyMessage")}
						action={
							<WriteButton
								icon={AddIcon}
								label={t("songs.upload.title")}
								onPress={openUpload}
							/>
						}
					/>
				}
			/>
		</Screen>
	);
}
