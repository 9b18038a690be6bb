import { act, fireEvent, screen, waitFor } from "@testing-library/react-native";
import { signOut } from "~/api/auth";
import { appendFile, createAudioFile } from "~test/factories/file";
import { createSong } from "~test/factories/song";
import { createOwner } from "~test/factories/user";
import { findButton, pressButtons } from "~test/flows/controls";
import { renderApp } from "~test/render-app";

const findNativePlayers = () =>
	screen.root.findAll((node) => String(node.type) === "Video");
const getSlider = () =>
	screen.getByRole("adjustable", { name: "Position in the song" });

function getNativePlayer() {
	const [player, ...others] = findNativePlayers();
	if (!player || others.length > 0) {
		throw new Error(
			`Expected one player, playerCount=${findNativePlayers().length}`,
		);
	}
	return player;
}

function emitPlayerEvent(name: `on${string}`, event?: object) {
	act(() => getNativePlayer().props[name](event));
}

async function startSong() {
	const owner = await createOwner();
	await createSong(owner, { title: "Night Ferry" });
	const song = await createSong(owner, { title: "Low Tide" });
	const app = await renderApp({ user: owner });
	await pressButtons(/^Low Tide/);
	await pressButtons("Play Low Tide");
	return { ...app, owner, song };
}

it("buffers until the audio has loaded", async () => {
	await startSong();
	expect(await findButton("Pause Low Tide")).toBeBusy();

	emitPlayerEvent("onLoad");

	expect(await findButton("Pause Low Tide")).not.toBeBusy();
});

it("pauses", async () => {
	await startSong();

	await pressButtons("Pause Low Tide");

	expect(getNativePlayer().props.paused).toBe(true);
});

it("pauses when the headphones are unplugged", async () => {
	await startSong();

	emitPlayerEvent("onAudioBecomingNoisy");

	expect(await findButton("Play Low Tide")).toBeOnTheScreen();
});

it("shows the position", async () => {
	await startSong();

	emitPlayerEvent("onProgress", { currentTime: 12.4 });

	expect(getSlider()).toHaveAccessibilityValue({ now: 12, text: /^0:12 of/ });
});

it("does not re-render the native player on progress", async () => {
	await startSong();
	const { props } = getNativePlayer();

	emitPlayerEvent("onProgress", { currentTime: 1 });

	expect(getNativePlayer().props).toBe(props);
});

it("seeks 10 seconds for a screen reader's increment", async () => {
	await startSong();
	emitPlayerEvent("onProgress", { currentTime: 2 });

	fireEvent(getSlider(), "accessibilityAction", {
		nativeEvent: { actionName: "increment" },
	});

	expect(getSlider()).toHaveAccessibilityValue({ now: 12 });
});

it("rewinds and pauses at the end", async () => {
	await startSong();
	emitPlayerEvent("onProgress", { currentTime: 12 });

	emitPlayerEvent("onEnd");

	expect(await findButton("Play Low Tide")).toBeOnTheScreen();
	expect(getSlider()).toHaveAccessibilityValue({ now: 0 });
});

it("replaces the playing song with the next one", async () => {
	const app = await startSong();
	await pressButtons("Back");
	await pressButtons(/^Night Ferry/);

	await pressButtons("Play Night Ferry");

	expect(getNativePlayer().props.source.uri).not.toBe(app.song.audioUrl);
});

it("stays in the mini player on another tab until it is closed", async () => {
	const app = await startSong();
	await app.actor.press(screen.getByRole("tab", { name: "Profile" }));
	expect(await findButton("Pause Low Tide")).toBeOnTheScreen();

	await pressButtons("Close player");

	expect(findNativePlayers()).toHaveLength(0);
});

it("resumes from the server's newer URL after an error", async () => {
	const { owner, song } = await startSong();
	emitPlayerEvent("onProgress", { currentTime: 7 });
	// Replacing the audio changes the URL, as its expiry does.
	const form = new FormData();
	await appendFile(form, "audio", createAudioFile());
	const { audioId } = await owner.api.upload("/songs/media", form);
	const { audioUrl } = await owner.api.patch("/songs/{id}", {
		path: { id: song.id },
		body: { audioId: audioId ?? undefined },
	});

	emitPlayerEvent("onError");

	await waitFor(() =>
		expect(getNativePlayer().props.source).toEqual({
			uri: audioUrl,
			startPosition: 7000,
		}),
	);
});

it("reports a failure, and retries from the same position", async () => {
	const app = await startSong();
	emitPlayerEvent("onProgress", { currentTime: 7 });
	app.network.stopReachingServer();

	emitPlayerEvent("onError");
	await screen.findByText(/This song couldn't be played/);
	await pressButtons("Retry playing Low Tide");

	expect(getNativePlayer().props.source.startPosition).toBe(7000);
});

it("stops at sign-out", async () => {
	await startSong();

	act(() => signOut());

	expect(findNativePlayers()).toHaveLength(0);
});
