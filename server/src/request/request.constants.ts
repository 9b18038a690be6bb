export const MINIMUM_OFFER_CENTS = 100;
export const MAXIMUM_OFFER_CENTS = 50_000_000;

/** The first proof and one resubmission. */
export const MAXIMUM_PROOF_COUNT = 2;

export const REQUEST_STATUSES = [
	"offered",
	"accepted",
	"rejected",
	"withdrawn",
	"proof_submitted",
	"approved",
	"declined",
	"paid",
	"payment_failed",
] as const;
export type RequestStatus = (typeof REQUEST_STATUSES)[number];

export const CLOSED_STATUSES: readonly RequestStatus[] = [
	"rejected",
	"withdrawn",
	"paid",
];

/** The statuses in which amountCents counts toward song.committedCents. */
export const COMMITTED_STATUSES: readonly RequestStatus[] = [
	"accepted",
	"proof_submitted",
	"approved",
	"payment_failed",
];

export const REQUEST_PARTIES = ["owner", "influencer"] as const;
export type RequestParty = (typeof REQUEST_PARTIES)[number];

export const REQUEST_ACTORS = [
	...REQUEST_PARTIES,
	"server",
	"administrator",
] as const;
export type RequestActor = (typeof REQUEST_ACTORS)[number];

/** The actions that a user can take on a request. */
export const REQUEST_ACTIONS = [
	"accept",
	"reject",
	"counter",
	"accept_counter",
	"revise",
	"withdraw",
	"submit_proof",
	"extend",
	"cancel",
	"approve",
	"decline",
	"dispute",
	"retry_payment",
] as const;
export type RequestAction = (typeof REQUEST_ACTIONS)[number];

/** Why an action that matches the status is refused. Each is a 409 code. */
export const BLOCK_REASONS = [
	"request_frozen",
	"payment_overdue",
	"budget_exceeded",
	"payment_account_inactive",
] as const;
export type BlockReason = (typeof BLOCK_REASONS)[number];

export const REQUEST_EVENT_TYPES = [
	"offer_created",
	"offer_countered",
	"offer_revised",
	"offer_accepted",
	"counter_accepted",
	"offer_rejected",
	"offer_expired",
	"song_removed",
	"request_withdrawn",
	"delivery_overdue",
	"delivery_extended",
	"delivery_cancelled",
	"proof_submitted",
	"proof_approved",
	"proof_auto_approved",
	"proof_declined",
	"review_overdue",
	"budget_needed",
	"request_closed",
	"dispute_opened",
	"administrator_approved",
	"administrator_cancelled",
	"payout_sent",
	"payment_failed",
	"payment_overdue",
] as const;
export type RequestEventType = (typeof REQUEST_EVENT_TYPES)[number];

export const PAYMENT_FAILURE_REASONS = [
	"card_declined",
	"card_expired",
	"authentication_required",
	"payment_account_inactive",
	"payout_account_restricted",
	"provider_unavailable",
] as const;
export type PaymentFailureReason = (typeof PAYMENT_FAILURE_REASONS)[number];

/** The actor who can remove the cause of each payment failure. */
export const PAYMENT_FAILURE_ACTORS: Record<
	PaymentFailureReason,
	RequestActor
> = {
	card_declined: "owner",
	card_expired: "owner",
	authentication_required: "owner",
	payment_account_inactive: "owner",
	payout_account_restricted: "influencer",
	provider_unavailable: "server",
};

export const REMINDER_STATUSES = ["pending", "queued", "sent"] as const;
