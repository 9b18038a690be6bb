import { ApiProperty } from "@nestjs/swagger";
import { IsISO8601, IsOptional, IsRFC3339, IsUUID } from "class-validator";
import { IsReportDescription } from "../../report/models/create-report.dto";
import {
	IsCents,
	IsOmittable,
	IsText,
} from "../../validation/validation.decorators";
import { MAXIMUM_OFFER_CENTS, MINIMUM_OFFER_CENTS } from "../request.constants";

const OFFER_LIMITS = {
	minimum: MINIMUM_OFFER_CENTS,
	maximum: MAXIMUM_OFFER_CENTS,
};

export class CreateRequestDto {
	@IsUUID()
	songId: string;

	@IsCents(OFFER_LIMITS)
	amountCents: number;

	@IsOptional()
	@IsText({ maxLength: 500 })
	note?: string | null;
}

export class AcceptRequestDto {
	/** The amount that the user saw. A mismatch is refused. */
	@IsCents(OFFER_LIMITS)
	amountCents: number;
}

export class ProposeAmountDto {
	@IsCents(OFFER_LIMITS)
	amountCents: number;

	/** The amount that this one answers. A mismatch is refused. */
	@IsOmittable()
	@IsCents(OFFER_LIMITS)
	seenAmountCents?: number;
}

export class DeclineProofDto {
	@IsText({ minLength: 10, maxLength: 500 })
	reason: string;
}

export class ExtendDeliveryDto {
	/** In the future, by at most 90 days. */
	@IsRFC3339()
	@IsISO8601({ strict: true })
	@ApiProperty({ format: "date-time" })
	dueAt: string;
}

export class DisputeRequestDto {
	@IsReportDescription()
	description: string;
}
