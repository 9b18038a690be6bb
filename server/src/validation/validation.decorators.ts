import { applyDecorators } from "@nestjs/common";
import { ApiProperty } from "@nestjs/swagger";
import { Transform } from "class-transformer";
import { IsIn, IsInt, Max, Min, ValidateBy, ValidateIf } from "class-validator";
import { getTextError, type TextLimits, trimText } from "./text";

/** Validates with a function that returns a field code, or nothing if valid. */
export function ValidateWith(
	getError: (value: unknown) => string | undefined,
): PropertyDecorator {
	return ValidateBy({
		name: getError.name,
		validator: {
			validate: (value) => getError(value) === undefined,
			defaultMessage: (input) => getError(input?.value) ?? "invalid",
		},
	});
}

/** Applies `normalize` to a string, and leaves other types to be refused. */
export function Normalize(normalize: (text: string) => string) {
	return Transform(({ value }) =>
		typeof value === "string" ? normalize(value) : value,
	);
}

export function IsText(limits: TextLimits) {
	const getError = (value: unknown) => getTextError(value, limits);
	return applyDecorators(
		Normalize(trimText),
		ValidateWith(getError),
		ApiProperty({ type: String, ...limits }),
	);
}

export function IsInteger(limits: { minimum: number; maximum: number }) {
	return applyDecorators(
		IsInt(),
		Min(limits.minimum),
		Max(limits.maximum),
		ApiProperty({ type: "integer", ...limits }),
	);
}

export const IsCents = IsInteger;

export function IsOneOf(values: readonly string[], enumName: string) {
	return applyDecorators(IsIn(values), ApiProperty({ enum: values, enumName }));
}

/** Like `@IsOptional()`, for a field that cannot be null. */
export function IsOmittable(): PropertyDecorator {
	return ValidateIf((_object, value) => value !== undefined);
}
