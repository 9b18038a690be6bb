import {
	createQueryClient,
	restoreQueryCache,
	saveQueryCache,
} from "./query-client";

async function saveQuery(data: unknown, meta?: { persist: boolean }) {
	const queryClient = createQueryClient();
	await queryClient.fetchQuery({
		queryKey: ["songs"],
		queryFn: () => data,
		meta,
	});
	saveQueryCache(queryClient, "user-1");
	return queryClient;
}

function getRestoredData(userId: string) {
	const queryClient = createQueryClient();
	restoreQueryCache(queryClient, userId);
	return queryClient.getQueryData(["songs"]);
}

it("restores an account's saved data", async () => {
	await saveQuery(["Low Tide"]);

	expect(getRestoredData("user-1")).toEqual(["Low Tide"]);
});

it("restores nothing for another account", async () => {
	await saveQuery(["Low Tide"]);

	expect(getRestoredData("user-2")).toBeUndefined();
});

it("does not save a query with persist=false", async () => {
	await saveQuery(["Low Tide"], { persist: false });

	expect(getRestoredData("user-1")).toBeUndefined();
});

it("saves the data of a query whose refetch failed", async () => {
	const queryClient = await saveQuery(["Low Tide"]);
	await queryClient.prefetchQuery({
		queryKey: ["songs"],
		queryFn: () => Promise.reject(new Error("unreachable")),
		staleTime: 0,
	});

	saveQueryCache(queryClient, "user-1");

	expect(getRestoredData("user-1")).toEqual(["Low Tide"]);
});

it("saves only the first three pages of a list", async () => {
	await saveQuery({ pages: [1, 2, 3, 4], pageParams: ["a", "b", "c", "d"] });

	expect(getRestoredData("user-1")).toEqual({
		pages: [1, 2, 3],
		pageParams: ["a", "b", "c"],
	});
});
