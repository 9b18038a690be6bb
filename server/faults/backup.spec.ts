import { mkdtemp, readFile, rm } from "node:fs/promises";
import { tmpdir } from "node:os";
import path from "node:path";
import type { SongResponse } from "../src/song/models/song.response";
import { createImage, MP3_CLIP } from "../test/media-files";
import {
	applyStep,
	createReviewableDeal,
	type Deal,
	publishSong,
	waitUntilPaid,
} from "./deal-steps";
import { createDeployment, type Deployment } from "./deployment";
import { runShellScript } from "./shell";

let original: Deployment;
let restored: Deployment;
let backupDirectory: string;
let deal: Deal;
let expected: Awaited<ReturnType<typeof readServedData>>;

beforeAll(async () => {
	backupDirectory = await mkdtemp(path.join(tmpdir(), "cuebird-backup-"));
	original = await createDeployment();
	restored = await createDeployment();
	await original.instances[0].start();
	const { requestId, ...users } = await createReviewableDeal(original);
	deal = users;
	await publishSong(deal.owner, await createImage(64, 64).png().toBuffer());
	await applyStep(deal, requestId, "approve");
	await waitUntilPaid(original, requestId);
	expected = await readServedData();

	const [backupScript, restoreScript] = await readDocumentedScripts();
	await runScriptOn(original, backupScript);
	await original.instances[0].stop("SIGTERM");
	await runScriptOn(restored, restoreScript);
	await restored.instances[0].start();
	deal.owner.serverUrl = restored.url;
	deal.influencer.serverUrl = restored.url;
});
afterAll(async () => {
	await original.close();
	await restored.close();
	await rm(backupDirectory, { recursive: true });
});

async function readDocumentedScripts(): Promise<string[]> {
	const page = await readFile("../docs/deployment.md", "utf8");
	const [section] = page.split("## Backup and restore")[1].split("\n## ");
	return [...section.matchAll(/```sh\n(.*?)```/gs)].map(([, script]) => script);
}

function runScriptOn(deployment: Deployment, script: string): Promise<void> {
	return runShellScript(script, {
		directory: backupDirectory,
		environment: {
			DATABASE_URL: deployment.databaseUrl,
			MEDIA_DIRECTORY: deployment.mediaDirectory,
		},
	});
}

async function downloadFile(url: string): Promise<string> {
	return Buffer.from(await (await fetch(url)).arrayBuffer()).toString("base64");
}

/** With the files in place of their URLs, which name the deployment. */
async function readServedData() {
	const { items } = await deal.owner.get<{ items: SongResponse[] }>(
		"/songs/mine",
	);
	const songs = items.map(async ({ audioUrl, coverUrl, ...song }) => ({
		...song,
		audio: await downloadFile(audioUrl),
		cover: coverUrl && (await downloadFile(coverUrl)),
	}));
	return {
		songs: await Promise.all(songs),
		dashboard: await deal.influencer.get<object>("/dashboard"),
	};
}

it("serves the same songs, covers and audio after a restore", async () => {
	const { songs } = await readServedData();

	expect(songs).toEqual(expected.songs);
	expect(songs[0].audio).toBe(MP3_CLIP.toString("base64"));
});

it("serves the same totals after a restore", async () => {
	const { dashboard } = await readServedData();

	expect(dashboard).toEqual(expected.dashboard);
	expect(dashboard).toMatchObject({ earningsCents: 8000 });
});

it("searches the restored songs", async () => {
	const page = await deal.influencer.get<{ items: SongResponse[] }>(
		"/songs?search=ferry",
	);

	expect(page.items).toHaveLength(2);
});
