import {
	createDealWithExpiredCard,
	createDealWithOverdueReview,
	createDealWithRestrictedPayout,
	createOfferToOverdueOwner,
} from "~test/factories/stalled-deal";
import { captureScreen } from "../harness/screenshots";
import { expect, test } from "../harness/test";

const states = [
	{
		name: "request--card-expired",
		viewer: "owner",
		createStalledDeal: createDealWithExpiredCard,
		title: "Your card has expired",
	},
	{
		name: "request--payout-restricted",
		viewer: "influencer",
		createStalledDeal: createDealWithRestrictedPayout,
		title: "Your payout account needs attention",
	},
	{
		name: "offer-review--payment-overdue",
		viewer: "owner",
		createStalledDeal: createOfferToOverdueOwner,
		title: "Settle your overdue payment first",
	},
	{
		name: "proof-review--overdue",
		viewer: "owner",
		createStalledDeal: createDealWithOverdueReview,
		title: "The review is overdue",
	},
] as const;

for (const { name, viewer, createStalledDeal, title } of states) {
	test(title, async ({ openApp }) => {
		const deal = await createStalledDeal();
		const page = await openApp({
			user: deal[viewer],
			location: `/requests/${deal.request.id}`,
		});
		await expect(page.getByText(title).last()).toBeVisible();
		await captureScreen(page, name);
	});
}
