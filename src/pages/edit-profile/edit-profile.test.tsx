import { fireEvent, screen, waitFor } from "@testing-library/react-native";
import { appendFile, getCoverFile } from "~test/factories/file";
import { createInfluencer, type TestUser } from "~test/factories/user";
import { findButton, pressButtons } from "~test/flows/controls";
import { renderApp } from "~test/render-app";

async function openEditProfile(user: TestUser) {
	const app = await renderApp({ user, location: "/profile" });
	await pressButtons("Edit Profile");
	await screen.findByLabelText("Full name");
	return app;
}

/** Fills the last field with `label`, which belongs to the newest account. */
function fillLastField(label: string, text: string) {
	const [field] = screen.getAllByLabelText(label).slice(-1);
	fireEvent.changeText(field ?? screen.root, text);
}

async function getSavedUser(user: TestUser) {
	await screen.findByText("Profile saved");
	return user.api.get("/users/me");
}

it("shows the new name on My Profile after a save", async () => {
	await openEditProfile(await createInfluencer());

	fillLastField("Full name", "Lúa 李");
	await pressButtons("Save");

	expect(await screen.findByText("Lúa 李")).toBeOnTheScreen();
});

it.each([
	["@tessmoves", "12.5K"],
	["tessmoves", "12,500"],
	["https://www.tiktok.com/@tessmoves?_t=8k", "12,5 k"],
])("saves handle %s with %s followers", async (handle, followers) => {
	const user = await createInfluencer();
	await openEditProfile(user);

	await pressButtons("Add social account");
	fillLastField("Handle", handle);
	fillLastField("Followers", followers);
	await pressButtons("Save");

	expect((await getSavedUser(user)).socialAccounts).toMatchObject([
		{
			platform: "tiktok",
			handle: "tessmoves",
			followers: 12_500,
			profileUrl: "https://www.tiktok.com/@tessmoves",
		},
	]);
});

it("takes the platform from a pasted profile link", async () => {
	await openEditProfile(await createInfluencer());

	await pressButtons("Add social account");
	fillLastField("Handle", "https://www.instagram.com/tess.moves/");

	expect(await findButton("Platform")).toHaveAccessibilityValue({
		text: "Instagram",
	});
});

it("keeps a typed link on another platform when the handle changes", async () => {
	const { actor } = await openEditProfile(await createInfluencer());
	await pressButtons("Add social account");
	await pressButtons("Platform");
	await actor.press(await screen.findByRole("radio", { name: "Other" }));

	fillLastField("Profile link", "https://twitch.tv/tess");
	fillLastField("Handle", "tess");

	expect(screen.getByLabelText("Profile link")).toHaveDisplayValue(
		"https://twitch.tv/tess",
	);
});

it.each([
	["Full name", " ", "Fill this in."],
	["Bio (optional)", "🎵".repeat(301), "Use at most 300 characters."],
])("refuses an invalid %s", async (label, text, message) => {
	await openEditProfile(await createInfluencer());

	fillLastField(label, text);
	await pressButtons("Save");

	expect(await screen.findByRole("alert")).toHaveTextContent(message);
});

it("refuses a follower count that is not a number", async () => {
	await openEditProfile(await createInfluencer());

	await pressButtons("Add social account");
	fillLastField("Handle", "tess");
	fillLastField("Followers", "many");
	await pressButtons("Save");

	expect(await screen.findByRole("alert")).toHaveTextContent(
		"Enter a number like 12500 or 12.5K.",
	);
});

it("shows the server's refusal of a repeated account", async () => {
	await openEditProfile(await createInfluencer());

	for (const link of ["tiktok.com/@tess", "tiktok.com/@Tess"]) {
		await pressButtons("Add social account");
		fillLastField("Handle", link);
		fillLastField("Followers", "10");
	}
	await pressButtons("Save");

	expect(await screen.findByRole("alert")).toHaveTextContent(
		"You already added this one.",
	);
});

