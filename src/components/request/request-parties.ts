import type { PromotionRequest } from "~/api/request";
import { useSession } from "~/state/session";

export type RequestParty = "owner" | "influencer";

/** Returns the signed-in user's side in each of their requests. */
export function useViewerParty(): RequestParty {
	return useSession()?.role === "owner" ? "owner" : "influencer";
}

export function getOtherParty(request: PromotionRequest, viewer: RequestParty) {
	return viewer === "owner" ? request.influencer : request.owner;
}
