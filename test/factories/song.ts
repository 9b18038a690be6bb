import type { Schemas } from "~/api/client";
import { appendFile, createAudioFile, getCoverFile } from "./file";
import type { TestUser } from "./user";

type SongOptions = Partial<
	Omit<Schemas["CreateSongDto"], "audioId" | "coverId">
> & {
	/** The name of a demo cover. Without it the song has none, which uploads faster. */
	coverName?: string;
};

export async function createSong(
	owner: TestUser,
	{ coverName, ...fields }: SongOptions = {},
) {
	const form = new FormData();
	await appendFile(form, "audio", createAudioFile());
	if (coverName) {
		await appendFile(form, "cover", getCoverFile(coverName));
	}
	const { audioId, coverId } = await owner.api.upload("/songs/media", form);
	if (!audioId) {
		throw new Error("The upload returned audioId=null");
	}
	return owner.api.post("/songs", {
		body: {
			title: "Low Tide",
			artist: owner.fullName,
			genre: "indie",
			budgetCents: 50_000,
			active: true,
			audioId,
			coverId,
			...fields,
		},
	});
}
