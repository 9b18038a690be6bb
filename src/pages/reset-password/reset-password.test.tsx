import { screen, waitFor } from "@testing-library/react-native";
import { createApiClient, createOwner } from "~test/factories/user";
import { pressButtons } from "~test/flows/controls";
import { renderApp } from "~test/render-app";
import { readServerLog } from "~test/server/environment";

const NEW_PASSWORD = "battery staple 2";

async function requestCode() {
	const { email } = await createOwner({ paymentOutcome: "none" });
	const { actor } = await renderApp({ location: "/sign-in" });
	await actor.paste(await screen.findByLabelText("Email"), email);
	await actor.press(
		screen.getByRole("link", { name: "Forgot your password?" }),
	);
	await pressButtons("Send code");

	async function submitCode(code: string) {
		await actor.paste(await screen.findByLabelText("Code"), code);
		await actor.paste(screen.getByLabelText("New password"), NEW_PASSWORD);
		await actor.paste(screen.getByLabelText("Confirm password"), NEW_PASSWORD);
		await actor.press(screen.getByRole("button", { name: "Set new password" }));
	}
	return { email, submitCode };
}

function waitForMailedCode(email: string) {
	const codePattern = new RegExp(`${email}[^]*?\\b(\\d{6})\\b`);
	return waitFor(() => {
		const code = readServerLog().match(codePattern)?.[1];
		if (!code) throw new Error(`No reset code was mailed to email=${email}`);
		return code;
	});
}

it("sets a new password with the mailed code, pasted with spaces", async () => {
	const { email, submitCode } = await requestCode();
	const code = await waitForMailedCode(email);

	await submitCode(` ${code.slice(0, 3)} ${code.slice(3)} `);
	await screen.findByRole("heading", { name: "Welcome back" });

	const { user } = await createApiClient().post("/auth/signin", {
		body: { email, password: NEW_PASSWORD },
	});
	expect(user.email).toBe(email);
});

it("shows a wrong code's error under its field", async () => {
	const { email, submitCode } = await requestCode();
	const code = await waitForMailedCode(email);

	await submitCode(code === "000000" ? "111111" : "000000");

	expect(await screen.findByRole("alert")).toHaveTextContent(
		/wrong or has expired/,
	);
});

it("refuses a code with too few digits", async () => {
	const { submitCode } = await requestCode();

	await submitCode("123");

	expect(await screen.findByRole("alert")).toHaveTextContent(
		"Enter all the digits from the email.",
	);
});
