import {
	createPostUrl,
	createRequest,
	getRequest,
	postAction,
} from "../../test/factories/request.factory";
import { createSong } from "../../test/factories/song.factory";
import {
	createInfluencer,
	createUser,
	reinstateUser,
	suspendUser,
	TEST_PASSWORD,
	type TestUser,
} from "../../test/factories/user.factory";
import { setupApp, type TestApp } from "../../test/setup-app";
import { TestSocket } from "../../test/test-socket";

const SUSPENDED = { statusCode: 403, code: "suspended" };

let app: TestApp;
beforeAll(async () => {
	app = await setupApp();
});
afterAll(() => app.close());

async function getSuspendedAt(user: TestUser) {
	const [row] = await app.query(
		"select suspended_at from users where id = $1",
		[user.id],
	);
	return row.suspended_at;
}

function refresh({ refreshToken }: TestUser) {
	return app.request().post("/auth/refresh").send({ refreshToken });
}

async function getNewestBrowseItem() {
	const { body } = await app.request(await createInfluencer(app)).get("/songs");
	return body.items[0];
}

describe("UPDATE users SET status = 'suspended'", () => {
	it("records the time", async () => {
		const user = await createUser(app);

		await suspendUser(app, user);

		expect(await getSuspendedAt(user)).toBeInstanceOf(Date);
	});

	it("stops a live token", async () => {
		const user = await createUser(app);
		const client = app.request(user);
		await client.get("/users/me").expect(200);

		await suspendUser(app, user);

		expect((await client.get("/users/me")).body).toMatchObject(SUSPENDED);
	});

	it("closes a live socket on another instance", async () => {
		const { owner } = await createRequest(app, { status: "accepted" });
		const socket = await TestSocket.connect(await app.startInstance(), owner);

		await suspendUser(app, owner);

		expect(await socket.closed).toBe(4403);
	});

	it("stops sign-in", async () => {
		const user = await createUser(app);
		await suspendUser(app, user);

		const response = await app
			.request()
			.post("/auth/signin")
			.send({ email: user.email, password: TEST_PASSWORD });

		expect(response.body).toMatchObject(SUSPENDED);
	});

	it("stops refresh", async () => {
		const user = await createUser(app);

		await suspendUser(app, user);

		expect((await refresh(user)).body).toMatchObject(SUSPENDED);
	});

	it("takes the user's songs out of Browse", async () => {
		const song = await createSong(app);

		await suspendUser(app, song.owner);

		expect((await getNewestBrowseItem())?.id).not.toBe(song.id);
	});

	it("freezes an accepted request", async () => {
		const request = await createRequest(app, { status: "accepted" });

		await suspendUser(app, request.owner);

		const response = await postAction(app, request, "influencer", "proofs", {
			urls: [createPostUrl()],
		});
		expect(response.body.code).toBe("request_frozen");
		expect(await getRequest(app, request, "influencer")).toMatchObject({
			isFrozen: true,
			allowedActions: [],
		});
	});
});

describe("UPDATE users SET status = 'active'", () => {
	async function createReinstatedDeal() {
		const request = await createRequest(app, { status: "accepted" });
		await suspendUser(app, request.owner);
		await reinstateUser(app, request.owner);
		return request;
	}

	it("clears the time", async () => {
		const { owner } = await createReinstatedDeal();

		expect(await getSuspendedAt(owner)).toBeNull();
	});

	it("restores the session", async () => {
		const { owner } = await createReinstatedDeal();

		expect((await refresh(owner)).status).toBe(200);
	});

	it("restores the songs", async () => {
		const { song } = await createReinstatedDeal();

		expect((await getNewestBrowseItem()).id).toBe(song.id);
	});

	it("lets the request move", async () => {
		const request = await createReinstatedDeal();

		const response = await postAction(app, request, "influencer", "proofs", {
			urls: [createPostUrl()],
		});

		expect(response.body.status).toBe("proof_submitted");
	});
});
