import { Stack } from "expo-router";
import { PlayerHost } from "~/components/player/player-host";
import { usePaymentStatusRefresh } from "~/hooks/payment-status";
import { RealtimeProvider } from "~/realtime/context";
import { SystemNotificationHost } from "~/realtime/system-notifications";
import { useSession } from "~/state/session";

// A link to a record opens it on top of the tabs, so that Back leads home.
export const unstable_settings = { anchor: "(tabs)" };

export default function ProtectedLayout() {
	const session = useSession();
	usePaymentStatusRefresh();
	if (!session) return null;
	return (
		<RealtimeProvider key={session.userId} session={session}>
			<Stack screenOptions={{ headerShown: false }} />
			<PlayerHost />
			<SystemNotificationHost />
		</RealtimeProvider>
	);
}
