import { Module } from "@nestjs/common";
import { MailModule } from "../mail/mail.module";
import { DealMailService } from "./deal-mail.service";
import { MailLinkController } from "./mail-link.controller";
import { ReminderService } from "./reminder.service";
import { UnreadMailService } from "./unread-mail.service";

@Module({
	imports: [MailModule],
	controllers: [MailLinkController],
	providers: [DealMailService, ReminderService, UnreadMailService],
})
export class DealMailModule {}
