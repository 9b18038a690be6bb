import { createUser, TEST_PASSWORD } from "../../test/factories/user.factory";
import { setupApp, type TestApp } from "../../test/setup-app";

let app: TestApp;
beforeAll(async () => {
	app = await setupApp();
});
afterAll(() => app.close());

function signUp(overrides: object = {}) {
	return app
		.request()
		.post("/auth/signup")
		.send({
			role: "owner",
			fullName: "Lúa Marín",
			mobile: "+14155550123",
			email: `${crypto.randomUUID()}@example.com`,
			password: "melody123",
			termsAccepted: true,
			...overrides,
		});
}

function signIn(email: string, password: string) {
	return app.request().post("/auth/signin").send({ email, password });
}

describe("POST /auth/signup", () => {
	it("returns the new user without the password hash", async () => {
		const response = await signUp({ email: " Lua@Example.COM " });

		expect(response.body.user).toEqual({
			id: expect.any(String),
			role: "owner",
			fullName: "Lúa Marín",
			mobile: "+14155550123",
			email: "lua@example.com",
			bio: null,
			photoId: null,
			photoUrl: null,
			socialAccounts: [],
			mailEnabled: true,
			userStatistics: expect.objectContaining({ isNew: true }),
			paymentStatus: "none",
			status: "active",
			termsAcceptedAt: expect.any(String),
			createdAt: expect.any(String),
		});
	});

	it("returns an access token that works at once", async () => {
		const { accessToken, user } = (await signUp()).body;

		const response = await app
			.request()
			.get("/users/me")
			.auth(accessToken, { type: "bearer" });

		expect(response.body).toEqual(user);
	});

	it("stores an Argon2id hash of the password", async () => {
		const { user } = (await signUp()).body;

		const [row] = await app.query(
			"select password_hash from users where id = $1",
			[user.id],
		);

		expect(row.password_hash).toMatch(/^\$argon2id\$/);
	});

	it.each([
		["termsAccepted", false, "required"],
		["termsAccepted", "true", "required"],
		["role", "admin", "invalid"],
		["fullName", " \u200B ", "required"],
		["fullName", "a".repeat(101), "too_long"],
		["fullName", "Lua\0", "invalid"],
		["mobile", "4155550123", "invalid"],
		["mobile", "+1234567", "invalid"],
		["mobile", "+1234567890123456", "invalid"],
		["email", "lua@example", "invalid"],
		["email", "\uD800@example.com", "invalid"],
		["email", ["lua@example.com"], "invalid"],
		["password", "abc1234", "too_short"],
		["password", "abcdefgh", "password_weak"],
		["password", "12345678", "password_weak"],
		["password", undefined, "required"],
	])("refuses %s=%j as %s", async (field, value, code) => {
		const response = await signUp({ [field]: value });

		expect(response.status).toBe(422);
		expect(response.body.fieldErrors).toEqual({ [field]: code });
	});

	it("ignores fields that are not the client's to set", async () => {
		const response = await signUp({ paymentStatus: "active" });

		expect(response.body.user.paymentStatus).toBe("none");
	});

	it("refuses an email that is taken in another case", async () => {
		await signUp({ email: "taken@example.com" });

		const response = await signUp({ email: "TAKEN@example.com" });

		expect(response.body.fieldErrors).toEqual({ email: "email_taken" });
	});

	it("admits one of several concurrent sign-ups with one email", async () => {
		const email = "race@example.com";

		const responses = await Promise.all([1, 2, 3].map(() => signUp({ email })));

		expect(responses.map(({ status }) => status).sort()).toEqual([
			201, 422, 422,
		]);
	});
});

describe("POST /auth/signin", () => {
	it("ignores case and padding in the email", async () => {
		const user = await createUser(app, { email: "name@example.com" });

		const response = await signIn(" Name@Example.COM\u202C", TEST_PASSWORD);

		expect(response.body.user.id).toBe(user.id);
	});

	it("accepts a password whose accent is composed differently", async () => {
		await signUp({ email: "accent@example.com", password: "canci\u00F3n12" });

		const response = await signIn("accent@example.com", "cancio\u0301n12");

		expect(response.status).toBe(200);
	});

	it("answers a wrong password and an unknown email alike", async () => {
		const user = await createUser(app);

		const wrongPassword = await signIn(user.email, "wrong-password-1");
		const unknownEmail = await signIn("nobody@example.com", TEST_PASSWORD);

		expect(wrongPassword.body).toMatchObject({
			statusCode: 401,
			code: "invalid_credentials",
		});
		expect(unknownEmail.body).toEqual(wrongPassword.body);
	});

	it("reveals a suspension only with the right password", async () => {
		const user = await createUser(app);
		await app.query("UPDATE users SET status = 'suspended' WHERE id = $1", [
			user.id,
		]);

		const response = await signIn(user.email, "wrong-password-1");

		expect(response.body.code).toBe("invalid_credentials");
	});
});
