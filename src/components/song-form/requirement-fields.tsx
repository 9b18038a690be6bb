import { useController, useFormContext } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { KeyboardController } from "react-native-keyboard-controller";
import { StyleSheet } from "react-native-unistyles";
import { enumValues, limits } from "~/api/generated/limits";
import { FormTextField } from "~/components/form/form-text-field";
import { Chip } from "~/primitives/chip";
import { Field } from "~/primitives/field";
import type { SongValues } from "./schema";

export function RequirementFields() {
	const { t } = useTranslation();
	const { control } = useFormContext<SongValues>();
	return (
		<>
			<FormTextField
				control={control}
				name="brief"
				label={t("common.optional", { label: t("songs.form.brief") })}
				placeholder={t("songs.form.briefPlaceholder")}
				characterLimit={limits.ContentRequirementsDto.brief.maxLength}
				multiline
			/>
			<PlatformsField />
			<FormTextField
				control={control}
				name="deliveryDays"
				label={t("songs.form.deliveryDays")}
				hint={t("songs.form.deliveryDaysHint")}
				inputMode="numeric"
			/>
			<FormTextField
				control={control}
				name="soundUrl"
				label={t("common.optional", { label: t("songs.form.soundUrl") })}
				hint={t("songs.form.soundUrlHint")}
				inputMode="url"
				textContentType="URL"
				autoCapitalize="none"
				autoCorrect={false}
				onSubmitEditing={() => void KeyboardController.dismiss()}
			/>
		</>
	);
}

function PlatformsField() {
	const { t } = useTranslation();
	const { field } = useController<SongValues, "platforms">({
		name: "platforms",
	});

	// Filtering the full list keeps the platforms in one order.
	function togglePlatform(toggled: SongValues["platforms"][number]) {
		field.onChange(
			enumValues.Platform.filter(
				(platform) => field.value.includes(platform) !== (platform === toggled),
			),
		);
	}

	return (
		<Field
			label={t("songs.form.platforms")}
			hint={t("songs.form.platformsHint")}
		>
			<View style={styles.chips}>
				{enumValues.Platform.map((platform) => (
					<Chip
						key={platform}
						role="checkbox"
						label={t(`profile.platforms.${platform}`)}
						isSelected={field.value.includes(platform)}
						onPress={() => togglePlatform(platform)}
					/>
				))}
			</View>
		</Field>
	);
}

const styles = StyleSheet.create((theme) => ({
	chips: {
		flexDirection: "row",
		flexWrap: "wrap",
		columnGap: theme.spacing.sm,
	},
}));
