import { cleanupAsync, screen } from "@testing-library/react-native";
import { createDeal } from "~test/factories/request";
import { findButton, pressButtons } from "~test/flows/controls";
import { renderApp } from "~test/render-app";

it("leaves 420.00 of 500.00 after accepting 80.00, and shows the influencer Accepted", async () => {
	const { owner, influencer } = await createDeal({
		budgetCents: 50_000,
		amountCents: 8000,
	});
	await renderApp({ user: owner });

	await pressButtons(/Low Tide/, /^Jules Park/);
	await pressButtons("Accept · $88.00 total", "Confirm · $88.00 total");
	await screen.findByText("You accepted");
	await pressButtons("Back");

	expect(await screen.findByText("$420.00 remaining")).toBeVisible();
	await cleanupAsync();
	await renderApp({ user: influencer, location: "/requests" });
	expect(await findButton(/^Low Tide, \$80\.00, Accepted/)).toBeVisible();
});
