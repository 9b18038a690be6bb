import { act, renderHook } from "@testing-library/react-native";
import { type PagedQuery, useNextPage } from "./use-next-page";

const PAGE_SIZE = 20;

function renderList(initialState: Partial<PagedQuery> = {}) {
	const fetchNextPage = jest.fn(async () => {});
	const idleQuery: PagedQuery = {
		data: {},
		error: null,
		isPaused: false,
		isFetching: false,
		hasNextPage: true,
		isFetchNextPageError: false,
		refetch: async () => {},
		fetchNextPage,
	};
	const { result, rerender } = renderHook(
		({ state, itemCount }: { state: Partial<PagedQuery>; itemCount: number }) =>
			useNextPage({ ...idleQuery, ...state }, itemCount),
		{ initialProps: { state: initialState, itemCount: PAGE_SIZE } },
	);
	act(() => result.current());
	return { fetchNextPage, rerender };
}

it("requests the page again when a refetch has canceled it", () => {
	const { fetchNextPage, rerender } = renderList();

	rerender({ state: { isFetching: true }, itemCount: PAGE_SIZE });
	rerender({ state: {}, itemCount: PAGE_SIZE });

	expect(fetchNextPage).toHaveBeenCalledTimes(2);
});

it("does not cancel a running refetch", () => {
	const { fetchNextPage } = renderList({ isFetching: true });

	expect(fetchNextPage).not.toHaveBeenCalled();
});

it("requests one page for each time that the end is reached", () => {
	const { fetchNextPage, rerender } = renderList();

	rerender({ state: { isFetching: true }, itemCount: PAGE_SIZE });
	rerender({ state: {}, itemCount: PAGE_SIZE * 2 });

	expect(fetchNextPage).toHaveBeenCalledTimes(1);
});

it("leaves a failed page to the Retry button", () => {
	const { fetchNextPage } = renderList({ isFetchNextPageError: true });

	expect(fetchNextPage).not.toHaveBeenCalled();
});
