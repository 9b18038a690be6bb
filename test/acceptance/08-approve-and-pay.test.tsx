import { cleanupAsync, screen } from "@testing-library/react-native";
import { createDeal } from "~test/factories/request";
import { findButton, pressButtons } from "~test/flows/controls";
import { renderRequest } from "~test/flows/request";
import { renderApp } from "~test/render-app";

it("reaches Paid after Approve, and raises the influencer's totals", async () => {
	const { owner, influencer, request } = await createDeal({
		status: "proof_submitted",
		amountCents: 8000,
	});
	await renderApp({ user: influencer });
	expect(await findButton("Total Earnings, $0.00")).toBeVisible();
	expect(await findButton("Total Songs Used, 0")).toBeVisible();
	await cleanupAsync();

	await renderRequest(owner, request);
	await pressButtons("Approve · pay $88.00", "Pay $88.00");

	expect(await screen.findByText("Paid")).toBeVisible();
	await cleanupAsync();
	await renderApp({ user: influencer });
	expect(await findButton("Total Earnings, $80.00")).toBeVisible();
	expect(await findButton("Total Songs Used, 1")).toBeVisible();
});
