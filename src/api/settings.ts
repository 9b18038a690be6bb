import { queryOptions } from "@tanstack/react-query";
import { api } from "./client";

const ONE_HOUR_MS = 60 * 60 * 1000;

/** The marketplace's currency, fee, deadlines and operator. */
export const settingsQuery = queryOptions({
	queryKey: ["settings"],
	queryFn: ({ signal }) => api.get("/settings", { signal }),
	staleTime: ONE_HOUR_MS,
});
