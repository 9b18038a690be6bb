import { randomUUID } from "node:crypto";
import { act, screen, waitFor } from "@testing-library/react-native";
import { spendBudget } from "~test/factories/request-situation";
import { createSong } from "~test/factories/song";
import { createInfluencer, createOwner } from "~test/factories/user";
import { findButton, pressButtons } from "~test/flows/controls";
import { renderApp } from "~test/render-app";

/** Every test file shares one database, so a test searches for a name of its own. */
const createArtistName = () => `Lúa ${randomUUID().slice(0, 8)}`;

const findTile = (title: string) =>
	screen.findByRole("button", { name: new RegExp(`^${title}`) });

type Options = Omit<Parameters<typeof renderApp>[0] & object, "user">;

async function renderBrowse(options: Options = {}) {
	const user = await createInfluencer();
	const app = await renderApp({ ...options, user, location: "/browse" });
	const searchBox = await screen.findByRole("searchbox");
	return {
		...app,
		searchBox,
		searchSongs: (text: string) => app.actor.paste(searchBox, text),
	};
}

it("shows skeletons while the songs load", async () => {
	await renderBrowse({
		beforeRender: ({ network }) => network.hangRoute("GET /songs"),
	});

	expect(
		screen.getByRole("progressbar", { name: "Loading" }),
	).toBeOnTheScreen();
});

it("finds a song by artist, with its remaining budget", async () => {
	const artist = createArtistName();
	await createSong(await createOwner(), {
		title: "Mango Season",
		artist,
		budgetCents: 64_000,
	});
	const app = await renderBrowse();

	await app.searchSongs(artist.toUpperCase());

	expect(await findTile("Mango Season")).toHaveTextContent(/\$640 left/);
});

it("filters by genre", async () => {
	const owner = await createOwner();
	const artist = createArtistName();
	await createSong(owner, { title: "Brass Rain", artist, genre: "jazz" });
	await createSong(owner, { title: "Gravel Road", artist, genre: "rock" });
	const app = await renderBrowse();
	await app.searchSongs(artist);
	await findTile("Gravel Road");

	await app.actor.press(screen.getByRole("radio", { name: "Jazz" }));

	await waitFor(() =>
		expect(screen.queryByText("Gravel Road")).not.toBeOnTheScreen(),
	);
	expect(await findTile("Brass Rain")).toBeOnTheScreen();
});

it("names a search without results, and clears it", async () => {
	const app = await renderBrowse();
	await app.searchSongs("zzqx");
	await screen.findByRole("heading", { name: "No results for “zzqx”" });

	await app.actor.press(screen.getByRole("button", { name: "Clear search" }));

	expect(app.searchBox).toHaveDisplayValue("");
});

it("offers the other genres when one has no results", async () => {
	const app = await renderBrowse();
	await app.actor.press(screen.getByRole("radio", { name: "Jazz" }));
	await app.searchSongs("zzqx");
	await screen.findByRole("heading", { name: "No results for “zzqx” in Jazz" });

	await app.actor.press(
		screen.getByRole("button", { name: "Show all genres" }),
	);

	expect(screen.getByRole("radio", { name: "All" })).toBeChecked();
});

it("paints a tile's song before its own request is answered", async () => {
	const artist = createArtistName();
	await createSong(await createOwner(), { title: "Static Bloom", artist });
	const app = await renderBrowse();
	await app.searchSongs(artist);
	app.network.hangRoute("GET /songs/:id");

	await app.actor.press(await findTile("Static Bloom"));

	expect(screen.getByRole("button", { name: "Make Offer" })).toBeOnTheScreen();
});

it("offers Retry when the songs cannot be loaded", async () => {
	await renderBrowse({
		beforeRender: ({ network }) => network.failRoute("GET /songs"),
	});

	expect(await findButton("Retry")).toBeEnabled();
});

it("says that a new search waits for a connection", async () => {
	const app = await renderBrowse();
	act(() => app.network.goOffline());

	await app.searchSongs("tide");

	expect(
		await screen.findByRole("heading", { name: "You're offline" }),
	).toBeOnTheScreen();
});

it("paints a song's amount from the newest list that holds it", async () => {
	const owner = await createOwner();
	const artist = createArtistName();
	const song = await createSong(owner, {
		title: "Paper Moon",
		artist,
		budgetCents: 50_000,
	});
	const app = await renderBrowse();
	await app.network.waitForSocket();
	await app.searchSongs(artist);
	await screen.findByText(artist);
	await spendBudget(owner, song, 8000);
	await app.searchSongs(artist.toUpperCase());
	await waitFor(async () =>
		expect(await findTile("Paper Moon")).toHaveTextContent(/\$420 left/),
	);
	app.network.hangRoute("GET /songs/:id");

	await pressButtons("Paper Moon");

	expect(screen.getByText("$420.00 remaining")).toBeOnTheScreen();
});
