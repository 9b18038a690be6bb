import type { Page, Route } from "@playwright/test";
import { createChat } from "~test/factories/chat";
import { createDeal } from "~test/factories/request";
import { getButton, getText } from "./harness/locators";
import { expect, test } from "./harness/test";

async function sendMessage(page: Page, text: string) {
	await page.getByRole("textbox", { name: "Message" }).fill(text);
	await getButton(page, "Send").click();
}

test("two users chat and finish a deal with no reload", async ({ openApp }) => {
	const { owner, influencer, request } = await createDeal({
		amountCents: 8000,
	});
	const ownerPage = await openApp({ user: owner, location: "/messages" });
	const influencerPage = await openApp({
		user: influencer,
		location: `/requests/${request.id}`,
	});

	await test.step("the influencer starts a chat", async () => {
		await getButton(influencerPage, "Message").click();
		await sendMessage(influencerPage, "Is the second chorus fine?");
		await expect(getText(influencerPage, /· Delivered$/)).toBeVisible();
	});

	await test.step("the owner reads it and answers", async () => {
		await getButton(ownerPage, /^Jules Park, 1 unread/).click();
		await expect(getText(influencerPage, /· Read$/)).toBeVisible();
		await sendMessage(ownerPage, "Yes, start at 1:12.");
		await expect(getText(influencerPage, "Yes, start at 1:12.")).toBeVisible();
	});

	await test.step("a message written offline arrives on reconnection", async () => {
		await influencerPage.context().setOffline(true);
		await sendMessage(influencerPage, "Filming tonight.");
		await expect(getText(influencerPage, "Queued")).toBeVisible();
		await influencerPage.context().setOffline(false);
		await expect(getText(ownerPage, "Filming tonight.")).toBeVisible();
	});

	await test.step("the owner accepts from the notification", async () => {
		await getButton(influencerPage, "Back").click();
		await getButton(ownerPage, "Back").click();
		await ownerPage.getByRole("tab", { name: /^Notifications/ }).click();
		await getButton(ownerPage, /Jules Park made an offer/).click();
		await getButton(ownerPage, /^Accept ·/).click();
		await getButton(ownerPage, /^Confirm ·/).click();
	});

	await test.step("the influencer submits proof and is paid", async () => {
		await getButton(influencerPage, "Submit Proof").click();
		await influencerPage
			.getByRole("textbox", { name: "Link 1" })
			.fill("https://www.instagram.com/reel/C8xK2pQ/");
		await getButton(influencerPage, "Send proof").click();
		await getButton(ownerPage, /^Approve/).click();
		await getButton(ownerPage, /^Pay \$/).click();
		await expect(getText(influencerPage, "Paid")).toBeVisible();
		await expect(getText(ownerPage, "Paid")).toBeVisible();
	});
});

test("an older page loads without moving the visible messages", async ({
	openApp,
}) => {
	const ownerTexts = Array.from(
		{ length: 120 },
		(_, index) => `Line ${index + 1}`,
	);
	const { influencer, location } = await createChat({ ownerTexts });
	const page = await openApp({ user: influencer, location });
	await expect(getText(page, "Line 120")).toBeInViewport();
	const olderPageRoute = new Promise<Route>((resolve) =>
		page.route(/beforeSequence=71/, resolve),
	);
	await page.mouse.move(200, 400);
	await expect(async () => {
		await page.mouse.wheel(0, -600);
		await expect(getText(page, "Line 71")).toBeInViewport({ timeout: 200 });
	}).toPass();
	const getTop = async () => (await getText(page, "Line 75").boundingBox())?.y;
	const expectedTop = await getTop();

	await (await olderPageRoute).continue();

	await expect(getText(page, "Line 70")).toBeAttached();
	await expect.poll(getTop).toBeCloseTo(expectedTop ?? Number.NaN, -1);
});
