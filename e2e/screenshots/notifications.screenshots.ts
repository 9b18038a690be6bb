import { createDeal } from "~test/factories/request";
import { createSong } from "~test/factories/song";
import { createInfluencer, createOwner } from "~test/factories/user";
import { failRoute, hangRoute } from "../harness/routes";
import {
	captureNarrowScreen,
	captureScreen,
	LONG_NAME,
	LONG_TITLE,
} from "../harness/screenshots";
import { expect, test } from "../harness/test";

const DEALS = [
	{
		title: "Small Hours",
		fullName: "Ana Reyes",
		status: "paid",
		amountCents: 21_000,
	},
	{
		title: "Deep End",
		fullName: "Kofi Mensah",
		status: "proof_submitted",
		amountCents: 9500,
	},
	{
		title: "Naranja Dulce",
		fullName: "Jules Park",
		status: "offered",
		amountCents: 15_000,
	},
] as const;

test("Notifications", async ({ openApp }) => {
	const owner = await createOwner();
	for (const { title, fullName, ...deal } of DEALS) {
		const coverName = title.toLowerCase().replace(" ", "-");
		const song = await createSong(owner, { title, coverName });
		await createDeal({
			owner,
			influencer: await createInfluencer({ fullName }),
			song,
			...deal,
		});
	}
	const { items } = await owner.api.get("/notifications");
	await owner.api.post("/notifications/read", {
		body: { ids: items.slice(2).map(({ id }) => id) },
	});
	const page = await openApp({ user: owner, location: "/notifications" });
	await expect(page.getByText("You paid Ana Reyes")).toBeVisible();
	await captureScreen(page, "notifications");

	await createDeal({
		owner,
		influencer: await createInfluencer({ fullName: LONG_NAME }),
		song: await createSong(owner, {
			title: LONG_TITLE,
			budgetCents: 1_000_000_000,
		}),
		amountCents: 50_000_000,
	});
	await expect(page.getByText(LONG_NAME)).toBeVisible();
	await captureNarrowScreen(page, "notifications");
	await page.context().setOffline(true);
	await captureScreen(page, "notifications--offline");
});

test("Notifications of an influencer", async ({ openApp }) => {
	const { influencer } = await createDeal({ status: "paid" });
	const page = await openApp({ user: influencer });
	await page.getByRole("button", { name: /^Notifications/ }).click();
	await expect(page.getByText("Mara Voss accepted your offer")).toBeVisible();
	await captureScreen(page, "notifications--influencer");
});

test("Notifications without data", async ({ openApp }) => {
	const page = await openApp({
		user: await createOwner(),
		location: "/profile",
	});
	await hangRoute(page, "/notifications");
	await page.goto("/notifications");
	await expect(page.getByRole("progressbar")).toBeVisible();
	await captureScreen(page, "notifications--loading");

	await failRoute(page, "/notifications");
	await page.reload();
	await expect(page.getByRole("button", { name: "Retry" })).toBeVisible();
	await captureScreen(page, "notifications--error");

	await page.unrouteAll({ behavior: "ignoreErrors" });
	await page.getByRole("button", { name: "Retry" }).click();
	await expect(page.getByText("Nothing new")).toBeVisible();
	await captureScreen(page, "notifications--empty");
});
