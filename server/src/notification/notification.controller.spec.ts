import {
	createRequest,
	postAction,
	type TestRequest,
} from "../../test/factories/request.factory";
import { createSong } from "../../test/factories/song.factory";
import {
	createInfluencer,
	createOwner,
	type TestUser,
} from "../../test/factories/user.factory";
import { setupApp, type TestApp } from "../../test/setup-app";
import { TestSocket } from "../../test/test-socket";
import { RequestTransitionService } from "../request/transition/request-transition.service";
import type { NotificationResponse } from "./models/notification.response";

let app: TestApp;

beforeAll(async () => {
	app = await setupApp();
});
afterAll(() => app.close());

async function listNotifications(
	user: TestUser,
): Promise<NotificationResponse[]> {
	return (await app.request(user).get("/notifications").expect(200)).body.items;
}

async function getUnreadCount(user: TestUser): Promise<number> {
	return (await app.request(user).get("/badges")).body.unreadNotificationCount;
}

describe("GET /notifications", () => {
	it("names the person, the song and the amount", async () => {
		const request = await createRequest(app, {
			song: await createSong(app, { title: "Deep End" }),
			influencer: await createInfluencer(app, { fullName: "Tess Adeyemi" }),
			amountCents: 12_000,
		});

		expect(await listNotifications(request.owner)).toMatchObject([
			{
				type: "offer_created",
				recordId: request.id,
				read: false,
				amountCents: 12_000,
				person: { fullName: "Tess Adeyemi" },
				song: { title: "Deep End" },
			},
		]);
	});

	it("names the owner to the influencer", async () => {
		const request = await createRequest(app, { status: "accepted" });

		expect(await listNotifications(request.influencer)).toMatchObject([
			{ type: "offer_accepted", person: { id: request.owner.id } },
		]);
	});

	it("pages from the newest", async () => {
		const { owner } = await createRequest(app, { status: "proof_submitted" });

		const first = await app.request(owner).get("/notifications?limit=1");
		const second = await app
			.request(owner)
			.get(`/notifications?limit=1&cursor=${first.body.nextCursor}`);

		expect(first.body.items).toMatchObject([{ type: "proof_submitted" }]);
		expect(second.body).toMatchObject({
			items: [{ type: "offer_created" }],
			nextCursor: null,
		});
	});
});

describe("POST /notifications/read", () => {
	let owner: TestUser;
	let newestId: string;

	beforeEach(async () => {
		({ owner } = await createRequest(app, { status: "proof_submitted" }));
		newestId = (await listNotifications(owner))[0].id;
	});

	function markRead(user: TestUser, body?: { ids: string[] }) {
		return app.request(user).post("/notifications/read").send(body).expect(204);
	}

	it("marks the given ids", async () => {
		await markRead(owner, { ids: [newestId] });

		expect(await listNotifications(owner)).toMatchObject([
			{ read: true },
			{ read: false },
		]);
	});

	it("marks all without ids", async () => {
		await markRead(owner);

		expect(await getUnreadCount(owner)).toBe(0);
	});

	it("marks none for empty ids", async () => {
		await markRead(owner, { ids: [] });

		expect(await getUnreadCount(owner)).toBe(2);
	});

	it("leaves another user's notification unread", async () => {
		await markRead(await createOwner(app), { ids: [newestId] });

		expect(await getUnreadCount(owner)).toBe(2);
	});

	it("tells the user's other devices", async () => {
		const socket = await TestSocket.connect(app, owner);

		await markRead(owner);

		expect(await socket.waitForEvent("notification.read")).toEqual({});
	});
});

describe("a transition", () => {
	let request: TestRequest;
	let instance: TestApp;

	beforeAll(async () => {
		instance = await app.startInstance();
	});
	beforeEach(async () => {
		request = await createRequest(app);
	});

	it("pushes its notification to a socket on another instance", async () => {
		const socket = await TestSocket.connect(instance, request.influencer);

		await postAction(app, request, "owner", "reject");
		await app.runJobs();

		const { notification } = await socket.waitForEvent("notification.new");
		expect(await listNotifications(request.influencer)).toEqual([notification]);
	});

	it.each(["owner", "influencer"] as const)(
		"tells the %s that the request changed",
		async (party) => {
			const socket = await TestSocket.connect(instance, request[party]);

			await postAction(app, request, "owner", "reject");

			expect(await socket.waitForEvent("request.changed")).toEqual({
				requestId: request.id,
				songId: request.song.id,
			});
		},
	);

	it("announces nothing when its transaction rolls back", async () => {
		const socket = await TestSocket.connect(instance, request.owner);

		const rollback = app.database.transaction(async (transaction) => {
			await app.get(RequestTransitionService).applyTransition(transaction, {
				action: "reject",
				requestId: request.id,
				userId: request.owner.id,
			});
			transaction.rollback();
		});
		await expect(rollback).rejects.toThrow("Rollback");
		const laterRequest = await createRequest(app, { song: request.song });

		expect((await socket.waitForEvent("request.changed")).requestId).toBe(
			laterRequest.id,
		);
	});
});
