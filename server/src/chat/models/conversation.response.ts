import { ApiProperty } from "@nestjs/swagger";
import { PageOf } from "../../pagination/page";
import { UserSummaryResponse } from "../../user/models/user.response";

const SEND_REFUSALS = ["blocked", "participant_unavailable"] as const;
export type SendRefusal = (typeof SEND_REFUSALS)[number];

export class MessageMatchResponse {
	sequence: number;
	/** The matching line, cut so that the term is near its start. */
	text: string;
	sentAt: Date;
}

export class ConversationResponse {
	id: string;
	participantIds: string[];
	/** The other user. */
	participant: UserSummaryResponse;
	lastMessageText: string | null;
	lastMessageAt: Date | null;
	lastMessageSenderId: string | null;
	lastSequence: number;
	/** The number of unread messages, by user ID. */
	@ApiProperty({ type: "object", additionalProperties: { type: "number" } })
	unread: Record<string, number>;
	/** The caller's entry of `unread`. */
	unreadCount: number;
	/** The participant has received the messages up to this one. */
	deliveredSequence: number;
	/** The participant has read the messages up to this one. */
	readSequence: number;

	/** Why no message can be sent now. */
	@ApiProperty({ enum: SEND_REFUSALS, enumName: "SendRefusal", nullable: true })
	sendRefusal: SendRefusal | null;

	/** In a search, the newest message that matches. */
	match: MessageMatchResponse | null;
}

export class ConversationPageResponse extends PageOf(ConversationResponse) {}
