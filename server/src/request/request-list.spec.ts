import { advanceTime } from "../../test/advance-time";
import {
	createRequest,
	postAction,
	type TestRequest,
} from "../../test/factories/request.factory";
import { createSong } from "../../test/factories/song.factory";
import {
	createInfluencer,
	createOwner,
	createSocialAccount,
	type TestUser,
} from "../../test/factories/user.factory";
import { listPagedIds } from "../../test/list-paged-ids";
import { setupApp, type TestApp } from "../../test/setup-app";
import { DAY_MS } from "../clock/durations";

let app: TestApp;
beforeAll(async () => {
	app = await setupApp();
});
afterAll(() => app.close());

function listRequestIds(user: TestUser, query: object = {}) {
	return listPagedIds(app, user, "/requests", query);
}

function getIds(...requests: TestRequest[]): string[] {
	return requests.map((request) => request.id);
}

it("lists only the caller's requests, latest update first", async () => {
	const influencer = await createInfluencer(app);
	const first = await createRequest(app, { influencer });
	const second = await createRequest(app, { influencer, status: "paid" });
	await createRequest(app, { song: first.song });
	await postAction(app, first, "owner", "reject");

	expect(await listRequestIds(influencer)).toEqual(getIds(first, second));
});

it("filters by a repeated status", async () => {
	const influencer = await createInfluencer(app);
	const offered = await createRequest(app, { influencer });
	await createRequest(app, { influencer, status: "accepted" });
	const paid = await createRequest(app, { influencer, status: "paid" });

	const ids = await listRequestIds(influencer, {
		status: ["offered", "paid", "paid"],
	});

	expect(ids).toEqual(getIds(paid, offered));
});

it("tells an open declined request from a closed one", async () => {
	const closed = await createRequest(app, { status: "declined" });
	await advanceTime(app, 7 * DAY_MS);
	const open = await createRequest(app, {
		song: closed.song,
		status: "declined",
	});

	expect(await listRequestIds(open.owner, { open: true })).toEqual(
		getIds(open),
	);
	expect(await listRequestIds(open.owner, { open: false })).toEqual(
		getIds(closed),
	);
});

it("filters by songId", async () => {
	const offer = await createRequest(app);
	await createRequest(app, {
		song: await createSong(app, { owner: offer.owner }),
	});

	expect(await listRequestIds(offer.owner, { songId: offer.song.id })).toEqual(
		getIds(offer),
	);
});

it("lists nothing for the songId of another owner", async () => {
	const offer = await createRequest(app);

	expect(
		await listRequestIds(await createOwner(app), { songId: offer.song.id }),
	).toEqual([]);
});

it("sorts by deadline, then open requests without one, then closed ones", async () => {
	const influencer = await createInfluencer(app);
	const paid = await createRequest(app, { influencer, status: "paid" });
	const approved = await createRequest(app, { influencer, status: "approved" });
	const dueIn14Days = await createRequest(app, { influencer });
	const dueIn7Days = await createRequest(app, {
		influencer,
		status: "accepted",
	});
	const rejected = await createRequest(app, { influencer, status: "rejected" });

	expect(await listRequestIds(influencer, { sort: "deadline" })).toEqual(
		getIds(dueIn7Days, dueIn14Days, approved, rejected, paid),
	);
});

it("groups by status, with the nearest deadline first in each group", async () => {
	const influencer = await createInfluencer(app);
	const paid = await createRequest(app, { influencer, status: "paid" });
	const inReview = await createRequest(app, {
		influencer,
		status: "proof_submitted",
	});
	const olderOffer = await createRequest(app, { influencer });
	const newerOffer = await createRequest(app, { influencer });
	const accepted = await createRequest(app, { influencer, status: "accepted" });

	expect(await listRequestIds(influencer, { sort: "status" })).toEqual(
		getIds(accepted, olderOffer, newerOffer, inReview, paid),
	);
});

it("sorts offers by lowest amount", async () => {
	const song = await createSong(app);
	const middle = await createRequest(app, { song, amountCents: 9000 });
	const lowest = await createRequest(app, { song, amountCents: 4500 });
	const highest = await createRequest(app, { song, amountCents: 12_000 });

	expect(await listRequestIds(song.owner, { sort: "amount" })).toEqual(
		getIds(lowest, middle, highest),
	);
});

it("sorts offers by the followers of the largest social account", async () => {
	const song = await createSong(app);
	const large = await createRequest(app, { song });
	const withoutAccount = await createRequest(app, { song });
	const small = await createRequest(app, { song });
	await createSocialAccount(app, large.influencer, { followers: 10 });
	await createSocialAccount(app, large.influencer, {
		followers: 184_000,
		position: 1,
	});
	await createSocialAccount(app, small.influencer, { followers: 62_000 });

	expect(await listRequestIds(song.owner, { sort: "followers" })).toEqual(
		getIds(large, small, withoutAccount),
	);
});

it("lists what waits for the owner across songs, by deadline", async () => {
	const owner = await createOwner(app);
	const song = await createSong(app, { owner });
	const offer = await createRequest(app, {
		song: await createSong(app, { owner }),
	});
	const proof = await createRequest(app, { song, status: "proof_submitted" });
	const failedPayment = await createRequest(app, {
		song,
		status: "payment_failed",
	});
	await createRequest(app, { song, status: "accepted" });
	await createRequest(app, {
		song,
		status: "payment_failed",
		failureReason: "provider_unavailable",
	});

	expect(
		await listRequestIds(owner, { waiting: true, sort: "deadline" }),
	).toEqual(getIds(proof, failedPayment, offer));
});

it.each([
	{ status: "lost" },
	{ sort: "random" },
	{ cursor: "abc" },
	{ waiting: "1" },
])("refuses the query %j", async (query) => {
	const response = await app
		.request(await createOwner(app))
		.get("/requests")
		.query(query);

	expect(response.body.fieldErrors).toEqual({
		[Object.keys(query)[0]]: "invalid",
	});
});
