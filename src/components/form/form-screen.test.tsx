import { act, screen, waitFor } from "@testing-library/react-native";
import { TextInput } from "react-native";
import { createEmail, createOwner } from "~test/factories/user";
import { fillField, findButton, pressButtons } from "~test/flows/controls";
import { fillSignUpForm } from "~test/flows/sign-up";
import { renderApp } from "~test/render-app";

async function submitHeldSignUp(email = createEmail()) {
	const { actor, network } = await renderApp({ location: "/sign-up" });
	await fillSignUpForm(actor, { "Full name": "Mara Voss", Email: email });
	await actor.press(screen.getByRole("checkbox"));
	const releaseRoute = network.hangRoute("POST /auth/signup");
	await pressButtons("Submit");
	await screen.findByRole("button", { name: "Submit", busy: true });
	return { actor, releaseRoute };
}

describe("while a save is running", () => {
	it("takes no text, which the save would not include", async () => {
		await submitHeldSignUp();

		expect(screen.getByLabelText("Full name")).toHaveProp("readOnly", true);
	});

	it("takes no choice, which the save would not include", async () => {
		const { actor } = await submitHeldSignUp();

		await actor.press(screen.getByRole("radio", { name: /Influencer/ }));

		expect(screen.getByRole("radio", { name: /Song owner/ })).toBeChecked();
	});
});

it("focuses the refused field once it is editable again", async () => {
	const { email } = await createOwner({ paymentOutcome: "none" });
	const { releaseRoute } = await submitHeldSignUp(email);

	releaseRoute();

	const focus = jest.mocked(TextInput.prototype.focus);
	await waitFor(() => expect(focus).toHaveBeenCalled());
	expect(focus.mock.contexts).toMatchObject([
		{ props: { "aria-label": "Email" } },
	]);
	expect(screen.getByLabelText("Email")).toHaveProp("readOnly", false);
});

it("does not submit from the return key while offline", async () => {
	const { actor, network } = await renderApp({ location: "/forgot-password" });
	await fillField("Email", "mara@example.com");
	act(() => network.goOffline());
	await screen.findByText("Offline.");

	await actor.type(screen.getByLabelText("Email"), "", { submitEditing: true });
	network.goOnline();
	await pressButtons("Send code");

	await findButton("Set new password");
	expect(network.countRequests("POST /auth/forgot")).toBe(1);
});
