import { getIntegerDigits, normalizeNumber, splitDecimal } from "./number";
import type { ParseResult } from "./parse-result";

type FollowersError = "required" | "followers_invalid" | "too_large";

const FOLLOWERS_PATTERN =
	/^([\d .,']+?) ?([kmb])? ?\+?(?: (?:followers?|subscribers?))?$/;
const EXPONENTS: Record<string, number> = { k: 3, m: 6, b: 9 };

/** Returns the digits of `number` × 10^`exponent`, or null when that is no integer. */
function getScaledDigits(number: string, exponent: number): string | null {
	// Before a suffix, a point or comma is the decimal separator: 1.250M.
	const decimal = exponent > 0 ? splitDecimal(number) : null;
	if (decimal) {
		return decimal.fractionDigits.length <= exponent
			? decimal.integerDigits + decimal.fractionDigits.padEnd(exponent, "0")
			: null;
	}
	return getIntegerDigits(number)?.concat("0".repeat(exponent)) ?? null;
}

/** Parses a follower count as profiles show it: 12,500, 12.5K or 1.2M. */
export function parseFollowers(
	text: string,
): ParseResult<number, FollowersError> {
	const normalizedText = normalizeNumber(text).toLowerCase();
	if (normalizedText === "") {
		return { error: "required" };
	}
	const [, number = "", suffix = ""] =
		FOLLOWERS_PATTERN.exec(normalizedText) ?? [];
	const digits = getScaledDigits(number, EXPONENTS[suffix] ?? 0);
	if (digits === null) {
		return { error: "followers_invalid" };
	}
	const count = Number(digits);
	return Number.isSafeInteger(count)
		? { value: count }
		: { error: "too_large" };
}
