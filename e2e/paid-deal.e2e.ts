import type { Page } from "@playwright/test";
import { createAudioFile, getCoverFile } from "~test/factories/file";
import { createEmail, TEST_PASSWORD } from "~test/factories/user";
import { getButton, getText } from "./harness/locators";
import { captureScreen } from "./harness/screenshots";
import { expect, test } from "./harness/test";

const FIVE_MEGABYTES = 5 * 1024 * 1024;
const SONG_TITLE = "Night Ferry";
const PROOF_URL = "https://www.tiktok.com/@tessmoves/video/7301234567890123456";

async function signUp(page: Page, role: RegExp, fullName: string) {
	await getButton(page, "Sign up").click();
	await page.getByRole("radio", { name: role }).click();
	await page.getByLabel("Full name").fill(fullName);
	await page.getByLabel("Mobile number").fill("+1 (415) 555-0123");
	await page.getByLabel("Email").fill(createEmail());
	await page.getByLabel("Password", { exact: true }).fill(TEST_PASSWORD);
	await page.getByLabel("Confirm password").fill(TEST_PASSWORD);
	await page.getByRole("checkbox").click();
	await getButton(page, "Submit").click();
}

async function completeHostedSetup(page: Page, hostedButtonName: string) {
	const [popup] = await Promise.all([
		page.waitForEvent("popup"),
		getButton(page, /^Set up pay/).click(),
	]);
	await getButton(popup, hostedButtonName).click();
	await popup.waitForURL((url) => url.pathname.includes("/payment-account/"));
	await popup.close();
	await getButton(page, "Done").click();
}

async function chooseFile(page: Page, buttonName: RegExp, filePath: string) {
	const [fileChooser] = await Promise.all([
		page.waitForEvent("filechooser"),
		getButton(page, buttonName).click(),
	]);
	await fileChooser.setFiles(filePath);
}

// Neither window reloads: each sees the other's step through its socket.
test("takes a deal from two sign-ups to Paid", async ({ openApp }) => {
	const owner = await openApp();
	const influencer = await openApp();

	await test.step("the owner signs up and saves a card", async () => {
		await signUp(owner, /Song owner/, "Mara Voss");
		await completeHostedSetup(owner, "Save test card");
		await expect(getText(owner, "Upload your first song")).toBeVisible();
		await captureScreen(owner, "deal--01-empty-library");
	});

	await test.step("the owner uploads a 5 MB mp3", async () => {
		await getButton(owner, "Upload New Song").click();
		await chooseFile(owner, /audio file/, createAudioFile(FIVE_MEGABYTES).uri);
		await chooseFile(owner, /cover/, getCoverFile().uri);
		await owner.getByLabel("Title", { exact: true }).fill(SONG_TITLE);
		await owner.getByLabel("Artist name").fill("Mara Voss");
		await getButton(owner, "Genre").click();
		await owner.getByRole("radio", { name: "Pop" }).click();
		await owner.getByLabel("Total budget").fill("500");
		await captureScreen(owner, "deal--02-upload");
		await getButton(owner, "Upload song").click();
		await expect(getButton(owner, `Play ${SONG_TITLE}`)).toBeVisible();
	});

	await test.step("the influencer signs up and sets up payouts", async () => {
		await signUp(influencer, /Influencer/, "Tess Adeyemi");
		await completeHostedSetup(influencer, "Use test bank account");
		await expect(getButton(influencer, "Total Earnings, $0.00")).toBeVisible();
	});

	await test.step("the influencer finds the song and listens", async () => {
		await influencer.getByRole("tab", { name: "Browse" }).click();
		await influencer.getByRole("searchbox").fill("night fer");
		await getButton(influencer, new RegExp(`^${SONG_TITLE}`)).click();
		await expect(getButton(influencer, "Make Offer")).toBeVisible();
		await getButton(influencer, `Play ${SONG_TITLE}`).click();
		await expect(getText(influencer, /^0:0[2-9]$/)).toBeVisible();
		await captureScreen(influencer, "deal--03-playback");
	});

	await test.step("the influencer offers 80.00", async () => {
		await getButton(influencer, "Make Offer").click();
		await influencer.getByLabel("Asking amount").fill("80");
		await getButton(influencer, /^Send offer/).click();
		await expect(getText(influencer, "Offered")).toBeVisible();
	});

	await test.step("the owner accepts", async () => {
		await getButton(owner, /^Tess Adeyemi, \$80\.00/).click();
		await captureScreen(owner, "deal--04-offer-review");
		await getButton(owner, /^Accept ·/).click();
		await getButton(owner, /^Confirm ·/).click();
		await expect(getText(influencer, "Accepted")).toBeVisible();
		await captureScreen(influencer, "deal--05-accepted");
	});

	await test.step("the influencer submits proof", async () => {
		await getButton(influencer, "Submit Proof").click();
		await influencer.getByLabel("Link 1", { exact: true }).fill(PROOF_URL);
		await captureScreen(influencer, "deal--06-submit-proof");
		await getButton(influencer, "Send proof").click();
	});

	await test.step("the owner approves and pays", async () => {
		await expect(getButton(owner, /^Approve/)).toBeVisible();
		await captureScreen(owner, "deal--07-proof-review");
		await getButton(owner, /^Approve/).click();
		await getButton(owner, "Pay $88.00").click();
		await expect(getText(owner, "Paid")).toBeVisible();
		await expect(getText(influencer, "Paid")).toBeVisible();
		await captureScreen(owner, "deal--08-paid");
	});

	await test.step("the dashboard shows the new totals", async () => {
		await getButton(influencer, "Back").click();
		await getButton(influencer, "Back").click();
		await influencer.getByRole("tab", { name: "Dashboard" }).click();
		await expect(getButton(influencer, "Total Earnings, $80.00")).toBeVisible();
		await expect(getButton(influencer, "Total Songs Used, 1")).toBeVisible();
		await captureScreen(influencer, "deal--09-dashboard");
	});
});
