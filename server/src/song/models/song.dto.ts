import { PartialType } from "@nestjs/swagger";
import { Type } from "class-transformer";
import {
	IsBoolean,
	IsObject,
	IsOptional,
	IsUUID,
	ValidateNested,
} from "class-validator";
import { PageQuery } from "../../pagination/models/page-query.dto";
import {
	IsCents,
	IsOmittable,
	IsOneOf,
	IsText,
} from "../../validation/validation.decorators";
import { GENRES, type Genre } from "../song.table";
import { ContentRequirementsDto } from "./content-requirements.dto";

export const BUDGET_LIMITS = { minimum: 100, maximum: 1_000_000_000 };

export class CreateSongDto {
	@IsText({ minLength: 1, maxLength: 120 })
	title: string;

	@IsText({ minLength: 1, maxLength: 120 })
	artist: string;

	@IsOneOf(GENRES, "Genre")
	genre: Genre;

	/** Also the idempotency key: a second call updates the same song. */
	@IsUUID()
	audioId: string;

	@IsOptional()
	@IsUUID()
	coverId?: string | null;

	@IsCents(BUDGET_LIMITS)
	budgetCents: number;

	@IsBoolean()
	active: boolean;

	@IsOmittable()
	@IsObject()
	@ValidateNested()
	@Type(() => ContentRequirementsDto)
	contentRequirements?: ContentRequirementsDto;
}

export class UpdateSongDto extends PartialType(CreateSongDto, {
	skipNullProperties: false,
}) {}

export class BrowseSongsQuery extends PageQuery {
	/** Words of the title or artist. Case and accents are ignored. */
	@IsOmittable()
	@IsText({ maxLength: 120 })
	search?: string;

	@IsOmittable()
	@IsOneOf(GENRES, "Genre")
	genre?: Genre;
}
