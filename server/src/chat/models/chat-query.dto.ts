import { Type } from "class-transformer";
import { PageQuery } from "../../pagination/models/page-query.dto";
import {
	IsInteger,
	IsOmittable,
	IsText,
} from "../../validation/validation.decorators";
import { MAXIMUM_SEQUENCE } from "./read-receipt.dto";

export class ConversationQuery extends PageQuery {
	/** Matches the participant's name and the text of every message. */
	@IsOmittable()
	@IsText({ maxLength: 100 })
	search?: string;
}

export class MessageQuery extends PageQuery {
	/** Leaves out this message and older ones. The order stays newest first. */
	@IsOmittable()
	@Type(() => Number)
	@IsInteger({ minimum: 0, maximum: MAXIMUM_SEQUENCE })
	afterSequence?: number;

	/** Leaves out this message and newer ones. `cursor` takes its place. */
	@IsOmittable()
	@Type(() => Number)
	@IsInteger({ minimum: 1, maximum: MAXIMUM_SEQUENCE })
	beforeSequence?: number;
}
