import { screen } from "@testing-library/react-native";
import { createDeal } from "~test/factories/request";
import { declineResubmission } from "~test/factories/request-situation";
import { fillField, pressButtons } from "~test/flows/controls";
import { renderRequest } from "~test/flows/request";

async function openDisputeForm() {
	const deal = await createDeal({ status: "declined" });
	await declineResubmission(deal);
	await renderRequest(deal.influencer, deal.request);
	await pressButtons("Dispute the decline");
}

it("hands a twice-declined request to the team", async () => {
	await openDisputeForm();

	await fillField("What happened", "The song plays in both posts.");
	await pressButtons("Open dispute");

	expect(
		await screen.findByLabelText("Now. Cuebird's team decides"),
	).toBeVisible();
});

it("asks for at least 20 characters", async () => {
	await openDisputeForm();

	await fillField("What happened", "Unfair");
	await pressButtons("Open dispute");

	expect(await screen.findByText("Use at least 20 characters.")).toBeVisible();
});
