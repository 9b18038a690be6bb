import { randomUUID } from "node:crypto";
import { addMilliseconds, DAY_MS } from "../../src/clock/durations";
import type {
	RequestParty,
	RequestStatus,
} from "../../src/request/request.constants";
import { advanceTime } from "../advance-time";
import { createChat, createMessages } from "../factories/chat.factory";
import { createMedia } from "../factories/media.factory";
import {
	createPostUrl,
	createRequest,
	postAction,
} from "../factories/request.factory";
import { createSong } from "../factories/song.factory";
import {
	createInfluencer,
	createOwner,
	TEST_PASSWORD,
} from "../factories/user.factory";
import type { Mailbox } from "../mailbox";
import { createImage, MP3_CLIP } from "../media-files";
import type { TestApp } from "../setup-app";
import type { Operation } from "./openapi-document";
import { createValidValue } from "./schema-values";
import type { Call } from "./send-call";

/** The user, and the values that a schema cannot give: IDs and credentials. */
type Fixture = (app: TestApp, mailbox: Mailbox) => Promise<Call>;

const createPng = () => createImage(8, 8).png().toBuffer();

const forOwner =
	(getInput: (user: Call["user"]) => Omit<Call, "user">): Fixture =>
	async (app) => {
		const user = await createOwner(app);
		return { user, ...getInput(user) };
	};

const forRequest =
	(party: RequestParty, status: RequestStatus, json?: () => object): Fixture =>
	async (app) => {
		const request = await createRequest(app, { status });
		const parameters = { id: request.id };
		return { user: request[party], parameters, json: json?.() };
	};

const forOtherUser: Fixture = async (app) => {
	const { owner, influencer } = await createRequest(app);
	return { user: owner, parameters: { id: influencer.id } };
};

const forSong: Fixture = async (app) => {
	const { id, owner } = await createSong(app);
	const audioId = (await createMedia(app, owner, "audio")).id;
	const coverId = (await createMedia(app, owner, "cover")).id;
	return { user: owner, parameters: { id }, json: { audioId, coverId } };
};

const forChat: Fixture = async (app) => {
	const chat = await createChat(app);
	await createMessages(app, chat, "influencer", ["Hello"]);
	return {
		user: chat.owner,
		parameters: { id: chat.conversationId },
		json: { participantId: chat.influencer.id },
	};
};

const forStoredMedia: Fixture = async (app) => {
	const user = await createOwner(app);
	const { body } = await app
		.request(user)
		.post("/songs/media")
		.attach("audio", MP3_CLIP, "audio")
		.attach("cover", await createPng(), "cover");
	const { pathname, searchParams } = new URL(body.audioUrl);
	const fileName = pathname.split("/").at(-1);
	const query = Object.fromEntries(searchParams);
	return { user, parameters: { id: body.coverId, fileName, ...query } };
};

const forOfferableSong: Fixture = async (app) => ({
	user: await createInfluencer(app),
	json: { songId: (await createSong(app)).id },
});

const forCredentials = forOwner(({ email, refreshToken }) => ({
	json: {
		email,
		refreshToken,
		password: TEST_PASSWORD,
		currentPassword: TEST_PASSWORD,
	},
}));

