import {
	createSession,
	createUser,
	TEST_PASSWORD,
} from "../../test/factories/user.factory";
import { setupApp, type TestApp } from "../../test/setup-app";
import { DAY_MS, MINUTE_MS } from "../clock/durations";

let app: TestApp;
beforeAll(async () => {
	app = await setupApp();
});
afterAll(() => app.close());

function refresh(refreshToken: string) {
	return app.request().post("/auth/refresh").send({ refreshToken });
}

async function getSuccessor(refreshToken: string): Promise<string> {
	return (await refresh(refreshToken).expect(200)).body.refreshToken;
}

describe("access token", () => {
	it.each([
		[14, 200],
		[15, 401],
	])("after %i minutes gives %i", async (minutes, status) => {
		const { email } = await createUser(app);
		const { body } = await app
			.request()
			.post("/auth/signin")
			.send({ email, password: TEST_PASSWORD });
		app.clock.advance(minutes * MINUTE_MS);

		const response = await app
			.request()
			.get("/users/me")
			.auth(body.accessToken, { type: "bearer" });

		expect(response.status).toBe(status);
	});

	it("is refused without its signature", async () => {
		const token = app.getAccessToken(await createUser(app));
		const unsigned = token.slice(0, token.lastIndexOf(".") + 1);

		const response = await app
			.request()
			.get("/users/me")
			.auth(unsigned, { type: "bearer" });

		expect(response.status).toBe(401);
	});
});

describe("POST /auth/refresh", () => {
	it("rotates the refresh token", async () => {
		const user = await createUser(app);

		const successor = await getSuccessor(user.refreshToken);

		expect(successor).not.toBe(user.refreshToken);
		expect((await refresh(successor)).status).toBe(200);
	});

	it("stores no refresh token in the clear", async () => {
		const user = await createUser(app);

		const rows = await app.query("select * from refresh_tokens");

		expect(JSON.stringify(rows)).not.toContain(user.refreshToken);
	});

	it("accepts an old token while its successor is unused", async () => {
		const user = await createUser(app);
		await getSuccessor(user.refreshToken);
		app.clock.advance(30 * DAY_MS);

		const successor = await getSuccessor(user.refreshToken);

		expect((await refresh(successor)).status).toBe(200);
	});

	it.each([0, 1])(
		"accepts successor %i of two concurrent refreshes",
		async (index) => {
			const { refreshToken } = await createUser(app);
			const successors = await Promise.all([
				getSuccessor(refreshToken),
				getSuccessor(refreshToken),
			]);

			const response = await refresh(successors[index]);

			expect(response.status).toBe(200);
		},
	);

	it("revokes the session when an old token follows its successor", async () => {
		const user = await createUser(app);
		const latest = await getSuccessor(await getSuccessor(user.refreshToken));

		await refresh(user.refreshToken).expect(401);

		expect((await refresh(latest)).status).toBe(401);
		expect((await app.request(user).get("/users/me")).status).toBe(401);
	});

	it("refuses an unknown token", async () => {
		expect((await refresh("unknown")).status).toBe(401);
	});

	it.each([
		[89, 200],
		[91, 401],
	])("after %i idle days gives %i", async (days, status) => {
		const user = await createUser(app);
		app.clock.advance(days * DAY_MS);

		await app.runTask("end_idle_sessions");

		expect((await refresh(user.refreshToken)).status).toBe(status);
	});
});

describe("POST /auth/signout", () => {
	it("ends that session and no other", async () => {
		const phone = await createUser(app);
		const tablet = await createSession(app, phone);

		await app
			.request()
			.post("/auth/signout")
			.send({ refreshToken: phone.refreshToken });

		expect((await app.request(phone).get("/users/me")).status).toBe(401);
		expect((await app.request(tablet).get("/users/me")).status).toBe(200);
	});
});
