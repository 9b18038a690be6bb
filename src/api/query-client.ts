import {
	type DehydratedState,
	dehydrate,
	hydrate,
	type InfiniteData,
	type Query,
	QueryClient,
} from "@tanstack/react-query";
import { getAccountStorage } from "~/utils/storage";
import { ApiError } from "./error";

declare module "@tanstack/react-query" {
	interface Register {
		/** `persist: false` keeps a query, such as a search, out of the offline cache. */
		queryMeta: { persist?: boolean };
	}
}

export const STALE_TIME_MS = 15_000;

const CACHE_KEY = "query-cache";
/** Raise this when a cached response changes shape. */
const CACHE_VERSION = 1;
const CACHE_MAX_AGE_MS = 14 * 24 * 60 * 60 * 1000;
const SAVE_DELAY_MS = 1000;
const MAXIMUM_SAVED_PAGE_COUNT = 3;

type SavedCache = { version: number; state: DehydratedState };

/** A timeout has already kept the user waiting, and a 4xx would only repeat. */
function shouldRetry(failureCount: number, error: Error) {
	return (
		failureCount < 1 &&
		error instanceof ApiError &&
		(error.code === "unreachable" || (error.status ?? 0) >= 500)
	);
}

export function createQueryClient() {
	return new QueryClient({
		defaultOptions: {
			queries: {
				staleTime: STALE_TIME_MS,
				// What a user has seen stays available offline; the saved cache is bounded by age.
				gcTime: Number.POSITIVE_INFINITY,
				retry: shouldRetry,
				retryDelay: 300,
				refetchOnReconnect: "always",
				refetchOnWindowFocus: "always",
			},
			// A write fails at once while offline: replaying it later could move money unasked.
			mutations: { networkMode: "always", gcTime: 0 },
		},
	});
}

/** Refetches the mounted queries whose data is older than `STALE_TIME_MS`. */
export function refetchStaleQueries(queryClient: QueryClient): void {
	void queryClient.refetchQueries({
		type: "active",
		fetchStatus: "idle",
		predicate: (query) => query.isStaleByTime(STALE_TIME_MS),
	});
}

function isInfiniteData(data: unknown): data is InfiniteData<unknown> {
	return typeof data === "object" && data !== null && "pageParams" in data;
}

function truncatePages(data: unknown) {
	return isInfiniteData(data)
		? {
				pages: data.pages.slice(0, MAXIMUM_SAVED_PAGE_COUNT),
				pageParams: data.pageParams.slice(0, MAXIMUM_SAVED_PAGE_COUNT),
			}
		: data;
}

/** Unlike the library's default, keeps the data of a query whose last refetch failed. */
function shouldSaveQuery({ state, meta }: Query) {
	return (
		state.data !== undefined &&
		meta?.persist !== false &&
		Date.now() - state.dataUpdatedAt < CACHE_MAX_AGE_MS
	);
}

export function saveQueryCache(queryClient: QueryClient, userId: string) {
	const { queries } = dehydrate(queryClient, {
		shouldDehydrateQuery: shouldSaveQuery,
		shouldDehydrateMutation: () => false,
		serializeData: truncatePages,
	});
	for (const query of queries) {
		query.state = {
			...query.state,
			status: "success",
			error: null,
			fetchFailureReason: null,
			isInvalidated: true,
		};
	}
	const cache: SavedCache = {
		version: CACHE_VERSION,
		state: { queries, mutations: [] },
	};
	getAccountStorage(userId).set(CACHE_KEY, JSON.stringify(cache));
}

export function clearQueryCache(userId: string) {
	getAccountStorage(userId).remove(CACHE_KEY);
}

/** Synchronous, so that a cold start paints from the cache with no skeleton. */
export function restoreQueryCache(queryClient: QueryClient, userId: string) {
	const savedText = getAccountStorage(userId).getString(CACHE_KEY);
	const cache: SavedCache | null = savedText ? JSON.parse(savedText) : null;
	if (cache?.version === CACHE_VERSION) {
		hydrate(queryClient, cache.state);
	}
}

/** Saves the cache shortly after each change, until the returned function is called. */
export function persistQueryCache(queryClient: QueryClient, userId: string) {
	let saveTimer: ReturnType<typeof setTimeout> | undefined;
	const unsubscribe = queryClient.getQueryCache().subscribe((event) => {
		if (event.type === "updated" || event.type === "removed") {
			saveTimer ??= setTimeout(() => {
				saveTimer = undefined;
				saveQueryCache(queryClient, userId);
			}, SAVE_DELAY_MS);
		}
	});
	return () => {
		unsubscribe();
		clearTimeout(saveTimer);
	};
}
