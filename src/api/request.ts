import { type QueryClient, queryOptions } from "@tanstack/react-query";
import { api, type Schemas } from "./client";
import { dashboardQuery } from "./dashboard";
import { ApiError } from "./error";
import { DEAL_RESOURCES, invalidateResources } from "./invalidation";
import {
	createPagedQuery,
	flattenPages,
	mapPagedItems,
	type Page,
	type PagedData,
} from "./pagination";

export type PromotionRequest = Schemas["PromotionRequestResponse"];
export type RequestDetail = Schemas["PromotionRequestDetailResponse"];
export type RequestStatus = Schemas["RequestStatus"];
export type RequestAction = Schemas["RequestAction"];
export type RequestSort = Schemas["RequestSort"];
export type ProofLink = Schemas["ProofLinkResponse"];

export type RequestFilter = {
	status?: RequestStatus[];
	songId?: string;
	open?: boolean;
	/** Keeps only the requests in which it is the viewer's turn. */
	waiting?: boolean;
	sort?: RequestSort;
};

type RequestList = PagedData<Page<PromotionRequest>>;

const LIST_KEY = ["requests", "list"];
const FEES_KEY = ["requests", "fees"];
const PAYMENT_POLL_INTERVAL_MS = 1000;

export function getRequestsQuery(filter: RequestFilter) {
	return createPagedQuery({
		queryKey: [...LIST_KEY, filter],
		fetchPage: (cursor, signal) =>
			api.get("/requests", { query: { ...filter, cursor }, signal }),
	});
}

/** Returns the newest copy of a request that any cached list holds. */
export function findListedRequest(
	queryClient: QueryClient,
	id: string,
): PromotionRequest | undefined {
	const dashboard = queryClient.getQueryData(dashboardQuery.queryKey);
	return queryClient
		.getQueriesData<RequestList>({ queryKey: LIST_KEY })
		.flatMap(([, list]) => flattenPages(list))
		.concat(dashboard?.recentActivity ?? [])
		.filter((request) => request.id === id)
		.sort((first, second) => second.updatedAt.localeCompare(first.updatedAt))
		.at(0);
}

/** Shows `request` in the cached lists at once, then refetches what it affects. */
function refreshLists(queryClient: QueryClient, request: PromotionRequest) {
	queryClient.setQueriesData<RequestList>({ queryKey: LIST_KEY }, (list) =>
		mapPagedItems(list, (item) => (item.id === request.id ? request : item)),
	);
	for (const queryKey of [LIST_KEY, ["dashboard"], ["songs"], FEES_KEY]) {
		void queryClient.invalidateQueries({ queryKey });
	}
}

export function getRequestQuery(id: string) {
	return queryOptions({
		queryKey: ["requests", "detail", id],
		queryFn: async ({ client, queryKey, signal }) => {
			const request = await api.get("/requests/{id}", { path: { id }, signal });
			const previous =
				client.getQueryData<RequestDetail>(queryKey) ??
				findListedRequest(client, id);
			if (previous && previous.updatedAt !== request.updatedAt) {
				refreshLists(client, request);
			}
			return request;
		},
		// The allowed actions also depend on the song's budget and on both accounts.
		staleTime: 0,
		// A job settles the payment after Approve, and the socket can be down.
		refetchInterval: ({ state }) =>
			state.data?.status === "approved" && PAYMENT_POLL_INTERVAL_MS,
	});
}

/** With `songId`, the response also has the budget that an acceptance would leave. */
export function getFeesQuery(amountCents: number, songId?: string) {
	return queryOptions({
		queryKey: [...FEES_KEY, amountCents, songId],
		queryFn: ({ signal }) =>
			api.get("/fees", { query: { amountCents, songId }, signal }),
		meta: { persist: false },
	});
}

/** Awaits a write to a request, and brings every affected query up to date. */
export async function commitRequestWrite<Result extends RequestDetail>(
	queryClient: QueryClient,
	write: Promise<Result>,
): Promise<Result> {
	try {
		const request = await write;
		const { queryKey } = getRequestQuery(request.id);
		await queryClient.cancelQueries({ queryKey });
		queryClient.setQueryData(queryKey, request);
		refreshLists(queryClient, request);
		return request;
	} catch (error) {
		// After a conflict the cache is out of date, and after a timeout the write may have been applied.
		if (!(error instanceof ApiError) || error.status !== 422) {
			invalidateResources(queryClient, DEAL_RESOURCES);
		}
		throw error;
	}
}
