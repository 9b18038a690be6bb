import { queryOptions } from "@tanstack/react-query";
import { api } from "./client";

/** An influencer's totals and recent activity. */
export const dashboardQuery = queryOptions({
	queryKey: ["dashboard", "totals"],
	queryFn: ({ signal }) => api.get("/dashboard", { signal }),
});

/** The numbers of requests that wait for an owner. */
export const queueCountsQuery = queryOptions({
	queryKey: ["dashboard", "queue"],
	queryFn: ({ signal }) => api.get("/dashboard/queue", { signal }),
});
