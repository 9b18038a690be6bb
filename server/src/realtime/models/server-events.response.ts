import { ApiProperty } from "@nestjs/swagger";
import { MessageResponse } from "../../chat/models/message.response";
import { NotificationResponse } from "../../notification/models/notification.response";

export class EmptyEvent {}

export class MessageAckEvent {
	clientId: string;
	message: MessageResponse;
}

export class MessageErrorEvent {
	clientId: string;
	/** An ErrorResponse code, or the field code of `text`. */
	code: string;
	retryAfterSeconds: number | null;
}

export class MessageNewEvent {
	message: MessageResponse;
}

/** `userId` has received, or read, every message up to `sequence`. */
export class ReceiptEvent {
	conversationId: string;
	sequence: number;
	userId: string;
}

export class NotificationNewEvent {
	notification: NotificationResponse;
}

export class RequestChangedEvent {
	requestId: string;
	songId: string;
}

/** The `data` of each frame that the server sends, by `event`. */
export class ServerEvents {
	@ApiProperty({ type: EmptyEvent })
	"auth.ok": EmptyEvent;

	pong: EmptyEvent;

	@ApiProperty({ type: MessageAckEvent })
	"message.ack": MessageAckEvent;

	@ApiProperty({ type: MessageErrorEvent })
	"message.error": MessageErrorEvent;

	@ApiProperty({ type: MessageNewEvent })
	"message.new": MessageNewEvent;

	@ApiProperty({ type: ReceiptEvent })
	"message.delivered": ReceiptEvent;

	@ApiProperty({ type: ReceiptEvent })
	"message.read": ReceiptEvent;

	@ApiProperty({ type: NotificationNewEvent })
	"notification.new": NotificationNewEvent;

	@ApiProperty({ type: EmptyEvent })
	"notification.read": EmptyEvent;

	@ApiProperty({ type: RequestChangedEvent })
	"request.changed": RequestChangedEvent;
}

export type ServerFrame<Name extends keyof ServerEvents = keyof ServerEvents> =
	{
		[Event in Name]: { event: Event; data: ServerEvents[Event] };
	}[Name];
