export type TextLimits = { minLength?: number; maxLength: number };

// Whitespace, zero-width spaces and direction marks. Joiners are not padding.
const PADDING = /[\s\u200B\u200E\u200F\u202A-\u202E\u2060\u2066-\u2069]/;
const LONE_SURROGATE = /\p{Surrogate}/u;

export function trimText(text: string): string {
	let start = 0;
	let end = text.length;
	while (start < end && PADDING.test(text[start])) start += 1;
	while (start < end && PADDING.test(text[end - 1])) end -= 1;
	return text.slice(start, end);
}

/** The field code of `value`, if any. Length is counted in code points. */
export function getTextError(
	value: unknown,
	{ minLength = 0, maxLength }: TextLimits,
): string | undefined {
	// PostgreSQL stores neither NUL nor a lone surrogate.
	if (
		typeof value !== "string" ||
		value.includes("\0") ||
		LONE_SURROGATE.test(value)
	) {
		return "invalid";
	}
	const length = [...value].length;
	if (length < minLength) {
		return "too_short";
	}
	return length > maxLength ? "too_long" : undefined;
}

export function normalizeEmail(email: string): string {
	return trimText(email).toLowerCase();
}
