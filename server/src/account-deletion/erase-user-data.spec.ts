import { existsSync } from "node:fs";
import { createChat, createMessages } from "../../test/factories/chat.factory";
import {
	approveAndSettle,
	completeOnboarding,
} from "../../test/factories/payment.factory";
import {
	createRequest,
	getRequest,
	postAction,
	type TestRequest,
} from "../../test/factories/request.factory";
import { createSong } from "../../test/factories/song.factory";
import {
	createInfluencer,
	createOwner,
	createSocialAccount,
	createUser,
	TEST_PASSWORD,
	type TestUser,
} from "../../test/factories/user.factory";
import { MP3_CLIP } from "../../test/media-files";
import type { TestApp } from "../../test/setup-app";
import { setupPaymentApp } from "../../test/setup-payment-app";
import { MediaStorage } from "../media/media-storage";

const PERSON = {
	fullName: "Zélie O'Quill (ZQ)",
	email: "zelie+q@example.org",
	mobile: "+447700900123",
};
const HANDLE = "zeliequill";
const CONTACT_TEXT = `Reach ${PERSON.fullName} at ${PERSON.email} or ${PERSON.mobile}.`;
const PERSONAL_VALUES = [...Object.values(PERSON), HANDLE];

let app: TestApp;
beforeEach(async () => {
	({ app } = await setupPaymentApp({ LOG_LEVEL: "silent" }));
});
afterEach(() => app.close());

/** The tables, of every schema, in which a row holds one of `values`. */
async function findTablesHolding(values: string[]): Promise<string[]> {
	const tables = await app.query(
		`select format('%I.%I', schemaname, tablename) as name from pg_tables
		where schemaname not in ('pg_catalog', 'information_schema') order by name`,
	);
	const names: string[] = [];
	for (const { name } of tables) {
		const dump = JSON.stringify(
			await app.query(`select * from ${name}`),
		).toLowerCase();
		if (values.some((value) => dump.includes(value.toLowerCase()))) {
			names.push(name);
		}
	}
	return names;
}

function deleteAccount(user: TestUser) {
	return app
		.request(user)
		.post("/users/me/deletion")
		.send({ password: TEST_PASSWORD })
		.expect(204);
}

/** A deal that was declined once and then paid, with the person in every text. */
async function createPaidDeal(
	party: "owner" | "influencer",
): Promise<TestRequest> {
	const isOwner = party === "owner";
	const person = { ...PERSON, bio: CONTACT_TEXT };
	const owner = await createOwner(app, isOwner ? person : {});
	const influencer = await createInfluencer(app, isOwner ? {} : person);
	await createSocialAccount(app, isOwner ? owner : influencer, {
		handle: HANDLE,
	});
	await completeOnboarding(app, owner);
	await completeOnboarding(app, influencer);
	const ownSong = {
		title: `Theme for ${PERSON.fullName}`,
		artist: PERSON.fullName,
		contentRequirements: { brief: CONTACT_TEXT },
	};
	const song = await createSong(app, { owner, ...(isOwner && ownSong) });
	const offer = { songId: song.id, amountCents: 8000, note: CONTACT_TEXT };
	const { body } = await app
		.request(influencer)
		.post("/requests")
		.send(offer)
		.expect(201);
	const request = { id: body.id, song, owner, influencer, amountCents: 8000 };
	const proof = {
		urls: [`https://www.tiktok.com/@${isOwner ? "ivan" : HANDLE}/video/1`],
		note: CONTACT_TEXT,
	};
	await postAction(app, request, "owner", "accept", { amountCents: 8000 });
	await postAction(app, request, "influencer", "proofs", proof);
	await postAction(app, request, "owner", "decline", { reason: CONTACT_TEXT });
	await postAction(app, request, "influencer", "proofs", proof);
	await approveAndSettle(app, request);
	return request;
}

async function discussDeal(request: TestRequest): Promise<void> {
	const chat = await createChat(app, request);
	for (const party of ["owner", "influencer"] as const) {
		await createMessages(app, chat, party, [CONTACT_TEXT]);
		const report = {
			category: "user",
			description: CONTACT_TEXT,
			relatedId: chat.conversationId,
		};
		const { body } = await app
			.request(request[party])
			.post("/reports")
			.send(report)
			.expect(201);
		await app.query("select admin.close_report($1, $2)", [
			body.id,
			CONTACT_TEXT,
		]);
	}
}

describe.each([
	["owner", "influencer", "/dashboard"],
	["influencer", "owner", "/songs/mine"],
] as const)("deleting the %s", (party, otherParty, totalsPath) => {
	it("leaves their name, email, number and handle in no table", async () => {
		const request = await createPaidDeal(party);
		await discussDeal(request);
		// No SMTP server listens, so this leaves a failed job and a rate limit row.
		await app.request().post("/auth/forgot").send({ email: PERSON.email });
		await app.runJobs();
		expect(await findTablesHolding(PERSONAL_VALUES)).toEqual(
			expect.arrayContaining([
				"admin.audit_log",
				"public.licenses",
				"public.messages",
				"public.request_events",
			]),
		);

		await deleteAccount(request[party]);

		expect(await findTablesHolding(PERSONAL_VALUES)).toEqual([]);
	});

	it(`keeps the ${otherParty}'s totals`, async () => {
		const request = await createPaidDeal(party);
		const getTotals = async () => {
			const { body } = await app
				.request(request[otherParty])
				.get(totalsPath)
				.expect(200);
			return { ...body, recentActivity: undefined };
		};
		const expected = await getTotals();

		await deleteAccount(request[party]);

		expect(await getTotals()).toEqual(expected);
	});

	it(`keeps the ${otherParty}'s payment under "Deleted user"`, async () => {
		const request = await createPaidDeal(party);

		await deleteAccount(request[party]);

		expect(await getRequest(app, request, otherParty)).toMatchObject({
			status: "paid",
			amountCents: 8000,
			[party]: { fullName: "Deleted user" },
		});
		expect(await app.query("select status from payments")).toEqual([
			{ status: "succeeded" },
		]);
	});
});

it("keeps the owner's brief on the request of a deleted influencer", async () => {
	const song = await createSong(app, {
		contentRequirements: { brief: "Use the chorus" },
	});
	const request = await createRequest(app, { song, status: "paid" });

	await deleteAccount(request.influencer);

	const { contentRequirements } = await getRequest(app, request);
	expect(contentRequirements.brief).toBe("Use the chorus");
});

it("deletes the files of a song", async () => {
	const owner = await createOwner(app);
	const { body } = await app
		.request(owner)
		.post("/songs/media")
		.attach("audio", MP3_CLIP, "song.mp3");
	await createRequest(app, {
		song: await createSong(app, { owner, audioId: body.audioId }),
	});

	await deleteAccount(owner);
	await app.runJobs();

	expect(existsSync(app.get(MediaStorage).getDirectory(body.audioId))).toBe(
		false,
	);
});

it("alters no unrelated report when the name is a common word", async () => {
	const description = "Playback stops after the first song.";
	await app
		.request(await createUser(app))
		.post("/reports")
		.send({ category: "bug", description });

	await deleteAccount(await createUser(app, { fullName: "the" }));

	expect(await app.query("select description from issue_reports")).toEqual([
		{ description },
	]);
});
