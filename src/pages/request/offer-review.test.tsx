import { screen, waitFor } from "@testing-library/react-native";
import { createDeal, getRequest } from "~test/factories/request";
import {
	BIO,
	createInfluencerWithProfile,
	suspendUser,
} from "~test/factories/request-situation";
import { createOwner } from "~test/factories/user";
import { findButton, pressButtons } from "~test/flows/controls";
import { renderRequest } from "~test/flows/request";

it("shows the influencer's bio, accounts and track record", async () => {
	const influencer = await createInfluencerWithProfile();
	const { owner, request } = await createDeal({ influencer });

	await renderRequest(owner, request);

	expect(await screen.findByText(BIO)).toBeVisible();
	expect(screen.getByText("184K")).toBeVisible();
	expect(screen.getByText("@tess.moves")).toBeVisible();
	expect(screen.getByText("New on Cuebird")).toBeVisible();
});

it("shows the fee, the budget left and the automatic approval before Accept", async () => {
	const { owner, request } = await createDeal({
		amountCents: 12_000,
		budgetCents: 50_000,
	});

	await renderRequest(owner, request);

	expect(await findButton("Accept · $132.00 total")).toBeEnabled();
	expect(screen.getByText("$12.00")).toBeVisible();
	expect(screen.getByText("$380.00")).toBeVisible();
	expect(await screen.findByText(/within 3 days.*automatically/)).toBeVisible();
});

it("rejects without a reason", async () => {
	const { owner, request } = await createDeal();
	await renderRequest(owner, request);

	await pressButtons("Reject", "Reject offer");

	expect(await screen.findByText("You rejected the offer")).toBeVisible();
});

it("refuses an accept when the amount changed after the sheet opened", async () => {
	const { owner, influencer, request } = await createDeal({
		amountCents: 8000,
	});
	await renderRequest(owner, request);
	await pressButtons("Accept · $88.00 total");

	await influencer.api.post("/requests/{id}/revise", {
		path: { id: request.id },
		body: { amountCents: 20_000 },
	});
	await pressButtons("Confirm · $88.00 total");

	expect(await screen.findByText(/The amount has changed/)).toBeOnTheScreen();
	expect(await findButton("Accept · $220.00 total")).toBeVisible();
	expect((await getRequest(owner, request)).status).toBe("offered");
});

it("leads an owner without a card to payment setup after Accept", async () => {
	const owner = await createOwner({ paymentOutcome: "none" });
	const { request } = await createDeal({ owner });
	await renderRequest(owner, request);

	await pressButtons(/^Accept/, /^Confirm/);

	expect(
		await screen.findByRole("heading", { name: "Payment Setup" }),
	).toBeVisible();
});

it("disables Reject while Accept is being sent", async () => {
	const { owner, request } = await createDeal();
	const { network } = await renderRequest(owner, request);
	network.hangRoute("POST /requests/:id/accept");

	await pressButtons(/^Accept/, /^Confirm/);

	expect(
		await screen.findByRole("button", { name: /^Accept/, busy: true }),
	).toBeDisabled();
	expect(await findButton("Reject")).toBeDisabled();
});

it("disables the actions offline", async () => {
	const { owner, request } = await createDeal();
	const { network } = await renderRequest(owner, request);
	const acceptButton = await findButton(/^Accept/);

	network.goOffline();

	await waitFor(() => expect(acceptButton).toBeDisabled());
});

it("says that the request is frozen while the influencer is suspended", async () => {
	const { owner, influencer, request } = await createDeal();
	await suspendUser(influencer);

	await renderRequest(owner, request);

	expect(await screen.findByText("This request is frozen")).toBeVisible();
	expect(await findButton(/^Accept/)).toBeDisabled();
	expect(await findButton("Reject")).toBeDisabled();
});
