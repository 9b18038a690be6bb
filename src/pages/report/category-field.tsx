import { type Control, useController } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { enumValues } from "~/api/generated/limits";
import { Chip } from "~/primitives/chip";
import { Field } from "~/primitives/field";
import type { ReportValues } from "./schema";

export function CategoryField({ control }: { control: Control<ReportValues> }) {
	const { t } = useTranslation();
	const { field, fieldState } = useController({ control, name: "category" });
	const label = t("safety.report.category");
	return (
		<Field label={label} errorMessage={fieldState.error?.message}>
			<View role="radiogroup" aria-label={label} style={styles.chips}>
				{enumValues.ReportCategory.map((category) => (
					<View key={category} style={styles.chip}>
						<Chip
							label={t(`safety.report.categories.${category}`)}
							isSelected={category === field.value}
							onPress={() => field.onChange(category)}
						/>
					</View>
				))}
			</View>
		</Field>
	);
}

const styles = StyleSheet.create({
	chips: { flexDirection: "row", flexWrap: "wrap", columnGap: 8, rowGap: 2 },
	chip: { flexGrow: 1, minWidth: "30%" },
});
