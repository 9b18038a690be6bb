import { advanceTime, sendDueReminder } from "../../test/advance-time";
import {
	createPostUrl,
	createRequest,
	getRequest,
	postAction,
} from "../../test/factories/request.factory";
import { startMailbox } from "../../test/mailbox";
import { setupApp } from "../../test/setup-app";
import { DAY_MS, HOUR_MS } from "../clock/durations";
import { MailService } from "../mail/mail.service";

it("does not approve a proof whose reminder was lost to an SMTP outage", async () => {
	const mailbox = await startMailbox();
	const app = await setupApp({ SMTP_URL: mailbox.url });
	onTestFinished(() => app.close());
	const request = await createRequest(app, { status: "proof_submitted" });
	await mailbox.close();
	app.clock.advance(48 * HOUR_MS);
	await expect(sendDueReminder(app, request)).rejects.toThrow("SMTP");

	await advanceTime(app, 24 * HOUR_MS);

	expect((await getRequest(app, request)).lastEventType).toBe("review_overdue");
});

it("does not count the influencer's slow reminder as the owner's", async () => {
	const app = await setupApp({ PROOF_REVIEW_HOURS: "24" });
	onTestFinished(() => app.close());
	const request = await createRequest(app, { status: "accepted" });
	vi.spyOn(app.get(MailService), "sendMail").mockImplementation(async () => {
		await postAction(app, request, "influencer", "proofs", {
			urls: [createPostUrl()],
		});
		await app.runTask("queue_reminders");
	});
	app.clock.advance(6 * DAY_MS);
	await sendDueReminder(app, request);

	await advanceTime(app, 24 * HOUR_MS);

	expect((await getRequest(app, request)).lastEventType).toBe("review_overdue");
});
