import { type QueryClient, queryOptions } from "@tanstack/react-query";
import { api, type Schemas } from "./client";
import { createPagedQuery, mapPagedItems } from "./pagination";

export type Notification = Schemas["NotificationResponse"];

export const notificationsQuery = createPagedQuery({
	queryKey: ["notifications"],
	fetchPage: (cursor, signal) =>
		api.get("/notifications", { query: { cursor }, signal }),
});

/** The counts of unread messages and unread notifications. */
export const badgesQuery = queryOptions({
	queryKey: ["badges"],
	queryFn: ({ signal }) => api.get("/badges", { signal }),
});

/** Marks every notification when `ids` is undefined. */
export async function markNotificationsRead(
	queryClient: QueryClient,
	ids?: string[],
) {
	await api.post("/notifications/read", { body: { ids } });
	queryClient.setQueryData(notificationsQuery.queryKey, (list) =>
		mapPagedItems(list, (notification) =>
			!ids || ids.includes(notification.id)
				? { ...notification, read: true }
				: notification,
		),
	);
	void queryClient.invalidateQueries(badgesQuery);
}
