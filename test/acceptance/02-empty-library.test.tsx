import { screen } from "@testing-library/react-native";
import { createOwner } from "~test/factories/user";
import { renderApp } from "~test/render-app";

it("shows a new owner the 'Upload your first song' state", async () => {
	const owner = await createOwner({ paymentOutcome: "none" });

	await renderApp({ user: owner });

	expect(
		await screen.findByRole("heading", { name: "Upload your first song" }),
	).toBeOnTheScreen();
});
