import { type UseFormReturn, useFieldArray } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { SectionTitle } from "~/components/section-title";
import { Button } from "~/primitives/button";
import { AddIcon } from "~/primitives/icons";
import { Text } from "~/primitives/text";
import { MAXIMUM_ACCOUNT_COUNT, type ProfileValues } from "./schema";
import { createEmptyAccount } from "./social-account";
import { SocialAccountCard } from "./social-account-card";

type Props = { form: UseFormReturn<ProfileValues> };

export function SocialAccountsField({ form }: Props) {
	const { t } = useTranslation();
	const { fields, append, remove } = useFieldArray({
		control: form.control,
		name: "socialAccounts",
	});
	const maximum = MAXIMUM_ACCOUNT_COUNT;

	function addAccount() {
		append(createEmptyAccount(form.getValues("socialAccounts")), {
			focusName: `socialAccounts.${fields.length}.handle`,
		});
	}

	return (
		<>
			<View>
				<SectionTitle title={t("profile.social.title")} />
				<Text variant="secondary" color="secondary">
					{t("profile.edit.socialHint", { maximum })}
				</Text>
			</View>
			{fields.map((field, index) => (
				<SocialAccountCard
					key={field.id}
					form={form}
					index={index}
					onRemove={() => remove(index)}
				/>
			))}
			{fields.length < maximum ? (
				<Button
					variant="outlined"
					icon={AddIcon}
					label={t("profile.edit.addAccount")}
					onPress={addAccount}
				/>
			) : (
				<Text variant="secondary" color="secondary" align="center">
					{t("profile.edit.accountLimit", { maximum })}
				</Text>
			)}
		</>
	);
}