/** An operation without an entry is called by a new owner. */
const FIXTURES: Record<string, Fixture> = {
	"POST /auth/signup": forOwner(() => ({
		json: { email: `${randomUUID()}@example.com`, mobile: "+14155550123" },
	})),
	"POST /auth/signin": forCredentials,
	"POST /auth/refresh": forCredentials,
	"POST /auth/signout": forCredentials,
	"POST /auth/password": forCredentials,
	"POST /auth/reset": async (app, mailbox) => {
		const user = await createOwner(app);
		const { email } = user;
		await app.request().post("/auth/forgot").send({ email });
		await app.runJobs();
		const code = mailbox.getMails(email)[0].text.match(/\d{6}/)?.[0];
		return { user, json: { email, code } };
	},
	"POST /users/me/deletion": forCredentials,
	"PATCH /users/me": async (app) => {
		const user = await createInfluencer(app);
		const photo = await createMedia(app, user, "photo");
		return { user, json: { photoId: photo.id } };
	},
	"POST /users/me/photo": async (app) => ({
		user: await createOwner(app),
		files: { photo: await createPng() },
	}),
	"GET /users/{id}": forOtherUser,
	"PUT /users/{id}/block": forOtherUser,
	"DELETE /users/{id}/block": forOtherUser,
	"POST /reports": forOwner(() => ({ json: { relatedId: null } })),
	"GET /media/images/{id}": forStoredMedia,
	"GET /media/audio/{fileName}": forStoredMedia,
	"POST /songs/media": forOwner(() => ({ files: { audio: MP3_CLIP } })),
	"POST /songs": forSong,
	"GET /songs": forOfferableSong,
	"GET /songs/{id}": forSong,
	"PATCH /songs/{id}": forSong,
	"DELETE /songs/{id}": forSong,
	"POST /requests": forOfferableSong,
	"GET /requests": forRequest("owner", "offered"),
	"GET /requests/{id}": forRequest("owner", "offered"),
	"POST /requests/{id}/accept": forRequest("owner", "offered", () => ({
		amountCents: 8000,
	})),
	"POST /requests/{id}/reject": forRequest("owner", "offered"),
	"POST /requests/{id}/counter": forRequest("owner", "offered", () => ({
		seenAmountCents: 8000,
	})),
	"POST /requests/{id}/accept-counter": createCounteredRequest,
	"POST /requests/{id}/revise": async (app) => ({
		...(await createCounteredRequest(app)),
		json: { seenAmountCents: 6000 },
	}),
	"POST /requests/{id}/withdraw": forRequest("influencer", "offered"),
	"POST /requests/{id}/extend": createLateRequest,
	"POST /requests/{id}/cancel": createLateRequest,
	"POST /requests/{id}/proofs": forRequest("influencer", "accepted", () => ({
		urls: [createPostUrl()],
	})),
	"POST /requests/{id}/approve": forRequest("owner", "proof_submitted"),
	"POST /requests/{id}/decline": forRequest("owner", "proof_submitted"),
	"POST /requests/{id}/dispute": createDisputableRequest,
	"POST /requests/{id}/retry-payment": forRequest("owner", "payment_failed"),
	"POST /payment-account/onboarding": async (app) => ({
		user: await createInfluencer(app),
		json: { country: "US" },
	}),
	"GET /dashboard": forRequest("influencer", "paid"),
	"GET /conversations": forChat,
	"POST /conversations": forChat,
	"GET /conversations/{id}": forChat,
	"GET /conversations/{id}/messages": forChat,
};

async function createCounteredRequest(app: TestApp): Promise<Call> {
	const request = await createRequest(app);
	const json = { amountCents: 6000 };
	await postAction(app, request, "owner", "counter", json).expect(200);
	return { user: request.influencer, parameters: { id: request.id }, json };
}

async function createLateRequest(app: TestApp): Promise<Call> {
	const { id, owner } = await createRequest(app, { status: "accepted" });
	await advanceTime(app, 15 * DAY_MS);
	const dueAt = addMilliseconds(app.clock.now(), DAY_MS).toISOString();
	return { user: owner, parameters: { id }, json: { dueAt } };
}

async function createDisputableRequest(app: TestApp): Promise<Call> {
	const request = await createRequest(app, { status: "declined" });
	await postAction(app, request, "influencer", "proofs", {
		urls: [createPostUrl()],
	}).expect(201);
	await postAction(app, request, "owner", "decline", {
		reason: "The song is not audible",
	}).expect(200);
	return { user: request.influencer, parameters: { id: request.id } };
}

/** A call that `operation` accepts, on records of its own. */
export async function createValidCall(
	app: TestApp,
	mailbox: Mailbox,
	{ name, parameters, jsonSchema }: Operation,
): Promise<Call> {
	const fixture = await (FIXTURES[name] ?? forOwner(() => ({})))(app, mailbox);
	const requiredParameters = parameters
		.filter(({ required }) => required)
		.map(({ name, schema }) => [
			name,
			fixture.parameters?.[name] ?? createValidValue(schema),
		]);
	return {
		...fixture,
		parameters: Object.fromEntries(requiredParameters),
		json: jsonSchema && {
			...Object(createValidValue(jsonSchema)),
			...Object(fixture.json),
		},
	};
}
