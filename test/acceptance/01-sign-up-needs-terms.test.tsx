import { screen } from "@testing-library/react-native";
import { createEmail } from "~test/factories/user";
import { fillSignUpForm } from "~test/flows/sign-up";
import { renderApp } from "~test/render-app";
import { queryDatabase } from "~test/server/environment";

it("shows an error and creates no account while the terms are unticked", async () => {
	const email = createEmail();
	const { actor } = await renderApp({ location: "/sign-up" });
	await fillSignUpForm(actor, { Email: email });

	await actor.press(screen.getByRole("button", { name: "Submit" }));

	expect(await screen.findByRole("alert")).toHaveTextContent(
		"Accept the terms to create your account.",
	);
	expect(
		await queryDatabase("select id from users where email = $1", [email]),
	).toEqual([]);
});
