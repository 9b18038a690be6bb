import { screen } from "@testing-library/react-native";
import { createDeal } from "~test/factories/request";
import { counterOffer } from "~test/factories/request-situation";
import { fillField, pressButtons } from "~test/flows/controls";
import { renderRequest } from "~test/flows/request";

it("answers a counter-offer with a new amount", async () => {
	const { owner, influencer, request } = await createDeal();
	await counterOffer(owner, request, 6000);
	await renderRequest(influencer, request);

	await pressButtons("Revise offer");
	await fillField("New asking amount", "70");
	await pressButtons("Send offer · $70.00");

	expect(
		await screen.findByText("You revised the offer to $70.00"),
	).toBeVisible();
});

it("warns above the remaining budget", async () => {
	const { influencer, request } = await createDeal({ budgetCents: 10_000 });
	await renderRequest(influencer, request, "/revise");

	await fillField("New asking amount", "150");

	expect(screen.getByText("Exceeds remaining budget")).toBeVisible();
});
