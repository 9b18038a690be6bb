import { useTranslation } from "react-i18next";
import { useConfirmation } from "~/components/sheet/use-confirmation";
import { useDevice } from "~/device/context";
import type { PickResult } from "~/device/types";
import { showErrorToast } from "~/primitives/toast";

/** Returns the pickers. Each explains a failure or a denial, and then resolves with undefined. */
export function useFilePicker() {
	const { t } = useTranslation();
	const device = useDevice();
	const requestConfirmation = useConfirmation();

	async function offerSettings(kind: "audio" | "image") {
		const isConfirmed = await requestConfirmation({
			title: t(`common.picker.${kind}.permissionTitle`),
			message: t(`common.picker.${kind}.permissionMessage`),
			confirmLabel: t("common.openSettings"),
		});
		if (isConfirmed) await device.openSettings();
	}

	async function getPickedFile<File>(
		kind: "audio" | "image",
		picking: Promise<PickResult<File>>,
	) {
		const result = await picking.catch(() =>
			showErrorToast(t(`common.picker.${kind}.unreadable`)),
		);
		if (result?.status === "denied") await offerSettings(kind);
		return result?.status === "picked" ? result.file : undefined;
	}

	return {
		pickAudio: () => getPickedFile("audio", device.pickAudio()),
		pickImage: () => getPickedFile("image", device.pickSquareImage()),
	};
}
