import type { MediaUrlService } from "../media/media-url.service";
import { toUserStatistics } from "../statistics/user-statistics";
import type {
	OwnerSummaryResponse,
	SongResponse,
	SongSummaryResponse,
} from "./models/song.response";
import { getRemainingCents, type SongRow, songs } from "./song.table";
import type { OwnerFields } from "./song-owner";

export const SONG_SUMMARY_FIELDS = {
	id: songs.id,
	title: songs.title,
	artist: songs.artist,
	coverId: songs.coverId,
	coverBlurhash: songs.coverBlurhash,
	coverColors: songs.coverColors,
	budgetCents: songs.budgetCents,
	committedCents: songs.committedCents,
	paidCents: songs.paidCents,
};

export type SongRecord = OwnerFields & {
	song: SongRow;
	openRequestId: string | null;
};

export function toOwnerSummary(
	{ owner, ownerTotals }: OwnerFields,
	mediaUrls: MediaUrlService,
): OwnerSummaryResponse {
	return {
		id: owner.id,
		fullName: owner.fullName,
		photoUrl: mediaUrls.getImageUrl(owner.photoId),
		paymentReady: owner.paymentStatus === "active",
		userStatistics: toUserStatistics("owner", ownerTotals),
	};
}

export function toSongSummary(
	song: Pick<SongRow, keyof typeof SONG_SUMMARY_FIELDS>,
	mediaUrls: MediaUrlService,
): SongSummaryResponse {
	// Erasing a cover clears coverId alone, through the foreign key.
	const hasCover = song.coverId !== null;
	return {
		id: song.id,
		title: song.title,
		artist: song.artist,
		coverUrl: mediaUrls.getImageUrl(song.coverId),
		coverBlurhash: hasCover ? song.coverBlurhash : null,
		coverColors: hasCover ? song.coverColors : [],
		remainingCents: getRemainingCents(song),
	};
}

export function getSongAudioUrl(
	{
		id,
		audioId,
		audioExtension,
	}: Pick<SongRow, "id" | "audioId" | "audioExtension">,
	mediaUrls: MediaUrlService,
): string {
	if (audioId === null) {
		throw new Error(`Song id=${id} is deleted and has audioId=null`);
	}
	return mediaUrls.getAudioUrl({ id: audioId, extension: audioExtension });
}

export function toSongResponse(
	record: SongRecord,
	viewerId: string,
	mediaUrls: MediaUrlService,
): SongResponse {
	const { song } = record;
	const isOwner = song.ownerId === viewerId;
	return {
		...toSongSummary(song, mediaUrls),
		ownerId: song.ownerId,
		owner: toOwnerSummary(record, mediaUrls),
		genre: song.genre,
		audioUrl: getSongAudioUrl(song, mediaUrls),
		durationSec: song.durationSec,
		budgetCents: song.budgetCents,
		committedCents: song.committedCents,
		paidCents: song.paidCents,
		currency: song.currency,
		active: song.active,
		contentRequirements: song.contentRequirements,
		createdAt: song.createdAt,
		openOfferCount: isOwner ? song.openOfferCount : 0,
		hasOpenDeals: isOwner && song.openDealCount > 0,
		openRequestId: record.openRequestId,
	};
}
