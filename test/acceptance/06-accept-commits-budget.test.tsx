import { cleanupAsync, screen } from "@testing-library/react-native";
import { createDeal } from "../factories/request";
import { findButton, pressButtons } from "../flows/request";
import { renderApp } from "../render-app";

it("leaves 420.00 of 500.00 after accepting 80.00, and shows the influencer Accepted", async () => {
	const { owner, influencer } = await createDeal({
		budgetCents: 50_000,
		amountCents: 8000,
	});
	const { actor } = await renderApp({ user: owner });

	await pressButtons(actor, /Low Tide/, /^Jules Park/);
	await pressButtons(actor, "Accept · $88.00 total", "Confirm · $88.00 total");
	await screen.findByText("You accepted");
	await pressButtons(actor, "Back");

	expect(await screen.findByText("$420.00 remaining")).toBeVisible();
	await cleanupAsync();
	await renderApp({ user: influencer, location: "/requests" });
	expect(await findButton(/^Low Tide, \$80\.00, Accepted/)).toBeVisible();
});
