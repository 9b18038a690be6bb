import { screen } from "@testing-library/react-native";
import { createInfluencer, createOwner } from "~test/factories/user";
import { findButton, pressButtons } from "~test/flows/controls";
import { renderApp } from "~test/render-app";

const location = "/account/blocked";
const findEmptyState = () =>
	screen.findByRole("heading", { name: "You haven't blocked anyone" });

async function createOwnerWithBlock(fullName: string) {
	const user = await createOwner();
	const { id } = await createInfluencer({ fullName });
	await user.api.put("/users/{id}/block", { path: { id } });
	return user;
}

it("shows skeletons while the list loads", async () => {
	await renderApp({
		user: await createOwner(),
		location,
		beforeRender: ({ network }) => network.hangRoute("GET /users/me/blocks"),
	});

	expect(
		await screen.findByRole("progressbar", { name: "Loading" }),
	).toBeOnTheScreen();
});

it("loads the list on Retry after an error", async () => {
	let restoreRoute = () => {};
	const { actor } = await renderApp({
		user: await createOwner(),
		location,
		beforeRender: ({ network }) => {
			restoreRoute = network.failRoute("GET /users/me/blocks");
		},
	});
	const retryButton = await findButton("Retry");

	restoreRoute();
	await actor.press(retryButton);

	expect(await findEmptyState()).toBeOnTheScreen();
});

it("removes an unblocked user from the list", async () => {
	await renderApp({
		user: await createOwnerWithBlock("Kit Lam"),
		location,
	});

	await pressButtons("Unblock Kit Lam");

	expect(await findEmptyState()).toBeOnTheScreen();
});

it("keeps the user listed when unblocking fails", async () => {
	const { network } = await renderApp({
		user: await createOwnerWithBlock("Kit Lam"),
		location,
	});
	network.failRoute("DELETE /users/:id/block");

	await pressButtons("Unblock Kit Lam");

	await screen.findByText(/Something went wrong/);
	expect(screen.getByText("Kit Lam")).toBeOnTheScreen();
});
