import { fireEvent, screen } from "@testing-library/react-native";
import {
	createApiClient,
	createOwner,
	TEST_PASSWORD,
} from "~test/factories/user";
import { renderApp } from "~test/render-app";

async function submitPasswords(
	current: string,
	next: string,
	confirmation: string,
) {
	const user = await createOwner();
	const { actor } = await renderApp({ user, location: "/account/password" });
	fireEvent.changeText(
		await screen.findByLabelText("Current password"),
		current,
	);
	fireEvent.changeText(screen.getByLabelText("New password"), next);
	fireEvent.changeText(
		screen.getByLabelText("Confirm new password"),
		confirmation,
	);
	await actor.press(screen.getByRole("button", { name: "Save new password" }));
	return user;
}

it("changes the password", async () => {
	const { id, email } = await submitPasswords(
		TEST_PASSWORD,
		"new secret 2",
		"new secret 2",
	);

	await screen.findByText("Password changed");
	const session = await createApiClient().post("/auth/signin", {
		body: { email, password: "new secret 2" },
	});
	expect(session.user.id).toBe(id);
});

it.each([
	[
		"a wrong current password",
		"wrong secret 1",
		"new secret 2",
		"new secret 2",
		/password/,
	],
	[
		"a password without a digit",
		TEST_PASSWORD,
		"new secret",
		"new secret",
		/one letter and one digit/,
	],
	[
		"a different confirmation",
		TEST_PASSWORD,
		"new secret 2",
		"new secret 3",
		/don't match/,
	],
])("refuses %s", async (_name, current, next, confirmation, message) => {
	await submitPasswords(current, next, confirmation);

	expect(await screen.findByRole("alert")).toHaveTextContent(message);
});
