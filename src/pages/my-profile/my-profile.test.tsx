import { act, screen, waitFor } from "@testing-library/react-native";
import { getThemePreference } from "~/theme/preference";
import { createChat } from "~test/factories/chat";
import { createInfluencer, createOwner } from "~test/factories/user";
import { findButton, pressButtons } from "~test/flows/controls";
import { renderApp } from "~test/render-app";

const location = "/profile";

it("shows the name, the bio and the social accounts", async () => {
	const user = await createInfluencer({ fullName: "Tess Adeyemi" });
	await user.api.patch("/users/me", {
		body: {
			bio: "First-listen reactions.",
			socialAccounts: [
				{
					platform: "tiktok",
					handle: "tessmoves",
					followers: 184_000,
					profileUrl: "https://www.tiktok.com/@tessmoves",
				},
			],
		},
	});

	await renderApp({ user, location });

	expect(await findButton(/@tessmoves/)).toHaveTextContent(/184K/);
	expect(screen.getByText("Tess Adeyemi")).toBeOnTheScreen();
	expect(screen.getByText("First-listen reactions.")).toBeOnTheScreen();
});

it("leads an influencer without social accounts to Edit Profile", async () => {
	await renderApp({
		user: await createInfluencer(),
		location,
	});

	await pressButtons(/Add your social accounts/);

	expect(
		await screen.findByRole("heading", { name: "Edit Profile" }),
	).toBeOnTheScreen();
});

it.each([
	["Payment Setup", "Payment Setup"],
	["Statements", "Statements"],
	["Change Password", "Change Password"],
	["Blocked People", "Blocked People"],
	["Report an Issue", "Report an Issue"],
	["Terms", /^Terms/],
	["Privacy Policy", "Privacy Policy"],
	["Delete Account", "Delete Account"],
])("opens %s", async (rowName, name) => {
	await renderApp({ user: await createOwner(), location });

	await pressButtons(rowName);

	expect(await screen.findAllByRole("heading", { name })).not.toHaveLength(0);
});

it("stores the chosen theme", async () => {
	const { actor } = await renderApp({ user: await createOwner(), location });

	await pressButtons("Theme");
	await actor.press(await screen.findByRole("radio", { name: "Dark" }));

	await waitFor(() => expect(getThemePreference()).toBe("dark"));
});

describe("Email updates", () => {
	const findEnabledSwitch = () =>
		screen.findByRole("switch", {
			name: "Email updates",
			checked: true,
			disabled: false,
		});

	it("saves the opt-out", async () => {
		const user = await createOwner();
		const { actor } = await renderApp({ user, location });

		await actor.press(await findEnabledSwitch());

		await waitFor(async () =>
			expect(await user.api.get("/users/me")).toMatchObject({
				mailEnabled: false,
			}),
		);
	});

	it("switches back when the save fails", async () => {
		const { actor, network } = await renderApp({
			user: await createOwner(),
			location,
		});
		network.failRoute("PATCH /users/me");

		await actor.press(await findEnabledSwitch());

		await screen.findByText(/Something went wrong/);
		expect(await findEnabledSwitch()).toBeOnTheScreen();
	});

	it("is disabled while offline", async () => {
		const { network } = await renderApp({
			user: await createOwner(),
			location,
		});
		const emailSwitch = await findEnabledSwitch();

		act(() => network.goOffline());

		await waitFor(() => expect(emailSwitch).toBeDisabled());
	});
});

describe("Sign Out", () => {
	it("erases the session and opens Welcome", async () => {
		const { device } = await renderApp({
			user: await createOwner(),
			location,
		});

		await pressButtons("Sign Out");

		expect(await findButton("Sign in")).toBeOnTheScreen();
		expect(device.tokenStorage.read()).toBeNull();
	});

	async function pressSignOutWithUnsentMessage() {
		const chat = await createChat();
		const app = await renderApp({
			user: chat.influencer,
			location: chat.location,
		});
		const input = await screen.findByLabelText("Message");
		act(() => app.network.goOffline());
		await app.actor.paste(input, "Filming tonight.");
		await pressButtons("Send");
		await pressButtons("Back");
		await app.actor.press(await screen.findByRole("tab", { name: "Profile" }));
		await pressButtons("Sign Out");
		await screen.findByText(/^1 message hasn't been sent/);
		return app;
	}

	it("keeps the session when discarding an unsent message is canceled", async () => {
		const { device } = await pressSignOutWithUnsentMessage();

		await pressButtons("Cancel");

		expect(device.tokenStorage.read()).not.toBeNull();
	});

	it("signs out when discarding an unsent message is confirmed", async () => {
		await pressSignOutWithUnsentMessage();

		await pressButtons("Discard and sign out");

		expect(await findButton("Sign in")).toBeOnTheScreen();
	});

	it("stays available when the profile fails to load", async () => {
		await renderApp({
			user: await createOwner(),
			location,
			beforeRender: ({ network }) => network.failRoute("GET /users/me"),
		});

		expect(await findButton("Retry")).toBeOnTheScreen();
		expect(await findButton("Sign Out")).toBeEnabled();
	});
});
