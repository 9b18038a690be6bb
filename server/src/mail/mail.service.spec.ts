import { type Mailbox, startMailbox } from "../../test/mailbox";
import { TEST_ENVIRONMENT } from "../../test/test-environment";
import { loadSettings } from "../settings/load-settings";
import { MailService } from "./mail.service";

let mailbox: Mailbox;
beforeAll(async () => {
	mailbox = await startMailbox();
});
afterAll(() => mailbox.close());

async function deliverMail(subject: string, paragraph: string) {
	const address = `${crypto.randomUUID()}@example.com`;
	const settings = loadSettings({ ...TEST_ENVIRONMENT, SMTP_URL: mailbox.url });
	await new MailService(settings).sendMail(address, {
		subject,
		paragraphs: [paragraph],
	});
	return mailbox.getMails(address)[0];
}

it("shows markup as text in both parts", async () => {
	const mail = await deliverMail("<i>Offer</i>", "<b>Lúa</b>");

	expect(mail.text).toContain("<b>Lúa</b>");
	expect(mail.html).toContain("&#60;b&#62;Lúa");
	expect(mail.html).not.toContain("<i>");
});

it("keeps a line break in the subject out of the headers", async () => {
	const mail = await deliverMail("Offer\r\nBcc: other@example.com", "Text");

	expect(mail.subject).toBe("Offer Bcc: other@example.com");
});
