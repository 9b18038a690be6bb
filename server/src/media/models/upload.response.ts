/** The fields of a part that was not sent are null. */
export class SongMediaResponse {
	audioId: string | null;
	audioUrl: string | null;
	durationSec: number | null;
	coverId: string | null;
	coverUrl: string | null;
}

export class PhotoResponse {
	photoId: string;
	photoUrl: string;
}
