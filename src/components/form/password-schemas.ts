import { t } from "i18next";
import { string } from "yup";
import { limits } from "~/api/generated/limits";
import { countCharacters } from "~/utils/input/text";
import { createFieldSchema } from "./schemas";

const { minLength, maxLength, pattern } = limits.SignUpDto.password;

export function getNewPasswordHint(): string {
	return t("auth.passwordHint", { minimum: minLength });
}

/** A password is never trimmed: its spaces are part of it. */
export const newPasswordSchema = createFieldSchema((password) => {
	const length = countCharacters(password);
	if (length < minLength) {
		return t("fieldErrors.minLength", { minimum: minLength });
	}
	if (length > maxLength) {
		return t("fieldErrors.maxLength", { maximum: maxLength });
	}
	return new RegExp(pattern, "u").test(password)
		? undefined
		: t("auth.passwordNeedsLetterAndDigit");
});

export const currentPasswordSchema = createFieldSchema((password) =>
	password === "" ? t("fieldErrors.required") : undefined,
);

/** Must repeat the sibling field `fieldName`. */
export function createConfirmationSchema(fieldName: string) {
	return string()
		.defined()
		.test({
			message: () => t("auth.passwordMismatch"),
			test: (text, context) => text === context.parent[fieldName],
		});
}
