import { ApiProperty } from "@nestjs/swagger";
import { Type } from "class-transformer";
import {
	ArrayMaxSize,
	IsArray,
	IsBoolean,
	IsObject,
	IsOptional,
	IsUUID,
	ValidateNested,
} from "class-validator";
import { IsHttpsUrl } from "../../validation/https-url.decorator";
import {
	IsInteger,
	IsOmittable,
	IsOneOf,
	IsText,
} from "../../validation/validation.decorators";
import { PLATFORMS, type Platform } from "../user.table";

const MAXIMUM_SOCIAL_ACCOUNT_COUNT = 6;

export const IsFullName = () => IsText({ minLength: 1, maxLength: 100 });

export class SocialAccountDto {
	@IsOneOf(PLATFORMS, "Platform")
	platform: Platform;

	/** Without the leading @. */
	@IsText({ minLength: 1, maxLength: 100 })
	handle: string;

	@IsInteger({ minimum: 0, maximum: 2_000_000_000 })
	followers: number;

	@IsHttpsUrl()
	profileUrl: string;
}

export class UpdateUserDto {
	@IsOmittable()
	@IsFullName()
	fullName?: string;

	@IsOptional()
	@IsText({ maxLength: 300 })
	bio?: string | null;

	/** From `POST /users/me/photo`. Null removes the photo. */
	@IsOptional()
	@IsUUID()
	photoId?: string | null;

	/** Mail about unread deal events. Deadline reminders are always sent. */
	@IsOmittable()
	@IsBoolean()
	mailEnabled?: boolean;

	/** Replaces the whole list. */
	@IsOmittable()
	@ValidateNested()
	@Type(() => SocialAccountDto)
	@ArrayMaxSize(MAXIMUM_SOCIAL_ACCOUNT_COUNT)
	@IsObject({ each: true })
	@IsArray()
	@ApiProperty({
		type: [SocialAccountDto],
		maxItems: MAXIMUM_SOCIAL_ACCOUNT_COUNT,
	})
	socialAccounts?: SocialAccountDto[];
}
