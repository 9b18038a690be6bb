import { router } from "expo-router";
import { useTranslation } from "react-i18next";
import { useRole } from "~/hooks/role";
import { Button } from "~/primitives/button";
import { SearchIcon, SongsIcon } from "~/primitives/icons";

const FIRST_STEPS = {
	owner: { icon: SongsIcon, href: "/my-songs" },
	influencer: { icon: SearchIcon, href: "/browse" },
} as const;

/** The action of an empty list: it opens the tab in which the role's deals begin. */
export function FirstStepButton() {
	const { t } = useTranslation();
	const role = useRole();
	const { icon, href } = FIRST_STEPS[role];

	function openTab() {
		// From a screen above the tabs, navigating would mount a second set of tabs.
		if (router.canDismiss()) router.dismissAll();
		router.navigate(href);
	}

	return (
		<Button
			icon={icon}
			label={t(`common.firstStep.${role}`)}
			onPress={openTab}
		/>
	);
}
