import { useTranslation } from "react-i18next";
import { useConfirmation } from "~/components/sheet/use-confirmation";
import { useDevice } from "~/device/context";
import type { AudioFile } from "~/device/types";
import { showErrorToast } from "~/primitives/toast";

/** Returns a function that picks an audio file, and offers Settings after a denial. */
export function useAudioPicker() {
	const { t } = useTranslation();
	const device = useDevice();
	const requestConfirmation = useConfirmation();

	return async function pickAudio(): Promise<AudioFile | undefined> {
		const result = await device.pickAudio().catch(() => {
			showErrorToast(t("songs.audio.unreadable"));
		});
		if (result?.status === "picked") return result.file;
		const shouldOpenSettings =
			result?.status === "denied" &&
			(await requestConfirmation({
				title: t("songs.audio.permissionTitle"),
				message: t("songs.audio.permissionMessage"),
				confirmLabel: t("common.photoPermission.confirm"),
			}));
		if (shouldOpenSettings) await device.openSettings();
		return undefined;
	};
}
