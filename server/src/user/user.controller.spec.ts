import { createMedia } from "../../test/factories/media.factory";
import {
	createInfluencer,
	createOwner,
	createSocialAccount,
	type TestUser,
} from "../../test/factories/user.factory";
import { setupApp, type TestApp } from "../../test/setup-app";

const ACCOUNT = {
	platform: "tiktok",
	handle: "maya",
	followers: 12_500,
	profileUrl: "https://www.tiktok.com/@maya",
};

let app: TestApp;
beforeAll(async () => {
	app = await setupApp();
});
afterAll(() => app.close());

function updateUser(user: TestUser, body: object) {
	return app.request(user).patch("/users/me").send(body);
}

describe("PATCH /users/me", () => {
	it("changes only the fields that are sent", async () => {
		const user = await createInfluencer(app, { bio: "Dancer" });
		await createSocialAccount(app, user, { handle: "ivan" });

		const response = await updateUser(user, { fullName: "محمد 李 👩‍🎤" });

		expect(response.body).toMatchObject({
			fullName: "محمد 李 👩‍🎤",
			bio: "Dancer",
			socialAccounts: [{ handle: "ivan" }],
		});
	});

	it("cannot change the role", async () => {
		const response = await updateUser(await createInfluencer(app), {
			role: "admin",
		});

		expect(response.body.role).toBe("influencer");
	});

	it.each([null, " "])("clears the bio with %j", async (bio) => {
		const user = await createInfluencer(app, { bio: "Dancer" });

		expect((await updateUser(user, { bio })).body.bio).toBeNull();
	});

	it.each([
		[300, 200],
		[301, 422],
	])("answers a bio of %i emoji with %i", async (length, status) => {
		const response = await updateUser(await createInfluencer(app), {
			bio: "🎵".repeat(length),
		});

		expect(response.status).toBe(status);
	});

	it("replaces the social accounts, in the given order", async () => {
		const user = await createInfluencer(app);
		await createSocialAccount(app, user);
		const socialAccounts = [{ ...ACCOUNT, platform: "x" }, ACCOUNT];

		const response = await updateUser(user, { socialAccounts });

		expect(response.body.socialAccounts).toMatchObject(socialAccounts);
	});

	it.each([
		[{ platform: "myspace" }, "platform", "invalid"],
		[{ handle: "" }, "handle", "required"],
		[{ handle: "MAYA" }, "handle", "duplicate"],
		[{ followers: -1 }, "followers", "too_small"],
		[{ followers: 1.5 }, "followers", "invalid"],
		[{ followers: "12" }, "followers", "invalid"],
		[{ followers: 1e12 }, "followers", "too_large"],
		[{ profileUrl: "javascript:alert(1)" }, "profileUrl", "invalid"],
		[{ profileUrl: "https://a:b@example.com" }, "profileUrl", "invalid"],
	])("refuses a second account with %j", async (overrides, field, code) => {
		const response = await updateUser(await createInfluencer(app), {
			socialAccounts: [ACCOUNT, { ...ACCOUNT, ...overrides }],
		});

		expect(response.body.fieldErrors).toEqual({
			[`socialAccounts.1.${field}`]: code,
		});
	});

	it.each([
		["too_many", Array(7).fill(ACCOUNT)],
		["invalid", [[ACCOUNT]]],
		["invalid", [null]],
		["invalid", ACCOUNT],
		["required", null],
	])("refuses list %# as %s", async (code, socialAccounts) => {
		const response = await updateUser(await createInfluencer(app), {
			socialAccounts,
		});

		expect(response.body.fieldErrors).toEqual({ socialAccounts: code });
	});

	it("sets the user's own photo", async () => {
		const user = await createInfluencer(app);
		const photo = await createMedia(app, user, "photo");

		const response = await updateUser(user, { photoId: photo.id });

		expect(response.body.photoUrl).toBe(
			`https://api.cuebird.example/media/images/${photo.id}`,
		);
	});

	it("refuses another user's photo", async () => {
		const photo = await createMedia(app, await createOwner(app), "photo");

		const response = await updateUser(await createInfluencer(app), {
			photoId: photo.id,
		});

		expect(response.body.fieldErrors).toEqual({ photoId: "upload_not_found" });
	});
});

describe("GET /users/:id", () => {
	it("shows no contact or payment details", async () => {
		const user = await createInfluencer(app, {
			bio: "Dancer",
			paymentAccountId: "acct_1",
		});

		const response = await app
			.request(await createOwner(app))
			.get(`/users/${user.id}`);

		expect(response.body.bio).toBe("Dancer");
		expect(response.text).not.toMatch(/@example|4155550123|acct_1|argon2/);
	});

	it.each([crypto.randomUUID(), "not-a-uuid"])(
		"answers an unknown ID with 404",
		async (id) => {
			const response = await app
				.request(await createOwner(app))
				.get(`/users/${id}`);

			expect(response.status).toBe(404);
		},
	);
});
