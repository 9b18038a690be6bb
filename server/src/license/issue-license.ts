import { eq, sql } from "drizzle-orm";
import type { Transaction } from "../database/database";
import { type RequestRow } from "../request/request.table";
import { songs } from "../song/song.table";
import { users } from "../user/user.table";
import { licenses } from "./license.table";

/** Copied onto each license, so an edit here changes no existing deal. */
const LICENSE_TERMS = [
	"The song owner allows the influencer to use this recording, and the song in it, in the posts made for this deal on the platforms named here.",
	"The permission is worldwide and not exclusive. The posts may stay online without a time limit, and may earn money on those platforms.",
	"The influencer may shorten the recording to fit a post, but may not release it on its own, sell it or pass this permission on.",
	"The song owner has confirmed that they control the rights needed to give this permission, and keeps all of those rights.",
	"This license is void if the deal ends without the influencer being paid.",
];

export async function issueLicense(
	transaction: Transaction,
	request: RequestRow,
): Promise<void> {
	const selectName = (userId: string) =>
		sql`(select ${users.fullName} from ${users} where ${users.id} = ${userId})`;
	const [song] = await transaction
		.select({ songTitle: songs.title, songArtist: songs.artist })
		.from(songs)
		.where(eq(songs.id, request.songId));
	await transaction.insert(licenses).values({
		...song,
		requestId: request.id,
		ownerName: selectName(request.ownerId),
		influencerName: selectName(request.influencerId),
		platforms: request.contentRequirements.platforms,
		terms: LICENSE_TERMS,
		issuedAt: request.updatedAt,
	});
}
