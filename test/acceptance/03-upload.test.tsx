import { screen } from "@testing-library/react-native";
import { createAudioFile } from "~test/factories/file";
import { createOwner } from "~test/factories/user";
import { findButton, pressButtons } from "~test/flows/controls";
import { fillSongForm } from "~test/flows/song-form";
import { renderApp } from "~test/render-app";

it("shows an uploaded 5 MB mp3 with its budget of 500.00 remaining", async () => {
	const app = await renderApp({ user: await createOwner() });
	await pressButtons("Upload New Song");
	await fillSongForm(app, {
		file: createAudioFile(5 * 1024 * 1024),
		title: "Night Ferry",
		budget: "500.00",
	});

	await app.actor.press(screen.getByRole("button", { name: "Upload song" }));

	expect(await screen.findByText("$500.00 remaining")).toBeOnTheScreen();
	await app.actor.press(screen.getByRole("button", { name: "Back" }));
	expect(await findButton(/Night Ferry/)).toHaveTextContent(
		/\$500\.00 left of \$500\.00/,
	);
});
