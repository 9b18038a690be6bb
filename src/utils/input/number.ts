import { cleanToken } from "./text";

// Arabic, Persian and Thai digits start at a multiple of 16; Devanagari and
// Bengali digits start 6 after one.
const LOCAL_DIGITS = /[\u0660-\u0669\u06f0-\u06f9\u0e50-\u0e59]/g;
const INDIC_DIGITS = /[\u0966-\u096f\u09e6-\u09ef]/g;
const FULL_WIDTH_FORMS = /[\uff01-\uff5e]/g;

// Groups of two before the last group are the Indian form: 1,25,000.
const GROUPED_INTEGER = /^[1-9]\d{0,2}([ '.,])(?:\d{2,3}\1)*\d{3}$/;

/** Rewrites the digits, separators and dashes of any keyboard as ASCII. */
export function normalizeNumber(text: string): string {
	return cleanToken(text)
		.replace(LOCAL_DIGITS, (digit) => String(digit.charCodeAt(0) % 16))
		.replace(INDIC_DIGITS, (digit) => String((digit.charCodeAt(0) % 16) - 6))
		.replace(FULL_WIDTH_FORMS, (character) => character.normalize("NFKC"))
		.replace(/\u066b/g, ".")
		.replace(/[\u066c\u2019]/g, "'")
		.replace(/[\u2010-\u2015\u2212]/g, "-");
}

/** Returns the digits of a plain or grouped integer, or null for other text. */
export function getIntegerDigits(text: string): string | null {
	const isInteger = /^\d+$/.test(text) || GROUPED_INTEGER.test(text);
	return isInteger ? text.replace(/\D/g, "") : null;
}

/** Splits `text` at its last point or comma. Returns null when it is no decimal. */
export function splitDecimal(
	text: string,
): { integerDigits: string; fractionDigits: string } | null {
	const match = /^(.*)([.,])(\d*)$/.exec(text);
	if (!match || !/\d/.test(text)) {
		return null;
	}
	const [, integerPart = "", separator = "", fractionDigits = ""] = match;
	const integerDigits = getIntegerDigits(integerPart || "0");
	if (integerDigits === null || integerPart.includes(separator)) {
		return null;
	}
	return { integerDigits, fractionDigits };
}
