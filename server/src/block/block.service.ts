import { Injectable } from "@nestjs/common";
import { and, desc, eq, sql } from "drizzle-orm";
import { Clock } from "../clock/clock";
import { Database } from "../database/database";
import { RecordNotFoundException } from "../exceptions/api-exception";
import { MediaUrlService } from "../media/media-url.service";
import { getNewestFirstBound } from "../pagination/cursor";
import { PageQuery } from "../pagination/models/page-query.dto";
import { toPage } from "../pagination/page";
import { users } from "../user/user.table";
import { lockUsers } from "../user-lock/lock-users";
import { blocks } from "./block.table";
import { BlockedUserPageResponse } from "./models/block.response";

@Injectable()
export class BlockService {
	constructor(
		private readonly database: Database,
		private readonly clock: Clock,
		private readonly mediaUrls: MediaUrlService,
	) {}

	async blockUser(blockerId: string, blockedId: string): Promise<void> {
		if (blockedId === blockerId) {
			throw new RecordNotFoundException("other user", blockedId);
		}
		await this.database.transaction(async (transaction) => {
			await lockUsers(transaction, [blockerId, blockedId]);
			await transaction
				.insert(blocks)
				.values({ blockerId, blockedId, createdAt: this.clock.now() })
				.onConflictDoNothing();
		});
	}

	async unblockUser(blockerId: string, blockedId: string): Promise<void> {
		await this.database
			.delete(blocks)
			.where(
				and(eq(blocks.blockerId, blockerId), eq(blocks.blockedId, blockedId)),
			);
	}

	async listBlockedUsers(
		blockerId: string,
		{ cursor, limit }: PageQuery,
	): Promise<BlockedUserPageResponse> {
		const { cursorTime, cursorId } = getNewestFirstBound(cursor);
		const rows = await this.database
			.select({
				id: users.id,
				fullName: users.fullName,
				photoId: users.photoId,
				blockedAt: blocks.createdAt,
			})
			.from(blocks)
			.innerJoin(users, eq(users.id, blocks.blockedId))
			.where(
				and(
					eq(blocks.blockerId, blockerId),
					sql`(${blocks.createdAt}, ${blocks.blockedId}) < (${cursorTime}, ${cursorId})`,
				),
			)
			.orderBy(desc(blocks.createdAt), desc(blocks.blockedId))
			.limit(limit + 1);
		return toPage(
			rows,
			limit,
			({ blockedAt, id }) => [blockedAt, id],
			({ id, fullName, photoId }) => ({
				id,
				fullName,
				photoUrl: this.mediaUrls.getImageUrl(photoId),
			}),
		);
	}
}
