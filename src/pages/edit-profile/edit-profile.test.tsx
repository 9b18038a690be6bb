import { fireEvent, screen, waitFor } from "@testing-library/react-native";
import { appendFile, getCoverFile } from "~test/factories/file";
import { createInfluencer, type TestUser } from "~test/factories/user";
import { renderApp } from "~test/render-app";

const findButton = (name: string | RegExp) =>
	screen.findByRole("button", { name });

async function openEditProfile(user: TestUser) {
	const app = await renderApp({ user, location: "/profile" });
	await app.actor.press(await findButton("Edit Profile"));
	await screen.findByLabelText("Full name");
	const pressButton = async (name: string) =>
		app.actor.press(await findButton(name));
	return { ...app, pressButton };
}

/** Fills the last field with `label`, which belongs to the newest account. */
function fillField(label: string, text: string) {
	const [field] = screen.getAllByLabelText(label).slice(-1);
	fireEvent.changeText(field ?? screen.root, text);
}

async function getSavedUser(user: TestUser) {
	await screen.findByText("Profile saved");
	return user.api.get("/users/me");
}

it("shows the new name on My Profile after a save", async () => {
	const { pressButton } = await openEditProfile(await createInfluencer());

	fillField("Full name", "Lúa 李");
	await pressButton("Save");

	expect(await screen.findByText("Lúa 李")).toBeOnTheScreen();
});

it.each([
	["@tessmoves", "12.5K"],
	["tessmoves", "12,500"],
	["https://www.tiktok.com/@tessmoves?_t=8k", "12,5 k"],
])("saves handle %s with %s followers", async (handle, followers) => {
	const user = await createInfluencer();
	const { pressButton } = await openEditProfile(user);

	await pressButton("Add social account");
	fillField("Handle", handle);
	fillField("Followers", followers);
	await pressButton("Save");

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
	const { pressButton } = await openEditProfile(await createInfluencer());

	await pressButton("Add social account");
	fillField("Handle", "https://www.instagram.com/tess.moves/");

	expect(await findButton("Platform")).toHaveAccessibilityValue({
		text: "Instagram",
	});
});

it("keeps a typed link on another platform when the handle changes", async () => {
	const { actor, pressButton } = await openEditProfile(
		await createInfluencer(),
	);
	await pressButton("Add social account");
	await pressButton("Platform");
	await actor.press(await screen.findByRole("radio", { name: "Other" }));

	fillField("Profile link", "https://twitch.tv/tess");
	fillField("Handle", "tess");

	expect(screen.getByLabelText("Profile link")).toHaveDisplayValue(
		"https://twitch.tv/tess",
	);
});

it.each([
	["Full name", " ", "Fill this in."],
	["Bio (optional)", "🎵".repeat(301), "Use at most 300 characters."],
])("refuses an invalid %s", async (label, text, message) => {
	const { pressButton } = await openEditProfile(await createInfluencer());

	fillField(label, text);
	await pressButton("Save");

	expect(await screen.findByRole("alert")).toHaveTextContent(message);
});

it("refuses a follower count that is not a number", async () => {
	const { pressButton } = await openEditProfile(await createInfluencer());

	await pressButton("Add social account");
	fillField("Handle", "tess");
	fillField("Followers", "many");
	await pressButton("Save");

	expect(await screen.findByRole("alert")).toHaveTextContent(
		"Enter a number like 12500 or 12.5K.",
	);
});

it("shows the server's refusal of a repeated account", async () => {
	const { pressButton } = await openEditProfile(await createInfluencer());

	for (const link of ["tiktok.com/@tess", "tiktok.com/@Tess"]) {
		await pressButton("Add social account");
		fillField("Handle", link);
		fillField("Followers", "10");
	}
	await pressButton("Save");

	expect(await screen.findByRole("alert")).toHaveTextContent(
		"You already added this one.",
	);
});

it("offers no seventh social account", async () => {
	const { pressButton } = await openEditProfile(await createInfluencer());

	for (let count = 0; count < 6; count++)
		await pressButton("Add social account");

	expect(
		screen.queryByRole("button", { name: "Add social account" }),
	).not.toBeOnTheScreen();
	expect(screen.getByText(/maximum of 6 accounts/)).toBeOnTheScreen();
});

it("removes one account and keeps the next", async () => {
	const { pressButton } = await openEditProfile(await createInfluencer());
	for (const handle of ["first", "second"]) {
		await pressButton("Add social account");
		fillField("Handle", handle);
	}

	await pressButton("Remove account 1");

	expect(screen.getByLabelText("Handle")).toHaveDisplayValue("second");
});

it("uploads a picked photo", async () => {
	const user = await createInfluencer();
	const { device, pressButton } = await openEditProfile(user);
	device.pickSquareImage.mockResolvedValue({
		status: "picked",
		file: getCoverFile(),
	});

	await pressButton("Add photo");
	await findButton("Change photo");
	await pressButton("Save");

	expect((await getSavedUser(user)).photoUrl).toMatch(/^http/);
});

it("removes a saved photo", async () => {
	const user = await createInfluencer();
	const form = new FormData();
	await appendFile(form, "photo", getCoverFile());
	const { photoId } = await user.api.upload("/users/me/photo", form);
	await user.api.patch("/users/me", { body: { photoId } });
	const { pressButton } = await openEditProfile(user);

	await pressButton("Remove photo");
	await pressButton("Save");

	expect((await getSavedUser(user)).photoUrl).toBeNull();
});

it("offers Settings when photo access is denied", async () => {
	const { device, pressButton } = await openEditProfile(
		await createInfluencer(),
	);
	device.pickSquareImage.mockResolvedValue({ status: "denied" });

	await pressButton("Add photo");
	await pressButton("Open Settings");

	await waitFor(() => expect(device.openSettings).toHaveBeenCalled());
});

it("keeps the input when the save fails", async () => {
	const { network, pressButton } = await openEditProfile(
		await createInfluencer(),
	);
	network.failRoute("PATCH /users/me");

	fillField("Bio (optional)", "New posts every weekday.");
	await pressButton("Save");

	expect(await screen.findByRole("alert")).toHaveTextContent(
		/Something went wrong/,
	);
	expect(screen.getByLabelText("Bio (optional)")).toHaveDisplayValue(
		"New posts every weekday.",
	);
});

it("asks before discarding changes", async () => {
	const { pressButton } = await openEditProfile(await createInfluencer());

	fillField("Bio (optional)", "New posts every weekday.");
	await pressButton("Back");

	expect(
		await screen.findByRole("heading", { name: "Discard your changes?" }),
	).toBeOnTheScreen();
});
