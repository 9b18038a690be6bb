import type { PromotionRequest } from "~/api/request";
import { ActionButton } from "./action-button";
import { getActionLayout } from "./action-layout";

/** The actions that do not fit in the footer. */
export function ExtraActions({ request }: { request: PromotionRequest }) {
	return getActionLayout(request).extra.map((action) => (
		<ActionButton key={action} request={request} action={action} />
	));
}
