import { createChat, createMessages } from "../../test/factories/chat.factory";
import {
	createInfluencer,
	createOwner,
	type TestUser,
} from "../../test/factories/user.factory";
import { setupApp, type TestApp } from "../../test/setup-app";
import {
	SCANNED_CONVERSATION_COUNT,
	SCANNED_MESSAGE_COUNT,
} from "./conversation-search.queries";
import type { ConversationPageResponse } from "./models/conversation.response";

let app: TestApp;

beforeAll(async () => {
	app = await setupApp();
});
afterAll(() => app.close());

async function createNamedChat(
	owner: TestUser,
	fullName: string,
	texts: string[],
) {
	const influencer = await createInfluencer(app, { fullName });
	const chat = await createChat(app, { owner, influencer });
	await createMessages(app, chat, "influencer", texts);
	return chat;
}

async function searchPage(
	user: TestUser,
	query: object,
): Promise<ConversationPageResponse> {
	return (
		await app.request(user).get("/conversations").query(query).expect(200)
	).body;
}

function getNames(page: ConversationPageResponse): string[] {
	return page.items.map((item) => item.participant.fullName);
}

describe.each([
	["recent conversations", 0],
	["conversations beyond the scanned ones", SCANNED_CONVERSATION_COUNT],
])("in %s", (_name, newerChatCount) => {
	let owner: TestUser;

	beforeAll(async () => {
		owner = await createOwner(app);
		await createNamedChat(owner, "Lúa Reis", [
			"Hi, Lúa here",
			"100% yes",
			"明日の夜に投稿",
		]);
		const chat = await createNamedChat(owner, "Tess Adeyemi", [
			"The chorus is good",
		]);
		await createMessages(app, chat, "owner", [
			"Great!\nUse the second CHORUS, no?",
			"Olé, yes",
			"Bye",
		]);
		await createNamedChat(owner, "山田 花子", ["Zzz"]);
		await createNamedChat(await createOwner(app), "Kit Lam", [
			"A secret chorus",
		]);
		for (let index = 0; index < newerChatCount; index += 1) {
			await createNamedChat(owner, "Zed", ["Zzz"]);
		}
	});

	it.each([
		["adey", ["Tess Adeyemi"]],
		["lua", ["Lúa Reis"]],
		["LÚA", ["Lúa Reis"]],
		["horus", ["Tess Adeyemi"]],
		["chorus second", ["Tess Adeyemi"]],
		["ole", ["Tess Adeyemi"]],
		["us", ["Tess Adeyemi"]],
		["oo", []],
		["投稿", ["Lúa Reis"]],
		["山田", ["山田 花子"]],
		["稿投", []],
		["夜 稿", ["Lúa Reis"]],
		["?", ["Tess Adeyemi"]],
		["0%", ["Lúa Reis"]],
		["1%", []],
		["%", ["Lúa Reis"]],
		["％", ["Lúa Reis"]],
		["_", []],
		["\\", []],
		["secret", []],
	])("finds %j in %j", async (search, expectedNames) => {
		expect(getNames(await searchPage(owner, { search }))).toEqual(
			expectedNames,
		);
	});

	it("shows the matching line of the newest matching message", async () => {
		const page = await searchPage(owner, { search: "chorus" });

		expect(page.items).toMatchObject([
			{
				lastMessageText: "Bye",
				match: { sequence: 2, text: "Use the second CHORUS, no?" },
			},
		]);
	});

	it("shows no matching line when only the name matches", async () => {
		const page = await searchPage(owner, { search: "tess" });

		expect(page.items).toMatchObject([{ match: null }]);
	});

	it("pages the results", async () => {
		const first = await searchPage(owner, { search: "yes", limit: 1 });
		const second = await searchPage(owner, {
			search: "yes",
			limit: 1,
			cursor: first.nextCursor,
		});

		expect([getNames(first), getNames(second)]).toEqual([
			["Tess Adeyemi"],
			["Lúa Reis"],
		]);
	});
});

it.each([
	["older than", SCANNED_MESSAGE_COUNT],
	["the oldest of", SCANNED_MESSAGE_COUNT - 1],
])(
	"keeps the list's order when a match is %s the scanned messages",
	async (_name, newerMessageCount) => {
		const owner = await createOwner(app);
		await createNamedChat(owner, "Kit Lam", ["The chorus"]);
		const chat = await createNamedChat(owner, "Tess Adeyemi", ["The chorus"]);
		await createNamedChat(owner, "Lúa Reis", ["The chorus"]);
		await app.query(
			"update conversations set last_sequence = $1 where id = $2",
			[1 + newerMessageCount, chat.conversationId],
		);

		const page = await searchPage(owner, { search: "chorus" });

		expect(getNames(page)).toEqual(["Lúa Reis", "Tess Adeyemi", "Kit Lam"]);
	},
);
