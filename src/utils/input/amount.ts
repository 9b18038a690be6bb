import { getIntegerDigits, normalizeNumber, splitDecimal } from "./number";
import type { ParseResult } from "./parse-result";

type AmountError =
	| "required"
	| "amount_invalid"
	| "amount_negative"
	| "amount_too_many_decimals"
	| "too_large";

const CURRENCY =
	"(?:(?:US|CA?|AU?|NZ|MX|R)?\\$|[£¥\\u20a0-\\u20bf]|USD|EUR|GBP|CAD|AUD|NZD|CHF)";
const CURRENCY_AFFIX = new RegExp(`^${CURRENCY} ?| ?${CURRENCY}$`, "gi");

// 1,250 is 1250 in one locale and 1.25 in another.
const AMBIGUOUS_NUMBER = /^\d+[.,]\d{3}$/;

function splitAmount(text: string, groupSeparator: string) {
	const integerDigits = getIntegerDigits(text);
	const isDecimal =
		AMBIGUOUS_NUMBER.test(text) && text.slice(-4, -3) !== groupSeparator;
	return integerDigits === null || isDecimal
		? splitDecimal(text)
		: { integerDigits, fractionDigits: "" };
}

/**
 * Parses a typed amount into cents. `groupSeparator` is the device's. The
 * caller checks the field's minimum and maximum.
 */
export function parseAmount(
	text: string,
	groupSeparator: string,
): ParseResult<number, AmountError> {
	const number = normalizeNumber(text).replace(CURRENCY_AFFIX, "");
	if (number === "") {
		return { error: "required" };
	}
	if (/^-.*\d/.test(number)) {
		return { error: "amount_negative" };
	}
	const parts = splitAmount(number, groupSeparator);
	if (!parts) {
		return { error: "amount_invalid" };
	}
	if (parts.fractionDigits.length > 2) {
		return { error: "amount_too_many_decimals" };
	}
	const cents = Number(
		parts.integerDigits + parts.fractionDigits.padEnd(2, "0"),
	);
	return Number.isSafeInteger(cents)
		? { value: cents }
		: { error: "too_large" };
}
