import { Injectable } from "@nestjs/common";
import { and, eq } from "drizzle-orm";
import { Clock } from "../clock/clock";
import { Database } from "../database/database";
import { RecordNotFoundException } from "../exceptions/api-exception";
import { ReportService } from "../report/report.service";
import { Settings } from "../settings/settings";
import { songs } from "../song/song.table";
import { owners } from "../song/song-owner";
import { isSongOffered } from "../song/song-visibility";
import { lockUsers } from "../user-lock/lock-users";
import type { CreateRequestDto } from "./models/request.dto";
import {
	ActionBlockedException,
	InvalidStatusException,
	OpenRequestExistsException,
} from "./request.exceptions";
import { requests } from "./request.table";
import { startOfferWait } from "./transition/request-changes";
import { RequestTransitionService } from "./transition/request-transition.service";
import type { TransitionCommand } from "./transition/transition";

@Injectable()
export class RequestService {
	constructor(
		private readonly database: Database,
		private readonly clock: Clock,
		private readonly settings: Settings,
		private readonly transitionService: RequestTransitionService,
		private readonly reportService: ReportService,
	) {}

	/** The amount may exceed the remaining budget. Returns the request's ID. */
	createOffer(influencerId: string, dto: CreateRequestDto): Promise<string> {
		return this.database.transaction(async (transaction) => {
			const [influencer] = await lockUsers(transaction, [influencerId]);
			const [song] = await transaction
				.select({
					ownerId: songs.ownerId,
					contentRequirements: songs.contentRequirements,
				})
				.from(songs)
				.innerJoin(owners, eq(owners.id, songs.ownerId))
				.where(and(eq(songs.id, dto.songId), isSongOffered(influencerId)))
				.for("no key update", { of: songs });
			if (!song) throw new RecordNotFoundException("song", dto.songId);
			if (influencer.paymentStatus !== "active") {
				throw new ActionBlockedException("payment_account_inactive", "offer");
			}

			const now = this.clock.now();
			const [request] = await transaction
				.insert(requests)
				.values({
					...startOfferWait("owner", now, this.settings),
					songId: dto.songId,
					ownerId: song.ownerId,
					influencerId,
					status: "offered",
					isOpen: true,
					amountCents: dto.amountCents,
					note: dto.note || null,
					contentRequirements: song.contentRequirements,
					lastEventType: "offer_created",
					createdAt: now,
					updatedAt: now,
				})
				.onConflictDoNothing()
				.returning();
			if (!request) throw new OpenRequestExistsException(dto.songId);
			await this.transitionService.recordChange(
				transaction,
				{ by: "influencer", notify: ["owner"] },
				null,
				request,
			);
			return request.id;
		});
	}

	/** Applies a command that writes no rows of its own. */
	async applyCommand(command: TransitionCommand): Promise<void> {
		await this.database.transaction((transaction) =>
			this.transitionService.applyTransition(transaction, command),
		);
	}

	/**
	 * For the server's commands, which a user's action, a suspension or another
	 * instance may have made obsolete since they were decided.
	 */
	async applyCommandIfAllowed(command: TransitionCommand): Promise<void> {
		try {
			await this.applyCommand(command);
		} catch (error) {
			const isObsolete =
				error instanceof InvalidStatusException ||
				error instanceof ActionBlockedException;
			if (!isObsolete) throw error;
		}
	}

	openDispute(
		userId: string,
		requestId: string,
		description: string,
	): Promise<void> {
		return this.database.transaction(async (transaction) => {
			await this.transitionService.applyTransition(transaction, {
				action: "dispute",
				requestId,
				userId,
			});
			await this.reportService.insertReport(transaction, userId, {
				category: "payment",
				description,
				relatedId: requestId,
			});
		});
	}
}
