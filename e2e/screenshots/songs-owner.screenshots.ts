import { createSong } from "~test/factories/song";
import { createOwner } from "~test/factories/user";
import { getButton } from "../harness/locators";
import { failRoute, hangRoute } from "../harness/routes";
import { captureNarrowScreen, captureScreen } from "../harness/screenshots";
import { expect, test } from "../harness/test";
import { createCatalog, createExtremeSong, scrollDown } from "./song-catalog";

test("My Songs and Song Detail", async ({ openApp }) => {
	const page = await openApp({ user: (await createCatalog()).owner });
	await expect(page.getByText("4 waiting for you")).toBeVisible();
	await captureScreen(page, "my-songs");

	await getButton(page, /^Long Way Home/).click();
	await page.getByRole("slider").click({ position: { x: 110, y: 22 } });
	await expect(page.getByRole("slider")).toContainText(/0:[12]\d.*0:/);
	await expect(getButton(page, "Pause Long Way Home")).toHaveAttribute(
		"aria-busy",
		"false",
	);
	await captureScreen(page, "song-detail-owner");
	await getButton(page, "Pause Long Way Home").click();

	await scrollDown(page, 600);
	await captureScreen(page, "song-detail-owner--offers");
	await page.getByRole("radio", { name: "Paid posts" }).click();
	await expect(page.getByRole("link")).toBeVisible();
	await scrollDown(page, 600);
	await captureScreen(page, "song-detail-owner--paid-posts");

	await getButton(page, "More options").click();
	await captureScreen(page, "song-detail-owner--menu-open-deals");
	await getButton(page, "Add budget").click();
	await page.getByLabel("Total budget").fill("750");
	await expect(page.getByText("$825.00")).toBeVisible();
	await captureScreen(page, "add-budget");
	await page.getByLabel("Total budget").fill("10000000");
	await expect(page.getByText("$11,000,000.00")).toBeVisible();
	await captureNarrowScreen(page, "add-budget");

	await page.getByLabel("Total budget").fill("750");
	await getButton(page, "Save changes").click();
	await getButton(page, "Back").click();
	await expect(page.getByText("left of $750.00")).toHaveCount(2);
	await expect(page.getByText("Changes saved")).not.toBeInViewport();
	await page.context().setOffline(true);
	await expect(page.getByText("Offline.")).toBeVisible();
	await captureScreen(page, "my-songs--offline");
});

test("My Songs without songs", async ({ openApp }) => {
	const user = await createOwner({ paymentOutcome: "none" });
	const page = await openApp({ user, location: "/legal/terms" });
	await hangRoute(page, "/songs/mine");
	await page.goto("/");
	await expect(
		page.getByRole("progressbar", { name: "Loading" }),
	).toBeVisible();
	await captureScreen(page, "my-songs--loading");

	await failRoute(page, "/songs/mine");
	await page.reload();
	await expect(getButton(page, "Retry")).toBeVisible();
	await captureScreen(page, "my-songs--error");

	await page.unrouteAll();
	await getButton(page, "Retry").click();
	await expect(page.getByText("Upload your first song")).toBeVisible();
	await captureScreen(page, "my-songs--empty");
});

test("Song Detail without offers", async ({ openApp }) => {
	const user = await createOwner();
	const { id } = await createSong(user, { active: false });
	const page = await openApp({ user, location: "/legal/terms" });
	await hangRoute(page, "/songs/mine");
	await hangRoute(page, `/songs/${id}`);
	await hangRoute(page, "/requests");
	await page.goto(`/my-songs/${id}`);
	await expect(page.getByRole("radio", { name: "New" })).toBeVisible();
	await captureScreen(page, "song-detail-owner--loading");

	await page.unrouteAll();
	await page.reload();
	await expect(page.getByText("No new offers", { exact: true })).toBeAttached();
	await captureScreen(page, "song-detail-owner--inactive");
	await scrollDown(page, 600);
	await captureScreen(page, "song-detail-owner--empty");

	await getButton(page, "More options").click();
	await captureScreen(page, "song-detail-owner--menu");
	await getButton(page, "Delete song").click();
	await expect(page.getByText("can't be undone")).toBeVisible();
	await captureScreen(page, "song-detail-owner--delete");

	await getButton(page, "Delete song").last().click();
	await expect(page.getByText("Upload your first song")).toBeVisible();
	await page.goto(`/songs/${id}`);
	await expect(page.getByText("This is no longer here")).toBeVisible();
	await captureScreen(page, "song-detail-owner--gone");
});

test("The owner's screens with long names", async ({ openApp }) => {
	const page = await openApp({ user: (await createExtremeSong()).owner });
	await expect(page.getByText("1 waiting for you")).toBeVisible();
	await captureNarrowScreen(page, "my-songs");

	await getButton(page, /^A Super/).click();
	await captureNarrowScreen(page, "song-detail-owner");
	await page.setViewportSize({ width: 320, height: 640 });
	await scrollDown(page, 900);
	await captureNarrowScreen(page, "song-detail-owner--offers");

	await getButton(page, "More options").click();
	await getButton(page, "Edit song").click();
	await expect(page.getByLabel("Title")).toBeVisible();
	await captureNarrowScreen(page, "edit-song");
});
