import { Body, Controller, Get, Post, Query } from "@nestjs/common";
import {
	type AuthenticatedUser,
	CurrentUser,
	Roles,
} from "../auth/auth.decorators";
import { IdParam } from "../validation/id-param.decorator";
import { ConversationService } from "./conversation.service";
import { MessageService } from "./message.service";
import { ConversationQuery, MessageQuery } from "./models/chat-query.dto";
import {
	ConversationPageResponse,
	ConversationResponse,
} from "./models/conversation.response";
import { MessagePageResponse } from "./models/message.response";
import { OpenConversationDto } from "./models/open-conversation.dto";

@Controller("conversations")
@Roles("owner", "influencer")
export class ConversationController {
	constructor(
		private readonly conversationService: ConversationService,
		private readonly messageService: MessageService,
	) {}

	/** The conversations that have a message, by their newest one. */
	@Get()
	listConversations(
		@CurrentUser() user: AuthenticatedUser,
		@Query() query: ConversationQuery,
	): Promise<ConversationPageResponse> {
		return this.conversationService.listConversations(user.id, query);
	}

	/** The pair's one conversation, which is created if needed. */
	@Post()
	openConversation(
		@CurrentUser() user: AuthenticatedUser,
		@Body() { participantId }: OpenConversationDto,
	): Promise<ConversationResponse> {
		return this.conversationService.openConversation(user, participantId);
	}

	@Get(":id")
	getConversation(
		@CurrentUser() user: AuthenticatedUser,
		@IdParam() id: string,
	): Promise<ConversationResponse> {
		return this.conversationService.getConversation(user.id, id);
	}

	/** Newest first. Fetching a message marks it as delivered. */
	@Get(":id/messages")
	listMessages(
		@CurrentUser() user: AuthenticatedUser,
		@IdParam() id: string,
		@Query() query: MessageQuery,
	): Promise<MessagePageResponse> {
		return this.messageService.listMessages(user.id, id, query);
	}
}
