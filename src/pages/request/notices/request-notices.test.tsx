import { screen } from "@testing-library/react-native";
import {
	createDealWithExpiredCard,
	createDealWithOverdueReview,
	createDealWithRestrictedPayout,
	createOfferToOverdueOwner,
} from "~test/factories/stalled-deal";
import { findButton } from "~test/flows/controls";
import { renderRequest } from "~test/flows/request";

it.each([
	["Your card has expired", createDealWithExpiredCard],
	[
		"Jules Park can't receive payouts right now",
		createDealWithRestrictedPayout,
	],
	["Settle your overdue payment first", createOfferToOverdueOwner],
	["The review is overdue", createDealWithOverdueReview],
])("tells the owner %j", async (expectedTitle, createStalledDeal) => {
	const { owner, request } = await createStalledDeal();

	await renderRequest(owner, request);

	expect(await screen.findByText(expectedTitle)).toBeVisible();
});

it("disables Accept for an owner with an overdue payment", async () => {
	const { owner, request } = await createOfferToOverdueOwner();

	await renderRequest(owner, request);

	expect(await findButton(/^Accept/)).toBeDisabled();
});

it("offers the influencer a way to fix a restricted payout account", async () => {
	const { influencer, request } = await createDealWithRestrictedPayout();

	await renderRequest(influencer, request);

	expect(await findButton("Fix payout account")).toBeEnabled();
});
