import type { PromotionRequest } from "~/api/request";
import { getReportSubject } from "~/components/request/report-subject";
import { getOtherParty } from "~/components/request/request-parties";
import { SafetyMenuButton } from "~/components/safety/safety-menu-button";
import { useRole } from "~/hooks/role";

export function HeaderActions({ request }: { request: PromotionRequest }) {
	const viewer = useRole();
	const user = getOtherParty(request, viewer);
	return (
		<SafetyMenuButton user={user} {...getReportSubject(request, viewer)} />
	);
}
