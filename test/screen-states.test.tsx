import { randomUUID } from "node:crypto";
import { screen } from "@testing-library/react-native";
import { createInfluencer, createOwner } from "~test/factories/user";
import { findButton } from "~test/flows/controls";
import { type BeforeRender, renderApp } from "~test/render-app";

const id = randomUUID();

// The screens whose own test files leave out these states.
describe.each([
	["Waiting for you", createOwner, "/queue", "GET /requests"],
	["My Requests", createInfluencer, "/requests", "GET /requests"],
	["Request", createOwner, `/requests/${id}`, "GET /requests/:id"],
	[
		"Counter-offer",
		createOwner,
		`/requests/${id}/counter`,
		"GET /requests/:id",
	],
	[
		"Decline Proof",
		createOwner,
		`/requests/${id}/decline`,
		"GET /requests/:id",
	],
	["Dispute", createInfluencer, `/requests/${id}/dispute`, "GET /requests/:id"],
	[
		"Submit Proof",
		createInfluencer,
		`/requests/${id}/proof`,
		"GET /requests/:id",
	],
	[
		"Revise Offer",
		createInfluencer,
		`/requests/${id}/revise`,
		"GET /requests/:id",
	],
	["Make Offer", createInfluencer, `/songs/${id}/offer`, "GET /songs/:id"],
	["Song Detail", createInfluencer, `/songs/${id}`, "GET /songs/:id"],
	["Edit Song", createOwner, `/songs/${id}/edit`, "GET /songs/:id"],
	["Upload New Song", createOwner, "/songs/new", "GET /settings"],
	["Payment Setup", createOwner, "/payment-setup", "GET /users/me"],
	["Edit Profile", createOwner, "/account/edit", "GET /users/me"],
	["Statements", createOwner, "/account/statements", "GET /users/me"],
	["Profile", createOwner, `/users/${id}`, "GET /users/:id"],
	["Terms", createOwner, "/legal/terms", "GET /legal/:document"],
] as const)("%s with nothing cached", (_title, createUser, location, route) => {
	async function renderScreen(beforeRender: BeforeRender) {
		const user = await createUser({ paymentOutcome: "none" });
		await renderApp({ user, location, beforeRender });
	}

	it("shows a skeleton while it loads", async () => {
		await renderScreen(({ network }) => network.hangRoute(route));

		expect(
			await screen.findByRole("progressbar", { name: "Loading" }),
		).toBeOnTheScreen();
	});

	it("offers Retry after an error", async () => {
		await renderScreen(({ network }) => network.failRoute(route));

		expect(await findButton("Retry")).toBeEnabled();
	});

	it("says that it loads on reconnection while offline", async () => {
		await renderScreen(({ network }) => network.goOffline());

		expect(
			await screen.findByRole("heading", { name: "You're offline" }),
		).toBeOnTheScreen();
	});
});
