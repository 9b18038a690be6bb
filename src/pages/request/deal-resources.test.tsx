import { screen } from "@testing-library/react-native";
import { getStringAsync } from "expo-clipboard";
import { openBrowserAsync } from "expo-web-browser";
import { Share } from "react-native";
import { createDeal } from "~test/factories/request";
import { pressButtons } from "~test/flows/controls";
import { renderRequest } from "~test/flows/request";

let deal: Awaited<ReturnType<typeof createDeal>>;

beforeAll(async () => {
	deal = await createDeal({ status: "accepted" });
});

it("downloads the audio under the song's name", async () => {
	const { device } = await renderRequest(deal.influencer, deal.request);

	await pressButtons("Download the audio");

	expect(device.saveFile).toHaveBeenCalledWith(
		expect.stringContaining(".mp3?"),
		"Mara Voss - Low Tide",
	);
});

it("reports a failed download", async () => {
	const { device } = await renderRequest(deal.influencer, deal.request);
	device.saveFile.mockRejectedValue(new Error("UnableToDownload"));

	await pressButtons("Download the audio");

	expect(await screen.findByText(/couldn't be downloaded/)).toBeOnTheScreen();
});

it("copies a caption that starts with #ad and credits the song", async () => {
	await renderRequest(deal.influencer, deal.request);

	await pressButtons("Copy the caption");

	expect(await getStringAsync()).toBe("#ad Song: “Low Tide” by Mara Voss");
});

it("opens the license for the owner", async () => {
	await renderRequest(deal.owner, deal.request);

	await pressButtons("Open the license");

	expect(openBrowserAsync).toHaveBeenCalledWith(deal.request.licenseUrl);
});

it("shares the license's address", async () => {
	const share = jest
		.spyOn(Share, "share")
		.mockResolvedValue({ action: "sharedAction" });
	await renderRequest(deal.influencer, deal.request);

	await pressButtons("Share the license");

	expect(share).toHaveBeenCalledWith({ message: deal.request.licenseUrl });
});

it("offers neither audio nor license before acceptance", async () => {
	const { influencer, request } = await createDeal();

	await renderRequest(influencer, request);

	await screen.findByText("You offered $80.00");
	expect(screen.queryByRole("button", { name: /audio|license/ })).toBeNull();
});
