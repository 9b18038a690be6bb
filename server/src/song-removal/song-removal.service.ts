import { Injectable } from "@nestjs/common";
import { and, eq, isNull, type SQL } from "drizzle-orm";
import { Clock } from "../clock/clock";
import { Database, type Transaction } from "../database/database";
import { requests } from "../request/request.table";
import { RequestTransitionService } from "../request/transition/request-transition.service";
import { lockOwnSong } from "../song/lock-song";
import { SongHasOpenDealsException } from "../song/song.exceptions";
import { songs } from "../song/song.table";

@Injectable()
export class SongRemovalService {
	constructor(
		private readonly database: Database,
		private readonly clock: Clock,
		private readonly transitionService: RequestTransitionService,
	) {}

	deleteSong(ownerId: string, songId: string): Promise<void> {
		return this.database.transaction(async (transaction) => {
			const song = await lockOwnSong(transaction, ownerId, songId);
			if (song.openDealCount > 0) throw new SongHasOpenDealsException(song);
			await this.removeSongs(transaction, eq(songs.id, songId));
		});
	}

	/** Hides songs and rejects their waiting offers. Open deals are untouched. */
	async removeSongs(transaction: Transaction, condition: SQL): Promise<void> {
		await transaction
			.update(songs)
			.set({ deletedAt: this.clock.now() })
			.where(and(condition, isNull(songs.deletedAt)));
		const offers = await transaction
			.select({ id: requests.id })
			.from(requests)
			.innerJoin(songs, eq(songs.id, requests.songId))
			.where(and(condition, eq(requests.status, "offered")))
			// Each transition locks its influencer's totals: a fixed order keeps two
			// removals from deadlocking.
			.orderBy(requests.influencerId);
		for (const offer of offers) {
			await this.transitionService.applyTransition(transaction, {
				action: "remove_song",
				requestId: offer.id,
			});
		}
	}
}
