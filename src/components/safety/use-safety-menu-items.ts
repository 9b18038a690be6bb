import { useQuery } from "@tanstack/react-query";
import { useTranslation } from "react-i18next";
import { isNotFoundError } from "~/api/error";
import { getProfileQuery } from "~/api/profile";
import type { UserSummary } from "~/api/user";
import type { MenuRowProps } from "~/components/item/menu-row";
import { useOpenProfile } from "~/components/profile/use-open-profile";
import { useIsOffline } from "~/hooks/offline";
import { BlockIcon, ProfileIcon, ReportIcon } from "~/primitives/icons";
import { openReport, type ReportSubject } from "./open-report";
import { useBlocking } from "./use-blocking";

export type SafetyMenuOptions = ReportSubject & {
	/** The other party, if there is one. */
	user?: UserSummary;
	/** False on the profile itself. */
	hasProfileLink?: boolean;
};

/** Returns the View profile, Report and Block items of a record's menu. */
export function useSafetyMenuItems({
	user,
	relatedId,
	label = user?.fullName,
	category = "user",
	hasProfileLink = true,
}: SafetyMenuOptions): MenuRowProps[] {
	const { t } = useTranslation();
	const isOffline = useIsOffline();
	const openProfile = useOpenProfile();
	const { blockUser, unblockUser } = useBlocking();
	const { data: profile, error } = useQuery({
		...getProfileQuery(user?.id ?? ""),
		enabled: user !== undefined,
	});

	const reportItem: MenuRowProps = {
		icon: ReportIcon,
		label: t("safety.report.title"),
		onPress: () => openReport({ relatedId, label, category }),
	};

	if (!user || isNotFoundError(error)) return [reportItem];

	const profileItem: MenuRowProps = {
		icon: ProfileIcon,
		label: t("safety.viewProfile"),
		onPress: () => openProfile(user),
	};
	const isBlocked = profile?.isBlocked ?? false;
	const blockItem: MenuRowProps = {
		icon: BlockIcon,
		label: t(isBlocked ? "safety.unblock.action" : "safety.block.action"),
		description: isOffline ? t("common.offline.unavailable") : undefined,
		isDestructive: !isBlocked,
		isDisabled: isOffline,
		onPress: () => (isBlocked ? unblockUser(user) : void blockUser(user)),
	};
	return hasProfileLink
		? [profileItem, reportItem, blockItem]
		: [reportItem, blockItem];
}
