import { Injectable } from "@nestjs/common";
import { and, eq } from "drizzle-orm";
import { Database } from "../database/database";
import { JobTask } from "../job/job-task.decorator";
import { ResolutionService } from "../payment/resolution.service";
import { InvalidStatusException } from "../request/request.exceptions";
import { songs } from "../song/song.table";
import { SongRemovalService } from "../song-removal/song-removal.service";
import { type AuditEntry, auditLog } from "./audit-log.table";

/** Runs the console's actions that need the transition path or the provider. */
@Injectable()
export class AdminService {
	constructor(
		private readonly database: Database,
		private readonly resolutionService: ResolutionService,
		private readonly songRemovalService: SongRemovalService,
	) {}

	/** Enqueued by `admin.enqueue_action`. The queue retries it when it throws. */
	@JobTask("run_admin_action")
	async runQueuedAction({ auditId }: { auditId: number }): Promise<void> {
		const isQueued = and(
			eq(auditLog.id, auditId),
			eq(auditLog.outcome, "queued"),
		);
		const [entry] = await this.database.select().from(auditLog).where(isQueued);
		if (!entry) {
			return;
		}
		const outcome = await this.runAction(entry).catch((error) => {
			if (error instanceof InvalidStatusException) {
				return "already_closed" as const;
			}
			throw error;
		});
		await this.database
			.update(auditLog)
			.set({ outcome })
			.where(eq(auditLog.id, auditId));
	}

	private async runAction({
		action,
		recordId,
	}: AuditEntry): Promise<AuditEntry["outcome"]> {
		switch (action) {
			case "remove_song":
				await this.database.transaction((transaction) =>
					this.songRemovalService.removeSongs(
						transaction,
						eq(songs.id, recordId),
					),
				);
				return "done";
			case "pay_request":
				await this.resolutionService.approveRequest(recordId);
				return "done";
			case "cancel_request": {
				const result = await this.resolutionService.cancelRequest(recordId);
				return result === "charged" ? "already_charged" : "done";
			}
			default:
				throw new Error(`action=${action} cannot be queued`);
		}
	}
}
