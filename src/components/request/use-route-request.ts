import { useQuery, useQueryClient } from "@tanstack/react-query";
import { useLocalSearchParams } from "expo-router";
import { findListedRequest, getRequestQuery } from "~/api/request";
import type { QueryState } from "~/components/states/query-state";

/**
 * Returns the request that the route's `id` names. `request` comes from a cached
 * list until `detail` has loaded, so that the screen paints at once.
 */
export function useRouteRequest() {
	const { id } = useLocalSearchParams<{ id: string }>();
	const queryClient = useQueryClient();
	const { data, error, isPaused, isFetching, refetch } = useQuery(
		getRequestQuery(id),
	);
	const listed = findListedRequest(queryClient, id);
	const isListNewer = listed && (!data || listed.updatedAt > data.updatedAt);
	const request = isListNewer ? listed : data;
	const query: QueryState = {
		data: request,
		error,
		isPaused,
		isFetching,
		refetch,
	};
	return { query, request, detail: isListNewer ? undefined : data };
}
