import { once } from "node:events";
import type { AddressInfo } from "node:net";
import { buffer } from "node:stream/consumers";
import PostalMime from "postal-mime";
import { SMTPServer } from "smtp-server";

export type ReceivedMail = {
	to: string;
	subject: string;
	text: string;
	html: string;
};

type SmtpSink = { url: string; close: () => Promise<void> };

/** An SMTP server on loopback that delivers nothing. Port 0 takes a free one. */
export async function startSmtpSink(
	port: number,
	onMail: (mail: ReceivedMail) => void,
): Promise<SmtpSink> {
	const smtp = new SMTPServer({
		disabledCommands: ["AUTH", "STARTTLS"],
		disableReverseLookup: true,
		onData(stream, { envelope }, callback) {
			const to = envelope.rcptTo.map(({ address }) => address).join(", ");
			buffer(stream)
				.then((source) => PostalMime.parse(source))
				.then(({ subject = "", text = "", html = "" }) => {
					onMail({ to, subject, text, html });
					callback();
				})
				.catch(callback);
		},
	});
	smtp.on("error", (error) => console.error(`SMTP sink: ${error.message}`));
	await once(smtp.listen(port, "127.0.0.1"), "listening");
	return {
		url: `smtp://127.0.0.1:${(smtp.server.address() as AddressInfo).port}`,
		close: () => new Promise((resolve) => smtp.close(resolve)),
	};
}
