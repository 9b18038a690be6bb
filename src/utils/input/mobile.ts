import { parsePhoneNumberFromString } from "libphonenumber-js/min";
import { normalizeNumber } from "./number";
import type { ParseResult } from "./parse-result";

type MobileError =
	| "required"
	| "mobile_invalid"
	| "mobile_country_code_missing"
	| "mobile_too_short"
	| "mobile_too_long";

// E.164, with the marketplace's lower bound.
const MINIMUM_DIGIT_COUNT = 8;
const MAXIMUM_DIGIT_COUNT = 15;

/** Parses an international phone number into E.164. */
export function parseMobile(text: string): ParseResult<string, MobileError> {
	const compactNumber = normalizeNumber(text)
		.replace(/^tel:|\( ?0 ?\)|[ ()./-]/gi, "")
		.replace(/^\+?00/, "+");
	if (compactNumber === "") {
		return { error: "required" };
	}
	if (/^\d+$/.test(compactNumber)) {
		return { error: "mobile_country_code_missing" };
	}
	if (!/^\+[1-9]\d*$/.test(compactNumber)) {
		return { error: "mobile_invalid" };
	}
	// The library only removes a trunk prefix (+44 07700…, but not Italy's 0).
	// Its validity check refuses numbers that E.164 allows.
	const number =
		parsePhoneNumberFromString(compactNumber)?.number ?? compactNumber;
	const digitCount = number.length - 1;
	if (digitCount < MINIMUM_DIGIT_COUNT) {
		return { error: "mobile_too_short" };
	}
	return digitCount > MAXIMUM_DIGIT_COUNT
		? { error: "mobile_too_long" }
		: { value: number };
}
