import { Injectable } from "@nestjs/common";
import type { Transaction } from "../database/database";
import { type NewNotification, notifications } from "./notification.table";

@Injectable()
export class NotificationService {
	/** Runs in the transaction of the event, so each event notifies once. */
	async createNotifications(
		transaction: Transaction,
		rows: NewNotification[],
	): Promise<void> {
		await transaction.insert(notifications).values(rows);
	}
}
