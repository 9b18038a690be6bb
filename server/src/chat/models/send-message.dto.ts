import { IsUUID } from "class-validator";
import { IsText } from "../../validation/validation.decorators";

export class SendMessageDto {
	/** Unique among the sender's messages. A repeat gets the stored message. */
	@IsText({ minLength: 1, maxLength: 64 })
	clientId: string;

	@IsUUID()
	conversationId: string;

	@IsText({ minLength: 1, maxLength: 2000 })
	text: string;
}
