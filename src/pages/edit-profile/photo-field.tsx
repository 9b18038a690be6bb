import { type Control, useController } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import type { Schemas } from "~/api/client";
import { useFilePicker } from "~/components/form/use-file-picker";
import { Avatar } from "~/components/image/avatar";
import { Button } from "~/primitives/button";
import { ErrorText } from "~/primitives/error-text";
import { CameraIcon } from "~/primitives/icons";
import type { ProfileValues } from "./schema";

export const PHOTO_SIZE = 104;

type Props = {
	control: Control<ProfileValues>;
	user: Schemas["UserSummaryResponse"];
};

export function PhotoField({ control, user }: Props) {
	const { t } = useTranslation();
	const { pickImage } = useFilePicker();
	const { field, fieldState } = useController({ control, name: "photo" });
	const photoUrl =
		field.value === "unchanged" ? user.photoUrl : (field.value?.uri ?? null);

	async function pickPhoto() {
		const file = await pickImage();
		if (file) field.onChange(file);
	}

	return (
		<View style={styles.field}>
			<Avatar user={{ ...user, photoUrl }} size={PHOTO_SIZE} />
			<View style={styles.buttons}>
				<Button
					variant="outlined"
					size="small"
					icon={CameraIcon}
					label={t(`profile.edit.${photoUrl ? "changePhoto" : "addPhoto"}`)}
					onPress={() => void pickPhoto()}
				/>
				{photoUrl && (
					<Button
						variant="plain"
						size="small"
						label={t("profile.edit.removePhoto")}
						onPress={() => field.onChange(null)}
					/>
				)}
			</View>
			<ErrorText message={fieldState.error?.message} />
		</View>
	);
}

const styles = StyleSheet.create((theme) => ({
	field: { alignItems: "center", gap: 12 },
	buttons: {
		flexDirection: "row",
		flexWrap: "wrap",
		justifyContent: "center",
		gap: theme.spacing.sm,
	},
}));
