import { screen } from "@testing-library/react-native";
import { createDeal } from "~test/factories/request";
import { declineResubmission } from "~test/factories/request-situation";
import { fillField, pressButtons, renderRequest } from "~test/flows/request";

async function openDisputeForm() {
	const deal = await createDeal({ status: "declined" });
	await declineResubmission(deal);
	const { actor } = await renderRequest(deal.influencer, deal.request);
	await pressButtons(actor, "Dispute the decline");
	return actor;
}

it("hands a twice-declined request to the team", async () => {
	const actor = await openDisputeForm();

	await fillField(actor, "What happened", "The song plays in both posts.");
	await pressButtons(actor, "Open dispute");

	expect(
		await screen.findByLabelText("Now. Cuebird's team decides"),
	).toBeVisible();
});

it("asks for at least 20 characters", async () => {
	const actor = await openDisputeForm();

	await fillField(actor, "What happened", "Unfair");
	await pressButtons(actor, "Open dispute");

	expect(await screen.findByText("Use at least 20 characters.")).toBeVisible();
});
