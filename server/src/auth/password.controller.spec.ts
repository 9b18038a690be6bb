import {
	createSession,
	createUser,
	TEST_PASSWORD,
	type TestUser,
} from "../../test/factories/user.factory";
import { type Mailbox, startMailbox } from "../../test/mailbox";
import { setupApp, type TestApp } from "../../test/setup-app";
import { TestSocket } from "../../test/test-socket";
import { MINUTE_MS } from "../clock/durations";
import { MailService } from "../mail/mail.service";

const NEW_PASSWORD = "new-password-2";

let app: TestApp;
let mailbox: Mailbox;
beforeAll(async () => {
	mailbox = await startMailbox();
	app = await setupApp({ SMTP_URL: mailbox.url, LOG_LEVEL: "silent" });
	app.onClose(mailbox.close);
});
afterAll(() => app.close());

async function getSignInStatus({ email }: TestUser, password: string) {
	const response = await app
		.request()
		.post("/auth/signin")
		.send({ email, password });
	return response.status;
}

function changePassword(user: TestUser, currentPassword = TEST_PASSWORD) {
	return app
		.request(user)
		.post("/auth/password")
		.send({ currentPassword, newPassword: NEW_PASSWORD });
}

function requestCode(email: string) {
	return app.request().post("/auth/forgot").send({ email });
}

async function receiveCode({ email }: TestUser): Promise<string> {
	await requestCode(email);
	await app.runJobs();
	return mailbox.getMails(email).at(-1)?.text.match(/\d{6}/)?.[0] ?? "";
}

function resetPassword(
	email: string,
	code: string,
	newPassword = NEW_PASSWORD,
) {
	return app.request().post("/auth/reset").send({ email, code, newPassword });
}

describe("POST /auth/password", () => {
	it("replaces the password", async () => {
		const user = await createUser(app);

		await changePassword(user).expect(204);

		expect(await getSignInStatus(user, NEW_PASSWORD)).toBe(200);
		expect(await getSignInStatus(user, TEST_PASSWORD)).toBe(401);
	});

	it("answers a wrong current password with 422, not 401", async () => {
		const response = await changePassword(await createUser(app), "wrong");

		expect(response.body).toMatchObject({
			statusCode: 422,
			fieldErrors: { currentPassword: "wrong_password" },
		});
	});

	it("ends the other sessions only", async () => {
		const phone = await createUser(app);
		const tablet = await createSession(app, phone);

		await changePassword(phone);

		expect((await app.request(phone).get("/users/me")).status).toBe(200);
		expect((await app.request(tablet).get("/users/me")).status).toBe(401);
	});

	it("closes the other sessions' sockets", async () => {
		const phone = await createUser(app);
		const socket = await TestSocket.connect(
			app,
			await createSession(app, phone),
		);

		await changePassword(phone);

		expect(await socket.closed).toBe(4401);
	});

	it("voids a reset code", async () => {
		const user = await createUser(app);
		const code = await receiveCode(user);

		await changePassword(user);

		expect((await resetPassword(user.email, code)).status).toBe(422);
	});
});

describe("POST /auth/forgot", () => {
	it("answers the same for an unknown email, and sends nothing", async () => {
		await requestCode("nobody@example.com").expect(204);
		await app.runJobs();

		expect(mailbox.getMails("nobody@example.com")).toEqual([]);
	});

	it("stores the code hashed", async () => {
		const code = await receiveCode(await createUser(app));

		const rows = await app.query("select code_hash from reset_codes");

		expect(JSON.stringify(rows)).not.toContain(code);
	});

	it("sends the mail after an outage", async () => {
		const user = await createUser(app);
		vi.spyOn(app.get(MailService), "sendMail").mockRejectedValueOnce(
			new Error("SMTP is down"),
		);
		await requestCode(user.email);
		await app.runJobs();
		expect(mailbox.getMails(user.email)).toHaveLength(0);

		await app.query(
			"select graphile_worker.reschedule_jobs(array_agg(id), run_at => now()) from graphile_worker.jobs",
		);
		await app.runJobs();

		expect(mailbox.getMails(user.email)).toHaveLength(1);
	});
});

describe("POST /auth/reset", () => {
	it("sets the password with the code received by SMTP", async () => {
		const user = await createUser(app);

		await resetPassword(user.email, await receiveCode(user)).expect(204);

		expect(await getSignInStatus(user, NEW_PASSWORD)).toBe(200);
	});

	it("ends every session", async () => {
		const user = await createUser(app);

		await resetPassword(user.email, await receiveCode(user));

		expect((await app.request(user).get("/users/me")).status).toBe(401);
	});

	it("accepts a code once, also concurrently", async () => {
		const user = await createUser(app);
		const code = await receiveCode(user);

		const responses = await Promise.all(
			[1, 2, 3].map(() => resetPassword(user.email, code)),
		);

		expect(responses.map(({ status }) => status).sort()).toEqual([
			204, 422, 422,
		]);
	});

	it.each([
		[14, 204],
		[15, 422],
	])("after %i minutes gives %i", async (minutes, status) => {
		const user = await createUser(app);
		const code = await receiveCode(user);
		app.clock.advance(minutes * MINUTE_MS);

		expect((await resetPassword(user.email, code)).status).toBe(status);
	});

	it.each([
		[4, 204],
		[5, 422],
	])("after %i wrong attempts gives %i", async (length, status) => {
		const user = await createUser(app);
		const code = await receiveCode(user);
		await Promise.all(
			Array.from({ length }, () => resetPassword(user.email, "xxxxxx")),
		);

		expect((await resetPassword(user.email, code)).status).toBe(status);
	});

	it("keeps the code when the new password is refused", async () => {
		const user = await createUser(app);
		const code = await receiveCode(user);
		await resetPassword(user.email, code, "weak").expect(422);

		expect((await resetPassword(user.email, code)).status).toBe(204);
	});

	it("answers an unknown email like a wrong code", async () => {
		const response = await resetPassword("nobody@example.com", "123456");

		expect(response.body.fieldErrors).toEqual({ code: "code_invalid" });
	});
});
