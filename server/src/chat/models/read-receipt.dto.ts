import { IsUUID } from "class-validator";
import { IsInteger } from "../../validation/validation.decorators";

export const MAXIMUM_SEQUENCE = 2 ** 31 - 1;

export class ReadReceiptDto {
	@IsUUID()
	conversationId: string;

	@IsInteger({ minimum: 0, maximum: MAXIMUM_SEQUENCE })
	sequence: number;
}
