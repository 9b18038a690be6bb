import { MAXIMUM_PROOF_COUNT } from "../request.constants";
import type { RequestState } from "./transition";

export function hasCounter({ request }: RequestState): boolean {
	return request.counterAmountCents !== null;
}

export function exceedsBudget(state: RequestState): boolean {
	return state.request.amountCents > state.remainingCents;
}

export function isPastDeadline({ request, now }: RequestState): boolean {
	return request.deadlineAt !== null && request.deadlineAt <= now;
}

/** A deadline fires once: it replaces deadlineAt or sets overdueAt. */
export function isDeadlineDue(state: RequestState): boolean {
	return isPastDeadline(state) && state.request.overdueAt === null;
}

export function canAutoApprove(state: RequestState): boolean {
	return (
		isDeadlineDue(state) &&
		state.isAutoApprovable &&
		state.request.reminderStatus === "sent"
	);
}

export function canResubmit({ request }: RequestState): boolean {
	return (
		request.disputedAt === null && request.proofCount < MAXIMUM_PROOF_COUNT
	);
}

export function canDispute(state: RequestState): boolean {
	return (
		state.request.disputedAt === null &&
		(!canResubmit(state) || exceedsBudget(state))
	);
}

/** Repeated refusals of one resubmission notify the owner once. */
export function canRequestBudget(state: RequestState): boolean {
	return (
		canResubmit(state) &&
		exceedsBudget(state) &&
		state.request.lastEventType !== "budget_needed"
	);
}
