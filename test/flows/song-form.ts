import { screen } from "@testing-library/react-native";
import type { AudioFile } from "~/device/types";
import { createAudioFile } from "../factories/file";
import type { renderApp } from "../render-app";
import { pressButtons } from "./controls";

type App = Awaited<ReturnType<typeof renderApp>>;

export async function pickAudioFile({ device }: App, file: AudioFile) {
	device.pickAudio.mockResolvedValue({ status: "picked", file });
	await pressButtons(/(Choose|Replace) audio file/);
}

/** Fills every required field of Upload New Song. */
export async function fillSongForm(
	app: App,
	{ file = createAudioFile(), title = "Night Ferry", budget = "500.00" } = {},
) {
	const { actor } = app;
	await pickAudioFile(app, file);
	await actor.paste(screen.getByLabelText("Title"), title);
	await actor.paste(screen.getByLabelText("Artist name"), "Mara Voss");
	await actor.press(screen.getByRole("button", { name: "Genre" }));
	await actor.press(await screen.findByRole("radio", { name: "Pop" }));
	await actor.paste(screen.getByLabelText("Total budget"), budget);
}
