import { addMilliseconds, DAY_MS } from "../../clock/durations";
import { FieldErrorsException } from "../../exceptions/api-exception";
import { MAXIMUM_DELIVERY_DAYS } from "../../song/models/content-requirements.dto";
import {
	AmountChangedException,
	BudgetExceededException,
} from "../request.exceptions";
import type { RequestState, TransitionCommand } from "./transition";
import { getActionAmountCents } from "./transition-lookup";

function assertAmountSeen(
	seenAmountCents: number | undefined,
	currentAmountCents: number,
): void {
	if (seenAmountCents !== undefined && seenAmountCents !== currentAmountCents) {
		throw new AmountChangedException(seenAmountCents, currentAmountCents);
	}
}

/** A counter or a revision must differ from the amount that it answers. */
function assertNewAmount(
	command: { amountCents: number; seenAmountCents?: number },
	currentAmountCents: number,
): void {
	assertAmountSeen(command.seenAmountCents, currentAmountCents);
	if (command.amountCents === currentAmountCents) {
		throw new FieldErrorsException({ amountCents: "same_amount" });
	}
}

function assertWithinBudget(
	amountCents: number,
	{ remainingCents }: RequestState,
): void {
	if (amountCents > remainingCents) {
		throw new BudgetExceededException(amountCents, remainingCents);
	}
}

function assertDueDate(dueAt: Date, now: Date): void {
	if (!(dueAt > now)) throw new FieldErrorsException({ dueAt: "too_small" });
	if (dueAt > addMilliseconds(now, MAXIMUM_DELIVERY_DAYS * DAY_MS)) {
		throw new FieldErrorsException({ dueAt: "too_large" });
	}
}

/** The checks of one attempt, which allowedActions does not predict. */
export function assertCommandValid(
	command: TransitionCommand,
	state: RequestState,
): void {
	const { amountCents, counterAmountCents, status } = state.request;
	switch (command.action) {
		case "accept":
		case "accept_counter":
			assertAmountSeen(
				command.amountCents,
				getActionAmountCents(command.action, state),
			);
			break;
		case "counter":
			assertNewAmount(command, amountCents);
			assertWithinBudget(command.amountCents, state);
			break;
		case "revise":
			assertNewAmount(command, counterAmountCents ?? amountCents);
			break;
		case "submit_proof":
			if (status === "declined") assertWithinBudget(amountCents, state);
			break;
		case "extend":
			assertDueDate(command.dueAt, state.now);
			break;
	}
}
