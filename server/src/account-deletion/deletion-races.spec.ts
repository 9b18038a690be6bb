import { Pool } from "pg";
import { createMedia } from "../../test/factories/media.factory";
import { createRequest } from "../../test/factories/request.factory";
import { createSong } from "../../test/factories/song.factory";
import {
	createInfluencer,
	createOwner,
	TEST_PASSWORD,
	type TestUser,
} from "../../test/factories/user.factory";
import { createImage } from "../../test/media-files";
import type { TestApp } from "../../test/setup-app";
import { setupPaymentApp } from "../../test/setup-payment-app";
import { PasswordService } from "../auth/password.service";

let app: TestApp;
beforeAll(async () => {
	({ app } = await setupPaymentApp());
});
afterAll(() => app.close());

async function countLockWaits(): Promise<number> {
	const rows = await app.query(
		"SELECT FROM pg_stat_activity WHERE datname = current_database() AND wait_event_type = 'Lock'",
	);
	return rows.length;
}

/** Sends `call` while the deletion of `user` has started and not committed. */
async function getStatusDuringDeletion(
	user: TestUser,
	call: PromiseLike<{ status: number }>,
): Promise<number> {
	const client = await app.get(Pool).connect();
	// Only the deletion writes to this table, so the lock pauses nothing else.
	await client.query("BEGIN; LOCK TABLE admin.audit_log");
	const deletion = app.runTask("delete_account", { userId: user.id });
	await vi.waitUntil(async () => (await countLockWaits()) === 1, 30_000);
	let isAnswered = false;
	const response = Promise.resolve(call).finally(() => {
		isAnswered = true;
	});
	await vi.waitUntil(
		async () => isAnswered || (await countLockWaits()) === 2,
		30_000,
	);
	await client.query("COMMIT");
	client.release();
	await deletion;
	return (await response).status;
}

describe("a call during its user's deletion", () => {
	it("creates no offer", async () => {
		const song = await createSong(app);
		const user = await createInfluencer(app);
		const call = app
			.request(user)
			.post("/requests")
			.send({ songId: song.id, amountCents: 8000 });

		expect(await getStatusDuringDeletion(user, call)).toBe(404);
	});

	it("creates no song", async () => {
		const user = await createOwner(app);
		const audio = await createMedia(app, user, "audio");
		const call = app.request(user).post("/songs").send({
			title: "Night Ferry",
			artist: "Mara Voss",
			genre: "pop",
			audioId: audio.id,
			budgetCents: 50_000,
			active: true,
		});

		expect(await getStatusDuringDeletion(user, call)).toBe(404);
	});

	it("stores no upload", async () => {
		const user = await createOwner(app);
		const call = app
			.request(user)
			.post("/users/me/photo")
			.attach("photo", await createImage(8, 8).png().toBuffer(), "me.png");

		expect(await getStatusDuringDeletion(user, call)).toBe(404);
	});

	it("sets no photo", async () => {
		const user = await createOwner(app);
		const photo = await createMedia(app, user, "photo");
		const call = app
			.request(user)
			.patch("/users/me")
			.send({ photoId: photo.id });

		expect(await getStatusDuringDeletion(user, call)).toBe(404);
	});

	it.each([
		["/reports", { category: "bug", description: "My number is 4155550123." }],
		["/payment-account/onboarding", {}],
		[
			"/auth/password",
			{ currentPassword: TEST_PASSWORD, newPassword: "new-password-2" },
		],
	])("stores nothing by POST %s", async (path, body) => {
		const user = await createOwner(app);
		const call = app.request(user).post(path).send(body);

		expect(await getStatusDuringDeletion(user, call)).toBe(404);
	});
});

describe("another user's call during a deletion", () => {
	it("starts no conversation", async () => {
		const { owner } = await createSong(app);
		const call = app
			.request(await createInfluencer(app))
			.post("/conversations")
			.send({ participantId: owner.id });

		expect(await getStatusDuringDeletion(owner, call)).toBe(404);
	});

	it("creates no block", async () => {
		const user = await createOwner(app);
		const call = app
			.request(await createInfluencer(app))
			.put(`/users/${user.id}/block`);

		expect(await getStatusDuringDeletion(user, call)).toBe(404);
	});
});

it("refuses the password of a deletion that another one has overtaken", async () => {
	const user = await createOwner(app);
	await app.runTask("delete_account", { userId: user.id });

	const confirmation = app
		.get(PasswordService)
		.confirmPassword(user.id, TEST_PASSWORD, "password");

	await expect(confirmation).rejects.toMatchObject({ code: "unauthorized" });
});

it("deletes two owners at once whose songs have offers in opposite orders", async () => {
	const influencers = [
		await createInfluencer(app),
		await createInfluencer(app),
	];
	const owners = [await createOwner(app), await createOwner(app)];
	for (const owner of owners) {
		for (const influencer of influencers) {
			await createRequest(app, {
				song: await createSong(app, { owner }),
				influencer,
			});
		}
		influencers.reverse();
	}

	const deletions = await Promise.allSettled(
		owners.map(({ id }) => app.runTask("delete_account", { userId: id })),
	);

	expect(deletions.map(({ status }) => status)).toEqual([
		"fulfilled",
		"fulfilled",
	]);
});
