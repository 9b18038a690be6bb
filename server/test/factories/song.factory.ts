import type { CreateSongDto } from "../../src/song/models/song.dto";
import { SongService } from "../../src/song/song.service";
import type { TestApp } from "../setup-app";
import { createMedia } from "./media.factory";
import { createOwner, type TestUser } from "./user.factory";

export type TestSong = { id: string; owner: TestUser };

type SongOptions = Partial<CreateSongDto> & { owner?: TestUser };

/** An active song with a budget of 500.00, and a new owner unless given one. */
export async function createSong(
	app: TestApp,
	options: SongOptions = {},
): Promise<TestSong> {
	const { owner = await createOwner(app), ...overrides } = options;
	const audio = await createMedia(app, owner, "audio");
	const id = await app.get(SongService).createSong(owner.id, {
		title: "Night Ferry",
		artist: "Mara Voss",
		genre: "pop",
		audioId: audio.id,
		budgetCents: 50_000,
		active: true,
		...overrides,
	});
	return { id, owner };
}

/** The song as its owner sees it. */
export async function getSong(app: TestApp, song: TestSong) {
	const response = await app
		.request(song.owner)
		.get(`/songs/${song.id}`)
		.expect(200);
	return response.body;
}
