import { screen } from "@testing-library/react-native";
import { suspendUser } from "~test/factories/request-situation";
import { createOwner } from "~test/factories/user";
import { findButton, pressButtons } from "~test/flows/controls";
import { renderApp } from "~test/render-app";

async function renderSuspendedApp() {
	const user = await createOwner();
	await suspendUser(user);
	return renderApp({ user });
}

it("tells a signed-in user whom to write to", async () => {
	await renderSuspendedApp();

	expect(await screen.findByText(/to appeal, write to .+@/)).toBeOnTheScreen();
});

it("closes to Welcome", async () => {
	await renderSuspendedApp();

	await pressButtons("Close");

	expect(await findButton("Sign up")).toBeOnTheScreen();
});
