import { Stack } from "expo-router";
import { PlayerHost } from "~/components/player/player-host";
import { usePaymentStatusRefresh } from "~/hooks/payment-status";

// A link to a record opens it on top of the tabs, so that Back leads home.
export const unstable_settings = { anchor: "(tabs)" };

export default function ProtectedLayout() {
	usePaymentStatusRefresh();
	return (
		<>
			<Stack screenOptions={{ headerShown: false }} />
			<PlayerHost />
		</>
	);
}
