import { useWindowDimensions } from "react-native";
import type { PromotionRequest } from "~/api/request";
import { MessageButton } from "~/components/message-button";
import { getReportSubject } from "~/components/request/report-subject";
import { getOtherParty } from "~/components/request/request-parties";
import { SafetyMenuButton } from "~/components/safety/safety-menu-button";
import { useRole } from "~/hooks/role";

/** Below this width, in unscaled points, a labelled button would cut the title. */
const LABELLED_BUTTON_MINIMUM_WIDTH = 360;

export function HeaderActions({ request }: { request: PromotionRequest }) {
	const viewer = useRole();
	const { width, fontScale } = useWindowDimensions();
	const user = getOtherParty(request, viewer);
	return (
		<>
			<MessageButton
				participantId={user.id}
				isIconOnly={width / fontScale < LABELLED_BUTTON_MINIMUM_WIDTH}
			/>
			<SafetyMenuButton user={user} {...getReportSubject(request, viewer)} />
		</>
	);
}
