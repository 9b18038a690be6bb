import { createSong } from "~test/factories/song";
import { createOwner } from "~test/factories/user";
import { getServerUrl } from "~test/server/environment";
import { ignorePlayRejection } from "./harness/audio";
import { hangRoute } from "./harness/routes";
import { expect, test } from "./harness/test";

test("plays a song whose audio link has expired", async ({ openApp }) => {
	const user = await createOwner();
	const { id } = await createSong(user, { title: "Low Tide" });
	const page = await openApp({ user, location: "/legal/terms" });
	const audioExpiries: (string | null)[] = [];
	page.on("request", (request) => {
		const { pathname, searchParams } = new URL(request.url());
		if (pathname.startsWith("/media/audio/")) {
			audioExpiries.push(searchParams.get("expires"));
		}
	});
	await page.route(`${getServerUrl()}/songs/${id}`, async (route) => {
		const response = await route.fetch();
		const body = await response.text();
		await route.fulfill({
			response,
			body: body.replace(/expires=\d+/, "expires=1"),
		});
	});
	await hangRoute(page, "/songs/mine");
	await page.goto(`/songs/${id}`);
	await expect(page.getByRole("slider")).toBeVisible();
	await page.unrouteAll();
	await ignorePlayRejection(page);

	await page.getByRole("button", { name: "Play Low Tide" }).click();

	await expect(page.getByRole("slider")).not.toContainText("0:00");
	expect(audioExpiries[0]).toBe("1");
});
