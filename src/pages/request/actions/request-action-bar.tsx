import type { PromotionRequest } from "~/api/request";
import { ActionBar } from "~/components/screen/action-bar";
import { ActionButton } from "./action-button";
import { getActionLayout } from "./action-layout";

export function RequestActionBar({ request }: { request: PromotionRequest }) {
	const { primary, secondary, hasNextStep } = getActionLayout(request);
	return (
		<ActionBar
			primary={
				primary && (
					<ActionButton
						key={primary}
						request={request}
						action={primary}
						variant={hasNextStep ? "filled" : "outlined"}
					/>
				)
			}
			secondary={
				secondary && (
					<ActionButton key={secondary} request={request} action={secondary} />
				)
			}
		/>
	);
}
