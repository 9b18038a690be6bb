import type { Page } from "@playwright/test";
import { createDeal } from "~test/factories/request";
import { createInfluencerWithProfile } from "~test/factories/request-situation";
import { createSong } from "~test/factories/song";
import { createOwner, type PaymentOutcome } from "~test/factories/user";
import { LONG_NAME, LONG_TITLE } from "../harness/screenshots";

type DealStatus = NonNullable<Parameters<typeof createDeal>[0]>["status"];

export const OFFER_NOTE =
	"The chorus is made for a transition. I can post on Friday evening.";

export const SONG_FIELDS = {
	title: "Slow Eclipse",
	coverName: "slow-eclipse",
	contentRequirements: {
		brief: "Use the drop at 0:48, and keep the post up for 30 days.",
		platforms: ["tiktok" as const, "instagram" as const],
		deliveryDays: 7,
	},
};

export async function createParties(paymentOutcome?: PaymentOutcome | "none") {
	const owner = await createOwner({ paymentOutcome });
	const influencer = await createInfluencerWithProfile();
	return { owner, influencer, song: await createSong(owner, SONG_FIELDS) };
}

export async function createTypicalDeal(
	status: DealStatus,
	paymentOutcome?: PaymentOutcome | "none",
) {
	const parties = await createParties(paymentOutcome);
	const deal = await createDeal({ ...parties, status, amountCents: 12_000 });
	return { ...deal, location: `/requests/${deal.request.id}` };
}

/** The longest texts and the largest amounts. */
export async function createExtremeDeal(status: DealStatus) {
	const owner = await createOwner({ fullName: LONG_NAME });
	const deal = await createDeal({
		owner,
		influencer: await createInfluencerWithProfile(LONG_NAME),
		song: await createSong(owner, {
			...SONG_FIELDS,
			title: LONG_TITLE.slice(0, 100),
			budgetCents: 1_000_000_000,
		}),
		status,
		amountCents: 50_000_000,
	});
	return { ...deal, location: `/requests/${deal.request.id}` };
}

/** Brings the last part of a scrolling screen into view. */
export async function scrollToEnd(page: Page) {
	await page.mouse.move(160, 300);
	await page.mouse.wheel(0, 5000);
}
