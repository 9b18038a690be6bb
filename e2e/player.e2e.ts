import { createSong } from "~test/factories/song";
import { createInfluencer, createOwner } from "~test/factories/user";
import { getServerUrl } from "~test/server/environment";
import { ignorePlayRejection } from "./harness/audio";
import { expect, test } from "./harness/test";

test("plays a song whose audio link has expired", async ({ openApp }) => {
	const { id } = await createSong(await createOwner(), { title: "Low Tide" });
	const user = await createInfluencer();
	const page = await openApp({ user, location: "/legal/terms" });
	let hasRequestedExpiredAudio = false;
	page.on("request", (request) => {
		hasRequestedExpiredAudio ||= request.url().includes("?expires=1&");
	});
	// Every response holds an expired link until the player has tried one.
	await page.route(`${getServerUrl()}/songs/${id}`, async (route) => {
		if (hasRequestedExpiredAudio) return route.continue();
		const response = await route.fetch();
		const body = (await response.text()).replace(/expires=\d+/, "expires=1");
		await route.fulfill({ response, body });
	});
	await page.goto(`/songs/${id}`);
	await ignorePlayRejection(page);

	await page.getByRole("button", { name: "Play Low Tide" }).click();

	await expect(page.getByRole("slider")).not.toContainText("0:00");
	expect(hasRequestedExpiredAudio).toBe(true);
});
