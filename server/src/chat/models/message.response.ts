import { ApiProperty } from "@nestjs/swagger";
import { PageOf } from "../../pagination/page";

const MESSAGE_STATES = ["sent", "delivered", "read"] as const;
export type MessageState = (typeof MESSAGE_STATES)[number];

export class MessageResponse {
	id: string;
	conversationId: string;
	senderId: string;
	clientId: string;
	/** Counts from 1 in each conversation, without gaps. */
	sequence: number;
	text: string;
	sentAt: Date;

	@ApiProperty({ enum: MESSAGE_STATES, enumName: "MessageState" })
	state: MessageState;
}

export class MessagePageResponse extends PageOf(MessageResponse) {}
