import { and, eq, type SQL, sql } from "drizzle-orm";
import { alias } from "drizzle-orm/pg-core";
import type { Executor } from "../database/database";
import { proofs } from "../proof/proof.table";
import { songs } from "../song/song.table";
import { SONG_SUMMARY_FIELDS } from "../song/song-mapping";
import { OWNER_FIELDS, owners, ownerTotals } from "../song/song-owner";
import { isSongOffered } from "../song/song-visibility";
import { selectStatisticsTotals } from "../statistics/user-statistics";
import { userTotals } from "../statistics/user-totals.table";
import { selectLargestSocialAccount } from "../user/social-account.queries";
import { users } from "../user/user.table";
import { requests } from "./request.table";

export const influencers = alias(users, "influencers");
const influencerTotals = alias(userTotals, "influencer_totals");

const RECORD_FIELDS = {
	request: requests,
	song: {
		...SONG_SUMMARY_FIELDS,
		currency: songs.currency,
		deletedAt: songs.deletedAt,
	},
	isSongOffered: sql<boolean>`${isSongOffered(requests.influencerId)}`,
	...OWNER_FIELDS,
	overduePaymentCount: ownerTotals.overduePaymentCount,
	influencer: {
		id: influencers.id,
		fullName: influencers.fullName,
		photoId: influencers.photoId,
	},
	influencerTotals: selectStatisticsTotals(influencerTotals),
	largestSocialAccount: selectLargestSocialAccount(influencers.id),
	isFrozen: sql<boolean>`'suspended' in (${owners.status}, ${influencers.status})`,
	proofLinks: proofs.links,
};

/**
 * Requests with everything that the rules and the responses read. Both use
 * this query, so allowedActions cannot disagree with a transition's checks.
 */
export function selectRequestRecords<Detail = null>(
	executor: Executor,
	detail: SQL<Detail> = sql`null`,
) {
	return executor
		.select({ ...RECORD_FIELDS, detail })
		.from(requests)
		.innerJoin(songs, eq(songs.id, requests.songId))
		.innerJoin(owners, eq(owners.id, requests.ownerId))
		.innerJoin(influencers, eq(influencers.id, requests.influencerId))
		.leftJoin(ownerTotals, eq(ownerTotals.userId, requests.ownerId))
		.leftJoin(
			influencerTotals,
			eq(influencerTotals.userId, requests.influencerId),
		)
		.leftJoin(
			proofs,
			and(
				eq(proofs.requestId, requests.id),
				eq(proofs.number, requests.proofCount),
			),
		);
}

export type RequestRecord = Omit<
	Awaited<ReturnType<typeof selectRequestRecords>>[number],
	"detail"
>;
