import type { PromotionRequest, RequestAction } from "~/api/request";

const ADVANCING_ACTIONS: RequestAction[] = [
	"accept",
	"accept_counter",
	"approve",
	"submit_proof",
	"retry_payment",
	"extend",
	"dispute",
	"revise",
	"counter",
];

const ENDING_ACTIONS: RequestAction[] = [
	"reject",
	"decline",
	"cancel",
	"withdraw",
];

/**
 * Arranges the actions that the server offers, allowed or blocked: two in the
 * footer, in order of prominence, and the rest in the body.
 */
export function getActionLayout(request: PromotionRequest) {
	const isOffered = (action: RequestAction) =>
		request.allowedActions.includes(action) ||
		request.blockedActions.some((blocked) => blocked.action === action);
	const [advancing, ...extra] = ADVANCING_ACTIONS.filter(isOffered);
	const ending = ENDING_ACTIONS.find(isOffered);
	return {
		primary: advancing ?? ending,
		secondary: advancing && ending,
		extra,
		/** False while the viewer only waits, and can merely revise or withdraw. */
		hasNextStep: advancing !== undefined && advancing !== "revise",
	};
}
