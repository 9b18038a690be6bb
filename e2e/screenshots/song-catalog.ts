import type { Page } from "@playwright/test";
import { createDeal, createOffer } from "~test/factories/request";
import { createSong } from "~test/factories/song";
import { createInfluencer, createOwner } from "~test/factories/user";
import { LONG_NAME, LONG_TITLE } from "../harness/screenshots";

export async function scrollDown(page: Page, distance: number) {
	await page.mouse.move(8, 320);
	await page.mouse.wheel(0, distance);
}

const OTHER_SONGS = [
	["Stairwell Étude", "stairwell-etude", "Elin Sato", "classical", 40_000],
	["Afterimage", "afterimage", "Kessler Field", "electronic", 30_000],
	["Top Floor", "top-floor", "Dax Okoro", "hip_hop", 75_000],
	["Naranja Dulce", "naranja-dulce", "Lúa", "latin", 64_000],
	["Deep End", "deep-end", "Mara Voss", "indie", 120_000],
] as const;

const OFFERS = [
	["Kit Lam", "instagram", 31_000, 4500],
	["Rafa Brandt", "youtube", 62_000, 9000],
	["Tess Adeyemi", "tiktok", 184_000, 12_000],
] as const;

/** A label's songs. The newest has waiting offers, a proof to review and a paid post. */
export async function createCatalog() {
	const owner = await createOwner({ fullName: "Harbor Lane Records" });
	for (const [title, coverName, artist, genre, budgetCents] of OTHER_SONGS) {
		const song = await createSong(owner, {
			title,
			coverName,
			artist,
			genre,
			budgetCents,
			active: genre !== "classical",
		});
		if (budgetCents > 70_000) {
			await createDeal({ status: "paid", owner, song, amountCents: 18_000 });
			await createDeal({
				status: "accepted",
				owner,
				song,
				amountCents: 15_000,
			});
		}
	}
	const song = await createSong(owner, {
		title: "Long Way Home",
		coverName: "long-way-home",
		artist: "Mara Voss",
		genre: "pop",
		contentRequirements: {
			brief: "Use the drop at 0:12, and keep the post up for 30 days.",
			platforms: ["tiktok", "instagram"],
			soundUrl: "https://www.tiktok.com/music/long-way-home-1",
		},
	});
	await createDeal({ status: "paid", owner, song, amountCents: 16_000 });
	const { influencer } = await createDeal({
		status: "proof_submitted",
		owner,
		song,
	});
	for (const [fullName, platform, followers, amountCents] of OFFERS) {
		const offerer = await createInfluencer({ fullName });
		const profileUrl = `https://${platform}.com/@creator`;
		await offerer.api.patch("/users/me", {
			body: {
				socialAccounts: [
					{ platform, followers, handle: "creator", profileUrl },
				],
			},
		});
		await createOffer(offerer, song, { amountCents });
	}
	return { owner, song, influencer };
}

/** A song without a cover, with the longest names and the largest amounts. */
export async function createExtremeSong() {
	const owner = await createOwner({
		fullName: LONG_NAME,
		paymentOutcome: "none",
	});
	const song = await createSong(owner, {
		title: LONG_TITLE,
		artist: LONG_NAME,
		budgetCents: 1_000_000_000,
	});
	const influencer = await createInfluencer({ fullName: LONG_NAME });
	await createOffer(influencer, song, { amountCents: 50_000_000 });
	return { owner, song };
}
