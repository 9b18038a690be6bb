import { t } from "i18next";
import { english } from "../../translations";
import { ApiError } from "./error";

function isKeyOf<Texts extends object>(
	texts: Texts,
	code: string,
): code is string & keyof Texts {
	return Object.hasOwn(texts, code);
}

/** Returns the user's text for a failed call. The server's message is never shown. */
export function getErrorMessage(error: unknown): string {
	if (!(error instanceof ApiError)) return t("errors.unknown");
	if (error.retryAfterSeconds) {
		const count = Math.ceil(error.retryAfterSeconds / 60);
		return t("errors.retryAfterMinutes", { count });
	}
	const [fieldCode] = Object.values(error.fieldErrors);
	if (fieldCode) return getFieldErrorMessage(fieldCode);
	return isKeyOf(english.errors, error.code)
		? t(`errors.${error.code}`)
		: t("errors.unknown");
}

/** Returns the user's text for a field code from the server or an input parser. */
export function getFieldErrorMessage(code: string): string {
	return isKeyOf(english.fieldErrors, code)
		? t(`fieldErrors.${code}`)
		: t("fieldErrors.invalid");
}
