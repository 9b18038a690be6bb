import { HttpStatus } from "@nestjs/common";
import { ApiException } from "../exceptions/api-exception";
import type { BlockReason } from "./request.constants";
import type { RequestRow } from "./request.table";

export class InvalidStatusException extends ApiException {
	constructor(action: string, { id, status, isOpen }: RequestRow) {
		super(
			HttpStatus.CONFLICT,
			"invalid_status",
			`action=${action} does not apply to request id=${id} with status=${status} and isOpen=${isOpen}`,
		);
	}
}

export class ActionBlockedException extends ApiException {
	constructor(reason: BlockReason, action: string) {
		super(
			HttpStatus.CONFLICT,
			reason,
			`action=${action} is blocked by reason=${reason}`,
		);
	}
}

export class BudgetExceededException extends ApiException {
	constructor(amountCents: number, remainingCents: number) {
		super(
			HttpStatus.CONFLICT,
			"budget_exceeded",
			`amountCents=${amountCents} exceeds remainingCents=${remainingCents}`,
		);
	}
}

export class AmountChangedException extends ApiException {
	constructor(seenAmountCents: number, currentAmountCents: number) {
		super(
			HttpStatus.CONFLICT,
			"amount_changed",
			`seenAmountCents=${seenAmountCents} differs from currentAmountCents=${currentAmountCents}`,
		);
	}
}

export class OpenRequestExistsException extends ApiException {
	constructor(songId: string) {
		super(
			HttpStatus.CONFLICT,
			"open_request_exists",
			`The influencer already has an open request on songId=${songId}`,
		);
	}
}
