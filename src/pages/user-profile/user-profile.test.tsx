import { randomUUID } from "node:crypto";
import { act, screen } from "@testing-library/react-native";
import { openBrowserAsync } from "expo-web-browser";
import { createDeal } from "~test/factories/request";
import { createInfluencer, createOwner } from "~test/factories/user";
import { findButton, pressButtons } from "~test/flows/controls";
import { renderApp } from "~test/render-app";

async function openInfluencerProfile() {
	const user = await createOwner();
	const influencer = await createInfluencer({ fullName: "Tess Adeyemi" });
	await influencer.api.patch("/users/me", {
		body: {
			socialAccounts: [
				{
					platform: "x",
					handle: "tess",
					followers: 41_200,
					profileUrl: "https://x.com/tess",
				},
			],
		},
	});
	const app = await renderApp({ user, location: `/users/${influencer.id}` });
	await screen.findByText("Tess Adeyemi");
	return { ...app, user, influencer };
}

it("labels follower counts as self-reported", async () => {
	await openInfluencerProfile();

	expect(await findButton(/@tess/)).toHaveTextContent(/41\.2K/);
	expect(
		screen.getByText("Follower counts are self-reported."),
	).toBeOnTheScreen();
});

it("opens a social account in the browser", async () => {
	await openInfluencerProfile();

	await pressButtons(/@tess/);

	expect(openBrowserAsync).toHaveBeenCalledWith("https://x.com/tess");
});

it("shows a user without deals as new", async () => {
	await openInfluencerProfile();

	expect(screen.getByText("New on Cuebird")).toBeOnTheScreen();
});

it("shows an owner's track record", async () => {
	const { owner, influencer } = await createDeal({ status: "paid" });

	await renderApp({ user: influencer, location: `/users/${owner.id}` });

	expect(await screen.findByText("Paid deal")).toBeOnTheScreen();
	expect(screen.getByText("100%")).toBeOnTheScreen();
	expect(screen.getByText("Under an hour")).toBeOnTheScreen();
});

it("opens the chat with the user", async () => {
	const { owner, influencer } = await createDeal();
	await renderApp({
		user: owner,
		location: `/users/${influencer.id}`,
	});

	await pressButtons("Message");

	expect(await findButton("Send")).toBeOnTheScreen();
});

it("blocks the user after a confirmation", async () => {
	const { user, influencer } = await openInfluencerProfile();

	await pressButtons("More options");
	await pressButtons("Block");
	await screen.findByRole("heading", { name: "Block Tess Adeyemi?" });
	await pressButtons("Block");

	expect(await findButton("Unblock Tess Adeyemi")).toBeOnTheScreen();
	const { items } = await user.api.get("/users/me/blocks");
	expect(items).toMatchObject([{ id: influencer.id }]);
});

it("disables Block while offline", async () => {
	const { network } = await openInfluencerProfile();

	act(() => network.goOffline());
	await pressButtons("More options");

	expect(await findButton("Block")).toBeDisabled();
});

it("starts a report that names the user", async () => {
	await openInfluencerProfile();

	await pressButtons("More options");
	await pressButtons("Report an Issue");

	expect(await findButton("Remove Tess Adeyemi")).toBeOnTheScreen();
	expect(screen.getByRole("radio", { name: "User" })).toBeChecked();
});

it("says that an unknown user is gone", async () => {
	await renderApp({
		user: await createOwner(),
		location: `/users/${randomUUID()}`,
	});

	expect(
		await screen.findByRole("heading", { name: "This is no longer here" }),
	).toBeOnTheScreen();
});

it("paints the name from the previous screen before the profile arrives", async () => {
	const { influencer, song } = await createDeal();
	await renderApp({
		user: influencer,
		location: `/songs/${song.id}`,
		beforeRender: ({ network }) => network.hangRoute("GET /users/:id"),
	});

	await pressButtons(/^Mara Voss/);

	await screen.findByRole("heading", { name: "Profile" });
	expect(screen.getByText("Mara Voss")).toBeOnTheScreen();
});
