import { screen } from "@testing-library/react-native";
import { findButton } from "~test/flows/controls";
import { renderApp } from "~test/render-app";

it.each([
	["Read the Terms", /^Terms/],
	["Read the Privacy Policy", /^Privacy Policy/],
])("opens from Sign up's link %j", async (linkName, expectedTitle) => {
	const { actor } = await renderApp({ location: "/sign-up" });

	await actor.press(await screen.findByRole("link", { name: linkName }));

	expect(
		await screen.findByRole("heading", { name: expectedTitle }),
	).toBeOnTheScreen();
});

it("loads on Retry after a failure", async () => {
	const { actor, network } = await renderApp({
		location: "/legal/terms",
		beforeRender: ({ network }) => network.stopReachingServer(),
	});
	const retryButton = await findButton("Retry");
	network.goOnline();

	await actor.press(retryButton);

	expect(await screen.findByText(/^Updated/)).toBeOnTheScreen();
});

it("says that it needs a connection when offline with nothing cached", async () => {
	await renderApp({
		location: "/legal/terms",
		beforeRender: ({ network }) => network.goOffline(),
	});

	expect(
		await screen.findByRole("heading", { name: "You're offline" }),
	).toBeOnTheScreen();
});
