import { screen, type userEvent } from "@testing-library/react-native";
import type { TestUser } from "../factories/user";
import { renderApp } from "../render-app";

type Actor = ReturnType<typeof userEvent.setup>;

/** Renders a request's screen, or the form at `subpath` below it. */
export function renderRequest(
	user: TestUser,
	{ id }: { id: string },
	subpath = "",
) {
	return renderApp({ user, location: `/requests/${id}${subpath}` });
}

export function findButton(name: string | RegExp) {
	return screen.findByRole("button", { name });
}

/** Presses each button in turn, as soon as it appears. */
export async function pressButtons(
	actor: Actor,
	...names: (string | RegExp)[]
) {
	for (const name of names) {
		await actor.press(await findButton(name));
	}
}

export async function fillField(actor: Actor, label: string, text: string) {
	await actor.paste(await screen.findByLabelText(label), text);
}
