import { Injectable } from "@nestjs/common";
import { and, eq, inArray, sql } from "drizzle-orm";
import { Clock } from "../clock/clock";
import { Database, type Transaction } from "../database/database";
import { JobTask } from "../job/job-task.decorator";
import { requests } from "../request/request.table";
import { RequestTransitionService } from "../request/transition/request-transition.service";
import { songs } from "../song/song.table";
import { SongRemovalService } from "../song-removal/song-removal.service";
import { type User, users } from "../user/user.table";
import { lockUsers } from "../user-lock/lock-users";
import { AccountHasOpenDealsException } from "./account-deletion.exceptions";
import { eraseUserData, isRequestOf } from "./erase-user-data";

@Injectable()
export class AccountDeletionService {
	constructor(
		private readonly database: Database,
		private readonly clock: Clock,
		private readonly songRemovalService: SongRemovalService,
		private readonly transitionService: RequestTransitionService,
	) {}

	/**
	 * All or nothing. The administrator runs it as a job for a user who cannot
	 * sign in.
	 *
	 * @throws AccountHasOpenDealsException
	 */
	@JobTask("delete_account")
	deleteAccount({ userId }: { userId: string }): Promise<void> {
		return this.database.transaction(async (transaction) => {
			const [user] = await lockUsers(transaction, [userId]);
			// Every transition needs its song's lock, so none can start a deal now.
			await lockSongs(transaction, userId);
			const openRequests = await listOpenRequests(transaction, userId);
			const openDeals = openRequests
				.filter(({ deal }) => deal.status !== "offered")
				.map(({ deal }) => deal);
			if (openDeals.length > 0) {
				throw new AccountHasOpenDealsException(userId, openDeals);
			}
			if (user.role === "owner") {
				await this.songRemovalService.removeSongs(
					transaction,
					eq(songs.ownerId, userId),
				);
			} else {
				await this.withdrawOffers(transaction, user, openRequests);
			}
			await eraseUserData(transaction, user, this.clock.now());
		});
	}

	private async withdrawOffers(
		transaction: Transaction,
		user: User,
		offers: Awaited<ReturnType<typeof listOpenRequests>>,
	) {
		for (const { deal, otherUserStatus } of offers) {
			// No user's action moves a frozen request.
			const isFrozen = [user.status, otherUserStatus].includes("suspended");
			await this.transitionService.applyTransition(
				transaction,
				isFrozen
					? { action: "resolve_cancel", requestId: deal.id }
					: { action: "withdraw", requestId: deal.id, userId: user.id },
			);
		}
	}
}

async function lockSongs(transaction: Transaction, userId: string) {
	const songIds = sql`(
		select id from ${songs} where owner_id = ${userId}
		union select song_id from ${requests} where influencer_id = ${userId} and is_open
	)`;
	await transaction
		.select({ id: songs.id })
		.from(songs)
		.where(inArray(songs.id, songIds))
		.orderBy(songs.id)
		.for("no key update");
}

function listOpenRequests(transaction: Transaction, userId: string) {
	const isOtherUser = sql`${users.id} in (${requests.ownerId}, ${requests.influencerId}) and ${users.id} <> ${userId}`;
	return transaction
		.select({
			deal: {
				id: requests.id,
				status: requests.status,
				songTitle: songs.title,
				otherUserName: users.fullName,
			},
			otherUserStatus: users.status,
		})
		.from(requests)
		.innerJoin(songs, eq(songs.id, requests.songId))
		.innerJoin(users, isOtherUser)
		.where(and(isRequestOf(userId), eq(requests.isOpen, true)))
		.orderBy(users.id, requests.createdAt);
}