it("offers no seventh social account", async () => {
	await openEditProfile(await createInfluencer());

	for (let count = 0; count < 6; count++)
		await pressButtons("Add social account");

	expect(
		screen.queryByRole("button", { name: "Add social account" }),
	).not.toBeOnTheScreen();
	expect(screen.getByText(/maximum of 6 accounts/)).toBeOnTheScreen();
});

it("removes one account and keeps the next", async () => {
	await openEditProfile(await createInfluencer());
	for (const handle of ["first", "second"]) {
		await pressButtons("Add social account");
		fillLastField("Handle", handle);
	}

	await pressButtons("Remove account 1");

	expect(screen.getByLabelText("Handle")).toHaveDisplayValue("second");
});

it("uploads a picked photo", async () => {
	const user = await createInfluencer();
	const { device } = await openEditProfile(user);
	device.pickSquareImage.mockResolvedValue({
		status: "picked",
		file: getCoverFile(),
	});

	await pressButtons("Add photo");
	await findButton("Change photo");
	await pressButtons("Save");

	expect((await getSavedUser(user)).photoUrl).toMatch(/^http/);
});

it("removes a saved photo", async () => {
	const user = await createInfluencer();
	const form = new FormData();
	await appendFile(form, "photo", getCoverFile());
	const { photoId } = await user.api.upload("/users/me/photo", form);
	await user.api.patch("/users/me", { body: { photoId } });
	await openEditProfile(user);

	await pressButtons("Remove photo");
	await pressButtons("Save");

	expect((await getSavedUser(user)).photoUrl).toBeNull();
});

it("offers Settings when photo access is denied", async () => {
	const { device } = await openEditProfile(await createInfluencer());
	device.pickSquareImage.mockResolvedValue({ status: "denied" });

	await pressButtons("Add photo");
	await pressButtons("Open Settings");

	await waitFor(() => expect(device.openSettings).toHaveBeenCalled());
});

it("keeps the input when the save fails", async () => {
	const { network } = await openEditProfile(await createInfluencer());
	network.failRoute("PATCH /users/me");

	fillLastField("Bio (optional)", "New posts every weekday.");
	await pressButtons("Save");

	expect(await screen.findByRole("alert")).toHaveTextContent(
		/Something went wrong/,
	);
	expect(screen.getByLabelText("Bio (optional)")).toHaveDisplayValue(
		"New posts every weekday.",
	);
});

it("asks before discarding changes", async () => {
	await openEditProfile(await createInfluencer());

	fillLastField("Bio (optional)", "New posts every weekday.");
	await pressButtons("Back");

	expect(
		await screen.findByRole("heading", { name: "Discard your changes?" }),
	).toBeOnTheScreen();
});

it("flags an invalid handle, and not the link that would follow from it", async () => {
	await openEditProfile(await createInfluencer());

	await pressButtons("Add social account");
	fillLastField("Handle", "two words");
	fillLastField("Followers", "10");
	await pressButtons("Save");

	expect(await screen.findByRole("alert")).toHaveTextContent(/Enter a handle/);
});

it("clears the handle's error when a valid one fills in the link", async () => {
	await openEditProfile(await createInfluencer());
	await pressButtons("Add social account");
	fillLastField("Followers", "10");
	await pressButtons("Save");
	await screen.findAllByRole("alert");

	fillLastField("Handle", "tess");

	await waitFor(() =>
		expect(screen.queryByRole("alert")).not.toBeOnTheScreen(),
	);
});

it("keeps a bio that another device saved meanwhile", async () => {
	const user = await createInfluencer();
	await openEditProfile(user);
	await user.api.patch("/users/me", { body: { bio: "Dance videos" } });

	fillLastField("Full name", "Jules Kim");
	await pressButtons("Save");

	expect(await getSavedUser(user)).toMatchObject({
		fullName: "Jules Kim",
		bio: "Dance videos",
	});
});
