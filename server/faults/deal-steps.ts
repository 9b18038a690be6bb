import { randomUUID } from "node:crypto";
import type { SongMediaResponse } from "../src/media/models/upload.response";
import { MP3_CLIP } from "../test/media-files";
import { ApiUser } from "./api-user";
import type { Deployment } from "./deployment";
import { waitUntil } from "./wait-until";

export type Deal = {
	owner: ApiUser;
	influencer: ApiUser;
	songId: string;
	amountCents: number;
};

export type DealStep = keyof typeof STEPS;

const STEPS = {
	accept: ({ owner, amountCents }: Deal) => ({
		user: owner,
		body: { amountCents },
	}),
	reject: ({ owner }: Deal) => ({ user: owner, body: {} }),
	withdraw: ({ influencer }: Deal) => ({ user: influencer, body: {} }),
	proofs: ({ influencer }: Deal) => ({
		user: influencer,
		body: { urls: [`https://www.youtube.com/shorts/${randomUUID()}`] },
	}),
	decline: ({ owner }: Deal) => ({
		user: owner,
		body: { reason: "The song is not audible" },
	}),
	approve: ({ owner }: Deal) => ({ user: owner, body: {} }),
	"retry-payment": ({ owner }: Deal) => ({ user: owner, body: {} }),
};

export function createUploadForm(files: Record<string, Buffer>): FormData {
	const form = new FormData();
	for (const [field, content] of Object.entries(files)) {
		form.set(field, new Blob([new Uint8Array(content)]), field);
	}
	return form;
}

/** Returns the song's ID. */
export async function publishSong(owner: ApiUser, cover?: Buffer) {
	const { audioId, coverId } = await owner.post<SongMediaResponse>(
		"/songs/media",
		{ body: createUploadForm({ audio: MP3_CLIP, ...(cover && { cover }) }) },
	);
	const { id } = await owner.post<{ id: string }>("/songs", {
		body: {
			title: "Night Ferry",
			artist: "Mara Voss",
			genre: "pop",
			audioId,
			coverId,
			budgetCents: 10_000_000,
			active: true,
		},
	});
	return id;
}

/** Returns the request's ID, also when the first answer was lost. */
export async function sendOffer({ influencer, songId, amountCents }: Deal) {
	await influencer.post("/requests", {
		body: { songId, amountCents },
		repeatCode: "open_request_exists",
	});
	const { items } = await influencer.get<{ items: { id: string }[] }>(
		`/requests?songId=${songId}`,
	);
	return items[0].id;
}

export async function applyStep(deal: Deal, requestId: string, step: DealStep) {
	const { user, body } = STEPS[step](deal);
	await user.post(`/requests/${requestId}/${step}`, {
		body,
		repeatCode: "invalid_status",
	});
}

/** A deal of 80.00 between two new users, whose proof awaits review. */
export async function createReviewableDeal({ url }: Deployment) {
	const owner = await ApiUser.signUp(url, "owner");
	const influencer = await ApiUser.signUp(url, "influencer");
	await owner.completeOnboarding();
	await influencer.completeOnboarding();
	const songId = await publishSong(owner);
	const deal = { owner, influencer, songId, amountCents: 8000 };
	const requestId = await sendOffer(deal);
	await applyStep(deal, requestId, "accept");
	await applyStep(deal, requestId, "proofs");
	return { ...deal, requestId };
}

export async function getStatus(deployment: Deployment, requestId: string) {
	const [{ status }] = await deployment.queryRows(
		"select status from requests where id = $1",
		[requestId],
	);
	return status;
}

export function waitUntilPaid(deployment: Deployment, requestId: string) {
	return waitUntil(
		async () => (await getStatus(deployment, requestId)) === "paid",
	);
}
