import {
	type QueryClient,
	queryOptions,
	useQuery,
	useQueryClient,
} from "@tanstack/react-query";
import { api, type Schemas } from "./client";
import { invalidateResources } from "./invalidation";
import {
	createPagedQuery,
	flattenPages,
	mapPagedItems,
	type Page,
	type PagedData,
} from "./pagination";
import type { UploadOptions } from "./typed-client";

export type Song = Schemas["SongResponse"];
export type Genre = Song["genre"];
export type ContentRequirements = Song["contentRequirements"];
export type NewSong = Schemas["CreateSongDto"];
export type SongChanges = Schemas["UpdateSongDto"];

type SongList = PagedData<Page<Song>>;

const LISTS_KEY = ["songs", "list"];

export const mySongsQuery = createPagedQuery({
	queryKey: [...LISTS_KEY, "mine"],
	fetchPage: (cursor, signal) =>
		api.get("/songs/mine", { query: { cursor }, signal }),
});

export function getBrowseQuery(filter: { search?: string; genre?: Genre }) {
	return createPagedQuery({
		queryKey: [...LISTS_KEY, "browse", filter],
		fetchPage: (cursor, signal) =>
			api.get("/songs", { query: { ...filter, cursor }, signal }),
		persist: !filter.search,
	});
}

export function getSongQuery(id: string) {
	return queryOptions({
		queryKey: ["songs", "detail", id],
		queryFn: ({ signal }) => api.get("/songs/{id}", { path: { id }, signal }),
	});
}

/** An earlier search stays in the cache with old amounts, so the newest list comes first. */
function findListedSong(queryClient: QueryClient, id: string) {
	return queryClient
		.getQueryCache()
		.findAll({ queryKey: LISTS_KEY })
		.sort(
			(first, second) => second.state.dataUpdatedAt - first.state.dataUpdatedAt,
		)
		.flatMap(({ queryKey }) =>
			flattenPages(queryClient.getQueryData<SongList>(queryKey)),
		)
		.find((song) => song.id === id);
}

/** Starts from the song's row in a cached list, and refreshes it at once. */
export function useSongQuery(id: string) {
	const queryClient = useQueryClient();
	return useQuery({
		...getSongQuery(id),
		initialData: () => findListedSong(queryClient, id),
		initialDataUpdatedAt: 0,
	});
}

function mapOwnSongPages(
	queryClient: QueryClient,
	mapSongs: (songs: Song[], pageIndex: number) => Song[],
) {
	queryClient.setQueryData(
		mySongsQuery.queryKey,
		(list) =>
			list && {
				...list,
				pages: list.pages.map((page, pageIndex) => ({
					...page,
					items: mapSongs(page.items, pageIndex),
				})),
			},
	);
}

/** Requests, the owner's queue and notifications show a song's title and cover too. */
function refreshLists(queryClient: QueryClient) {
	void queryClient.invalidateQueries({ queryKey: LISTS_KEY });
	invalidateResources(queryClient, ["requests", "dashboard", "notifications"]);
}

/** `form` holds the files as `audio` and `cover`. */
export function uploadSongMedia(form: FormData, options: UploadOptions) {
	return api.upload("/songs/media", form, options);
}

export async function createSong(queryClient: QueryClient, body: NewSong) {
	const song = await api.post("/songs", { body });
	queryClient.setQueryData(getSongQuery(song.id).queryKey, song);
	// A retried creation answers with a song that the list can already hold.
	mapOwnSongPages(queryClient, (songs, pageIndex) => [
		...(pageIndex === 0 ? [song] : []),
		...songs.filter(({ id }) => id !== song.id),
	]);
	refreshLists(queryClient);
	return song;
}

export async function updateSong(
	queryClient: QueryClient,
	id: string,
	body: SongChanges,
) {
	const song = await api.patch("/songs/{id}", { path: { id }, body });
	const { queryKey } = getSongQuery(id);
	// A read that began before the write would put the old song back.
	await queryClient.cancelQueries({ queryKey });
	queryClient.setQueryData(queryKey, song);
	queryClient.setQueryData(mySongsQuery.queryKey, (list) =>
		mapPagedItems(list, (item) => (item.id === id ? song : item)),
	);
	refreshLists(queryClient);
	return song;
}

export async function deleteSong(queryClient: QueryClient, id: string) {
	await api.delete("/songs/{id}", { path: { id } });
	mapOwnSongPages(queryClient, (songs) =>
		songs.filter((song) => song.id !== id),
	);
	// The screen that deleted the song is closing, and must not flash "not found".
	void queryClient.invalidateQueries({
		queryKey: getSongQuery(id).queryKey,
		refetchType: "none",
	});
	refreshLists(queryClient);
}
