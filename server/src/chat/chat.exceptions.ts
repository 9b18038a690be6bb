import { HttpStatus } from "@nestjs/common";
import { ApiException } from "../exceptions/api-exception";
import type { SendRefusal } from "./models/conversation.response";

export class SendRefusedException extends ApiException {
	constructor(refusal: SendRefusal, participantId: string) {
		super(
			HttpStatus.CONFLICT,
			refusal,
			`participantId=${participantId} accepts no message: ${refusal}`,
		);
	}
}
