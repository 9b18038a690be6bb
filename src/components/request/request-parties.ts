import type { PromotionRequest } from "~/api/request";
import type { Session } from "~/state/session";

/** A user's role is their side in each of their requests. */
export type RequestParty = Session["role"];

export function getOtherParty(request: PromotionRequest, viewer: RequestParty) {
	return viewer === "owner" ? request.influencer : request.owner;
}
