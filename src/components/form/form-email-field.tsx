import type { FieldValues } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { FormTextField, type FormTextFieldProps } from "./form-text-field";

export function FormEmailField<Values extends FieldValues>(
	props: Omit<FormTextFieldProps<Values>, "label">,
) {
	const { t } = useTranslation();
	return (
		<FormTextField
			label={t("auth.email")}
			inputMode="email"
			autoComplete="email"
			// iOS saves a password under the field that is marked as the username.
			textContentType="username"
			autoCapitalize="none"
			autoCorrect={false}
			{...props}
		/>
	);
}
