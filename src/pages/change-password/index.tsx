import { yupResolver } from "@hookform/resolvers/yup";
import { useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { object } from "yup";
import { changePassword } from "~/api/profile";
import { FormScreen } from "~/components/form/form-screen";
import { FormTextField } from "~/components/form/form-text-field";
import {
	createConfirmationSchema,
	currentPasswordSchema,
	getNewPasswordHint,
	newPasswordSchema,
} from "~/components/form/password-schemas";
import { useFormSubmission } from "~/components/form/use-form-submission";
import { showSuccessToast } from "~/primitives/toast";
import { goBack } from "~/utils/navigation";

const schema = object({
	currentPassword: currentPasswordSchema,
	newPassword: newPasswordSchema,
	confirmation: createConfirmationSchema("newPassword"),
});

export function ChangePasswordPage() {
	const { t } = useTranslation();
	const form = useForm({
		resolver: yupResolver(schema),
		defaultValues: { currentPassword: "", newPassword: "", confirmation: "" },
	});
	const submission = useFormSubmission(form, {
		save: ({ currentPassword, newPassword }) =>
			changePassword({ currentPassword, newPassword }),
		onSaved: () => {
			showSuccessToast(t("profile.password.saved"));
			goBack();
		},
	});

	return (
		<FormScreen
			title={t("profile.password.title")}
			submitLabel={t("profile.password.submit")}
			footerNote={t("profile.password.note")}
			submission={submission}
		>
			<FormTextField
				control={form.control}
				name="currentPassword"
				label={t("profile.password.current")}
				autoComplete="current-password"
				isPassword
			/>
			<FormTextField
				control={form.control}
				name="newPassword"
				label={t("profile.password.new")}
				hint={getNewPasswordHint()}
				autoComplete="new-password"
				isPassword
			/>
			<FormTextField
				control={form.control}
				name="confirmation"
				label={t("profile.password.confirm")}
				autoComplete="new-password"
				onSubmitEditing={submission.submit}
				isPassword
			/>
		</FormScreen>
	);
}
