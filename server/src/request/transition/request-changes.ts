import { addMilliseconds, DAY_MS, HOUR_MS } from "../../clock/durations";
import { calculateFeeCents } from "../../fee/fee";
import type { Settings } from "../../settings/settings";
import {
	PAYMENT_FAILURE_ACTORS,
	type RequestActor,
	type RequestStatus,
} from "../request.constants";
import type { RequestChanges } from "../request.table";
import type {
	RequestState,
	TransitionCommand,
	TransitionEvent,
} from "./transition";
import { isPastDeadline } from "./transition-conditions";
import { getActionAmountCents } from "./transition-lookup";

type Step = {
	state: RequestState;
	command: TransitionCommand;
	settings: Settings;
};

const CLOSED = { ...startWait(null, null), isOpen: false };

function startWait(waitingOn: RequestActor | null, deadlineAt: Date | null) {
	return {
		waitingOn,
		deadlineAt,
		overdueAt: null,
		pausedAt: null,
		reminderStatus: "pending",
	} as const;
}

export function startOfferWait(
	waitingOn: RequestActor,
	now: Date,
	settings: Settings,
) {
	return startWait(
		waitingOn,
		addMilliseconds(now, settings.offerExpiryDays * DAY_MS),
	);
}

/** The columns that follow from the values in a command. */
function getCommandChanges(step: Step): RequestChanges {
	const { command, settings } = step;
	const { request, now } = step.state;
	switch (command.action) {
		case "counter":
			return { counterAmountCents: command.amountCents };
		case "revise":
			return { amountCents: command.amountCents, counterAmountCents: null };
		case "decline":
			return { declineReason: command.reason };
		case "extend":
			return startWait("influencer", command.dueAt);
		case "record_failure": {
			const actor = PAYMENT_FAILURE_ACTORS[command.reason];
			const deadlineAt =
				actor === "owner"
					? addMilliseconds(now, settings.paymentOverdueHours * HOUR_MS)
					: null;
			// A second refused card must not restart the owner's deadline.
			const wait =
				actor === request.waitingOn ? {} : startWait(actor, deadlineAt);
			return { ...wait, paymentFailureReason: command.reason };
		}
		default:
			return {};
	}
}

/** The columns that follow from an event, whichever command caused it. */
function getEventChanges(
	event: TransitionEvent,
	{ state, command, settings }: Step,
): RequestChanges {
	const { request, now } = state;
	switch (event) {
		case "offer_revised":
			return startOfferWait("owner", now, settings);
		case "offer_countered":
			return startOfferWait("influencer", now, settings);
		case "offer_accepted":
		case "counter_accepted": {
			const amountCents = getActionAmountCents(command.action, state);
			const { deliveryDays } = request.contentRequirements;
			return {
				...startWait("influencer", addMilliseconds(now, deliveryDays * DAY_MS)),
				amountCents,
				counterAmountCents: null,
				feeCents: calculateFeeCents(amountCents, settings),
				acceptedAt: now,
			};
		}
		case "delivery_overdue":
			return { waitingOn: "owner", overdueAt: now, isDeliveredOnTime: false };
		case "delivery_extended":
			return { isDeliveredOnTime: false };
		case "delivery_cancelled":
			return { ...CLOSED, isDeliveredOnTime: false };
		case "proof_submitted":
			return {
				...startWait(
					"owner",
					addMilliseconds(now, settings.proofReviewHours * HOUR_MS),
				),
				proofCount: request.proofCount + 1,
				proofSubmittedAt: now,
				isDeliveredOnTime: request.isDeliveredOnTime ?? !isPastDeadline(state),
			};
		case "review_overdue":
		case "payment_overdue":
			return { overdueAt: now };
		case "proof_approved":
		case "proof_auto_approved":
			return {
				...startWait("server", null),
				approvedAt: now,
				isProofApproved: true,
			};
		case "proof_declined":
			return {
				...startWait(
					"influencer",
					addMilliseconds(now, settings.declineResponseDays * DAY_MS),
				),
				isProofApproved: false,
			};
		case "dispute_opened":
			return { ...startWait("administrator", null), disputedAt: now };
		case "administrator_approved":
			return {
				...startWait("server", null),
				approvedAt: request.approvedAt ?? now,
				paymentFailureReason: null,
			};
		case "payout_sent":
			return { ...CLOSED, paidAt: now, paymentFailureReason: null };
		case "offer_rejected":
		case "offer_expired":
		case "song_removed":
		case "request_withdrawn":
		case "request_closed":
		case "administrator_cancelled":
			return {
				...CLOSED,
				counterAmountCents: null,
				paymentFailureReason: null,
			};
		case "budget_needed":
		case "payment_failed":
			return {};
	}
}

export function getRequestChanges(
	status: RequestStatus,
	event: TransitionEvent,
	step: Step,
): RequestChanges {
	const { request, now } = step.state;
	return {
		// The state's deadline already includes any pause that has ended.
		deadlineAt: request.deadlineAt,
		pausedAt: request.pausedAt,
		...getEventChanges(event, step),
		...getCommandChanges(step),
		status,
		lastEventType: event,
		updatedAt: now,
	};
}
