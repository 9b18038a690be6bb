import { screen } from "@testing-library/react-native";
import { createDeal } from "~test/factories/request";
import { counterOffer } from "~test/factories/request-situation";
import { fillField, pressButtons, renderRequest } from "~test/flows/request";

it("answers a counter-offer with a new amount", async () => {
	const { owner, influencer, request } = await createDeal();
	await counterOffer(owner, request, 6000);
	const { actor } = await renderRequest(influencer, request);

	await pressButtons(actor, "Revise offer");
	await fillField(actor, "New asking amount", "70");
	await pressButtons(actor, "Send offer · $70.00");

	expect(
		await screen.findByText("You revised the offer to $70.00"),
	).toBeVisible();
});

it("warns above the remaining budget", async () => {
	const { influencer, request } = await createDeal({ budgetCents: 10_000 });
	const { actor } = await renderRequest(influencer, request, "/revise");

	await fillField(actor, "New asking amount", "150");

	expect(screen.getByText("Exceeds remaining budget")).toBeVisible();
});
