import { applyDecorators } from "@nestjs/common";
import { ApiProperty } from "@nestjs/swagger";
import { getTextError, trimText } from "./text";
import { Normalize, ValidateWith } from "./validation.decorators";

const URL_LIMITS = { maxLength: 2000 };

function getHttpsUrlError(value: unknown): string | undefined {
	const textError = getTextError(value, URL_LIMITS);
	if (textError) {
		return textError;
	}
	const text = String(value);
	const url = /^https:\/\/\S+$/i.test(text) ? URL.parse(text) : null;
	return url && !url.username && !url.password ? undefined : "invalid";
}

/** An https link without credentials. */
export function IsHttpsUrl() {
	return applyDecorators(
		Normalize(trimText),
		ValidateWith(getHttpsUrlError),
		ApiProperty({ type: String, format: "uri", ...URL_LIMITS }),
	);
}
