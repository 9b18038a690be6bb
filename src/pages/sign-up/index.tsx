import { yupResolver } from "@hookform/resolvers/yup";
import { useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { Keyboard } from "react-native";
import { signUp } from "~/api/auth";
import { FormEmailField } from "~/components/form/form-email-field";
import { FormScreen } from "~/components/form/form-screen";
import { FormTextField } from "~/components/form/form-text-field";
import { getNewPasswordHint } from "~/components/form/password-schemas";
import { getParsedValue } from "~/components/form/schemas";
import { useFormSubmission } from "~/components/form/use-form-submission";
import { markNewAccount } from "~/state/new-account";
import { parseEmail } from "~/utils/input/email";
import { parseMobile } from "~/utils/input/mobile";
import { cleanText } from "~/utils/input/text";
import { RoleField } from "./role-field";
import { type SignUpValues, signUpSchema } from "./schema";
import { TermsField } from "./terms-field";

async function createAccount(values: SignUpValues) {
	const user = await signUp({
		role: values.role,
		fullName: cleanText(values.fullName),
		mobile: getParsedValue(parseMobile(values.mobile)),
		email: getParsedValue(parseEmail(values.email)),
		password: values.password,
		termsAccepted: values.termsAccepted,
	});
	markNewAccount(user.id);
}

export function SignUpPage() {
	const { t } = useTranslation();
	const form = useForm<SignUpValues>({
		resolver: yupResolver(signUpSchema),
		defaultValues: {
			fullName: "",
			mobile: "",
			email: "",
			password: "",
			passwordConfirmation: "",
			termsAccepted: false,
		},
	});
	const submission = useFormSubmission(form, { save: createAccount });
	const { control } = form;

	return (
		<FormScreen
			title={t("auth.signUp.title")}
			offlineMessage={t("auth.offline")}
			submission={submission}
			submitLabel={t("auth.signUp.submit")}
		>
			<RoleField control={control} />
			<FormTextField
				control={control}
				name="fullName"
				label={t("auth.signUp.fullName")}
				autoComplete="name"
				autoCapitalize="words"
				autoCorrect={false}
			/>
			<FormTextField
				control={control}
				name="mobile"
				label={t("auth.signUp.mobile")}
				placeholder={t("auth.signUp.mobilePlaceholder")}
				inputMode="tel"
				autoComplete="tel"
			/>
			<FormEmailField control={control} name="email" />
			<FormTextField
				control={control}
				name="password"
				label={t("auth.password")}
				hint={getNewPasswordHint()}
				autoComplete="new-password"
				isPassword
			/>
			<FormTextField
				control={control}
				name="passwordConfirmation"
				label={t("auth.confirmPassword")}
				autoComplete="new-password"
				onSubmitEditing={Keyboard.dismiss}
				isPassword
			/>
			<TermsField control={control} />
		</FormScreen>
	);
}
