import { randomUUID } from "node:crypto";
import { passDeadline, suspendUser } from "~test/factories/request-situation";
import { createInfluencer } from "~test/factories/user";
import { getButton } from "../harness/locators";
import { failRoute, hangRoute } from "../harness/routes";
import { captureNarrowScreen, captureScreen } from "../harness/screenshots";
import { expect, test } from "../harness/test";
import {
	createExtremeDeal,
	createTypicalDeal,
	scrollToEnd,
} from "./deal-fixtures";

test("An accepted request", async ({ openApp }) => {
	const { owner, influencer, request, location } =
		await createTypicalDeal("accepted");
	const page = await openApp({ user: influencer, location });
	await expect(page.getByText("Mara Voss accepted")).toBeVisible();
	await captureScreen(page, "request");
	await scrollToEnd(page);
	await captureScreen(page, "request--resources");
	await getButton(page, "Withdraw").click();
	await captureScreen(page, "request--withdraw");

	await passDeadline(owner, request, "delivery_overdue");
	const ownerPage = await openApp({ user: owner, location });
	await expect(getButton(ownerPage, "Cancel deal")).toBeVisible();
	await captureScreen(ownerPage, "request--late");
	await getButton(ownerPage, "Give more time").click();
	await captureScreen(ownerPage, "request--extend");

	await suspendUser(influencer);
	await ownerPage.reload();
	await expect(ownerPage.getByText("This request is frozen")).toBeVisible();
	await captureScreen(ownerPage, "request--frozen");
});

test("An offer that expires", async ({ openApp }) => {
	const { influencer, request, location } = await createTypicalDeal(
		"offered",
		"none",
	);
	const page = await openApp({ user: influencer, location });
	await expect(page.getByText("You offered $120.00")).toBeVisible();
	await captureScreen(page, "request--owner-without-payment");

	await passDeadline(influencer, request, "offer_expired");
	await page.reload();
	await expect(page.getByText("Expired without an answer")).toBeVisible();
	await captureScreen(page, "request--expired");
});

test("A paid request", async ({ openApp }) => {
	const { owner, location } = await createTypicalDeal("paid");
	const page = await openApp({ user: owner, location });
	await expect(page.getByText(/was paid \$120/)).toBeVisible();
	await captureScreen(page, "request--paid");
});

test("A failed payment", async ({ openApp }) => {
	const { owner, influencer, location } = await createTypicalDeal(
		"payment_failed",
		"card_declined",
	);
	const ownerPage = await openApp({ user: owner, location });
	await expect(ownerPage.getByText("The payment failed")).toBeVisible();
	await captureScreen(ownerPage, "request--card-declined");

	const page = await openApp({ user: influencer, location });
	await expect(page.getByText("The payment failed")).toBeVisible();
	await captureScreen(page, "request--payment-failed");
});

test("A request that does not load", async ({ openApp }) => {
	const location = `/requests/${randomUUID()}`;
	const page = await openApp({ user: await createInfluencer(), location });
	await expect(page.getByText("This is no longer here")).toBeVisible();
	await captureScreen(page, "request--gone");

	await failRoute(page, location);
	await page.reload();
	await expect(getButton(page, "Retry")).toBeVisible();
	await captureScreen(page, "request--error");

	await hangRoute(page, location);
	await page.reload();
	await expect(page.getByRole("progressbar").last()).toBeVisible();
	await captureScreen(page, "request--loading");
});

test("A request with extreme data", async ({ openApp }) => {
	const { influencer, location } = await createExtremeDeal("accepted");
	const page = await openApp({ user: influencer, location });
	await expect(page.getByText(/Trinidad accepted/)).toBeVisible();
	await captureNarrowScreen(page, "request");
});
