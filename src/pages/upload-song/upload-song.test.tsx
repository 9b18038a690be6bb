import { act, screen, waitFor } from "@testing-library/react-native";
import { createAudioFile, getCoverFile } from "~test/factories/file";
import { createOwner } from "~test/factories/user";
import { pressButtons } from "~test/flows/controls";
import { fillSongForm, pickAudioFile } from "~test/flows/song-form";
import { renderApp } from "~test/render-app";

async function renderUpload() {
	const owner = await createOwner();
	const app = await renderApp({ user: owner, location: "/songs/new" });
	await screen.findByLabelText("Title");
	return {
		...app,
		getSongs: async () => (await owner.api.get("/songs/mine")).items,
	};
}

const findAlert = (name: string | RegExp) =>
	screen.findByRole("alert", { name });
const findSongDetail = () => screen.findByText("$500.00 remaining");

describe("before the upload", () => {
	it("states the rights and who can hear an active song", async () => {
		await renderUpload();

		expect(screen.getByText(/you control the rights/)).toBeOnTheScreen();
		expect(screen.getByRole("switch", { name: "Active" })).toHaveTextContent(
			/Any signed-in influencer can hear an active song in full/,
		);
	});

	it("shows the total with the service fee", async () => {
		const { actor } = await renderUpload();

		await actor.paste(screen.getByLabelText("Total budget"), "500");

		expect(await screen.findByText("$550.00")).toBeOnTheScreen();
	});

	it("names every missing field", async () => {
		await renderUpload();

		await pressButtons("Upload song");

		expect(await findAlert("Choose an audio file.")).toBeOnTheScreen();
		expect(await findAlert("Choose a genre.")).toBeOnTheScreen();
		expect(
			screen.getAllByRole("alert", { name: "Fill this in." }),
		).toHaveLength(3);
	});

	it.each([
		["Total budget", "0.99", "The minimum is $1.00."],
		["Days to post", "0", "Enter a whole number from 1 to 90."],
		[
			"Official sound link (optional)",
			"http://tiktok.com/music/1",
			"Links must start with https://",
		],
	])("refuses label=%s with text=%s", async (label, text, expected) => {
		const app = await renderUpload();
		await app.actor.paste(screen.getByLabelText(label), text);

		await pressButtons("Upload song");

		expect(await findAlert(expected)).toBeOnTheScreen();
	});

	it("refuses another file type as soon as it is picked", async () => {
		const app = await renderUpload();

		await pickAudioFile(app, { ...createAudioFile(), name: "song.ogg" });

		expect(await findAlert("Choose an MP3 or M4A file.")).toBeOnTheScreen();
	});

	it("offers Settings when file access is denied", async () => {
		const app = await renderUpload();
		app.device.pickAudio.mockResolvedValue({ status: "denied" });

		await pressButtons("Choose audio file");
		await pressButtons("Open Settings");

		await waitFor(() => expect(app.device.openSettings).toHaveBeenCalled());
	});

	it("disables the upload while offline", async () => {
		const { network } = await renderUpload();

		act(() => network.goOffline());

		expect(screen.getByRole("button", { name: "Upload song" })).toBeDisabled();
	});

	it("closes an untouched form without asking", async () => {
		await renderUpload();

		await pressButtons("Back");

		expect(
			await screen.findByRole("heading", { name: "My Songs" }),
		).toBeOnTheScreen();
	});

	it("asks before discarding a picked file", async () => {
		const app = await renderUpload();
		await pickAudioFile(app, createAudioFile());

		await pressButtons("Back");

		expect(await screen.findByText("Discard your changes?")).toBeOnTheScreen();
	});
});

describe("during the upload", () => {
	it("shows the progress and takes no second submit", async () => {
		const app = await renderUpload();
		await fillSongForm(app);
		app.network.hangRoute("POST /songs/media");

		await pressButtons("Upload song");

		expect(
			await screen.findByRole("progressbar", { name: "Upload progress" }),
		).toBeOnTheScreen();
		expect(screen.getByRole("button", { name: /Uploading/ })).toBeDisabled();
	});

	it("saves the cover and the content requirements", async () => {
		const app = await renderUpload();
		await fillSongForm(app);
		const file = getCoverFile();
		app.device.pickSquareImage.mockResolvedValue({ status: "picked", file });
		await pressButtons("Choose cover image");
		await app.actor.paste(
			screen.getByLabelText("Brief (optional)"),
			"Use the drop",
		);
		await app.actor.press(screen.getByRole("checkbox", { name: "TikTok" }));
		await app.actor.paste(screen.getByLabelText("Days to post"), "10");
		await app.actor.paste(
			screen.getByLabelText("Official sound link (optional)"),
			"tiktok.com/music/night-ferry-1",
		);

		await pressButtons("Upload song");

		await findSongDetail();
		expect(await app.getSongs()).toMatchObject([
			{
				coverUrl: expect.any(String),
				contentRequirements: {
					brief: "Use the drop",
					platforms: ["tiktok"],
					deliveryDays: 10,
					soundUrl: "https://tiktok.com/music/night-ferry-1",
				},
			},
		]);
	});

	it("shows the server's refusal of a file under its field", async () => {
		const app = await renderUpload();
		const image = { ...getCoverFile(), name: "renamed.mp3", sizeBytes: 9000 };
		await fillSongForm(app, { file: image });

		await pressButtons("Upload song");

		expect(await findAlert(/isn't a playable MP3 or M4A/)).toBeOnTheScreen();
	});
});

describe("after a failure", () => {
	it("keeps the form and uploads on Retry", async () => {
		const app = await renderUpload();
		await fillSongForm(app, { title: "Night Ferry" });
		const restoreRoute = app.network.failRoute("POST /songs/media");
		await pressButtons("Upload song");
		await findAlert(/Something went wrong/);

		restoreRoute();
		await pressButtons("Retry");

		await findSongDetail();
		expect(await app.getSongs()).toMatchObject([{ title: "Night Ferry" }]);
	});

	it("does not upload a finished file again, and saves a changed field", async () => {
		const app = await renderUpload();
		await fillSongForm(app);
		const restoreRoute = app.network.failRoute("POST /songs");
		await pressButtons("Upload song");
		await findAlert(/Something went wrong/);

		restoreRoute();
		await app.actor.paste(screen.getByLabelText("Title"), "Day Ferry");
		await pressButtons("Retry");

		await findSongDetail();
		expect(app.network.countRequests("POST /songs/media")).toBe(1);
		expect(await app.getSongs()).toMatchObject([{ title: "Day Ferry" }]);
	});

	it("uploads a file again once the server has deleted it", async () => {
		const app = await renderUpload();
		await fillSongForm(app);
		const restoreRoute = app.network.failRoute("POST /songs", {
			status: 422,
			fieldErrors: { audioId: "upload_not_found" },
		});
		await pressButtons("Upload song");
		await findAlert(/expired/);

		restoreRoute();
		await pressButtons("Upload song");

		await findSongDetail();
		expect(app.network.countRequests("POST /songs/media")).toBe(2);
	});
});
