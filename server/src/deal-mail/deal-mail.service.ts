import { Injectable } from "@nestjs/common";
import { and, eq, isNull } from "drizzle-orm";
import { Database } from "../database/database";
import { MailService } from "../mail/mail.service";
import type { RequestRecord } from "../request/request-record";
import { Settings } from "../settings/settings";
import { users } from "../user/user.table";
import type { MailFacts, MailText } from "./event-texts";

type DealMail = {
	record: RequestRecord;
	recipientId: string;
	getText: (facts: MailFacts) => MailText;
	/** A reminder ignores the opt-out: it announces a consequence. */
	isReminder: boolean;
};

const REMINDER_FOOTNOTE = "We send a reminder before every deadline.";
const UPDATE_FOOTNOTE =
	"You had not seen this in the app yet. You can turn these emails off in My Profile.";

@Injectable()
export class DealMailService {
	constructor(
		private readonly database: Database,
		private readonly settings: Settings,
		private readonly mailService: MailService,
	) {}

	/** Returns false when the recipient takes no such mail. */
	async sendDealMail({
		record,
		recipientId,
		getText,
		isReminder,
	}: DealMail): Promise<boolean> {
		const [recipient] = await this.database
			.select({ email: users.email, mailEnabled: users.mailEnabled })
			.from(users)
			.where(
				and(
					eq(users.id, recipientId),
					eq(users.status, "active"),
					isNull(users.deletedAt),
				),
			);
		if (!recipient || !(isReminder || recipient.mailEnabled)) return false;

		const { request, owner, influencer, song } = record;
		const isOwner = recipientId === owner.id;
		const [subject, ...paragraphs] = getText({
			name: (isOwner ? influencer : owner).fullName,
			song: `“${song.title}”`,
			isOwner,
		});
		await this.mailService.sendMail(recipient.email, {
			subject,
			paragraphs,
			action: {
				label: "Open in Cuebird",
				url: `${this.settings.publicUrl}/open/requests/${request.id}`,
			},
			footnote: isReminder ? REMINDER_FOOTNOTE : UPDATE_FOOTNOTE,
		});
		return true;
	}
}
