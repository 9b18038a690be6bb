import { sendDueReminder } from "../../test/advance-time";
import {
	createRequest,
	postAction,
} from "../../test/factories/request.factory";
import { createSong } from "../../test/factories/song.factory";
import {
	createInfluencer,
	reinstateUser,
	suspendUser,
	type TestUser,
} from "../../test/factories/user.factory";
import { type Mailbox, startMailbox } from "../../test/mailbox";
import { setupApp, type TestApp } from "../../test/setup-app";
import { DAY_MS, HOUR_MS, MINUTE_MS } from "../clock/durations";

let app: TestApp;
let mailbox: Mailbox;
beforeAll(async () => {
	mailbox = await startMailbox();
	app = await setupApp({ SMTP_URL: mailbox.url });
	app.onClose(mailbox.close);
});
afterAll(() => app.close());

function getSubjects(user: TestUser): string[] {
	return mailbox.getMails(user.email).map((mail) => mail.subject);
}

async function runMailTask(name: string, delayMs: number): Promise<void> {
	app.clock.advance(delayMs);
	await app.runTask(name);
	await app.runJobs();
}

describe("unread event", () => {
	it.each([
		[14, []],
		[15, ["You have a new offer"]],
	])("after %i minutes has given the mails %j", async (minutes, expected) => {
		const offer = await createRequest(app);

		await runMailTask("queue_unread_mails", minutes * MINUTE_MS);
		await runMailTask("queue_unread_mails", 0);

		expect(getSubjects(offer.owner)).toEqual(expected);
	});

	it("is not mailed once read", async () => {
		const offer = await createRequest(app);
		await app.query("UPDATE notifications SET read = true");

		await runMailTask("queue_unread_mails", 15 * MINUTE_MS);

		expect(getSubjects(offer.owner)).toEqual([]);
	});

	it("is not mailed after the opt-out", async () => {
		const offer = await createRequest(app);
		await app
			.request(offer.owner)
			.patch("/users/me")
			.send({ mailEnabled: false });

		await runMailTask("queue_unread_mails", 15 * MINUTE_MS);

		expect(getSubjects(offer.owner)).toEqual([]);
	});

	it("is superseded by a later event of the same request", async () => {
		const request = await createRequest(app, { status: "withdrawn" });

		await runMailTask("queue_unread_mails", 15 * MINUTE_MS);

		expect(getSubjects(request.owner)).toEqual(["A request was withdrawn"]);
	});

	it("is not mailed to a user who has answered it", async () => {
		const request = await createRequest(app, { status: "accepted" });

		await runMailTask("queue_unread_mails", 15 * MINUTE_MS);

		expect(getSubjects(request.owner)).toEqual([]);
	});

	it("holds neither the amount nor the decline reason", async () => {
		const request = await createRequest(app, {
			status: "proof_submitted",
			amountCents: 12_345,
		});
		await postAction(app, request, "owner", "decline", {
			reason: "The chorus is muted",
		});

		await runMailTask("queue_unread_mails", 15 * MINUTE_MS);

		const [mail] = mailbox.getMails(request.influencer.email);
		expect(mail.text.replace(request.id, "")).not.toMatch(/123\.?45|chorus/);
	});

	it("shows markup in a name or title as text", async () => {
		const offer = await createRequest(app, {
			influencer: await createInfluencer(app, { fullName: "<b>Tess</b>" }),
			song: await createSong(app, { title: "<img src=x>" }),
		});

		await runMailTask("queue_unread_mails", 15 * MINUTE_MS);

		const [mail] = mailbox.getMails(offer.owner.email);
		expect(mail.html).toContain(
			"&#60;b&#62;Tess&#60;/b&#62; wants to use “&#60;img src=x&#62;”",
		);
	});

	it("links to a page that opens the request in the app", async () => {
		const offer = await createRequest(app);
		await runMailTask("queue_unread_mails", 15 * MINUTE_MS);
		const [mail] = mailbox.getMails(offer.owner.email);
		const [path] = mail.text.match(/\/open\/\S+/) ?? [""];

		const response = await app.request().get(path);

		expect(response.text).toContain(`href="cuebird://requests/${offer.id}"`);
	});
});

describe("reminder", () => {
	it.each([
		["offered", 13, "owner", "An offer expires soon"],
		["accepted", 6, "influencer", "Your proof is due soon"],
		["proof_submitted", 2, "owner", "A proof is waiting for your review"],
		["declined", 6, "influencer", "A declined request closes soon"],
		["payment_failed", 2, "owner", "A payment needs your attention"],
	] as const)(
		"for %s goes once, after %i days, to the %s",
		async (status, days, party, subject) => {
			const request = await createRequest(app, { status });
			app.clock.advance(days * DAY_MS - HOUR_MS);
			await sendDueReminder(app, request);
			expect(getSubjects(request[party])).toEqual([]);

			app.clock.advance(HOUR_MS);
			await sendDueReminder(app, request);
			await sendDueReminder(app, request);

			expect(getSubjects(request[party])).toEqual([subject]);
		},
	);

	it("ignores the opt-out", async () => {
		const offer = await createRequest(app);
		await app
			.request(offer.owner)
			.patch("/users/me")
			.send({ mailEnabled: false });

		await runMailTask("queue_reminders", 13 * DAY_MS);

		expect(getSubjects(offer.owner)).toEqual(["An offer expires soon"]);
	});

	it("is dropped when the wait ends before its job runs", async () => {
		const offer = await createRequest(app);
		app.clock.advance(13 * DAY_MS);
		await app.runTask("queue_reminders");
		await postAction(app, offer, "owner", "accept", { amountCents: 8000 });

		await app.runJobs();

		expect([
			...getSubjects(offer.owner),
			...getSubjects(offer.influencer),
		]).toEqual([]);
	});

	it("waits until a frozen request resumes", async () => {
		const offer = await createRequest(app);
		await suspendUser(app, offer.influencer);
		await runMailTask("queue_reminders", 13 * DAY_MS);
		expect(getSubjects(offer.owner)).toEqual([]);

		await reinstateUser(app, offer.influencer);
		await runMailTask("queue_reminders", 0);

		expect(getSubjects(offer.owner)).toEqual(["An offer expires soon"]);
	});
});
