import { t } from "i18next";
import { object } from "yup";
import { limits } from "~/api/generated/limits";
import {
	createConfirmationSchema,
	newPasswordSchema,
} from "~/components/form/password-schemas";
import { createFieldSchema } from "~/components/form/schemas";

/** An account that has had several codes in one day is sent long ones. */
const { minLength, maxLength } = limits.ResetPasswordDto.code;
const CODE_LENGTHS: number[] = [minLength, maxLength];

/** A code that is copied from a mail can come with spaces or a full stop. */
export function extractDigits(text: string): string {
	return text.replace(/\D/g, "");
}

export const resetPasswordSchema = object({
	code: createFieldSchema((text) =>
		CODE_LENGTHS.includes(extractDigits(text).length)
			? undefined
			: t("auth.resetPassword.codeLength"),
	),
	newPassword: newPasswordSchema,
	passwordConfirmation: createConfirmationSchema("newPassword"),
});
