import { Tabs } from "expo-router/js-tabs";
import { TabBar } from "~/components/navigation/tab-bar";
import { MiniPlayer } from "~/components/player/mini-player";
import { useSession } from "~/state/session";

export default function TabsLayout() {
	const isOwner = useSession()?.role === "owner";
	return (
		<Tabs
			screenOptions={{ headerShown: false }}
			tabBar={(props) => <TabBar {...props} accessory={<MiniPlayer />} />}
		>
			<Tabs.Protected guard={isOwner}>
				<Tabs.Screen name="my-songs" />
			</Tabs.Protected>
			<Tabs.Protected guard={!isOwner}>
				<Tabs.Screen name="dashboard" />
				<Tabs.Screen name="browse" />
				<Tabs.Screen name="requests" />
			</Tabs.Protected>
			<Tabs.Screen name="messages" />
			<Tabs.Protected guard={isOwner}>
				<Tabs.Screen name="notifications" />
			</Tabs.Protected>
			<Tabs.Screen name="profile" />
		</Tabs>
	);
}
