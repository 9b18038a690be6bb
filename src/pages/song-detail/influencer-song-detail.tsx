import { router } from "expo-router";
import { useTranslation } from "react-i18next";
import { type Song, useSongQuery } from "~/api/song";
import { ContentRequirementsCard } from "~/components/content-requirements-card";
import { MessageButton } from "~/components/message-button";
import { SafetyMenuButton } from "~/components/safety/safety-menu-button";
import { ActionBar } from "~/components/screen/action-bar";
import { QueryScrollView } from "~/components/screen/query-scroll-view";
import { Screen } from "~/components/screen/screen";
import { getQueryFallback } from "~/components/states/query-state";
import { WriteButton } from "~/components/write-button";
import { Button } from "~/primitives/button";
import { getSongPalette } from "~/theme/palettes";
import { OwnerCard } from "./owner-card";
import { SongHero } from "./song-hero";

export function InfluencerSongDetail({ songId }: { songId: string }) {
	const query = useSongQuery(songId);
	// A song that is gone can still be in the cache.
	const song = getQueryFallback(query) ? undefined : query.data;
	return (
		<Screen
			scrolledTitle={song?.title}
			palette={song && getSongPalette(song)}
			headerActions={
				song && (
					<SafetyMenuButton
						user={song.owner}
						relatedId={song.id}
						label={song.title}
						category="content"
					/>
				)
			}
			footer={song && <OfferBar song={song} />}
		>
			<QueryScrollView query={query}>
				<SongHero song={song} />
				<OwnerCard song={song} />
				{song && (
					<ContentRequirementsCard
						requirements={song.contentRequirements}
						ownerName={song.owner.fullName}
					/>
				)}
			</QueryScrollView>
		</Screen>
	);
}

function OfferBar({ song }: { song: Song }) {
	const { t } = useTranslation();
	const messageButton = (
		<MessageButton participantId={song.ownerId} size="regular" />
	);
	if (song.openRequestId) {
		return (
			<ActionBar
				note={t("songs.detail.openRequestNote")}
				secondary={messageButton}
				primary={
					<Button
						label={t("songs.detail.viewRequest")}
						onPress={() => router.push(`/requests/${song.openRequestId}`)}
					/>
				}
			/>
		);
	}
	return (
		<ActionBar
			note={song.active ? undefined : t("songs.detail.noOffersNote")}
			secondary={messageButton}
			primary={
				<WriteButton
					label={t("songs.detail.makeOffer")}
					isDisabled={!song.active}
					onPress={() => router.push(`/songs/${song.id}/offer`)}
				/>
			}
		/>
	);
}
