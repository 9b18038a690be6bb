import { Stack } from "expo-router";
import { AppShell } from "~/components/navigation/app-shell";
import { useSession, useSessionEndReason } from "~/state/session";

export { CrashPage as ErrorBoundary } from "~/pages/crash";

export default function RootLayout() {
	const session = useSession();
	const isSuspended = useSessionEndReason() === "suspended";
	return (
		<AppShell>
			<Stack screenOptions={{ headerShown: false }}>
				<Stack.Screen name="index" />
				<Stack.Protected guard={isSuspended}>
					<Stack.Screen name="suspended" options={{ animation: "fade" }} />
				</Stack.Protected>
				<Stack.Protected guard={session === null && !isSuspended}>
					<Stack.Screen name="(public)" options={{ animation: "fade" }} />
				</Stack.Protected>
				<Stack.Protected guard={session !== null}>
					<Stack.Screen name="(protected)" options={{ animation: "fade" }} />
				</Stack.Protected>
			</Stack>
		</AppShell>
	);
}
