import type { PromotionRequest } from "~/api/request";
import { getReportSubject } from "~/components/request/report-subject";
import {
	getOtherParty,
	useViewerParty,
} from "~/components/request/request-parties";
import { SafetyMenuButton } from "~/components/safety/safety-menu-button";

export function HeaderActions({ request }: { request: PromotionRequest }) {
	const viewer = useViewerParty();
	const user = getOtherParty(request, viewer);
	return (
		<SafetyMenuButton user={user} {...getReportSubject(request, viewer)} />
	);
}
