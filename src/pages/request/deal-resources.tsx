import { useMutation } from "@tanstack/react-query";
import { setStringAsync } from "expo-clipboard";
import { useTranslation } from "react-i18next";
import { Share } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import type { RequestDetail } from "~/api/request";
import { MenuRow, type MenuRowProps } from "~/components/item/menu-row";
import { openLink } from "~/components/open-link";
import { useDevice } from "~/device/context";
import { useIsOffline } from "~/hooks/offline";
import { useRole } from "~/hooks/role";
import { Card } from "~/primitives/card";
import {
	CopyIcon,
	DownloadIcon,
	ExternalIcon,
	LicenseIcon,
	ShareIcon,
} from "~/primitives/icons";
import { showErrorToast, showSuccessToast } from "~/primitives/toast";

/** The audio, the caption and the license that acceptance unlocks. */
export function DealResources({ request }: { request: RequestDetail }) {
	const rows = [...usePostRows(request), ...useLicenseRows(request)];
	if (rows.length === 0) return null;
	return (
		<Card style={styles.card}>
			{rows.map((row) => (
				<MenuRow key={row.label} {...row} />
			))}
		</Card>
	);
}

function usePostRows({ song, audioUrl }: RequestDetail): MenuRowProps[] {
	const { t } = useTranslation();
	const device = useDevice();
	const viewer = useRole();
	const isOffline = useIsOffline();
	const download = useMutation({
		mutationFn: (url: string) =>
			device.saveFile(url, `${song.artist} - ${song.title}`),
		onError: () => showErrorToast(t("requests.resources.downloadFailed")),
	});
	const caption = t("requests.resources.caption", {
		title: song.title,
		artist: song.artist,
	});

	async function copyCaption() {
		await setStringAsync(caption);
		showSuccessToast(t("requests.resources.captionCopied"));
	}

	if (viewer === "owner" || !audioUrl) return [];
	return [
		{
			icon: DownloadIcon,
			label: t("requests.resources.download"),
			description: t(
				download.isPending
					? "requests.resources.downloading"
					: "requests.resources.downloadHint",
			),
			isDisabled: isOffline || download.isPending,
			onPress: () => download.mutate(audioUrl),
		},
		{
			icon: CopyIcon,
			label: t("requests.resources.copyCaption"),
			description: caption,
			onPress: () => void copyCaption(),
		},
	];
}

function useLicenseRows(request: RequestDetail): MenuRowProps[] {
	const { t } = useTranslation();
	const viewer = useRole();
	const { licenseUrl } = request;
	if (!licenseUrl) return [];

	const isVoid = !request.isOpen && request.status !== "paid";
	const openRow = {
		icon: LicenseIcon,
		trailingIcon: ExternalIcon,
		label: t("requests.license.open"),
		description: t(`requests.license.hints.${isVoid ? "void" : viewer}`),
		onPress: () => void openLink(licenseUrl),
	};
	const shareRow = {
		icon: ShareIcon,
		label: t("requests.license.share"),
		// Android ignores `url`, and iOS would share it twice beside `message`.
		onPress: () =>
			void Share.share({ message: licenseUrl }).catch(() =>
				showErrorToast(t("requests.license.shareFailed")),
			),
	};
	return isVoid ? [openRow] : [openRow, shareRow];
}

const styles = StyleSheet.create((theme) => ({
	card: { gap: 0, paddingVertical: theme.spacing.sm },
}));
