// Soft hyphen, zero-width characters, direction marks and the byte order mark.
const INVISIBLE =
	"\\u00ad\\u061c\\u180e\\u200b-\\u200f\\u202a-\\u202e\\u2060-\\u2069\\ufeff";
const INVISIBLE_PATTERN = new RegExp(`[${INVISIBLE}]`, "g");
const PADDING_PATTERN = new RegExp(
	`^[\\s${INVISIBLE}]+|[\\s${INVISIBLE}]+$`,
	"g",
);

function isStorable(character: string): boolean {
	const isLoneSurrogate = /^[\ud800-\udfff]$/.test(character);
	return character !== "\0" && !isLoneSurrogate;
}

/**
 * Prepares free text for the server: trims spaces and invisible characters,
 * and drops NUL and lone surrogates, which PostgreSQL cannot store. Joiners and
 * direction marks inside `text` stay: emoji, Persian and Arabic need them.
 */
export function cleanText(text: string): string {
	return Array.from(text)
		.filter(isStorable)
		.join("")
		.replace(PADDING_PATTERN, "");
}

/** Counts code points, as the server does. */
export function countCharacters(text: string): number {
	return Array.from(text).length;
}

/** Prepares a number, address or link, in which no invisible character counts. */
export function cleanToken(text: string): string {
	return cleanText(text).replace(INVISIBLE_PATTERN, "").replace(/\s+/g, " ");
}
