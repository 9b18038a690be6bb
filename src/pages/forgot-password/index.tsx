import { yupResolver } from "@hookform/resolvers/yup";
import { router, useLocalSearchParams } from "expo-router";
import { useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { object } from "yup";
import { requestResetCode } from "~/api/password-reset";
import { FormEmailField } from "~/components/form/form-email-field";
import { FormIntroduction } from "~/components/form/form-introduction";
import { FormScreen } from "~/components/form/form-screen";
import { createParsedSchema, getParsedValue } from "~/components/form/schemas";
import { useFormSubmission } from "~/components/form/use-form-submission";
import { parseEmail } from "~/utils/input/email";

const forgotPasswordSchema = object({ email: createParsedSchema(parseEmail) });

async function sendCode(values: { email: string }) {
	const email = getParsedValue(parseEmail(values.email));
	await requestResetCode(email);
	return email;
}

export function ForgotPasswordPage() {
	const { t } = useTranslation();
	const params = useLocalSearchParams<{ email?: string }>();
	const form = useForm({
		resolver: yupResolver(forgotPasswordSchema),
		defaultValues: { email: params.email ?? "" },
	});
	const submission = useFormSubmission(form, {
		save: sendCode,
		onSaved: (email) =>
			router.push({ pathname: "/reset-password", params: { email } }),
		confirmsDiscard: false,
	});

	return (
		<FormScreen
			offlineMessage={t("auth.offline")}
			submission={submission}
			submitLabel={t("auth.forgotPassword.submit")}
		>
			<FormIntroduction
				title={t("auth.forgotPassword.title")}
				message={t("auth.forgotPassword.message")}
			/>
			<FormEmailField
				control={form.control}
				name="email"
				onSubmitEditing={submission.submit}
			/>
		</FormScreen>
	);
}
