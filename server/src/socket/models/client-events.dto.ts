import { ApiProperty } from "@nestjs/swagger";
import { ReadReceiptDto } from "../../chat/models/read-receipt.dto";
import { SendMessageDto } from "../../chat/models/send-message.dto";
import { EmptyEvent } from "../../realtime/models/server-events.response";
import { IsText } from "../../validation/validation.decorators";

export class SocketAuthDto {
	@IsText({ minLength: 1, maxLength: 1000 })
	accessToken: string;
}

/** The `data` of each frame that a client sends, by `event`. */
export class ClientEvents {
	auth: SocketAuthDto;
	ping: EmptyEvent;

	@ApiProperty({ type: SendMessageDto })
	"message.send": SendMessageDto;

	@ApiProperty({ type: ReadReceiptDto })
	"message.read": ReadReceiptDto;
}
