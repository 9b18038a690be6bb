import { Injectable } from "@nestjs/common";
import { and, eq, not, sql } from "drizzle-orm";
import { conversationMembers } from "../chat/chat.table";
import { Database } from "../database/database";
import { notifications } from "../notification/notification.table";
import type { BadgesResponse } from "./models/badges.response";

@Injectable()
export class BadgeService {
	private readonly countsQuery;

	constructor(database: Database) {
		const userId = sql.placeholder("userId");
		const { unreadCount } = conversationMembers;
		this.countsQuery = database
			.select({
				unreadMessageCount: sql<number>`coalesce(sum(${unreadCount}), 0)::integer`,
				unreadNotificationCount: database.$count(
					notifications,
					and(eq(notifications.userId, userId), not(notifications.read)),
				),
			})
			.from(conversationMembers)
			// A parameter in place of the 0 would not match the partial index.
			.where(
				and(eq(conversationMembers.userId, userId), sql`${unreadCount} > 0`),
			)
			.prepare("badge_counts");
	}

	async getBadges(userId: string): Promise<BadgesResponse> {
		const [counts] = await this.countsQuery.execute({ userId });
		return counts;
	}
}
