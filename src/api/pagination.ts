import {
	type InfiniteData,
	infiniteQueryOptions,
	type QueryKey,
} from "@tanstack/react-query";

export type Page<Item> = { items: Item[]; nextCursor: string | null };
export type PagedData<P> = InfiniteData<P, string | undefined>;

type PagedQueryDefinition<P> = {
	queryKey: QueryKey;
	fetchPage: (cursor: string | undefined, signal: AbortSignal) => Promise<P>;
	/** False keeps the list, such as a search result, out of the offline cache. */
	persist?: boolean;
};

/** Options for `useInfiniteQuery` over a keyset-paged route. */
export function createPagedQuery<P extends Page<unknown>>({
	queryKey,
	fetchPage,
	persist,
}: PagedQueryDefinition<P>) {
	return infiniteQueryOptions<
		P,
		Error,
		PagedData<P>,
		QueryKey,
		string | undefined
	>({
		queryKey,
		queryFn: ({ pageParam, signal }) => fetchPage(pageParam, signal),
		initialPageParam: undefined,
		getNextPageParam: (page) => page.nextCursor,
		meta: { persist },
	});
}

export function flattenPages<Item>(
	data: { pages: Page<Item>[] } | undefined,
): Item[] {
	return data?.pages.flatMap((page) => page.items) ?? [];
}

/** An updater for `setQueryData` that maps every item of a paged list. */
export function mapPagedItems<P extends Page<unknown>>(
	data: PagedData<P> | undefined,
	mapItem: (item: P["items"][number]) => P["items"][number],
): PagedData<P> | undefined {
	return (
		data && {
			...data,
			pages: data.pages.map((page) => ({
				...page,
				items: page.items.map(mapItem),
			})),
		}
	);
}
