import { applyDecorators } from "@nestjs/common";
import { ApiProperty } from "@nestjs/swagger";
import { getHttpsUrlError, MAXIMUM_URL_LENGTH } from "./https-url";
import { trimText } from "./text";
import { Normalize, ValidateWith } from "./validation.decorators";

/** An https link without credentials. */
export function IsHttpsUrl() {
	return applyDecorators(
		Normalize(trimText),
		ValidateWith(getHttpsUrlError),
		ApiProperty({ type: String, format: "uri", maxLength: MAXIMUM_URL_LENGTH }),
	);
}
