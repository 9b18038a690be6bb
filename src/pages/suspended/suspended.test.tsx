import { screen } from "@testing-library/react-native";
import { createOwner } from "~test/factories/user";
import { renderApp } from "~test/render-app";
import { queryDatabase } from "~test/server/environment";

async function renderSuspendedApp() {
	const user = await createOwner();
	await queryDatabase("update users set status = 'suspended' where id = $1", [
		user.id,
	]);
	return renderApp({ user });
}

it("tells a signed-in user whom to write to", async () => {
	await renderSuspendedApp();

	expect(await screen.findByText(/to appeal, write to .+@/)).toBeOnTheScreen();
});

it("closes to Welcome", async () => {
	const { actor } = await renderSuspendedApp();

	await actor.press(await screen.findByRole("button", { name: "Close" }));

	expect(
		await screen.findByRole("button", { name: "Sign up" }),
	).toBeOnTheScreen();
});
