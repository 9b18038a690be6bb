import { act, screen } from "@testing-library/react-native";
import { openBrowserAsync } from "expo-web-browser";
import { createDeal } from "~test/factories/request";
import { createSong } from "~test/factories/song";
import {
	createInfluencer,
	createOwner,
	type TestUser,
} from "~test/factories/user";
import { findButton, pressButtons } from "~test/flows/controls";
import { renderApp } from "~test/render-app";

async function openSong({ id }: { id: string }, influencer?: TestUser) {
	const user = influencer ?? (await createInfluencer());
	return renderApp({ user, location: `/songs/${id}` });
}

it("shows the budget, the owner's record and Make Offer", async () => {
	const owner = await createOwner({ fullName: "Mara Voss" });
	await openSong(await createSong(owner, { budgetCents: 50_000 }));

	expect(await findButton("Make Offer")).toBeEnabled();
	expect(screen.getByText("$500.00 remaining")).toBeOnTheScreen();
	expect(screen.getByText("Ready to pay")).toBeOnTheScreen();
	expect(await findButton(/Mara Voss/)).toBeOnTheScreen();
	expect(screen.getByText("New on Cuebird")).toBeOnTheScreen();
});

it("shows a skeleton while the song loads", async () => {
	const song = await createSong(await createOwner());

	await renderApp({
		user: await createInfluencer(),
		location: `/songs/${song.id}`,
		beforeRender: ({ network }) => network.hangRoute("GET /songs/:id"),
	});

	expect(
		await screen.findByRole("progressbar", { name: "Loading" }),
	).toBeOnTheScreen();
});

it("warns that the owner has not set up payment", async () => {
	const owner = await createOwner({ paymentOutcome: "none" });

	await openSong(await createSong(owner));

	expect(await screen.findByText("Payment not set up")).toBeOnTheScreen();
});

it("shows the content requirements", async () => {
	const song = await createSong(await createOwner(), {
		contentRequirements: {
			brief: "Use the drop at 0:48.",
			platforms: ["tiktok", "instagram"],
			deliveryDays: 5,
		},
	});

	await openSong(song);

	expect(await screen.findByText("Use the drop at 0:48.")).toBeOnTheScreen();
	expect(screen.getByText("TikTok, Instagram")).toBeOnTheScreen();
	expect(screen.getByText(/within 5 days/)).toBeOnTheScreen();
});

it("opens the official sound", async () => {
	const soundUrl = "https://www.tiktok.com/music/low-tide-1";
	const { actor } = await openSong(
		await createSong(await createOwner(), {
			contentRequirements: { soundUrl },
		}),
	);

	await actor.press(
		await screen.findByRole("link", { name: /official sound/ }),
	);

	expect(openBrowserAsync).toHaveBeenCalledWith(soundUrl);
});

it("replaces Make Offer with the open request", async () => {
	const { influencer, song } = await createDeal({ status: "offered" });

	await openSong(song, influencer);

	expect(await findButton("View your request")).toBeOnTheScreen();
	expect(screen.queryByRole("button", { name: "Make Offer" })).toBeNull();
});

it("says that an inactive song of a past deal takes no offer", async () => {
	const { owner, influencer, song } = await createDeal({ status: "paid" });
	await owner.api.patch("/songs/{id}", {
		path: { id: song.id },
		body: { active: false },
	});

	await openSong(song, influencer);

	expect(await findButton("Make Offer")).toBeDisabled();
	expect(screen.getByText(/isn't taking new offers/)).toBeOnTheScreen();
});

it("says that a hidden song is not here", async () => {
	await openSong(await createSong(await createOwner(), { active: false }));

	expect(
		await screen.findByRole("heading", { name: "This is no longer here" }),
	).toBeOnTheScreen();
});

it("opens a chat with the owner", async () => {
	const owner = await createOwner({ fullName: "Mara Voss" });
	await openSong(await createSong(owner));

	await pressButtons("Message");

	expect(
		await screen.findByRole("heading", { name: "Mara Voss" }),
	).toBeOnTheScreen();
});

it("offers a report in its menu", async () => {
	await openSong(await createSong(await createOwner()));

	await pressButtons("More options");

	expect(await findButton(/Report/)).toBeEnabled();
});

it("disables Make Offer while offline", async () => {
	const { network } = await openSong(await createSong(await createOwner()));
	await findButton("Make Offer");

	act(() => network.goOffline());

	expect(await findButton("Make Offer")).toBeDisabled();
});
