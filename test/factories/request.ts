import { randomInt } from "node:crypto";
import { setTimeout } from "node:timers/promises";
import type { Schemas } from "~/api/client";
import { createSong } from "./song";
import { createInfluencer, createOwner, type TestUser } from "./user";

type RequestStatus = Schemas["RequestStatus"];
type RecordReference = { id: string };

const STATUS_TIMEOUT_MS = 30_000;
const POLL_INTERVAL_MS = 50;

export function createOffer(
	influencer: TestUser,
	song: RecordReference,
	fields: Partial<Schemas["CreateRequestDto"]> = {},
) {
	return influencer.api.post("/requests", {
		body: { songId: song.id, amountCents: 8000, ...fields },
	});
}

export function acceptOffer(
	owner: TestUser,
	{ id, amountCents }: RecordReference & { amountCents: number },
) {
	return owner.api.post("/requests/{id}/accept", {
		path: { id },
		body: { amountCents },
	});
}

export function submitProof(
	influencer: TestUser,
	{ id }: RecordReference,
	urls = [`https://www.instagram.com/reel/C${randomInt(1e9, 1e10)}/`],
) {
	return influencer.api.post("/requests/{id}/proofs", {
		path: { id },
		body: { urls },
	});
}

export function getRequest(user: TestUser, { id }: RecordReference) {
	return user.api.get("/requests/{id}", { path: { id } });
}

/** Polls for a change that a job makes, such as a payment or an expiry. */
export async function waitForRequest<Field extends "status" | "lastEventType">(
	user: TestUser,
	reference: RecordReference,
	field: Field,
	expectedValue: Schemas["PromotionRequestDetailResponse"][Field],
) {
	const deadline = Date.now() + STATUS_TIMEOUT_MS;
	let request = await getRequest(user, reference);
	while (request[field] !== expectedValue) {
		if (Date.now() > deadline) {
			throw new Error(
				`${field}=${request[field]} never became expectedValue=${expectedValue}`,
			);
		}
		await setTimeout(POLL_INTERVAL_MS);
		request = await getRequest(user, reference);
	}
	return request;
}

function waitForStatus(
	user: TestUser,
	reference: RecordReference,
	expectedStatus: RequestStatus,
) {
	return waitForRequest(user, reference, "status", expectedStatus);
}

type DealStatus = Exclude<RequestStatus, "approved">;
type Parties = { owner: TestUser; influencer: TestUser };

async function advanceOffer(
	{ owner, influencer }: Parties,
	offer: RecordReference & { amountCents: number },
	status: DealStatus,
) {
	const path = { id: offer.id };
	if (status === "offered") return;
	if (status === "rejected")
		return owner.api.post("/requests/{id}/reject", { path });
	if (status === "withdrawn")
		return influencer.api.post("/requests/{id}/withdraw", { path });
	await acceptOffer(owner, offer);
	if (status === "accepted") return;
	await submitProof(influencer, offer);
	if (status === "proof_submitted") return;
	if (status === "declined") {
		const body = { reason: "The song cannot be heard in this post." };
		return owner.api.post("/requests/{id}/decline", { path, body });
	}
	return owner.api.post("/requests/{id}/approve", { path });
}

type DealOptions = Partial<Parties> & {
	status?: DealStatus;
	song?: Schemas["SongResponse"];
	amountCents?: number;
	budgetCents?: number;
};

/**
 * Takes a request to `status` through the API, creating the users and the song
 * that are not given. `request` is the influencer's view of it.
 */
export async function createDeal(options: DealOptions = {}) {
	const {
		status = "offered",
		amountCents = 8000,
		budgetCents = 50_000,
	} = options;
	const paymentOutcome =
		status === "payment_failed" ? "card_declined" : "active";
	const [owner, influencer] = await Promise.all([
		options.owner ?? createOwner({ paymentOutcome }),
		options.influencer ?? createInfluencer(),
	]);
	const song = options.song ?? (await createSong(owner, { budgetCents }));
	const offer = await createOffer(influencer, song, { amountCents });
	await advanceOffer({ owner, influencer }, offer, status);
	const request = await waitForStatus(influencer, offer, status);
	return { owner, influencer, song, request };
}
