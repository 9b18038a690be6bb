import { useController } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { useFilePicker } from "~/components/form/use-file-picker";
import { Cover } from "~/components/image/cover";
import { ImageIcon } from "~/primitives/icons";
import { FilePickerRow } from "./file-picker-row";
import type { SongValues } from "./schema";

export function CoverField({ isDisabled }: { isDisabled: boolean }) {
	const { t } = useTranslation();
	const { field, fieldState } = useController<SongValues, "cover">({
		name: "cover",
	});
	const savedCover = useController<SongValues, "savedCoverUrl">({
		name: "savedCoverUrl",
	}).field;
	const { pickImage } = useFilePicker();
	const coverUrl = field.value?.uri ?? savedCover.value;

	async function chooseCover() {
		const file = await pickImage();
		if (file) field.onChange(file);
	}

	function removeCover() {
		field.onChange(null);
		savedCover.onChange(null);
	}

	const commonProps = {
		icon: ImageIcon,
		errorMessage: fieldState.error?.message,
		isDisabled,
		onPress: () => void chooseCover(),
	};
	if (!coverUrl) {
		return (
			<FilePickerRow
				{...commonProps}
				label={t("songs.form.chooseCover")}
				title={t("songs.form.chooseCover")}
				description={t("songs.form.coverHint")}
			/>
		);
	}
	return (
		<FilePickerRow
			{...commonProps}
			label={t("songs.form.replaceCover")}
			title={t("songs.form.cover")}
			description={t("songs.form.replaceCoverHint")}
			preview={<Cover song={{ id: coverUrl, coverUrl, coverBlurhash: null }} />}
			removal={{ label: t("songs.form.removeCover"), onPress: removeCover }}
		/>
	);
}
