import type { Schemas } from "~/api/client";
import { queryDatabase } from "../server/environment";
import {
	acceptOffer,
	createOffer,
	submitProof,
	waitForRequest,
} from "./request";
import { createSong } from "./song";
import { createInfluencer, createOwner, type TestUser } from "./user";

type RecordReference = { id: string };

export const BIO = "Dance and first-listen reactions. New posts every weekday.";

export async function createInfluencerWithProfile(fullName = "Tess Adeyemi") {
	const influencer = await createInfluencer({ fullName });
	await influencer.api.patch("/users/me", {
		body: {
			bio: BIO,
			socialAccounts: [
				{
					platform: "tiktok",
					handle: "tessmoves",
					followers: 184_000,
					profileUrl: "https://www.tiktok.com/@tessmoves",
				},
				{
					platform: "instagram",
					handle: "tess.moves",
					followers: 41_200,
					profileUrl: "https://www.instagram.com/tess.moves",
				},
			],
		},
	});
	return influencer;
}

export function counterOffer(
	owner: TestUser,
	{ id }: RecordReference,
	amountCents: number,
) {
	return owner.api.post("/requests/{id}/counter", {
		path: { id },
		body: { amountCents },
	});
}

export function declineProof(
	owner: TestUser,
	{ id }: RecordReference,
	reason = "The song cannot be heard in this post.",
) {
	return owner.api.post("/requests/{id}/decline", {
		path: { id },
		body: { reason },
	});
}

/** Takes a declined request through its one resubmission, which is declined too. */
export async function declineResubmission(deal: {
	owner: TestUser;
	influencer: TestUser;
	request: RecordReference;
}) {
	await submitProof(deal.influencer, deal.request);
	await declineProof(deal.owner, deal.request);
}

/** Commits `amountCents` of a song's budget to another influencer. */
export async function spendBudget(
	owner: TestUser,
	song: RecordReference,
	amountCents: number,
) {
	const influencer = await createInfluencer({ fullName: "Rafa Brandt" });
	await acceptOffer(
		owner,
		await createOffer(influencer, song, { amountCents }),
	);
}

/** A request in review whose proof holds `urls`, from the influencer @tessmoves. */
export async function createProofInReview(
	urls: string[],
	songFields: Parameters<typeof createSong>[1] = {},
) {
	const owner = await createOwner();
	const influencer = await createInfluencerWithProfile();
	const song = await createSong(owner, songFields);
	const request = await createOffer(influencer, song);
	await acceptOffer(owner, request);
	await submitProof(influencer, request, urls);
	return { owner, influencer, song, request };
}

/** Moves the deadline into the past, and has the server's sweep act on it. */
export async function passDeadline(
	user: TestUser,
	{ id }: RecordReference,
	expectedEventType: Schemas["RequestEventType"],
) {
	await queryDatabase(
		"update requests set deadline_at = now() - interval '1 day' where id = $1",
		[id],
	);
	await queryDatabase("select graphile_worker.add_job('process_deadlines')");
	await waitForRequest(user, { id }, "lastEventType", expectedEventType);
}

export async function suspendUser({ id }: RecordReference) {
	await queryDatabase("update users set status = 'suspended' where id = $1", [
		id,
	]);
}
