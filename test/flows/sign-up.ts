import { screen, type userEvent } from "@testing-library/react-native";
import { createEmail, TEST_PASSWORD } from "../factories/user";

type Actor = ReturnType<typeof userEvent.setup>;

/** Fills every field of Sign up with valid text, or the given text, and leaves the terms unticked. */
export async function fillSignUpForm(
	actor: Actor,
	textsByLabel: Record<string, string> = {},
) {
	await actor.press(await screen.findByRole("radio", { name: /Song owner/ }));
	const texts = {
		"Full name": "Mara Voss",
		"Mobile number": "+14155550123",
		Email: createEmail(),
		Password: TEST_PASSWORD,
		"Confirm password": TEST_PASSWORD,
		...textsByLabel,
	};
	for (const [label, text] of Object.entries(texts)) {
		await actor.paste(screen.getByLabelText(label), text);
	}
}
