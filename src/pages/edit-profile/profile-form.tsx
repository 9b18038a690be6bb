import { yupResolver } from "@hookform/resolvers/yup";
import { useQueryClient } from "@tanstack/react-query";
import { useState } from "react";
import { useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";
import type { Schemas } from "~/api/client";
import { limits } from "~/api/generated/limits";
import { updateCurrentUser, uploadPhoto } from "~/api/profile";
import { FormScreen } from "~/components/form/form-screen";
import { FormTextField } from "~/components/form/form-text-field";
import { useFormSubmission } from "~/components/form/use-form-submission";
import { useDevice } from "~/device/context";
import { useRole } from "~/hooks/role";
import { showSuccessToast } from "~/primitives/toast";
import { goBack } from "~/utils/navigation";
import { PhotoField } from "./photo-field";
import {
	getProfileValues,
	type ProfileValues,
	profileSchema,
	toProfileChanges,
} from "./schema";
import { SocialAccountsField } from "./social-accounts-field";

export function ProfileForm({ user }: { user: Schemas["UserResponse"] }) {
	const { t } = useTranslation();
	const role = useRole();
	const device = useDevice();
	const queryClient = useQueryClient();
	const [initialUser] = useState(user);
	const form = useForm<ProfileValues>({
		resolver: yupResolver(profileSchema),
		defaultValues: getProfileValues(user),
	});

	/** Returns the `photoId` to save: undefined keeps the photo, and null removes it. */
	async function savePhoto(photo: ProfileValues["photo"]) {
		if (photo === "unchanged") return undefined;
		if (photo === null) return null;
		const formData = new FormData();
		await device.appendFile(formData, "photo", photo);
		return uploadPhoto(formData);
	}

	const submission = useFormSubmission(form, {
		save: async (values) =>
			updateCurrentUser(queryClient, {
				...toProfileChanges(values, initialUser),
				photoId: await savePhoto(values.photo),
			}),
		onSaved: () => {
			showSuccessToast(t("profile.edit.saved"));
			goBack();
		},
		fieldNames: { photoId: "photo" },
	});

	return (
		<FormScreen
			title={t("profile.edit.title")}
			submitLabel={t("common.save")}
			submission={submission}
		>
			<PhotoField control={form.control} user={user} />
			<FormTextField
				control={form.control}
				name="fullName"
				label={t("profile.edit.fullName")}
				autoCapitalize="words"
				autoComplete="name"
			/>
			<FormTextField
				control={form.control}
				name="bio"
				label={t("common.optional", { label: t("profile.edit.bio") })}
				placeholder={t(`profile.edit.bioPlaceholder.${role}`)}
				characterLimit={limits.UpdateUserDto.bio.maxLength}
				multiline
			/>
			<SocialAccountsField form={form} />
		</FormScreen>
	);
}
