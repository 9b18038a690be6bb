import { router, useFocusEffect } from "expo-router";
import { useCallback } from "react";
import { consumeNewAccount } from "~/state/new-account";
import { useSession, useSessionEndReason } from "~/state/session";

const homeRoutes = { owner: "/my-songs", influencer: "/dashboard" } as const;

/** Every start, sign-in and sign-out lands here, and goes on to the first screen. */
export default function EntryRoute() {
	const session = useSession();
	const isSuspended = useSessionEndReason() === "suspended";

	useFocusEffect(
		useCallback(() => {
			if (!session) {
				router.replace(isSuspended ? "/suspended" : "/welcome");
			} else if (consumeNewAccount(session.userId)) {
				router.replace("/payment-setup", { withAnchor: true });
			} else {
				router.replace(homeRoutes[session.role]);
			}
		}, [session, isSuspended]),
	);

	return null;
}
