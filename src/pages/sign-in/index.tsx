import { yupResolver } from "@hookform/resolvers/yup";
import { router } from "expo-router";
import { useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { object } from "yup";
import { signIn } from "~/api/auth";
import { FormEmailField } from "~/components/form/form-email-field";
import { FormIntroduction } from "~/components/form/form-introduction";
import { FormScreen } from "~/components/form/form-screen";
import { FormTextField } from "~/components/form/form-text-field";
import { currentPasswordSchema } from "~/components/form/password-schemas";
import { createParsedSchema, getParsedValue } from "~/components/form/schemas";
import { useFormSubmission } from "~/components/form/use-form-submission";
import { TextLink } from "~/primitives/text-link";
import { parseEmail } from "~/utils/input/email";

const signInSchema = object({
	email: createParsedSchema(parseEmail),
	password: currentPasswordSchema,
});

export function SignInPage() {
	const { t } = useTranslation();
	const form = useForm({
		resolver: yupResolver(signInSchema),
		defaultValues: { email: "", password: "" },
	});
	const submission = useFormSubmission(form, {
		save: ({ email, password }) =>
			signIn({ email: getParsedValue(parseEmail(email)), password }),
		confirmsDiscard: false,
	});

	return (
		<FormScreen
			title={t("auth.signIn.title")}
			offlineMessage={t("auth.offline")}
			submission={submission}
			submitLabel={t("auth.signIn.title")}
		>
			<FormIntroduction
				title={t("auth.signIn.heading")}
				message={t("auth.signIn.message")}
			/>
			<FormEmailField control={form.control} name="email" />
			<FormTextField
				control={form.control}
				name="password"
				label={t("auth.password")}
				autoComplete="current-password"
				onSubmitEditing={submission.submit}
				isPassword
			/>
			<TextLink
				label={t("auth.signIn.forgotPassword")}
				onPress={() =>
					router.push({
						pathname: "/forgot-password",
						params: { email: form.getValues("email") },
					})
				}
			/>
		</FormScreen>
	);
}
