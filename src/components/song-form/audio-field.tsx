import { useController, useFormContext } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { useFilePicker } from "~/components/form/use-file-picker";
import { playErrorHaptic } from "~/primitives/haptics";
import { MusicIcon, UploadIcon } from "~/primitives/icons";
import { formatFileSize, MAXIMUM_AUDIO_BYTES } from "./audio-file";
import { FilePickerRow } from "./file-picker-row";
import type { SongValues } from "./schema";

type Props = {
	/** The song already has audio, which a picked file replaces. */
	isReplacement: boolean;
	isDisabled: boolean;
	/** Undefined unless the file is being sent. */
	uploadPercent: number | undefined;
};

export function AudioField({
	isReplacement,
	isDisabled,
	uploadPercent,
}: Props) {
	const { t } = useTranslation();
	const { trigger, clearErrors } = useFormContext<SongValues>();
	const { field, fieldState } = useController<SongValues, "audio">({
		name: "audio",
	});
	const { pickAudio } = useFilePicker();
	const file = field.value;
	const label = t(
		file || isReplacement ? "songs.audio.replace" : "songs.audio.choose",
	);

	async function chooseFile() {
		const pickedFile = await pickAudio();
		if (!pickedFile) return;
		field.onChange(pickedFile);
		if (!(await trigger("audio"))) playErrorHaptic();
	}

	function removeFile() {
		clearErrors("audio");
		field.onChange(null);
	}

	return (
		<FilePickerRow
			label={label}
			title={file?.name ?? label}
			description={
				file
					? formatFileSize(file.sizeBytes)
					: t("songs.audio.hint", { size: formatFileSize(MAXIMUM_AUDIO_BYTES) })
			}
			icon={file ? MusicIcon : UploadIcon}
			errorMessage={fieldState.error?.message}
			isDisabled={isDisabled}
			onPress={() => void chooseFile()}
			removal={
				file
					? { label: t("songs.audio.remove"), onPress: removeFile }
					: undefined
			}
		>
			{uploadPercent !== undefined && (
				<View
					accessible
					role="progressbar"
					aria-label={t("songs.upload.progressLabel")}
					aria-valuemin={0}
					aria-valuemax={100}
					aria-valuenow={uploadPercent}
					style={styles.track}
				>
					<View style={styles.fill(uploadPercent)} />
				</View>
			)}
		</FilePickerRow>
	);
}

const styles = StyleSheet.create((theme) => ({
	track: {
		position: "absolute",
		left: 0,
		right: 0,
		bottom: 0,
		backgroundColor: theme.colors.divider,
	},
	fill: (percent: number) => ({
		width: `${percent}%`,
		height: 4,
		backgroundColor: theme.colors.text,
	}),
}));
