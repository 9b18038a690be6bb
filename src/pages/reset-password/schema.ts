import { t } from "i18next";
import { object } from "yup";
import { limits } from "~/api/generated/limits";
import {
	createConfirmationSchema,
	newPasswordSchema,
} from "~/components/form/password-schemas";
import { createFieldSchema } from "~/components/form/schemas";

export const CODE_LENGTH = limits.ResetPasswordDto.code.maxLength;

/** A code that is copied from a mail can come with spaces or a full stop. */
export function extractDigits(text: string): string {
	return text.replace(/\D/g, "");
}

export const resetPasswordSchema = object({
	code: createFieldSchema((text) =>
		extractDigits(text).length === CODE_LENGTH
			? undefined
			: t("auth.resetPassword.codeLength", { length: CODE_LENGTH }),
	),
	newPassword: newPasswordSchema,
	passwordConfirmation: createConfirmationSchema("newPassword"),
});
