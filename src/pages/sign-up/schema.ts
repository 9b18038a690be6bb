import { t } from "i18next";
import { boolean, type InferType, object, string } from "yup";
import { enumValues, limits } from "~/api/generated/limits";
import {
	createConfirmationSchema,
	newPasswordSchema,
} from "~/components/form/password-schemas";
import {
	createParsedSchema,
	createTextSchema,
} from "~/components/form/schemas";
import { parseEmail } from "~/utils/input/email";
import { parseMobile } from "~/utils/input/mobile";

export const signUpSchema = object({
	role: string()
		.oneOf(enumValues.SignUpRole)
		.required(() => t("auth.signUp.roleRequired")),
	fullName: createTextSchema(limits.SignUpDto.fullName),
	mobile: createParsedSchema(parseMobile),
	email: createParsedSchema(parseEmail),
	password: newPasswordSchema,
	passwordConfirmation: createConfirmationSchema("password"),
	termsAccepted: boolean()
		.defined()
		.oneOf([true], () => t("auth.signUp.termsRequired")),
});

export type SignUpValues = InferType<typeof signUpSchema>;
