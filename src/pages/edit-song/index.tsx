import { useQueryClient } from "@tanstack/react-query";
import { useLocalSearchParams } from "expo-router";
import { useSetAtom } from "jotai";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { getChangedFields } from "~/api/changed-fields";
import type { Song } from "~/api/song";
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
	const query = useSongQuery(id);
	if (!query.data || getQueryFallback(query)) {
		return <SongFormPlaceholder title={t("songs.edit.title")} query={query} />;
	}
	return <SongEditor song={query.data} />;
}

function SongEditor({ song }: { song: Song }) {
	const { t } = useTranslation();
	const queryClient = useQueryClient();
	const replacePlayerSong = useSetAtom(replaceSongAtom);
	const [initialSong] = useState(song);
	// Switching forms when a deal begins or ends would discard the input.
	const isBudgetOnly = initialSong.hasOpenDeals;

	async function saveSong(fields: SongChanges) {
		const changes = getChangedFields<SongChanges>(fields, {
			...initialSong,
			coverId: initialSong.coverUrl ? undefined : null,
		});
		const savedSong = await updateSong(queryClient, song.id, changes);
		replacePlayerSong(savedSong, changes.audioId !== undefined);
		return savedSong;
	}

	function closeEditor() {
		showSuccessToast(t("songs.edit.done"));
		goBack();
	}

	if (isBudgetOnly) {
		return <AddBudgetForm song={song} save={saveSong} onSaved={closeEditor} />;
	}
	return (
		<SongForm
			title={t("songs.edit.title")}
			submitLabel={t("songs.edit.submit")}
			currency={song.currency}
			song={song}
			save={saveSong}
			onSaved={closeEditor}
		/>
	);
}
