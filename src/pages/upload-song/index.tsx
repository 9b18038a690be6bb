import { useQuery, useQueryClient } from "@tanstack/react-query";
import { router } from "expo-router";
import { useTranslation } from "react-i18next";
import { settingsQuery } from "~/api/settings";
import { createSong, type Song } from "~/api/song";
import { type SongBody, SongForm } from "~/components/song-form/song-form";
import { SongFormPlaceholder } from "~/components/song-form/song-form-placeholder";
import { showSuccessToast } from "~/primitives/toast";

export function UploadSongPage() {
	const { t } = useTranslation();
	const queryClient = useQueryClient();
	const query = useQuery(settingsQuery);
	const title = t("songs.upload.title");
	if (!query.data) return <SongFormPlaceholder title={title} query={query} />;

	function saveSong({ audioId, ...body }: SongBody) {
		if (!audioId) throw new Error("A validated new song has no audioId");
		return createSong(queryClient, { ...body, audioId });
	}

	function openSong(song: Song) {
		showSuccessToast(t("songs.upload.done"));
		router.dismissTo("/my-songs");
		router.push(`/my-songs/${song.id}`);
	}

	return (
		<SongForm
			title={title}
			submitLabel={t("songs.upload.submit")}
			currency={query.data.currency}
			save={saveSong}
			onSaved={openSong}
		/>
	);
}
