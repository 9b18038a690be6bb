import { Injectable } from "@nestjs/common";
import { and, desc, eq, inArray, not, sql } from "drizzle-orm";
import { Database, type Transaction } from "../database/database";
import { enqueueJob } from "../job/enqueue-job";
import { MediaUrlService } from "../media/media-url.service";
import { getNewestFirstBound } from "../pagination/cursor";
import type { PageQuery } from "../pagination/models/page-query.dto";
import { toPage } from "../pagination/page";
import { publishFrame } from "../realtime/bus-event";
import type {
	NotificationPageResponse,
	NotificationResponse,
} from "./models/notification.response";
import {
	type NotificationRow,
	selectNotifications,
} from "./notification.queries";
import { type NewNotification, notifications } from "./notification.table";

export const SEND_PUSH_TASK = "send_push";
// A push is only an alert, and a late one is noise.
const MAXIMUM_PUSH_ATTEMPTS = 3;

@Injectable()
export class NotificationService {
	private readonly pageQuery;
	private readonly detailQuery;

	constructor(
		private readonly database: Database,
		private readonly mediaUrlService: MediaUrlService,
	) {
		this.pageQuery = selectNotifications(
			database,
			and(
				eq(notifications.userId, sql.placeholder("userId")),
				sql`(${notifications.createdAt}, ${notifications.id})
					< (${sql.placeholder("cursorTime")}::timestamptz, ${sql.placeholder("cursorId")}::uuid)`,
			),
		)
			.orderBy(desc(notifications.createdAt), desc(notifications.id))
			.limit(sql.placeholder("rowLimit"))
			.prepare("notification_page");
		this.detailQuery = selectNotifications(
			database,
			eq(notifications.id, sql.placeholder("id")),
		).prepare("notification_detail");
	}

	/** Runs in the transaction of the event, so each event notifies once. */
	async createNotifications(
		transaction: Transaction,
		rows: NewNotification[],
	): Promise<void> {
		if (rows.length === 0) {
			return;
		}
		const pushes = await transaction
			.insert(notifications)
			.values(rows)
			.returning({
				notificationId: notifications.id,
				userId: notifications.userId,
			});
		for (const push of pushes) {
			await enqueueJob(transaction, SEND_PUSH_TASK, push, {
				maxAttempts: MAXIMUM_PUSH_ATTEMPTS,
			});
		}
	}

	async listNotifications(
		userId: string,
		{ cursor, limit }: PageQuery,
	): Promise<NotificationPageResponse> {
		const rows = await this.pageQuery.execute({
			userId,
			rowLimit: limit + 1,
			...getNewestFirstBound(cursor),
		});
		return toPage(
			rows,
			limit,
			(row) => [row.createdAt, row.id],
			(row) => this.toResponse(row),
		);
	}

	async findNotification(
		id: string,
	): Promise<NotificationResponse | undefined> {
		const [row] = await this.detailQuery.execute({ id });
		return row && this.toResponse(row);
	}

	/** Marks all of the user's notifications when `ids` is undefined. */
	async markRead(userId: string, ids?: string[]): Promise<void> {
		const { rowCount } = await this.database
			.update(notifications)
			.set({ read: true })
			.where(
				and(
					eq(notifications.userId, userId),
					not(notifications.read),
					ids && inArray(notifications.id, ids),
				),
			);
		if (rowCount) {
			await publishFrame(this.database, [userId], {
				event: "notification.read",
				data: {},
			});
		}
	}

	private toResponse({
		person,
		song,
		...row
	}: NotificationRow): NotificationResponse {
		return {
			...row,
			person: {
				id: person.id,
				fullName: person.fullName,
				photoUrl: this.mediaUrlService.getImageUrl(person.photoId),
			},
			song: {
				id: song.id,
				title: song.title,
				coverUrl: this.mediaUrlService.getImageUrl(song.coverId),
				coverBlurhash: song.coverBlurhash,
			},
		};
	}
}
