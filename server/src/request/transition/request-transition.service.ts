import { Injectable } from "@nestjs/common";
import { and, eq, inArray, sql } from "drizzle-orm";
import { Clock } from "../../clock/clock";
import type { Transaction } from "../../database/database";
import { RecordNotFoundException } from "../../exceptions/api-exception";
import { enqueueJob } from "../../job/enqueue-job";
import { issueLicense } from "../../license/issue-license";
import { NotificationService } from "../../notification/notification.service";
import { publishFrame } from "../../realtime/bus-event";
import { Settings } from "../../settings/settings";
import { songs } from "../../song/song.table";
import { updateTotals } from "../../statistics/update-totals";
import {
	ActionBlockedException,
	InvalidStatusException,
} from "../request.exceptions";
import { type RequestRow, requestEvents, requests } from "../request.table";
import { selectRequestRecords } from "../request-record";
import { assertCommandValid } from "./command-checks";
import { getRequestChanges } from "./request-changes";
import { toRequestState } from "./request-state";
import type { RequestState, Transition, TransitionCommand } from "./transition";
import { findBlockReason, findTransition } from "./transition-lookup";

function getPartyId(request: RequestRow, party: Transition["by"]): string {
	return party === "owner" ? request.ownerId : request.influencerId;
}

function isRepeatedFailure(
	command: TransitionCommand,
	request: RequestRow,
): boolean {
	return (
		command.action === "record_failure" &&
		command.reason === request.paymentFailureReason
	);
}

/** The only writer of a request's status, and of the totals that follow it. */
@Injectable()
export class RequestTransitionService {
	constructor(
		private readonly clock: Clock,
		private readonly settings: Settings,
		private readonly notificationService: NotificationService,
	) {}

	/**
	 * Applies the row of the transition table that matches `command`. Call it
	 * before locking any other row of `transaction`. Every refusal is thrown
	 * before the first write.
	 */
	async applyTransition(
		transaction: Transaction,
		command: TransitionCommand,
	): Promise<RequestRow> {
		const state = await this.lockState(transaction, command);
		const { request } = state;

		const transition = findTransition(command.action, state);
		if (
			!transition ||
			("userId" in command &&
				command.userId !== getPartyId(request, transition.by))
		) {
			throw new InvalidStatusException(command.action, request);
		}
		const blockReason = findBlockReason(transition, state);
		if (blockReason)
			throw new ActionBlockedException(blockReason, command.action);
		assertCommandValid(command, state);
		if (!transition.event || isRepeatedFailure(command, request))
			return request;

		if (command.action === "resolve_pay")
			await this.raiseBudgetByShortfall(transaction, state);
		const step = { state, command, settings: this.settings };
		const [updated] = await transaction
			.update(requests)
			.set(getRequestChanges(transition.to, transition.event, step))
			.where(eq(requests.id, request.id))
			.returning();
		await this.recordChange(transaction, transition, request, updated);
		return updated;
	}

	/** Writes what follows from a new or changed request, under the song's lock. */
	async recordChange(
		transaction: Transaction,
		{ by, notify = [], job }: Pick<Transition, "by" | "notify" | "job">,
		before: RequestRow | null,
		after: RequestRow,
	): Promise<void> {
		await updateTotals(transaction, before, after);
		if (after.acceptedAt && !before?.acceptedAt) {
			await issueLicense(transaction, after);
		}

		const event = {
			type: after.lastEventType,
			amountCents: after.counterAmountCents ?? after.amountCents,
			createdAt: after.updatedAt,
		};
		await transaction.insert(requestEvents).values({
			...event,
			requestId: after.id,
			actor: by,
			status: after.status,
			deadlineAt: after.deadlineAt,
			declineReason:
				event.type === "proof_declined" ? after.declineReason : null,
			paymentFailureReason: after.paymentFailureReason,
		});
		await this.notificationService.createNotifications(
			transaction,
			notify.map((party) => ({
				...event,
				userId: getPartyId(after, party),
				recordId: after.id,
			})),
		);
		await publishFrame(transaction, [after.ownerId, after.influencerId], {
			event: "request.changed",
			data: { requestId: after.id, songId: after.songId },
		});
		if (job) await enqueueJob(transaction, job, { requestId: after.id });
	}

	// Lock the song before the request in every transaction, so that two
	// transitions cannot deadlock.
	private async lockState(
		transaction: Transaction,
		command: TransitionCommand,
	): Promise<RequestState> {
		const isTarget = and(
			eq(requests.id, command.requestId),
			"userId" in command
				? sql`${command.userId} in (${requests.ownerId}, ${requests.influencerId})`
				: undefined,
		);
		const songId = transaction
			.select({ id: requests.songId })
			.from(requests)
			.where(isTarget);
		await transaction
			.select({ id: songs.id })
			.from(songs)
			.where(inArray(songs.id, songId))
			.for("no key update");

		const [record] = await selectRequestRecords(transaction)
			.where(isTarget)
			.for("no key update", { of: requests });
		if (!record)
			throw new RecordNotFoundException("request", command.requestId);
		return toRequestState(record, this.clock.now());
	}

	/** A declined request holds no budget, so paying it may need more. */
	private async raiseBudgetByShortfall(
		transaction: Transaction,
		{ request, remainingCents }: RequestState,
	): Promise<void> {
		const shortfallCents = request.amountCents - remainingCents;
		if (request.status !== "declined" || shortfallCents <= 0) return;
		await transaction
			.update(songs)
			.set({ budgetCents: sql`${songs.budgetCents} + ${shortfallCents}` })
			.where(eq(songs.id, request.songId));
	}
}
