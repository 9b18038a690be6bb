import { readFileSync } from "node:fs";
import type { Page } from "@playwright/test";
import { createAudioFile, getCoverFile } from "~test/factories/file";
import { createSong } from "~test/factories/song";
import { createOwner } from "~test/factories/user";
import { getButton } from "../harness/locators";
import { failRoute, hangRoute } from "../harness/routes";
import {
	captureNarrowScreen,
	captureScreen,
	LONG_TITLE,
} from "../harness/screenshots";
import { expect, test } from "../harness/test";
import { scrollDown } from "./song-catalog";

const MEGABYTE = 1024 * 1024;

async function chooseFile(
	page: Page,
	buttonName: RegExp,
	{ uri, name, mimeType }: { uri: string; name: string; mimeType: string },
) {
	const chooser = page.waitForEvent("filechooser");
	await getButton(page, buttonName).click();
	await (await chooser).setFiles({ name, mimeType, buffer: readFileSync(uri) });
}

function chooseAudio(page: Page, name: string, sizeBytes: number) {
	const file = { ...createAudioFile(sizeBytes), name };
	return chooseFile(page, /(Choose|Replace) audio file/, file);
}

test("Upload New Song", async ({ openApp }) => {
	const page = await openApp({ user: await createOwner() });
	await getButton(page, "Upload New Song").click();
	await expect(page.getByLabel("Title")).toBeVisible();
	await captureScreen(page, "upload-song--empty");

	await getButton(page, "Upload song").click();
	await captureScreen(page, "upload-song--invalid");

	await chooseAudio(page, `${LONG_TITLE}.mp3`, 25 * MEGABYTE);
	await expect(page.getByText("The limit is 20 MB")).toBeVisible();
	await captureNarrowScreen(page, "upload-song");

	await chooseAudio(page, "Long Way Home.mp3", 5 * MEGABYTE);
	await chooseFile(page, /Choose cover/, getCoverFile("long-way-home"));
	await page.getByLabel("Title").fill("Long Way Home");
	await page.getByLabel("Artist name").fill("Mara Voss");
	await getButton(page, "Genre").click();
	await captureScreen(page, "upload-song--genre");
	await page.getByRole("radio", { name: "Pop" }).click();
	await page.getByLabel("Total budget").fill("500.00");
	await expect(page.getByText("$550.00")).toBeAttached();
	await captureScreen(page, "upload-song");

	await scrollDown(page, 460);
	await captureScreen(page, "upload-song--budget");
	await page.getByRole("checkbox", { name: "TikTok" }).click();
	await scrollDown(page, 2000);
	await captureScreen(page, "upload-song--requirements");

	await scrollDown(page, -2000);
	await failRoute(page, "/songs/media");
	await getButton(page, "Upload song").click();
	await expect(getButton(page, "Retry")).toBeVisible();
	await captureScreen(page, "upload-song--failed");

	await page.unrouteAll();
	const session = await page.context().newCDPSession(page);
	await session.send("Network.emulateNetworkConditions", {
		offline: false,
		latency: 0,
		downloadThroughput: -1,
		uploadThroughput: MEGABYTE / 2,
	});
	await getButton(page, "Retry").click();
	await expect(getButton(page, /Uploading [1-9]\d%/)).toBeVisible();
	await captureScreen(page, "upload-song--uploading");

	await expect(page.getByText("Song uploaded")).toBeVisible();
	await expect(page.getByText("$500.00 remaining")).toBeVisible();
	await captureScreen(page, "upload-song--done");
});

test("Edit Song", async ({ openApp }) => {
	const user = await createOwner();
	const { id } = await createSong(user, {
		title: "Deep End",
		coverName: "deep-end",
	});
	const page = await openApp({ user, location: "/legal/terms" });
	await hangRoute(page, "/songs/mine");
	await hangRoute(page, `/songs/${id}`);
	await page.goto(`/songs/${id}/edit`);
	await expect(page.getByRole("heading", { name: "Edit Song" })).toBeVisible();
	await captureScreen(page, "edit-song--loading");

	await page.unrouteAll();
	await page.reload();
	await expect(page.getByText("$550.00")).toBeAttached();
	await captureScreen(page, "edit-song");
});
