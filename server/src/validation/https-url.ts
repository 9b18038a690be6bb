import { getTextError } from "./text";

export const MAXIMUM_URL_LENGTH = 2000;

/** The field code of `value`, unless it is an https URL without credentials. */
export function getHttpsUrlError(value: unknown): string | undefined {
	const textError = getTextError(value, { maxLength: MAXIMUM_URL_LENGTH });
	if (textError || typeof value !== "string") return textError;
	if (/^http:\/\//i.test(value)) return "https_required";
	// URL parsers disagree on whitespace, control characters and backslashes.
	if (!/^https:\/\/[^\s\p{Cc}\\]+$/iu.test(value) || !URL.canParse(value)) {
		return "invalid";
	}
	const { username, password, hostname } = new URL(value);
	return username || password || !hostname.includes(".")
		? "invalid"
		: undefined;
}
