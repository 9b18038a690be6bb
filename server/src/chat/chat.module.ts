import { Module } from "@nestjs/common";
import { MediaModule } from "../media/media.module";
import { ConversationController } from "./conversation.controller";
import { ConversationService } from "./conversation.service";
import { ConversationSearchService } from "./conversation-search.service";
import { MessageService } from "./message.service";
import { MessageDeliveryService } from "./message-delivery.service";
import { ReceiptService } from "./receipt.service";

@Module({
	imports: [MediaModule],
	controllers: [ConversationController],
	providers: [
		ConversationSearchService,
		ConversationService,
		MessageService,
		MessageDeliveryService,
		ReceiptService,
	],
	exports: [ConversationService, MessageService, ReceiptService],
})
export class ChatModule {}
