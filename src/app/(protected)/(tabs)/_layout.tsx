import { useQuery } from "@tanstack/react-query";
import { Tabs } from "expo-router/js-tabs";
import { badgesQuery } from "~/api/notification";
import { TabBar } from "~/components/navigation/tab-bar";
import { MiniPlayer } from "~/components/player/mini-player";
import { useSession } from "~/state/session";

export default function TabsLayout() {
	const isOwner = useSession()?.role === "owner";
	const { data: badges } = useQuery(badgesQuery);
	const unreadCounts = {
		messages: badges?.unreadMessageCount,
		notifications: badges?.unreadNotificationCount,
	};
	return (
		<Tabs
			screenOptions={{ headerShown: false }}
			tabBar={(props) => (
				<TabBar
					{...props}
					unreadCounts={unreadCounts}
					accessory={<MiniPlayer />}
				/>
			)}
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
