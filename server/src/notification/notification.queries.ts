import { eq, type SQL, sql } from "drizzle-orm";
import type { Database } from "../database/database";
import { requests } from "../request/request.table";
import { songs } from "../song/song.table";
import { users } from "../user/user.table";
import { notifications } from "./notification.table";

export function selectNotifications(
	database: Database,
	condition: SQL | undefined,
) {
	const otherPartyId = sql`case ${notifications.userId}
		when ${requests.ownerId} then ${requests.influencerId}
		else ${requests.ownerId}
	end`;
	return database
		.select({
			id: notifications.id,
			userId: notifications.userId,
			type: notifications.type,
			recordId: notifications.recordId,
			read: notifications.read,
			createdAt: notifications.createdAt,
			amountCents: notifications.amountCents,
			currency: songs.currency,
			person: {
				id: users.id,
				fullName: users.fullName,
				photoId: users.photoId,
			},
			song: {
				id: songs.id,
				title: songs.title,
				coverId: songs.coverId,
				coverBlurhash: songs.coverBlurhash,
			},
		})
		.from(notifications)
		.innerJoin(requests, eq(requests.id, notifications.recordId))
		.innerJoin(songs, eq(songs.id, requests.songId))
		.innerJoin(users, eq(users.id, otherPartyId))
		.where(condition);
}

export type NotificationRow = Awaited<
	ReturnType<typeof selectNotifications>
>[number];
