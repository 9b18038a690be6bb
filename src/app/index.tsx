import { router, useFocusEffect } from "expo-router";
import { useCallback } from "react";
import { consumeNewAccount } from "~/state/new-account";
import { useSession } from "~/state/session";

const homeRoutes = { owner: "/my-songs", influencer: "/dashboard" } as const;

/** Every start, sign-in and sign-out lands here, and goes on to the first screen. */
export default function EntryRoute() {
	const session = useSession();

	useFocusEffect(
		useCallback(() => {
			if (!session) {
				router.replace("/welcome");
			} else if (consumeNewAccount(session.userId)) {
				router.replace("/payment-setup", { withAnchor: true });
			} else {
				router.replace(homeRoutes[session.role]);
			}
		}, [session]),
	);

	return null;
}
