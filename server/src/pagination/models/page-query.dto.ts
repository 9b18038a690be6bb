import { ApiPropertyOptional } from "@nestjs/swagger";
import { Type } from "class-transformer";
import {
	IsInteger,
	IsOmittable,
	IsText,
} from "../../validation/validation.decorators";

export class PageQuery {
	/** The previous page's `nextCursor`. */
	@IsOmittable()
	@IsText({ maxLength: 300 })
	cursor?: string;

	@Type(() => Number)
	@IsInteger({ minimum: 1, maximum: 100 })
	@ApiPropertyOptional()
	limit: number = 20;
}
