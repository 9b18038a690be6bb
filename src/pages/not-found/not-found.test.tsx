import { screen } from "@testing-library/react-native";
import { createOwner } from "~test/factories/user";
import { renderApp } from "~test/render-app";

it("leads home from an unknown link", async () => {
	const user = await createOwner();
	const { actor } = await renderApp({ user, location: "/no-such-screen" });

	await actor.press(await screen.findByRole("button", { name: "Go to Home" }));

	expect(await screen.findByRole("tab", { name: "My Songs" })).toBeSelected();
});
