import { screen } from "@testing-library/react-native";
import { suspendUser } from "~test/factories/request-situation";
import {
	createInfluencer,
	createOwner,
	TEST_PASSWORD,
} from "~test/factories/user";
import { renderApp } from "~test/render-app";

async function openFilledForm(email: string, password = TEST_PASSWORD) {
	const app = await renderApp({ location: "/sign-in" });
	await app.actor.paste(await screen.findByLabelText("Email"), email);
	await app.actor.paste(screen.getByLabelText("Password"), password);
	const submit = () =>
		app.actor.press(screen.getByRole("button", { name: "Sign in" }));
	return { ...app, submit };
}

it.each([
	["My Songs", createOwner],
	["Dashboard", createInfluencer],
])("leads to the role's home, %s", async (tabName, createUser) => {
	const { email } = await createUser();
	const { submit } = await openFilledForm(email);

	await submit();

	expect(await screen.findByRole("tab", { name: tabName })).toBeSelected();
});

it("says that a wrong password does not match", async () => {
	const { email } = await createOwner();
	const { submit } = await openFilledForm(email, "wrong horse 1");

	await submit();

	expect(await screen.findByRole("alert")).toHaveTextContent(/don't match/);
});

it("says when to try again after a rate limit", async () => {
	const { submit, network } = await openFilledForm("mara@example.com");
	network.failRoute("POST /auth/signin", {
		status: 429,
		code: "rate_limited",
		retryAfterSeconds: 290,
	});

	await submit();

	expect(await screen.findByRole("alert")).toHaveTextContent(/in 5 minutes/);
});

it("shows the suspended screen to a suspended user", async () => {
	const { id, email } = await createOwner();
	await suspendUser({ id });
	const { submit } = await openFilledForm(email);

	await submit();

	expect(
		await screen.findByRole("heading", { name: "Your account is suspended" }),
	).toBeOnTheScreen();
});

it("disables Sign in while offline", async () => {
	const { network } = await openFilledForm("mara@example.com");

	network.goOffline();

	expect(
		await screen.findByRole("button", { name: "Sign in", disabled: true }),
	).toBeOnTheScreen();
});
