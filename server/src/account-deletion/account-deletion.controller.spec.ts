import {
	createRequest,
	getRequest,
	postAction,
} from "../../test/factories/request.factory";
import { createSong } from "../../test/factories/song.factory";
import {
	createUser,
	suspendUser,
	TEST_PASSWORD,
	type TestUser,
} from "../../test/factories/user.factory";
import { setupApp, type TestApp } from "../../test/setup-app";

let app: TestApp;
beforeAll(async () => {
	app = await setupApp();
});
afterAll(() => app.close());

function deleteAccount(user: TestUser, password = TEST_PASSWORD) {
	return app.request(user).post("/users/me/deletion").send({ password });
}

function submitForm(email: string, password = TEST_PASSWORD) {
	return app
		.request()
		.post("/delete-account")
		.type("form")
		.send({ email, password });
}

async function getSessionStatus(user: TestUser): Promise<number> {
	return (await app.request(user).get("/users/me")).status;
}

describe("POST /users/me/deletion", () => {
	it("ends the user's sessions", async () => {
		const user = await createUser(app);

		await deleteAccount(user).expect(204);

		expect(await getSessionStatus(user)).toBe(401);
	});

	it("frees the email for a new account", async () => {
		const user = await createUser(app);
		await deleteAccount(user);

		const response = await app
			.request()
			.post("/auth/signup")
			.send({ ...user, password: TEST_PASSWORD, termsAccepted: true });

		expect(response.status).toBe(201);
	});

	it("requires the password", async () => {
		const response = await deleteAccount(await createUser(app), "wrong");

		expect(response.body.fieldErrors).toEqual({ password: "wrong_password" });
	});

	it.each([
		"accepted",
		"proof_submitted",
		"declined",
		"approved",
		"payment_failed",
	] as const)("is refused with the list while a deal is %s", async (status) => {
		const request = await createRequest(app, { status });

		const response = await deleteAccount(request.influencer);

		expect(response.body).toMatchObject({
			statusCode: 409,
			code: "account_has_open_deals",
			openDeals: [
				{
					id: request.id,
					status,
					songTitle: "Night Ferry",
					otherUserName: "Olivia Owner",
				},
			],
		});
	});

	it("leaves waiting offers alone when it is refused", async () => {
		const deal = await createRequest(app, { status: "accepted" });
		const offer = await createRequest(app, { song: deal.song });

		await deleteAccount(deal.owner).expect(409);

		expect((await getRequest(app, offer)).status).toBe("offered");
	});

	it.each([
		["owner", "influencer", "rejected"],
		["influencer", "owner", "withdrawn"],
	] as const)(
		"by the %s leaves the %s a %s offer",
		async (party, otherParty, status) => {
			const offer = await createRequest(app);

			await deleteAccount(offer[party]);

			expect((await getRequest(app, offer, otherParty)).status).toBe(status);
		},
	);

	it("ends an offer that is frozen", async () => {
		const offer = await createRequest(app);
		await suspendUser(app, offer.owner);

		await deleteAccount(offer.influencer).expect(204);

		expect((await getRequest(app, offer)).isOpen).toBe(false);
	});

	it("never succeeds together with a concurrent accept", async () => {
		for (let round = 0; round < 10; round += 1) {
			const offer = await createRequest(app);

			const [deletion, accept] = await Promise.allSettled([
				app.runTask("delete_account", { userId: offer.influencer.id }),
				postAction(app, offer, "owner", "accept", { amountCents: 8000 }).expect(
					200,
				),
			]);

			expect([deletion.status, accept.status].sort()).toEqual([
				"fulfilled",
				"rejected",
			]);
		}
	});
});

describe("the deletion page", () => {
	it("deletes the account", async () => {
		const user = await createUser(app);

		const response = await submitForm(user.email);

		expect(response.text).toContain("Your account is deleted");
		expect(await getSessionStatus(user)).toBe(401);
	});

	it("keeps the account and the typed email after a wrong password", async () => {
		const user = await createUser(app);

		const response = await submitForm(user.email, "wrong");

		expect(response.text).toContain(`value="${user.email}"`);
		expect(await getSessionStatus(user)).toBe(200);
	});

	it("shows typed markup as text", async () => {
		const response = await submitForm('"><b>');

		expect(response.text).toContain('value="&#34;&#62;&#60;b&#62;"');
	});

	it("lists the open deals", async () => {
		const song = await createSong(app, { title: "<i>Ferry</i>" });
		await createRequest(app, { song, status: "accepted" });

		const response = await submitForm(song.owner.email);

		expect(response.text).toContain(
			"“&#60;i&#62;Ferry&#60;/i&#62;” with Ivan Influencer",
		);
	});

	it("refers a suspended user to the operator", async () => {
		const user = await createUser(app);
		await suspendUser(app, user);

		const response = await submitForm(user.email);

		expect(response.text).toContain("write to support@cuebird.example");
	});
});

it("lets the administrator delete a suspended account with a job", async () => {
	const { influencer } = await createRequest(app);
	await suspendUser(app, influencer);

	await app.query(
		"SELECT graphile_worker.add_job('delete_account', json_build_object('userId', $1::uuid), max_attempts => 1)",
		[influencer.id],
	);
	await app.runJobs();

	expect(
		await app.query("select full_name from users where id = $1", [
			influencer.id,
		]),
	).toEqual([{ full_name: "Deleted user" }]);
});
