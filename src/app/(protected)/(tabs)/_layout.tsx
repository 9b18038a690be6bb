import {
	usePrefetchInfiniteQuery,
	useQuery,
	useQueryClient,
} from "@tanstack/react-query";
import { Tabs } from "expo-router/js-tabs";
import { getConversationsQuery } from "~/api/conversation";
import { badgesQuery } from "~/api/notification";
import { refetchStaleQueries } from "~/api/query-client";
import { TabBar } from "~/components/navigation/tab-bar";
import { MiniPlayer } from "~/components/player/mini-player";
import { useSession } from "~/state/session";

export default function TabsLayout() {
	const isOwner = useSession()?.role === "owner";
	const queryClient = useQueryClient();
	const { data: badges } = useQuery(badgesQuery);
	// With the list cached, Message opens an existing chat in one round trip, or offline.
	usePrefetchInfiniteQuery(getConversationsQuery());
	const unreadCounts = {
		messages: badges?.unreadMessageCount,
		notifications: badges?.unreadNotificationCount,
	};
	return (
		<Tabs
			screenOptions={{ headerShown: false }}
			// Tabs stay mounted, and a new song, a block or a suspension sends no socket event.
			screenListeners={{ tabPress: () => refetchStaleQueries(queryClient) }}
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
