import { randomUUID } from "node:crypto";
import { ProofService } from "../../src/proof/proof.service";
import type { PromotionRequestDetailResponse } from "../../src/request/models/request-detail.response";
import type {
	PaymentFailureReason,
	RequestParty,
	RequestStatus,
} from "../../src/request/request.constants";
import { RequestService } from "../../src/request/request.service";
import { RequestQueryService } from "../../src/request/request-query.service";
import type { TransitionCommand } from "../../src/request/transition/transition";
import type { TestApp } from "../setup-app";
import { createSong, type TestSong } from "./song.factory";
import { createInfluencer, type TestUser } from "./user.factory";

export type TestRequest = {
	id: string;
	song: TestSong;
	owner: TestUser;
	influencer: TestUser;
	amountCents: number;
};

export type RequestOptions = {
	status?: RequestStatus;
	song?: TestSong;
	influencer?: TestUser;
	amountCents?: number;
	urls?: string[];
	failureReason?: PaymentFailureReason;
};

const PREVIOUS_STATUSES = {
	accepted: "offered",
	rejected: "offered",
	withdrawn: "offered",
	proof_submitted: "accepted",
	approved: "proof_submitted",
	declined: "proof_submitted",
	paid: "approved",
	payment_failed: "approved",
} as const;

/** A link to a new post that gives no warning. */
export function createPostUrl(): string {
	return `https://www.youtube.com/shorts/${randomUUID()}`;
}

export function applyCommand(app: TestApp, command: TransitionCommand) {
	return app.get(RequestService).applyCommand(command);
}

/**
 * A request of 80.00, taken to `status` through the real transitions. `paid`
 * and `payment_failed` are recorded directly, without the payment provider.
 */
export async function createRequest(
	app: TestApp,
	options: RequestOptions = {},
): Promise<TestRequest> {
	const { status = "offered" } = options;
	if (status === "offered") return createOffer(app, options);

	const request = await createRequest(app, {
		...options,
		status: PREVIOUS_STATUSES[status],
	});
	const { id: requestId, owner, influencer, amountCents } = request;
	if (status === "proof_submitted") {
		const urls = options.urls ?? [createPostUrl()];
		await app.get(ProofService).submitProof(influencer.id, requestId, { urls });
		return request;
	}
	const commands = {
		accepted: { action: "accept", userId: owner.id, amountCents },
		rejected: { action: "reject", userId: owner.id },
		withdrawn: { action: "withdraw", userId: influencer.id },
		approved: { action: "approve", userId: owner.id },
		declined: {
			action: "decline",
			userId: owner.id,
			reason: "The song is not audible",
		},
		paid: { action: "record_payment" },
		payment_failed: {
			action: "record_failure",
			reason: options.failureReason ?? "card_declined",
		},
	} as const;
	await applyCommand(app, { ...commands[status], requestId });
	return request;
}

async function createOffer(
	app: TestApp,
	options: RequestOptions,
): Promise<TestRequest> {
	const {
		song = await createSong(app),
		influencer = await createInfluencer(app),
		amountCents = 8000,
	} = options;
	const id = await app
		.get(RequestService)
		.createOffer(influencer.id, { songId: song.id, amountCents });
	return { id, song, owner: song.owner, influencer, amountCents };
}

/** `POST /requests/:id/<route>` as one of the request's two users. */
export function postAction(
	app: TestApp,
	request: TestRequest,
	party: RequestParty,
	route: string,
	body: object = {},
) {
	return app
		.request(request[party])
		.post(`/requests/${request.id}/${route}`)
		.send(body);
}

export function getRequest(
	app: TestApp,
	request: TestRequest,
	party: RequestParty = "owner",
): Promise<PromotionRequestDetailResponse> {
	return app.get(RequestQueryService).getRequest(request[party].id, request.id);
}

/** The types of a user's notifications about the request, oldest first. */
export async function getNotificationTypes(
	app: TestApp,
	request: TestRequest,
	party: RequestParty,
): Promise<string[]> {
	const rows = await app.query(
		"SELECT type FROM notifications WHERE record_id = $1 AND user_id = $2 ORDER BY created_at",
		[request.id, request[party].id],
	);
	return rows.map((row) => row.type);
}

/** graphile_worker's public `jobs` view has no payload column. */
export async function countSettlementJobs(
	app: TestApp,
	request: TestRequest,
): Promise<number> {
	const rows = await app.query(
		`SELECT FROM graphile_worker.jobs JOIN graphile_worker._private_jobs USING (id)
		WHERE task_identifier = 'settle_payment' AND payload->>'requestId' = $1`,
		[request.id],
	);
	return rows.length;
}
