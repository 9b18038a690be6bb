import { screen } from "@testing-library/react-native";
import { createDeal } from "~test/factories/request";
import { counterOffer } from "~test/factories/request-situation";
import { fillField, findButton, pressButtons } from "~test/flows/controls";
import { renderRequest } from "~test/flows/request";

it("shows the total and the budget left for the typed amount", async () => {
	const { owner, request } = await createDeal({ budgetCents: 50_000 });
	await renderRequest(owner, request, "/counter");

	await fillField("Your counter-offer", "60");

	expect(await screen.findByText("$66.00")).toBeVisible();
	expect(screen.getByText("$440.00")).toBeVisible();
});

it("returns to the offer, which shows the counter-offer", async () => {
	const { owner, request } = await createDeal();
	await renderRequest(owner, request);

	await pressButtons("Make a counter-offer");
	await fillField("Your counter-offer", "60");
	await pressButtons("Send counter-offer · $60.00");

	expect(await screen.findByText(/You can still accept \$80/)).toBeVisible();
});

it("refuses the asked amount under the field", async () => {
	const { owner, request } = await createDeal({ amountCents: 8000 });
	await renderRequest(owner, request, "/counter");

	await fillField("Your counter-offer", "80");
	await pressButtons("Send counter-offer · $80.00");

	expect(await screen.findByText(/differs from the current/)).toBeVisible();
});

it("keeps the input and disables sending once the offer is withdrawn", async () => {
	const { owner, influencer, request } = await createDeal();
	await renderRequest(owner, request, "/counter");
	await fillField("Your counter-offer", "60");

	await influencer.api.post("/requests/{id}/withdraw", {
		path: { id: request.id },
	});
	await pressButtons(/^Send counter-offer/);

	expect(await screen.findByText(/This request has moved on/)).toBeVisible();
	expect(
		await screen.findByRole("button", { name: /^Send/, disabled: true }),
	).toBeVisible();
	expect(screen.getByLabelText("Your counter-offer")).toHaveDisplayValue("60");
});

it("lets the influencer take the counter-offer", async () => {
	const { owner, influencer, request } = await createDeal();
	await counterOffer(owner, request, 6000);
	await renderRequest(influencer, request);

	await pressButtons("Accept · $60.00", "Confirm · $60.00");

	expect(await screen.findByText("You accepted $60.00")).toBeVisible();
	expect(await findButton("Submit Proof")).toBeEnabled();
});
