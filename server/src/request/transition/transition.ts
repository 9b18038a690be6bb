import type {
	BlockReason,
	PaymentFailureReason,
	RequestAction,
	RequestActor,
	RequestEventType,
	RequestParty,
	RequestStatus,
} from "../request.constants";
import type { RequestRow } from "../request.table";

export type UserTransitionInput =
	| { action: "accept" | "accept_counter"; amountCents: number }
	| {
			action: "counter" | "revise";
			amountCents: number;
			seenAmountCents?: number;
	  }
	| { action: "decline"; reason: string }
	| { action: "extend"; dueAt: Date }
	| {
			action:
				| "reject"
				| "withdraw"
				| "submit_proof"
				| "cancel"
				| "approve"
				| "dispute"
				| "retry_payment";
	  };

type SystemTransitionInput =
	| { action: "record_failure"; reason: PaymentFailureReason }
	| {
			action:
				| "record_payment"
				| "reach_deadline"
				| "request_budget"
				| "remove_song"
				| "resolve_pay"
				| "resolve_cancel";
	  };

export type TransitionCommand = { requestId: string } & (
	| (UserTransitionInput & { userId: string })
	| SystemTransitionInput
);

/** Every input of the transition table's conditions and guards. */
export type RequestState = {
	request: RequestRow;
	remainingCents: number;
	isFrozen: boolean;
	isOwnerPaymentReady: boolean;
	hasOwnerOverduePayment: boolean;
	/** Every link of the latest proof is recognized and has no warning. */
	isAutoApprovable: boolean;
	now: Date;
};

export type TransitionEvent = Exclude<RequestEventType, "offer_created">;

export type Transition = {
	action: RequestAction | SystemTransitionInput["action"];
	by: RequestActor;
	from: RequestStatus[];
	to: RequestStatus;
	/** Selects among rows. With no matching row the action does not exist. */
	when?: (state: RequestState) => boolean;
	/** The action exists, but is refused while one of these holds. */
	blockedBy?: BlockReason[];
	allowsFrozen?: true;
	/** A row without an event is a check only: it writes nothing. */
	event?: TransitionEvent;
	notify?: RequestParty[];
	/** Enqueued with the payload { requestId }. */
	job?: "settle_payment";
};
