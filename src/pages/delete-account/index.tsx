import { yupResolver } from "@hookform/resolvers/yup";
import { useState } from "react";
import { useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { Keyboard } from "react-native";
import { object } from "yup";
import { deleteAccount, getOpenDeals, type OpenDeal } from "~/api/deletion";
import { FormScreen } from "~/components/form/form-screen";
import { FormTextField } from "~/components/form/form-text-field";
import { currentPasswordSchema } from "~/components/form/password-schemas";
import { useFormSubmission } from "~/components/form/use-form-submission";
import { showSuccessToast } from "~/primitives/toast";
import { DeletionFacts } from "./deletion-facts";
import { OpenDealList } from "./open-deal-list";

const schema = object({ password: currentPasswordSchema });

export function DeleteAccountPage() {
	const { t } = useTranslation();
	const [openDeals, setOpenDeals] = useState<OpenDeal[]>([]);
	const form = useForm({
		resolver: yupResolver(schema),
		defaultValues: { password: "" },
	});
	const submission = useFormSubmission(form, {
		save: async ({ password }) => {
			Keyboard.dismiss();
			try {
				await deleteAccount(password);
			} catch (error) {
				setOpenDeals(getOpenDeals(error));
				throw error;
			}
			// The session has ended, so `onSaved` would not run.
			showSuccessToast(t("profile.deletion.done"));
		},
		confirmsDiscard: false,
	});

	return (
		<FormScreen
			title={t("profile.deletion.title")}
			submitLabel={t("profile.deletion.submit")}
			submission={submission}
			isDestructive
		>
			{openDeals.length > 0 ? (
				<OpenDealList deals={openDeals} />
			) : (
				<DeletionFacts />
			)}
			{/* Return only closes the keyboard: deleting takes a tap on the button. */}
			<FormTextField
				control={form.control}
				name="password"
				label={t("profile.deletion.password")}
				hint={t("profile.deletion.passwordHint")}
				autoComplete="current-password"
				onSubmitEditing={Keyboard.dismiss}
				isPassword
			/>
		</FormScreen>
	);
}
