import { fireEvent, screen } from "@testing-library/react-native";
import { createDeal } from "~test/factories/request";
import {
	createOwner,
	setUpPaymentAccount,
	submitHostedPage,
} from "~test/factories/user";
import { findButton, pressButtons } from "~test/flows/controls";
import { renderRequest } from "~test/flows/request";

async function createDealNeedingAuthentication() {
	const owner = await createOwner({
		paymentOutcome: "authentication_required",
	});
	return createDeal({ owner, status: "payment_failed" });
}

it("names a declined card, and leads to payment setup", async () => {
	const { owner, request } = await createDeal({ status: "payment_failed" });
	await renderRequest(owner, request);
	expect(await screen.findByText("Your card was declined")).toBeVisible();

	await pressButtons("Update card");

	expect(
		await screen.findByRole("heading", { name: "Payment Setup" }),
	).toBeVisible();
});

it("pays on a retry with a new card", async () => {
	const { owner, request } = await createDeal({ status: "payment_failed" });
	await setUpPaymentAccount(owner, "active");
	await renderRequest(owner, request);

	await pressButtons("Retry · pay $88.00");

	expect(await screen.findByText("Paid")).toBeVisible();
});

it("says so when a retry is declined again", async () => {
	const { owner, request } = await createDeal({ status: "payment_failed" });
	await renderRequest(owner, request);

	await pressButtons("Retry · pay $88.00");

	expect(
		await screen.findByText("The payment didn't go through."),
	).toBeOnTheScreen();
});

it("pays through the bank's page", async () => {
	const { owner, request } = await createDealNeedingAuthentication();
	const { device } = await renderRequest(owner, request);
	device.openHostedPage.mockImplementation((url) =>
		submitHostedPage(url, "succeeded"),
	);

	await pressButtons("Confirm $88.00 with your bank");

	expect(await screen.findByText("Paid")).toBeVisible();
});

it("offers the bank's page again after it was closed", async () => {
	const { owner, request } = await createDealNeedingAuthentication();
	await renderRequest(owner, request);

	await pressButtons("Confirm $88.00 with your bank");

	await screen.findByText("The payment didn't go through.");
	expect(await findButton("Confirm $88.00 with your bank")).toBeVisible();
});

it("tells the influencer about the failure, and nothing about the card", async () => {
	const { influencer, request } = await createDeal({
		status: "payment_failed",
	});

	await renderRequest(influencer, request);

	expect(await screen.findByText(/payment didn't go through/)).toBeVisible();
	expect(screen.queryByText(/card/i)).toBeNull();
});

it("sends one retry for two taps in the same frame", async () => {
	const { owner, request } = await createDeal({ status: "payment_failed" });
	const { network } = await renderRequest(owner, request);
	const button = await findButton("Retry · pay $88.00");

	fireEvent.press(button);
	fireEvent.press(button);

	await screen.findByText("The payment didn't go through.");
	expect(network.countRequests("POST /requests/:id/retry-payment")).toBe(1);
});
