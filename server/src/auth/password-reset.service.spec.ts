import { createUser, type TestUser } from "../../test/factories/user.factory";
import { type Mailbox, startMailbox } from "../../test/mailbox";
import { setupApp, type TestApp } from "../../test/setup-app";
import { MINUTE_MS } from "../clock/durations";

const USER_ADDRESS = "198.51.100.9";
const STRANGER_ADDRESSES = [1, 2, 3, 4].map((host) => `203.0.113.${host}`);

let app: TestApp;
let mailbox: Mailbox;
beforeAll(async () => {
	mailbox = await startMailbox();
	app = await setupApp({
		SMTP_URL: mailbox.url,
		RATE_LIMIT_MULTIPLIER: "1",
		TRUSTED_PROXY_COUNT: "1",
	});
	app.onClose(mailbox.close);
});
afterAll(() => app.close());

function postFrom(address: string, path: string, body: object) {
	return app.request().post(path).set("X-Forwarded-For", address).send(body);
}

async function receiveCode({ email }: TestUser, address = USER_ADDRESS) {
	await postFrom(address, "/auth/forgot", { email }).expect(204);
	await app.runJobs();
	return (
		mailbox
			.getMails(email)
			.at(-1)
			?.text.match(/\d{6,}/)?.[0] ?? ""
	);
}

async function receiveLongCode(user: TestUser): Promise<string> {
	for (const address of STRANGER_ADDRESSES.slice(0, 3)) {
		await receiveCode(user, address);
	}
	return receiveCode(user);
}

async function getResetStatus(
	{ email }: TestUser,
	code: string,
	address = USER_ADDRESS,
) {
	const body = { email, code, newPassword: "new-password-2" };
	return (await postFrom(address, "/auth/reset", body)).status;
}

it("mails an account three short codes a day, and then long ones", async () => {
	const user = await createUser(app);
	const codeLengths: number[] = [];

	for (const address of STRANGER_ADDRESSES) {
		codeLengths.push((await receiveCode(user, address)).length);
	}

	expect(codeLengths).toEqual([6, 6, 6, 16]);
});

it("voids a short code when another is sent", async () => {
	const user = await createUser(app);
	const code = await receiveCode(user);

	await receiveCode(user);

	expect(await getResetStatus(user, code)).toBe(422);
});

it("resets a password after a stranger with four addresses has asked for 24 codes", async () => {
	const user = await createUser(app);
	for (let index = 0; index < 24; index += 1) {
		await postFrom(STRANGER_ADDRESSES[index % 4], "/auth/forgot", user);
	}

	expect(await getResetStatus(user, await receiveCode(user))).toBe(204);
});

describe("a long code", () => {
	it("survives a stranger's wrong attempts", async () => {
		const user = await createUser(app);
		const code = await receiveLongCode(user);

		for (let index = 0; index < 6; index += 1) {
			await getResetStatus(user, "000000", STRANGER_ADDRESSES[0]);
		}

		expect(await getResetStatus(user, code)).toBe(204);
	});

	it("survives a stranger's request for another", async () => {
		const user = await createUser(app);
		const code = await receiveLongCode(user);

		await receiveCode(user, STRANGER_ADDRESSES[0]);

		expect(await getResetStatus(user, code)).toBe(204);
	});

	it("works once", async () => {
		const user = await createUser(app);
		const code = await receiveLongCode(user);

		await getResetStatus(user, code);

		expect(await getResetStatus(user, code)).toBe(422);
	});

	it("expires after 15 minutes", async () => {
		const user = await createUser(app);
		const code = await receiveLongCode(user);

		app.clock.advance(15 * MINUTE_MS);

		expect(await getResetStatus(user, code)).toBe(422);
	});
});
