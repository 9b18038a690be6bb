import { type Control, useController } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native-unistyles";
import { useOpenSheet } from "~/components/sheet/sheet-host";
import { Button } from "~/primitives/button";
import { Field, InputFrame } from "~/primitives/field";
import { Icon } from "~/primitives/icon";
import { IconButton } from "~/primitives/icon-button";
import { ClearIcon, LinkIcon } from "~/primitives/icons";
import { Text } from "~/primitives/text";
import { RecordPicker } from "./record-picker";
import type { RelatedRecord, ReportValues } from "./schema";

type Props = { control: Control<ReportValues> };

export function RelatedRecordField({ control }: Props) {
	const { t } = useTranslation();
	const openSheet = useOpenSheet();
	const { field, fieldState } = useController({ control, name: "related" });
	const record = field.value;

	async function pickRecord() {
		const pickedRecord = await openSheet<RelatedRecord>({
			title: t("safety.report.related"),
			renderContent: (close) => <RecordPicker onPick={close} />,
		});
		if (pickedRecord) field.onChange(pickedRecord);
	}

	return (
		<Field
			label={t("common.optional", { label: t("safety.report.related") })}
			errorMessage={fieldState.error && t("safety.report.relatedGone")}
		>
			{record ? (
				<InputFrame state={fieldState.error ? "invalid" : "idle"}>
					<Icon source={LinkIcon} size={20} />
					<Text variant="label" weight="regular" style={styles.label}>
						{record.label}
					</Text>
					<IconButton
						icon={ClearIcon}
						label={t("safety.report.removeRelated", { label: record.label })}
						onPress={() => field.onChange(null)}
						style={styles.clearButton}
					/>
				</InputFrame>
			) : (
				<Button
					variant="outlined"
					icon={LinkIcon}
					label={t("safety.report.chooseRelated")}
					onPress={() => void pickRecord()}
				/>
			)}
		</Field>
	);
}

const styles = StyleSheet.create({
	label: { flex: 1, paddingVertical: 12 },
	clearButton: { marginRight: -12 },
});
