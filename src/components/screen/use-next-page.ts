import { useEffect, useState } from "react";
import type { QueryState } from "~/components/states/query-state";

export type PagedQuery = QueryState & {
	hasNextPage: boolean;
	isFetchNextPageError: boolean;
	fetchNextPage: () => Promise<unknown>;
};

/**
 * Returns a list's `onEndReached`. A list reports its end once, and a refetch and
 * a page load cancel each other, so the page is requested whenever the query is
 * idle and the list has not grown since.
 */
export function useNextPage(query: PagedQuery, itemCount: number): () => void {
	const [endItemCount, setEndItemCount] = useState<number>();
	const { fetchNextPage } = query;
	const isIdle = !query.isFetching && !query.isPaused;
	const needsPage =
		itemCount > 0 &&
		endItemCount === itemCount &&
		query.hasNextPage &&
		!query.isFetchNextPageError;

	useEffect(() => {
		if (needsPage && isIdle) void fetchNextPage();
	}, [needsPage, isIdle, fetchNextPage]);

	return () => setEndItemCount(itemCount);
}
