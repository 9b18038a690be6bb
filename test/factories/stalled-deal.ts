import { createDeal, waitForRequest } from "./request";
import { createProofInReview, passDeadline } from "./request-situation";
import { setUpPaymentAccount } from "./user";

/** The influencer's payout account is restricted between the proof and the approval. */
export async function createDealWithRestrictedPayout() {
	const deal = await createDeal({ status: "proof_submitted" });
	const { owner, influencer, request } = deal;
	await setUpPaymentAccount(influencer, "restricted");
	await owner.api.post("/requests/{id}/approve", { path: { id: request.id } });
	await waitForRequest(owner, request, "status", "payment_failed");
	return deal;
}

/** The owner replaces a declined card with an expired one, and retries. */
export async function createDealWithExpiredCard() {
	const deal = await createDeal({ status: "payment_failed" });
	await setUpPaymentAccount(deal.owner, "restricted");
	await deal.owner.api.post("/requests/{id}/retry-payment", {
		path: { id: deal.request.id },
	});
	return deal;
}

/** A new offer to an owner whose payment on another deal is overdue. */
export async function createOfferToOverdueOwner() {
	const { owner, request } = await createDeal({ status: "payment_failed" });
	await passDeadline(owner, request, "payment_overdue");
	return createDeal({ owner, status: "offered" });
}

/** The link is no recognized post, so the deadline cannot approve it. */
export async function createDealWithOverdueReview() {
	const deal = await createProofInReview(["https://clips.example.com/tess/42"]);
	await passDeadline(deal.owner, deal.request, "review_overdue");
	return deal;
}
