import { advanceTime, sendDueReminder } from "../../test/advance-time";
import {
	createRequest,
	getRequest,
} from "../../test/factories/request.factory";
import { startMailbox } from "../../test/mailbox";
import { setupApp } from "../../test/setup-app";
import { HOUR_MS } from "../clock/durations";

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
