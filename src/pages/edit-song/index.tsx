import { useQueryClient } from "@tanstack/react-query";
import { useLocalSearchParams } from "expo-router";
import { useSetAtom } from "jotai";
import { useTranslation } from "react-i18next";
import { type SongChanges, updateSong, useSongQuery } from "~/api/song";
import { SongForm } from "~/components/song-form/song-form";
import { SongFormPlaceholder } from "~/components/song-form/song-form-placeholder";
import { getQueryFallback } from "~/components/states/query-state";
import { showSuccessToast } from "~/primitives/toast";
import { replaceSongAtom } from "~/state/player";
import { goBack } from "~/utils/navigation";
import { AddBudgetForm } from "./add-budget-form";

export function EditSongPage() {
	const { t } = useTranslation();
	const { id } = useLocalSearchParams<{ id: string }>();
	const queryClient = useQueryClient();
	const replacePlayerSong = useSetAtom(replaceSongAtom);
	const query = useSongQuery(id);
	const song = query.data;
	const title = t("songs.edit.title");
	if (!song || getQueryFallback(query)) {
		return <SongFormPlaceholder title={title} query={query} />;
	}

	async function saveSong(changes: SongChanges) {
		const savedSong = await updateSong(queryClient, id, changes);
		replacePlayerSong(savedSong, changes.audioId !== undefined);
		return savedSong;
	}

	function closeEditor() {
		showSuccessToast(t("songs.edit.done"));
		goBack();
	}

	if (song.hasOpenDeals) {
		return <AddBudgetForm song={song} save={saveSong} onSaved={closeEditor} />;
	}
	return (
		<SongForm
			title={title}
			submitLabel={t("songs.edit.submit")}
			currency={song.currency}
			song={song}
			save={saveSong}
			onSaved={closeEditor}
		/>
	);
}
