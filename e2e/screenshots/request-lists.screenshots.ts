import { createDeal } from "~test/factories/request";
import { createInfluencerWithProfile } from "~test/factories/request-situation";
import { createSong } from "~test/factories/song";
import { createInfluencer, createOwner } from "~test/factories/user";
import { getButton } from "../harness/locators";
import { failRoute, hangRoute } from "../harness/routes";
import { captureNarrowScreen, captureScreen } from "../harness/screenshots";
import { expect, test } from "../harness/test";
import { createExtremeDeal } from "./deal-fixtures";

const DEALS = [
	["Top Floor", "top-floor", "paid", 21_000, "Kit Lam"],
	["Deep End", "deep-end", "paid", 6000, "Rafa Brandt"],
	["Short Fuse", "short-fuse", "offered", 4500, "Kit Lam"],
	["Naranja Dulce", "naranja-dulce", "proof_submitted", 9500, "Noor Haddad"],
	["Harmattan", "harmattan", "offered", 12_000, "Rafa Brandt"],
	["Slow Eclipse", "slow-eclipse", "accepted", 15_000, "Jules Park"],
] as const;

test("Dashboard and My Requests", async ({ openApp }) => {
	const influencer = await createInfluencerWithProfile();
	for (const [title, coverName, status, amountCents] of DEALS) {
		const owner = await createOwner();
		const song = await createSong(owner, { title, coverName });
		await createDeal({ owner, influencer, song, status, amountCents });
	}
	const page = await openApp({ user: influencer });
	await expect(getButton(page, "Total Earnings, $270.00")).toBeVisible();
	await captureScreen(page, "dashboard");

	await page.getByRole("tab", { name: "Requests" }).click();
	await expect(page.getByRole("heading", { name: "Paid" })).toBeVisible();
	await captureScreen(page, "my-requests");

	await page.getByRole("radio", { name: "Declined" }).click();
	await expect(getButton(page, "Show all requests")).toBeVisible();
	await captureScreen(page, "my-requests--no-match");

	await page.getByRole("radio", { name: "All" }).click();
	await page.context().setOffline(true);
	await captureScreen(page, "my-requests--offline");
});

test("The queue", async ({ openApp }) => {
	const owner = await createOwner();
	for (const [title, coverName, status, amountCents, name] of DEALS.slice(2)) {
		const song = await createSong(owner, { title, coverName });
		const influencer = await createInfluencerWithProfile(name);
		await createDeal({ owner, influencer, song, status, amountCents });
	}
	const page = await openApp({ user: owner, location: "/queue" });
	await expect(page.getByText("Noor Haddad")).toBeVisible();
	await captureScreen(page, "queue");

	await page.getByRole("radio", { name: "Offers" }).click();
	await getButton(page, /^Sort by/).click();
	await captureScreen(page, "queue--sort");
});

const LISTS = [
	["dashboard", "/dashboard", "/dashboard", "Browse Songs"],
	["my-requests", "/requests", "/requests", "Browse Songs"],
	["queue", "/queue", "/requests", "Back to My Songs"],
] as const;

for (const [name, location, apiPath, emptyAction] of LISTS) {
	test(`${name} without data`, async ({ openApp }) => {
		const createUser = name === "queue" ? createOwner : createInfluencer;
		const user = await createUser({ paymentOutcome: "none" });
		const page = await openApp({ user, location: "/legal/terms" });
		await hangRoute(page, apiPath);
		await page.goto(location);
		await expect(page.getByRole("progressbar").last()).toBeVisible();
		await captureScreen(page, `${name}--loading`);

		await failRoute(page, apiPath);
		await page.reload();
		await expect(getButton(page, "Retry").last()).toBeVisible();
		await captureScreen(page, `${name}--error`);

		await page.unrouteAll();
		await getButton(page, "Retry").last().click();
		await expect(getButton(page, emptyAction)).toBeVisible();
		await captureScreen(page, `${name}--empty`);
	});
}

test("Lists with extreme data", async ({ openApp }) => {
	const { owner, influencer, song } = await createExtremeDeal("paid");
	await createDeal({
		owner,
		influencer,
		song,
		status: "proof_submitted",
		amountCents: 50_000_000,
	});
	const page = await openApp({ user: influencer });
	await expect(getButton(page, "Total Earnings, $500,000.00")).toBeVisible();
	await captureNarrowScreen(page, "dashboard");
	await page.getByRole("tab", { name: "Requests" }).click();
	await expect(page.getByRole("heading", { name: "Paid" })).toBeVisible();
	await captureNarrowScreen(page, "my-requests");

	const ownerPage = await openApp({ user: owner, location: "/queue" });
	await expect(ownerPage.getByText("In review")).toBeVisible();
	await captureNarrowScreen(ownerPage, "queue");
});
