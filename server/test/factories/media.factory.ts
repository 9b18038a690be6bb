import { type Media, type MediaKind, media } from "../../src/media/media.table";
import type { TestApp } from "../setup-app";

const AUDIO = { extension: "mp3", durationSec: 180 } as const;
const IMAGE = {
	extension: "webp" as const,
	blurhash: "LEHV6nWB2yk8pyo0adR*.7kCMdnj",
	colors: ["#102030", "#405060", "#708090"],
};

/** The row of an upload, without its files. */
export async function createMedia(
	app: TestApp,
	user: { id: string },
	kind: MediaKind,
): Promise<Media> {
	const [row] = await app.database
		.insert(media)
		.values({
			userId: user.id,
			kind,
			createdAt: app.clock.now(),
			...(kind === "audio" ? AUDIO : IMAGE),
		})
		.returning();
	return row;
}
