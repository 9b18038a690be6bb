import { screen } from "@testing-library/react-native";
import { createAudioFile } from "~test/factories/file";
import { createOwner } from "~test/factories/user";
import { fillSongForm } from "~test/flows/song-form";
import { renderApp } from "~test/render-app";

it("refuses a 25 MB file without starting the upload", async () => {
	const app = await renderApp({
		user: await createOwner(),
		location: "/songs/new",
	});
	await fillSongForm(app, { file: createAudioFile(25 * 1024 * 1024) });

	await app.actor.press(screen.getByRole("button", { name: "Upload song" }));

	expect(
		await screen.findByRole("alert", {
			name: "This file is too large. The limit is 20 MB.",
		}),
	).toBeOnTheScreen();
	expect(screen.getByRole("button", { name: "Upload song" })).not.toBeBusy();
	expect(app.network.countRequests("POST /songs/media")).toBe(0);
});
