import { screen, userEvent } from "@testing-library/react-native";

export function findButton(name: string | RegExp) {
	return screen.findByRole("button", { name });
}

/** Presses each button in turn, as soon as it appears. */
export async function pressButtons(...names: (string | RegExp)[]) {
	for (const name of names) {
		await userEvent.press(await findButton(name));
	}
}

export async function fillField(label: string, text: string) {
	await userEvent.paste(await screen.findByLabelText(label), text);
}
