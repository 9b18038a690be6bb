import { screen } from "@testing-library/react-native";
import { createEmail, createOwner } from "~test/factories/user";
import { pressButtons } from "~test/flows/controls";
import { fillSignUpForm } from "~test/flows/sign-up";
import { renderApp } from "~test/render-app";
import { queryDatabase } from "~test/server/environment";

async function openFilledForm(textsByLabel: Record<string, string> = {}) {
	const app = await renderApp({ location: "/sign-up" });
	await fillSignUpForm(app.actor, textsByLabel);
	await app.actor.press(screen.getByRole("checkbox"));
	const submit = () =>
		app.actor.press(screen.getByRole("button", { name: "Submit" }));
	return { ...app, submit };
}

it("leads a new owner to Payment Setup", async () => {
	const { submit } = await openFilledForm();

	await submit();

	expect(
		await screen.findByRole("heading", { name: "Payment Setup" }),
	).toBeOnTheScreen();
});

it("stores a pasted number and email in their clean forms", async () => {
	const email = createEmail();
	const { submit } = await openFilledForm({
		"Mobile number": "\u202d+44 (0)7700 900123\u202c",
		Email: ` ${email.toUpperCase()} `,
	});

	await submit();
	await screen.findByRole("heading", { name: "Payment Setup" });

	expect(
		await queryDatabase("select mobile from users where email = $1", [email]),
	).toEqual([{ mobile: "+447700900123" }]);
});

it.each([
	["Full name", "  ", "Fill this in."],
	["Mobile number", "07700 900123", /country code/],
	["Email", "mara.example.com", /Enter an email like/],
	["Confirm password", "other horse 1", "The passwords don't match."],
])("refuses %s as %j", async (label, text, expectedMessage) => {
	const { submit } = await openFilledForm({ [label]: text });

	await submit();

	expect(await screen.findByRole("alert")).toHaveTextContent(expectedMessage);
});

it.each([
	["horse 1", "Use at least 8 characters."],
	["correct horse", "Include at least one letter and one digit."],
])("refuses the password %j", async (password, expectedMessage) => {
	const { submit } = await openFilledForm({
		Password: password,
		"Confirm password": password,
	});

	await submit();

	expect(await screen.findByRole("alert")).toHaveTextContent(expectedMessage);
});

it("shows the server's refusal of a taken email", async () => {
	const { email } = await createOwner({ paymentOutcome: "none" });
	const { submit } = await openFilledForm({ Email: email });

	await submit();

	expect(await screen.findByRole("alert")).toHaveTextContent(
		/already has an account/,
	);
});

it("keeps the input when the server is unreachable", async () => {
	const { submit, network } = await openFilledForm({ "Full name": "Lúa" });
	network.stopReachingServer();

	await submit();
	await screen.findByText(/can't reach Cuebird/);

	expect(screen.getByLabelText("Full name")).toHaveDisplayValue("Lúa");
});

it("disables Submit while the account is being created", async () => {
	const { submit, network } = await openFilledForm();
	network.hangRoute("POST /auth/signup");

	await submit();

	expect(
		await screen.findByRole("button", { name: "Submit", busy: true }),
	).toBeDisabled();
});

it("asks before Back discards the input", async () => {
	const { actor } = await renderApp();
	await pressButtons("Sign up");
	await fillSignUpForm(actor);

	await actor.press(screen.getByRole("button", { name: "Back" }));

	expect(
		await screen.findByRole("heading", { name: "Discard your changes?" }),
	).toBeOnTheScreen();
});
