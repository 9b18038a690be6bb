import { screen, waitFor } from "@testing-library/react-native";
import { createChat } from "~test/factories/chat";
import { createInfluencer, createOwner } from "~test/factories/user";
import { renderApp } from "~test/render-app";

it("shows only the conversation whose name matches the search", async () => {
	const influencer = await createInfluencer();
	for (const fullName of ["Mara Voss", "Tunde Okoro"]) {
		const owner = await createOwner({ fullName });
		await createChat({ owner, influencer, ownerTexts: ["Hello"] });
	}
	const { actor } = await renderApp({
		user: influencer,
		location: "/messages",
	});
	await screen.findByText("Mara Voss");

	await actor.type(screen.getByRole("searchbox"), "oko");

	await waitFor(() =>
		expect(screen.queryByText("Mara Voss")).not.toBeOnTheScreen(),
	);
	expect(await screen.findByText("Tunde Okoro")).toBeOnTheScreen();
	expect(screen.queryByText("Mara Voss")).toBeNull();
});
