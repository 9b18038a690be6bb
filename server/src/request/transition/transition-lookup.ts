import {
	type BlockReason,
	REQUEST_ACTIONS,
	type RequestAction,
	type RequestParty,
} from "../request.constants";
import type { RequestState, Transition } from "./transition";
import { TRANSITIONS } from "./transition-table";

type ActionAvailability = {
	allowedActions: RequestAction[];
	blockedActions: { action: RequestAction; reason: BlockReason }[];
};

export function findTransition(
	action: Transition["action"],
	state: RequestState,
): Transition | undefined {
	if (!state.request.isOpen) return undefined;
	return TRANSITIONS.find(
		(transition) =>
			transition.action === action &&
			transition.from.includes(state.request.status) &&
			(transition.when?.(state) ?? true),
	);
}

/** The amount that an action would commit. */
export function getActionAmountCents(
	action: Transition["action"],
	{ request }: RequestState,
): number {
	return action === "accept_counter"
		? (request.counterAmountCents ?? request.amountCents)
		: request.amountCents;
}

export function findBlockReason(
	transition: Transition,
	state: RequestState,
): BlockReason | undefined {
	const isBlocked: Record<BlockReason, boolean> = {
		request_frozen: state.isFrozen && !transition.allowsFrozen,
		payment_overdue: state.hasOwnerOverduePayment,
		budget_exceeded:
			getActionAmountCents(transition.action, state) > state.remainingCents,
		payment_account_inactive: !state.isOwnerPaymentReady,
	};
	if (isBlocked.request_frozen) return "request_frozen";
	return transition.blockedBy?.find((reason) => isBlocked[reason]);
}

export function getActionAvailability(
	party: RequestParty,
	state: RequestState,
): ActionAvailability {
	const availability: ActionAvailability = {
		allowedActions: [],
		blockedActions: [],
	};
	for (const action of REQUEST_ACTIONS) {
		const transition = findTransition(action, state);
		if (transition?.by !== party) continue;
		const reason = findBlockReason(transition, state);
		if (reason) availability.blockedActions.push({ action, reason });
		else availability.allowedActions.push(action);
	}
	return availability;
}
