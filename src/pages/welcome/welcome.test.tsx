import { screen } from "@testing-library/react-native";
import { createOwner } from "~test/factories/user";
import { findButton } from "~test/flows/controls";
import { renderApp } from "~test/render-app";
import { queryDatabase } from "~test/server/environment";

it("opens instead of a protected screen when nobody is signed in", async () => {
	await renderApp({ location: "/profile" });

	expect(await findButton("Sign up")).toBeOnTheScreen();
});

it("says that the session has ended after a refused refresh", async () => {
	const user = await createOwner();
	await queryDatabase("delete from sessions where user_id = $1", [user.id]);

	await renderApp({ user });

	expect(await screen.findByText("You were signed out")).toBeOnTheScreen();
});
