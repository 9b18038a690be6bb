import { Type } from "class-transformer";
import { IsUUID } from "class-validator";
import { BUDGET_LIMITS } from "../../song/models/song.dto";
import { IsCents, IsOmittable } from "../../validation/validation.decorators";

export class FeeQuery {
	/** An offer, or a whole budget. */
	@Type(() => Number)
	@IsCents(BUDGET_LIMITS)
	amountCents: number;

	@IsOmittable()
	@IsUUID()
	songId?: string;
}
