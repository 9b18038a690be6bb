import { createChat, createMessages } from "../../test/factories/chat.factory";
import { createRequest } from "../../test/factories/request.factory";
import { createSong } from "../../test/factories/song.factory";
import {
	createInfluencer,
	createOwner,
	type TestUser,
} from "../../test/factories/user.factory";
import { setupApp, type TestApp } from "../../test/setup-app";

let app: TestApp;

beforeAll(async () => {
	app = await setupApp();
});
afterAll(() => app.close());

function openConversation(user: TestUser, participant: TestUser) {
	return app
		.request(user)
		.post("/conversations")
		.send({ participantId: participant.id });
}

describe("POST /conversations", () => {
	it("lets an influencer start with the owner of an active song", async () => {
		const owner = await createOwner(app, { fullName: "Mara Voss" });
		await createSong(app, { owner });

		const response = await openConversation(await createInfluencer(app), owner);

		expect(response.body).toMatchObject({
			participant: { id: owner.id, fullName: "Mara Voss", photoUrl: null },
			lastMessageText: null,
			lastSequence: 0,
			sendRefusal: null,
		});
	});

	it("refuses an influencer when the owner's songs are inactive", async () => {
		const owner = await createOwner(app);
		await createSong(app, { owner, active: false });

		const response = await openConversation(await createInfluencer(app), owner);

		expect(response.status).toBe(404);
	});

	it("lets an owner start with an influencer who made an offer", async () => {
		const owner = await createOwner(app);
		const influencer = await createInfluencer(app);
		await createRequest(app, {
			song: await createSong(app, { owner }),
			influencer,
		});

		const response = await openConversation(owner, influencer);

		expect(response.body.participant.id).toBe(influencer.id);
	});

	it("refuses an owner when the influencer made no offer", async () => {
		const owner = await createOwner(app);
		await createSong(app, { owner });

		const response = await openConversation(owner, await createInfluencer(app));

		expect(response.status).toBe(404);
	});

	it("refuses an influencer whom the owner blocked", async () => {
		const owner = await createOwner(app);
		const influencer = await createInfluencer(app);
		await createSong(app, { owner });
		await app.request(owner).put(`/users/${influencer.id}/block`);

		const response = await openConversation(influencer, owner);

		expect(response.body).toMatchObject({ statusCode: 409, code: "blocked" });
	});

	it("gives an owner the conversation that the influencer started", async () => {
		const { owner, influencer, conversationId } = await createChat(app);

		const response = await openConversation(owner, influencer);

		expect(response.body.id).toBe(conversationId);
	});

	it("creates one conversation for concurrent calls", async () => {
		const owner = await createOwner(app);
		const influencer = await createInfluencer(app);
		await createSong(app, { owner });

		const responses = await Promise.all(
			Array.from({ length: 8 }, () =>
				openConversation(influencer, owner).expect(201),
			),
		);

		expect(new Set(responses.map(({ body }) => body.id)).size).toBe(1);
	});
});

describe("GET /conversations", () => {
	it("shows the last message and the unread count", async () => {
		const chat = await createChat(app);
		await createMessages(app, chat, "owner", ["Hi"]);
		await createMessages(app, chat, "influencer", ["Hello", "Filming today"]);

		const response = await app.request(chat.owner).get("/conversations");

		expect(response.body.items).toMatchObject([
			{
				lastMessageText: "Filming today",
				lastMessageSenderId: chat.influencer.id,
				lastSequence: 3,
				unreadCount: 2,
				unread: { [chat.owner.id]: 2, [chat.influencer.id]: 1 },
			},
		]);
	});

	it("leaves out a conversation without messages", async () => {
		const { owner } = await createChat(app);

		const response = await app.request(owner).get("/conversations");

		expect(response.body).toEqual({ items: [], nextCursor: null });
	});

	it("pages by the newest message", async () => {
		const owner = await createOwner(app);
		const older = await createChat(app, { owner });
		const newer = await createChat(app, { owner });
		await createMessages(app, newer, "owner", ["first"]);
		await createMessages(app, older, "owner", ["second"]);

		const first = await app.request(owner).get("/conversations?limit=1");
		const second = await app
			.request(owner)
			.get(`/conversations?limit=1&cursor=${first.body.nextCursor}`);

		expect(first.body.items).toMatchObject([{ id: older.conversationId }]);
		expect(second.body).toMatchObject({
			items: [{ id: newer.conversationId }],
			nextCursor: null,
		});
	});
});

describe("GET /conversations/:id/messages", () => {
	it("pages from the newest message", async () => {
		const chat = await createChat(app);
		await createMessages(app, chat, "owner", ["a", "b", "c"]);
		const path = `/conversations/${chat.conversationId}/messages?limit=2`;

		const first = await app.request(chat.owner).get(path);
		const second = await app
			.request(chat.owner)
			.get(`${path}&cursor=${first.body.nextCursor}`);

		expect(first.body.items).toMatchObject([{ text: "c" }, { text: "b" }]);
		expect(second.body).toMatchObject({
			items: [{ text: "a", sequence: 1 }],
			nextCursor: null,
		});
	});

	it("returns only the messages before beforeSequence", async () => {
		const chat = await createChat(app);
		await createMessages(app, chat, "owner", ["a", "b", "c"]);

		const response = await app
			.request(chat.influencer)
			.get(`/conversations/${chat.conversationId}/messages?beforeSequence=2`);

		expect(response.body.items).toMatchObject([{ text: "a" }]);
	});

	it("returns only the messages after afterSequence", async () => {
		const chat = await createChat(app);
		await createMessages(app, chat, "owner", ["a", "b", "c"]);

		const response = await app
			.request(chat.influencer)
			.get(`/conversations/${chat.conversationId}/messages?afterSequence=2`);

		expect(response.body.items).toMatchObject([{ text: "c" }]);
	});
});

it.each(["/conversations/:id", "/conversations/:id/messages"])(
	"answers 404 to a third user on %s",
	async (route) => {
		const chat = await createChat(app);
		await createMessages(app, chat, "owner", ["Private"]);

		const response = await app
			.request(await createInfluencer(app))
			.get(route.replace(":id", chat.conversationId));

		expect(response.status).toBe(404);
	},
);
