import { useTranslation } from "react-i18next";
import { useConfirmation } from "~/components/sheet/use-confirmation";
import { useDevice } from "~/device/context";
import type { LocalFile } from "~/device/types";
import { showErrorToast } from "~/primitives/toast";

/** Returns a function that picks a square image, and offers Settings after a denial. */
export function useImagePicker() {
	const { t } = useTranslation();
	const device = useDevice();
	const requestConfirmation = useConfirmation();

	async function offerSettings() {
		const isConfirmed = await requestConfirmation({
			title: t("common.photoPermission.title"),
			message: t("common.photoPermission.message"),
			confirmLabel: t("common.photoPermission.confirm"),
		});
		if (isConfirmed) await device.openSettings();
	}

	return async function pickImage(): Promise<LocalFile | undefined> {
		try {
			const result = await device.pickSquareImage();
			if (result.status === "picked") return result.file;
			if (result.status === "denied") await offerSettings();
		} catch {
			showErrorToast(t("common.unreadableImage"));
		}
		return undefined;
	};
}
