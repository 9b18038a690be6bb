import { type UseFormReturn, useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import type { Schemas } from "~/api/client";
import { enumValues } from "~/api/generated/limits";
import { FormTextField } from "~/components/form/form-text-field";
import { SelectField } from "~/components/form/select-field";
import { platformIcons } from "~/components/social/platforms";
import { Card } from "~/primitives/card";
import { IconButton } from "~/primitives/icon-button";
import { DeleteIcon } from "~/primitives/icons";
import { Text } from "~/primitives/text";
import type { ProfileValues } from "./schema";
import { deriveProfileUrl, detectPlatform } from "./social-account";

type Props = {
	form: UseFormReturn<ProfileValues>;
	index: number;
	onRemove: () => void;
};

const verbatimInputProps = {
	autoCapitalize: "none",
	autoCorrect: false,
	autoComplete: "off",
} as const;

export function SocialAccountCard({ form, index, onRemove }: Props) {
	const { t } = useTranslation();
	const { control } = form;
	const path = `socialAccounts.${index}` as const;
	const platform = useWatch({ control, name: `${path}.platform` });
	const title = t("profile.edit.account", { number: index + 1 });

	function setIdentity(handle: string, newPlatform: Schemas["Platform"]) {
		const account = form.getValues(path);
		const options = {
			shouldDirty: true,
			shouldValidate: form.formState.isSubmitted,
		};
		// On "other", a link that the user typed does not follow from the handle, so it is kept.
		const hasTypedLink =
			newPlatform === "other" &&
			account.profileUrl !== deriveProfileUrl(account.handle, account.platform);
		form.setValue(`${path}.platform`, newPlatform, options);
		form.setValue(`${path}.handle`, handle, options);
		if (!hasTypedLink) {
			const profileUrl = deriveProfileUrl(handle, newPlatform);
			form.setValue(`${path}.profileUrl`, profileUrl, options);
		}
	}

	return (
		<Card role="group" aria-label={title} style={styles.card}>
			<View style={styles.header}>
				<Text variant="label" style={styles.title}>
					{title}
				</Text>
				<IconButton
					icon={DeleteIcon}
					label={t("profile.edit.removeAccount", { number: index + 1 })}
					onPress={onRemove}
				/>
			</View>
			<SelectField
				label={t("profile.edit.platform")}
				options={enumValues.Platform.map((value) => ({
					value,
					label: t(`profile.platforms.${value}`),
					icon: platformIcons[value],
				}))}
				value={platform}
				onChange={(value) =>
					setIdentity(form.getValues(`${path}.handle`), value)
				}
			/>
			<FormTextField
				control={control}
				name={`${path}.handle`}
				label={t("profile.edit.handle")}
				placeholder={t("profile.edit.handlePlaceholder")}
				inputMode="email"
				onChangeText={(text) =>
					setIdentity(text, detectPlatform(text, platform))
				}
				{...verbatimInputProps}
			/>
			{/* A number pad has no K or M. */}
			<FormTextField
				control={control}
				name={`${path}.followers`}
				label={t("profile.edit.followers")}
				placeholder={t("profile.edit.followersPlaceholder")}
				keyboardType="numbers-and-punctuation"
				{...verbatimInputProps}
			/>
			<FormTextField
				control={control}
				name={`${path}.profileUrl`}
				label={t("profile.edit.link")}
				placeholder={t("profile.edit.linkPlaceholder")}
				inputMode="url"
				{...verbatimInputProps}
			/>
		</Card>
	);
}

const styles = StyleSheet.create({
	card: { gap: 12 },
	header: {
		flexDirection: "row",
		alignItems: "center",
		marginVertical: -10,
		marginRight: -10,
	},
	title: { flex: 1 },
});
