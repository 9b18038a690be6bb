import {
	createProofInReview,
	declineResubmission,
	spendBudget,
} from "~test/factories/request-situation";
import { getButton } from "../harness/locators";
import { captureNarrowScreen, captureScreen } from "../harness/screenshots";
import { expect, test } from "../harness/test";
import {
	createExtremeDeal,
	createTypicalDeal,
	SONG_FIELDS,
} from "./deal-fixtures";

test("Submit Proof", async ({ openApp }) => {
	const { influencer, location } = await createTypicalDeal("accepted");
	const page = await openApp({ user: influencer, location });
	await getButton(page, "Submit Proof").click();
	const firstLink = page.getByLabel("Link 1", { exact: true });
	await firstLink.fill("http://www.tiktok.com/@tessmoves/video/7301");
	await getButton(page, "Send proof").click();
	await captureScreen(page, "submit-proof--invalid");

	await firstLink.fill(
		"Watch this! tiktok.com/@tessmoves/video/7301 and https://www.instagram.com/reel/C9xLp2/.",
	);
	await captureScreen(page, "submit-proof");
});

test("Proof Review and Decline", async ({ openApp }) => {
	const { owner, request } = await createProofInReview(
		[
			"https://www.tiktok.com/@tessmoves/video/7312045518",
			"https://www.instagram.com/reel/C4mTq81/",
		],
		SONG_FIELDS,
	);
	const location = `/requests/${request.id}`;
	const page = await openApp({ user: owner, location });
	await expect(page.getByText("Instagram post")).toBeVisible();
	await captureScreen(page, "proof-review");

	await getButton(page, /^Approve/).click();
	await captureScreen(page, "proof-review--confirm");
	await getButton(page, "Not now").click();

	await getButton(page, "Decline").click();
	await page.getByLabel("Reason").fill("Muted");
	await getButton(page, "Decline proof").click();
	await captureScreen(page, "decline-proof--invalid");
	await page
		.getByLabel("Reason")
		.fill("The Instagram reel uses another sound. Could you repost it?");
	await captureScreen(page, "decline-proof");
});

test("Proof Review with warnings", async ({ openApp }) => {
	const { owner, request } = await createProofInReview(
		[
			"https://www.tiktok.com/@someoneelse/video/7312045519",
			"https://vm.tiktok.com/ZMhQ4x/",
			"https://youtu.be/dX3kPz9qLw0",
			"https://clips.example.com/tess/42",
		],
		SONG_FIELDS,
	);
	const location = `/requests/${request.id}`;
	const page = await openApp({ user: owner, location });
	await expect(page.getByText("TikTok short link")).toBeVisible();
	await captureScreen(page, "proof-review--warnings");
});

test("A declined proof and Dispute", async ({ openApp }) => {
	const deal = await createTypicalDeal("declined");
	const page = await openApp({
		user: deal.influencer,
		location: deal.location,
	});
	await expect(getButton(page, "Submit Proof")).toBeVisible();
	await captureScreen(page, "request--declined");

	await declineResubmission(deal);
	await page.reload();
	await getButton(page, "Dispute the decline").click();
	await page
		.getByLabel("What happened")
		.fill("The song plays from 0:03 in both posts, as the brief asked.");
	await captureScreen(page, "dispute");

	await getButton(page, "Open dispute").click();
	await expect(page.getByText("You opened a dispute")).toBeVisible();
	await captureScreen(page, "request--disputed");
});

test("A resubmission that no longer fits", async ({ openApp }) => {
	const { owner, influencer, song, location } =
		await createTypicalDeal("declined");
	await spendBudget(owner, song, 45_000);
	const page = await openApp({ user: influencer, location });
	await expect(page.getByText(/no longer covers/)).toBeVisible();
	await captureScreen(page, "request--shortfall");
	await getButton(page, "Submit Proof").click();
	await captureScreen(page, "submit-proof--shortfall");
});

test("Proofs with extreme data", async ({ openApp }) => {
	const { owner, influencer, location } =
		await createExtremeDeal("proof_submitted");
	const ownerPage = await openApp({ user: owner, location });
	await expect(ownerPage.getByText("Instagram post")).toBeVisible();
	await captureNarrowScreen(ownerPage, "proof-review");
	await getButton(ownerPage, "Decline").click();
	await ownerPage.getByLabel("Reason").fill("The song cannot be heard.");
	await captureNarrowScreen(ownerPage, "decline-proof");
	await getButton(ownerPage, "Decline proof").click();
	await expect(ownerPage.getByText("You declined the proof")).toBeVisible();

	const page = await openApp({
		user: influencer,
		location: `${location}/proof`,
	});
	await expect(getButton(page, "Paste")).toBeVisible();
	await captureNarrowScreen(page, "submit-proof");
	await page.goto(`${location}/dispute`);
	await expect(page.getByLabel("What happened")).toBeVisible();
	await captureNarrowScreen(page, "dispute");
});
