import { screen } from "@testing-library/react-native";
import { createOwner } from "~test/factories/user";
import { pressButtons } from "~test/flows/controls";
import { renderApp } from "~test/render-app";

it("leads home from an unknown link", async () => {
	const user = await createOwner();
	await renderApp({ user, location: "/no-such-screen" });

	await pressButtons("Go to Home");

	expect(await screen.findByRole("tab", { name: "My Songs" })).toBeSelected();
});
