import { createUser, TEST_PASSWORD } from "../../test/factories/user.factory";
import { setupApp, type TestApp } from "../../test/setup-app";
import { getClientNetwork } from "./client-network";

const SIGN_IN_LIMIT = 15;
const STRANGER_ADDRESS = "203.0.113.7";
const USER_ADDRESS = "198.51.100.9";

let app: TestApp;
beforeAll(async () => {
	app = await setupApp({
		RATE_LIMIT_MULTIPLIER: "1",
		TRUSTED_PROXY_COUNT: "1",
	});
});
afterAll(() => app.close());

function signIn(
	email: string,
	forwardedFor: string,
	{ instance = app, password = TEST_PASSWORD } = {},
) {
	return instance
		.request()
		.post("/auth/signin")
		.set("X-Forwarded-For", forwardedFor)
		.send({ email, password });
}

function repeatCall<Result>(length: number, call: () => PromiseLike<Result>) {
	return Promise.all(Array.from({ length }, call));
}

async function createLimitedEmail(): Promise<string> {
	const { email } = await createUser(app);
	await repeatCall(SIGN_IN_LIMIT, () =>
		signIn(email, STRANGER_ADDRESS, { password: "wrong" }).expect(401),
	);
	return email;
}

describe("sign-in limit", () => {
	it("answers 429 with Retry-After", async () => {
		const response = await signIn(await createLimitedEmail(), STRANGER_ADDRESS);

		expect(response.body).toMatchObject({
			statusCode: 429,
			code: "rate_limited",
		});
		expect(Number(response.headers["retry-after"])).toBeGreaterThan(0);
	});

	it("holds across instances", async () => {
		const email = await createLimitedEmail();

		const response = await signIn(email, STRANGER_ADDRESS, {
			instance: await app.startInstance(),
		});

		expect(response.status).toBe(429);
	});

	it("holds for another spelling of the email", async () => {
		const email = await createLimitedEmail();

		const response = await signIn(` ${email.toUpperCase()}`, STRANGER_ADDRESS);

		expect(response.status).toBe(429);
	});

	it("ignores an address that the client put before the proxy's", async () => {
		const email = await createLimitedEmail();

		const response = await signIn(
			email,
			`${USER_ADDRESS}, ${STRANGER_ADDRESS}`,
		);

		expect(response.status).toBe(429);
	});

	it("does not count successful sign-ins", async () => {
		const { email } = await createUser(app);
		for (let index = 0; index < SIGN_IN_LIMIT; index += 1) {
			await signIn(email, USER_ADDRESS);
		}

		expect((await signIn(email, USER_ADDRESS)).status).toBe(200);
	});

	it("does not let a stranger lock the user out", async () => {
		const response = await signIn(await createLimitedEmail(), USER_ADDRESS);

		expect(response.status).toBe(200);
	});
});

it.each([
	["/auth/signup", 30],
	["/auth/forgot", 6],
	["/auth/reset", 15],
	["/auth/password", 15],
	["/users/me/photo", 200],
	["/requests", 100],
	["/requests/unknown/revise", 100],
	["/payment-account/refresh", 120],
	["/payment-account/onboarding", 120],
	["/reports", 20],
])("limits POST %s to %i calls", async (path, limit) => {
	const user = await createUser(app);

	const responses = await repeatCall(limit + 1, () =>
		app.request(user).post(path),
	);

	expect(responses.filter(({ status }) => status === 429)).toHaveLength(1);
});

it.each([
	["203.0.113.7", "203.0.113.7"],
	["::ffff:203.0.113.7", "203.0.113.7"],
	["2001:db8:1:2:aaaa:bbbb:cccc:dddd", "2001:db8:1:2"],
	["2001:0DB8::1", "2001:db8:0:0"],
])("counts %s as the network %s", (address, expected) => {
	expect(getClientNetwork(address)).toBe(expected);
});
