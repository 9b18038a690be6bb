import { screen } from "@testing-library/react-native";
import { createDeal } from "~test/factories/request";
import { fillField, pressButtons } from "~test/flows/controls";
import { renderRequest } from "~test/flows/request";

it("puts the reason on the timeline", async () => {
	const { owner, request } = await createDeal({ status: "proof_submitted" });
	await renderRequest(owner, request);

	await pressButtons("Decline");
	await fillField("Reason", "The reel is muted.");
	await pressButtons("Decline proof");

	expect(
		await screen.findByLabelText(/You declined the proof.*The reel is muted/),
	).toBeVisible();
});

it("says how long the influencer has to answer", async () => {
	const { owner, request } = await createDeal({ status: "proof_submitted" });

	await renderRequest(owner, request, "/decline");

	expect(await screen.findByText(/has 7 days to answer/)).toBeVisible();
});
