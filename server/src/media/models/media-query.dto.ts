import { Type } from "class-transformer";
import {
	IsInteger,
	IsOmittable,
	IsText,
} from "../../validation/validation.decorators";

export class ImageQuery {
	/** Gives the nearest stored width at or above it, or the largest. */
	@IsOmittable()
	@Type(() => Number)
	@IsInteger({ minimum: 1, maximum: 10_000 })
	width?: number;
}

export class AudioQuery {
	@Type(() => Number)
	@IsInteger({ minimum: 0, maximum: Number.MAX_SAFE_INTEGER })
	expires: number;

	@IsText({ minLength: 1, maxLength: 100 })
	signature: string;
}
