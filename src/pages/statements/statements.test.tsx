import { act, screen, waitFor } from "@testing-library/react-native";
import axios from "axios";
import { openURL } from "expo-linking";
import { createDeal } from "~test/factories/request";
import { createOwner } from "~test/factories/user";
import { findButton } from "~test/flows/controls";
import { renderApp } from "~test/render-app";

jest.mock("expo-linking", () => ({
	...jest.requireActual("expo-linking"),
	openURL: jest.fn(),
}));

const location = "/account/statements";
const findDownloadButton = () => findButton(/^Download the CSV for/);

it("opens a CSV file with the year's payments", async () => {
	const { influencer } = await createDeal({
		status: "paid",
		amountCents: 8000,
	});
	const { actor } = await renderApp({ user: influencer, location });

	await actor.press(await findDownloadButton());

	await waitFor(() => expect(openURL).toHaveBeenCalled());
	const [url = ""] = jest.mocked(openURL).mock.lastCall ?? [];
	expect((await axios.get(url)).data).toMatch(/Low Tide.*80\.00/);
});

it("reports a link that could not be created", async () => {
	const { actor, network } = await renderApp({
		user: await createOwner(),
		location,
	});
	network.failRoute("POST /statements");

	await actor.press(await findDownloadButton());

	expect(await screen.findByText(/Something went wrong/)).toBeOnTheScreen();
});

it("disables downloads while offline", async () => {
	const { network } = await renderApp({ user: await createOwner(), location });
	const button = await findDownloadButton();

	act(() => network.goOffline());

	await waitFor(() => expect(button).toBeDisabled());
});
