import { yupResolver } from "@hookform/resolvers/yup";
import { useMutation } from "@tanstack/react-query";
import { router, useLocalSearchParams } from "expo-router";
import { useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { getErrorMessage } from "~/api/error-message";
import { requestResetCode, resetPassword } from "~/api/password-reset";
import { FormIntroduction } from "~/components/form/form-introduction";
import { FormScreen } from "~/components/form/form-screen";
import { FormTextField } from "~/components/form/form-text-field";
import { getNewPasswordHint } from "~/components/form/password-schemas";
import { useFormSubmission } from "~/components/form/use-form-submission";
import { WriteButton } from "~/components/write-button";
import { showErrorToast, showSuccessToast } from "~/primitives/toast";
import { extractDigits, resetPasswordSchema } from "./schema";

export function ResetPasswordPage() {
	const { t } = useTranslation();
	const { email } = useLocalSearchParams<{ email: string }>();
	const form = useForm({
		resolver: yupResolver(resetPasswordSchema),
		defaultValues: { code: "", newPassword: "", passwordConfirmation: "" },
	});
	const submission = useFormSubmission(form, {
		save: ({ code, newPassword }) =>
			resetPassword({ email, code: extractDigits(code), newPassword }),
		onSaved: () => {
			showSuccessToast(t("auth.resetPassword.done"));
			router.dismissTo("/sign-in");
		},
	});
	const resending = useMutation({
		mutationFn: () => requestResetCode(email),
		onSuccess: () => showSuccessToast(t("auth.resetPassword.resent")),
		onError: (error) => showErrorToast(getErrorMessage(error)),
	});

	return (
		<FormScreen
			offlineMessage={t("auth.offline")}
			submission={submission}
			submitLabel={t("auth.resetPassword.submit")}
		>
			<FormIntroduction
				title={t("auth.resetPassword.title")}
				message={t("auth.resetPassword.message", { email })}
			/>
			<FormTextField
				control={form.control}
				name="code"
				label={t("auth.resetPassword.code")}
				inputMode="numeric"
				autoComplete="one-time-code"
			/>
			<FormTextField
				control={form.control}
				name="newPassword"
				label={t("auth.resetPassword.newPassword")}
				hint={getNewPasswordHint()}
				autoComplete="new-password"
				isPassword
			/>
			<FormTextField
				control={form.control}
				name="passwordConfirmation"
				label={t("auth.confirmPassword")}
				autoComplete="new-password"
				onSubmitEditing={submission.submit}
				isPassword
			/>
			<WriteButton
				variant="outlined"
				label={t("auth.resetPassword.resend")}
				isLoading={resending.isPending}
				onPress={() => resending.mutate()}
			/>
		</FormScreen>
	);
}
