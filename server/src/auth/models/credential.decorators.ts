import { applyDecorators } from "@nestjs/common";
import { ApiProperty } from "@nestjs/swagger";
import { isEmail } from "class-validator";
import { getTextError, normalizeEmail } from "../../validation/text";
import {
	Normalize,
	ValidateWith,
} from "../../validation/validation.decorators";

const EMAIL_LIMITS = { maxLength: 254 };
const PASSWORD_LIMITS = { minLength: 1, maxLength: 128 };
const NEW_PASSWORD_LIMITS = { ...PASSWORD_LIMITS, minLength: 8 };
const LETTER_AND_DIGIT = /^(?=.*\p{L})(?=.*\p{Nd})/u;

export function IsEmailAddress() {
	// isEmail throws on a lone surrogate, so the text is checked first.
	const getError = (value: unknown) =>
		getTextError(value, EMAIL_LIMITS) ??
		(isEmail(value) ? undefined : "invalid");
	return applyDecorators(
		Normalize(normalizeEmail),
		ValidateWith(getError),
		ApiProperty({ format: "email", ...EMAIL_LIMITS }),
	);
}

/** A password to verify. Passwords are never trimmed. */
export function IsPassword() {
	const getError = (value: unknown) => getTextError(value, PASSWORD_LIMITS);
	return applyDecorators(ValidateWith(getError), ApiProperty(PASSWORD_LIMITS));
}

export function IsNewPassword() {
	const getError = (value: unknown) =>
		getTextError(value, NEW_PASSWORD_LIMITS) ??
		(LETTER_AND_DIGIT.test(String(value)) ? undefined : "password_weak");
	return applyDecorators(
		ValidateWith(getError),
		ApiProperty({ ...NEW_PASSWORD_LIMITS, pattern: LETTER_AND_DIGIT.source }),
	);
}
