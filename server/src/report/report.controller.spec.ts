import { createChat } from "../../test/factories/chat.factory";
import { createRequest } from "../../test/factories/request.factory";
import { createUser, type TestUser } from "../../test/factories/user.factory";
import { setupApp, type TestApp } from "../../test/setup-app";

let app: TestApp;
beforeAll(async () => {
	app = await setupApp();
});
afterAll(() => app.close());

function createReport(user: TestUser, overrides: object = {}) {
	return app
		.request(user)
		.post("/reports")
		.send({
			category: "payment",
			description: "My payout has not arrived yet.",
			...overrides,
		});
}

async function createRecords() {
	const { id, song, owner, influencer } = await createRequest(app);
	const { conversationId } = await createChat(app, { owner, influencer });
	const ids = {
		song: song.id,
		user: owner.id,
		request: id,
		conversation: conversationId,
	};
	return { ids, influencer };
}

it("saves a report as open", async () => {
	const user = await createUser(app);

	await createReport(user, { status: "closed" }).expect(201);

	expect(
		await app.query(
			"select category, status from issue_reports where user_id = $1",
			[user.id],
		),
	).toEqual([{ category: "payment", status: "open" }]);
});

it.each([
	[19, { description: "too_short" }],
	[20, undefined],
	[1000, undefined],
	[1001, { description: "too_long" }],
])(
	"answers a description of %i characters with %j",
	async (length, expected) => {
		const response = await createReport(await createUser(app), {
			description: "a".repeat(length),
		});

		expect(response.body.fieldErrors).toEqual(expected);
	},
);

it.each(["song", "user", "request", "conversation"] as const)(
	"relates a report to a %s",
	async (type) => {
		const { ids, influencer } = await createRecords();

		const response = await createReport(influencer, { relatedId: ids[type] });

		expect(response.body.relatedId).toBe(ids[type]);
	},
);

it.each(["request", "conversation"] as const)(
	"refuses someone else's %s",
	async (type) => {
		const { ids } = await createRecords();

		const response = await createReport(await createUser(app), {
			relatedId: ids[type],
		});

		expect(response.body.fieldErrors).toEqual({ relatedId: "invalid" });
	},
);
