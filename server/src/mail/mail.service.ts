import { Injectable } from "@nestjs/common";
import { createTransport } from "nodemailer";
import { Settings } from "../settings/settings";
import {
	MARK_ATTACHMENT,
	type MailContent,
	renderMailHtml,
	renderMailText,
} from "./mail-layout";

const SMTP_TIMEOUT_MS = 20_000;

@Injectable()
export class MailService {
	private readonly transport;

	constructor(private readonly settings: Settings) {
		this.transport = createTransport({
			url: settings.smtpUrl,
			connectionTimeout: SMTP_TIMEOUT_MS,
			greetingTimeout: SMTP_TIMEOUT_MS,
			socketTimeout: SMTP_TIMEOUT_MS,
		});
	}

	/**
	 * Resolves once the SMTP server has accepted the mail. Call it from a job,
	 * so that a failure is retried.
	 */
	async sendMail(address: string, content: MailContent): Promise<void> {
		try {
			await this.transport.sendMail({
				from: this.settings.mailFrom,
				replyTo: this.settings.operatorEmail,
				// An object, because a string is parsed as a list of addresses.
				to: { name: "", address },
				subject: content.subject,
				text: renderMailText(content, this.settings),
				html: renderMailHtml(content, this.settings),
				attachments: [MARK_ATTACHMENT],
			});
		} catch (error) {
			// A server's reply can quote the address, and the queue stores the error.
			throw new Error(`SMTP delivery failed: ${describeFailure(error)}`);
		}
	}
}

function describeFailure(error: unknown): string {
	const { code, command, responseCode } = Object(error);
	return `code=${code} command=${command} responseCode=${responseCode}`;
}
