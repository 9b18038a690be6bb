import { screen } from "@testing-library/react-native";
import { createOffer } from "~test/factories/request";
import { createSong } from "~test/factories/song";
import {
	createInfluencer,
	createOwner,
	type TestUser,
} from "~test/factories/user";
import { fillField, findButton, pressButtons } from "~test/flows/controls";
import { renderApp } from "~test/render-app";

let song: Awaited<ReturnType<typeof createSong>>;

beforeAll(async () => {
	song = await createSong(await createOwner(), {
		budgetCents: 10_000,
		contentRequirements: { brief: "Use the chorus." },
	});
});

async function renderOfferForm(influencer?: TestUser) {
	const user = influencer ?? (await createInfluencer());
	return renderApp({ user, location: `/songs/${song.id}/offer` });
}

it("shows what the owner asks for before the offer is sent", async () => {
	await renderOfferForm();

	expect(await screen.findByText("Use the chorus.")).toBeVisible();
});

it("sends a comma amount with its note, and opens the request", async () => {
	await renderOfferForm();

	await fillField("Asking amount", "19,99");
	await fillField("Note (optional)", "Friday works.");
	await pressButtons("Send offer · $19.99");

	expect(await screen.findByText("You offered $19.99")).toBeVisible();
	expect(screen.getByText("“Friday works.”")).toBeVisible();
});

it("names the minimum for 0.99", async () => {
	await renderOfferForm();

	await fillField("Asking amount", "0.99");
	await pressButtons("Send offer");

	expect(await screen.findByText("The minimum is $1.00.")).toBeVisible();
});

it("warns above the remaining budget, and still sends", async () => {
	await renderOfferForm();

	await fillField("Asking amount", "100.01");

	expect(screen.getByText("Exceeds remaining budget")).toBeVisible();
	await pressButtons("Send offer · $100.01");
	expect(await screen.findByText("You offered $100.01")).toBeVisible();
});

it("disables sending without an active payout account", async () => {
	await renderOfferForm(await createInfluencer({ paymentOutcome: "none" }));

	expect(await screen.findByText(/Finish payout setup to send/)).toBeVisible();
	expect(await findButton("Send offer")).toBeDisabled();
});

it("leads to the open request instead of sending a second one", async () => {
	const influencer = await createInfluencer();
	await createOffer(influencer, song, { amountCents: 4200 });
	await renderOfferForm(influencer);

	await pressButtons(/You already have a request/);

	expect(await screen.findByText("You offered $42.00")).toBeVisible();
});

it("keeps the input when the server fails", async () => {
	const { network } = await renderOfferForm();
	network.failRoute("POST /requests");

	await fillField("Asking amount", "80");
	await pressButtons("Send offer · $80.00");

	expect(await screen.findByText(/Something went wrong/)).toBeVisible();
	expect(screen.getByLabelText("Asking amount")).toHaveDisplayValue("80");
});
