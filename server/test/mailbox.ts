import { type ReceivedMail, startSmtpSink } from "../dev/smtp-sink";

export type Mailbox = Awaited<ReturnType<typeof startMailbox>>;

/** A real SMTP server. Pass its `url` to `setupApp` as SMTP_URL. */
export async function startMailbox() {
	const mails: ReceivedMail[] = [];
	const sink = await startSmtpSink(0, (mail) => mails.push(mail));
	const getMails = (address: string) =>
		mails.filter(({ to }) => to === address);
	return { ...sink, getMails };
}
