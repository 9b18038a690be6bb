import { createDeal } from "~test/factories/request";
import { createSong } from "~test/factories/song";
import {
	createInfluencer,
	createOwner,
	TEST_PASSWORD,
	type TestUser,
} from "~test/factories/user";
import { failRoute, hangRoute } from "../harness/routes";
import {
	captureNarrowScreen,
	captureScreen,
	LONG_NAME,
	LONG_TITLE,
} from "../harness/screenshots";
import { expect, test } from "../harness/test";

async function blockNewInfluencer(owner: TestUser, fullName: string) {
	const { id } = await createInfluencer({ fullName, paymentOutcome: "none" });
	await owner.api.put("/users/{id}/block", { path: { id } });
}

async function createOwnerWithDeals() {
	const owner = await createOwner();
	const deals = [
		{
			title: LONG_TITLE,
			coverName: "harmattan",
			fullName: LONG_NAME,
			status: "accepted",
		},
		{
			title: "Deep End",
			coverName: "deep-end",
			fullName: "Rafa Brandt",
			status: "accepted",
		},
		{
			title: "Slow Eclipse",
			coverName: "slow-eclipse",
			fullName: "Tess Adeyemi",
			status: "proof_submitted",
		},
	] as const;
	for (const { title, coverName, fullName, status } of deals) {
		const song = await createSong(owner, { title, coverName });
		const influencer = await createInfluencer({ fullName });
		await createDeal({ owner, influencer, song, status });
	}
	return owner;
}

test("Report an Issue", async ({ openApp }) => {
	const page = await openApp({
		user: await createOwnerWithDeals(),
		location: "/report",
	});
	await page.getByRole("button", { name: "Submit" }).click();
	await captureScreen(page, "report--invalid");

	await page.getByRole("radio", { name: "Payment" }).click();
	await page
		.getByLabel("Description")
		.fill(
			"The post is up, but I can't tell which card will be charged when I approve it.",
		);
	await page.getByRole("button", { name: /^Choose a request/ }).click();
	const dialog = page.getByRole("dialog", { name: "Related to" });
	await expect(dialog.getByText("Slow Eclipse")).toBeVisible();
	await captureScreen(page, "report--picker");
	await captureNarrowScreen(page, "report--picker");

	await dialog.getByText("Slow Eclipse").click();
	await captureScreen(page, "report");
	await captureNarrowScreen(page, "report");

	await page.getByRole("button", { name: "Submit" }).click();
	await expect(page.getByText("Report sent")).toBeVisible();
	await captureScreen(page, "report--sent");
});

test("Blocked People", async ({ openApp }) => {
	const user = await createOwner();
	const page = await openApp({ user, location: "/profile" });
	await hangRoute(page, "/users/me/blocks");
	await page.getByRole("button", { name: "Blocked People" }).click();
	await captureScreen(page, "blocked-users--loading");

	await failRoute(page, "/users/me/blocks");
	await page.reload();
	await expect(page.getByRole("button", { name: "Retry" })).toBeVisible();
	await captureScreen(page, "blocked-users--error");

	await page.unrouteAll();
	await page.getByRole("button", { name: "Retry" }).click();
	await expect(page.getByText("You haven't blocked anyone")).toBeVisible();
	await captureScreen(page, "blocked-users--empty");

	for (const fullName of ["Kit Lam", "Dario Fenn", "Promo Hub"]) {
		await blockNewInfluencer(user, fullName);
	}
	await page.reload();
	await expect(page.getByText("Kit Lam")).toBeVisible();
	await captureScreen(page, "blocked-users");

	await blockNewInfluencer(user, LONG_NAME);
	await page.reload();
	await expect(page.getByText(LONG_NAME)).toBeVisible();
	await captureNarrowScreen(page, "blocked-users");
});

test("Delete Account", async ({ openApp }) => {
	const page = await openApp({
		user: await createOwnerWithDeals(),
		location: "/account/delete",
	});
	await page.getByLabel("Password", { exact: true }).fill(TEST_PASSWORD);
	await captureScreen(page, "delete-account");

	await page.getByRole("button", { name: "Delete my account" }).click();
	await expect(page.getByText("You have deals under way")).toBeVisible();
	await captureScreen(page, "delete-account--open-deals");
	await captureNarrowScreen(page, "delete-account");
});
