import { api, type Schemas } from "./client";
import type { PromotionRequest } from "./request";

/** The amount that is on the table, which the server compares with its own. */
function getSeenAmountCents(request: PromotionRequest): number {
	return request.counterAmountCents ?? request.amountCents;
}

export function createOffer(body: Schemas["CreateRequestDto"]) {
	return api.post("/requests", { body });
}

export function acceptOffer({ id, amountCents }: PromotionRequest) {
	return api.post("/requests/{id}/accept", {
		path: { id },
		body: { amountCents },
	});
}

export function rejectOffer({ id }: PromotionRequest) {
	return api.post("/requests/{id}/reject", { path: { id } });
}

export function counterOffer(request: PromotionRequest, amountCents: number) {
	return api.post("/requests/{id}/counter", {
		path: { id: request.id },
		body: { amountCents, seenAmountCents: request.amountCents },
	});
}

export function acceptCounterOffer(request: PromotionRequest) {
	return api.post("/requests/{id}/accept-counter", {
		path: { id: request.id },
		body: { amountCents: getSeenAmountCents(request) },
	});
}

export function reviseOffer(request: PromotionRequest, amountCents: number) {
	return api.post("/requests/{id}/revise", {
		path: { id: request.id },
		body: { amountCents, seenAmountCents: getSeenAmountCents(request) },
	});
}

export function withdrawRequest({ id }: PromotionRequest) {
	return api.post("/requests/{id}/withdraw", { path: { id } });
}

export function submitProof(
	{ id }: PromotionRequest,
	body: Schemas["SubmitProofDto"],
) {
	return api.post("/requests/{id}/proofs", { path: { id }, body });
}

export function extendDelivery({ id }: PromotionRequest, dueAt: string) {
	return api.post("/requests/{id}/extend", { path: { id }, body: { dueAt } });
}

export function cancelDeal({ id }: PromotionRequest) {
	return api.post("/requests/{id}/cancel", { path: { id } });
}

export function approveProof({ id }: PromotionRequest) {
	return api.post("/requests/{id}/approve", { path: { id } });
}

export function declineProof({ id }: PromotionRequest, reason: string) {
	return api.post("/requests/{id}/decline", { path: { id }, body: { reason } });
}

export function disputeDecline({ id }: PromotionRequest, description: string) {
	return api.post("/requests/{id}/dispute", {
		path: { id },
		body: { description },
	});
}

/** The response has an `authenticationUrl` when the owner's bank asks for a check. */
export function retryPayment({ id }: PromotionRequest) {
	return api.post("/requests/{id}/retry-payment", { path: { id } });
}
