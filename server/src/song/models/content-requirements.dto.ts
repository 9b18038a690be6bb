import { ApiProperty } from "@nestjs/swagger";
import { ArrayUnique, IsArray, IsIn, IsOptional } from "class-validator";
import { PLATFORMS, type Platform } from "../../user/user.table";
import { IsHttpsUrl } from "../../validation/https-url.decorator";
import {
	IsInteger,
	IsOmittable,
	IsText,
} from "../../validation/validation.decorators";

export const DEFAULT_DELIVERY_DAYS = 7;
export const MAXIMUM_DELIVERY_DAYS = 90;

/** Replaces the song's requirements as a whole. */
export class ContentRequirementsDto {
	@IsOptional()
	@IsText({ maxLength: 500 })
	brief?: string | null;

	@IsOmittable()
	@ArrayUnique()
	@IsIn(PLATFORMS, { each: true })
	@IsArray()
	@ApiProperty({ enum: PLATFORMS, enumName: "Platform", isArray: true })
	platforms?: Platform[];

	/** 7 when omitted. */
	@IsOmittable()
	@IsInteger({ minimum: 1, maximum: MAXIMUM_DELIVERY_DAYS })
	deliveryDays?: number;

	@IsOptional()
	@IsHttpsUrl()
	soundUrl?: string | null;
}
