import { createInfluencer } from "~test/factories/user";
import { getServerUrl } from "~test/server/environment";
import { ignorePlayRejection } from "../harness/audio";
import { getButton } from "../harness/locators";
import { failRoute, hangRoute } from "../harness/routes";
import { captureNarrowScreen, captureScreen } from "../harness/screenshots";
import { expect, test } from "../harness/test";
import { createCatalog, createExtremeSong, scrollDown } from "./song-catalog";

test("Browse Songs and Song Detail", async ({ openApp }) => {
	const { song, influencer } = await createCatalog();
	const user = await createInfluencer();
	const page = await openApp({ user, location: "/browse" });
	await getButton(page, "Play Deep End").first().click();
	await page.waitForFunction(
		() => (document.querySelector("video")?.currentTime ?? 0) > 4,
	);
	await captureScreen(page, "browse");

	await getButton(page, "Close player").click();
	await page.getByRole("searchbox").fill("polka");
	await expect(page.getByText("No results for “polka”")).toBeVisible();
	await captureScreen(page, "browse--no-results");

	await getButton(page, "Clear search").click();
	await getButton(page, /^Long Way Home/)
		.first()
		.click();
	await expect(getButton(page, "Make Offer")).toBeVisible();
	await captureScreen(page, "song-detail-influencer");

	await hangRoute(page, new URL(song.audioUrl).pathname);
	await getButton(page, "Play Long Way Home").click();
	await captureScreen(page, "song-detail-influencer--buffering");

	const dealPage = await openApp({
		user: influencer,
		location: `/songs/${song.id}`,
	});
	await expect(getButton(dealPage, "View your request")).toBeVisible();
	await scrollDown(dealPage, 600);
	await captureScreen(dealPage, "song-detail-influencer--open-request");
});

test("Browse Songs without songs", async ({ openApp }) => {
	const user = await createInfluencer();
	const page = await openApp({ user, location: "/legal/terms" });
	await hangRoute(page, "/songs");
	await page.goto("/browse");
	await expect(page.getByRole("searchbox")).toBeVisible();
	await captureScreen(page, "browse--loading");

	await failRoute(page, "/songs");
	await page.reload();
	await expect(getButton(page, "Retry")).toBeVisible();
	await captureScreen(page, "browse--error");

	// Other specs have put songs in the shared database.
	await page.route(`${getServerUrl()}/songs`, (route) =>
		route.fulfill({
			headers: { "Access-Control-Allow-Origin": "*" },
			json: { items: [], nextCursor: null },
		}),
	);
	await getButton(page, "Retry").click();
	await expect(page.getByText("No songs yet")).toBeVisible();
	await captureScreen(page, "browse--empty");
});

test("The influencer's screens with long names", async ({ openApp }) => {
	const { song } = await createExtremeSong();
	const user = await createInfluencer();
	const page = await openApp({ user, location: "/legal/terms" });
	await hangRoute(page, `/songs/${song.id}`);
	await page.goto(`/songs/${song.id}`);
	await expect(getButton(page, "Back")).toBeVisible();
	await captureScreen(page, "song-detail-influencer--loading");

	await page.unrouteAll();
	await page.goto("/browse");
	await getButton(page, /^Play A Super/)
		.first()
		.click();
	await captureNarrowScreen(page, "browse");

	await getButton(page, /^A Super/)
		.first()
		.click();
	await captureNarrowScreen(page, "song-detail-influencer");
	await page.setViewportSize({ width: 320, height: 640 });
	await scrollDown(page, 480);
	await captureNarrowScreen(page, "song-detail-influencer--payment-not-set-up");
});

test("A song that cannot be played", async ({ openApp }) => {
	const { song } = await createCatalog();
	const user = await createInfluencer();
	const page = await openApp({ user, location: "/browse" });
	await ignorePlayRejection(page);
	await failRoute(page, new URL(song.audioUrl).pathname);
	await getButton(page, "Play Long Way Home").first().click();
	await expect(page.getByText("Couldn't play", { exact: true })).toBeVisible();
	await captureScreen(page, "browse--playback-failed");

	await getButton(page, "Open Long Way Home").click();
	await captureScreen(page, "song-detail-influencer--playback-failed");
});
