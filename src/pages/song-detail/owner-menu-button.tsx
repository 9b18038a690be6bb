import { useMutation, useQueryClient } from "@tanstack/react-query";
import { router } from "expo-router";
import { useSetAtom } from "jotai";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native-unistyles";
import { getErrorMessage } from "~/api/error-message";
import { deleteSong, getSongQuery, type Song, updateSong } from "~/api/song";
import type { MenuRowProps } from "~/components/item/menu-row";
import { useConfirmation } from "~/components/sheet/use-confirmation";
import { useMenu } from "~/components/sheet/use-menu";
import { useIsOffline } from "~/hooks/offline";
import { IconButton } from "~/primitives/icon-button";
import {
	DeleteIcon,
	EditIcon,
	EyeIcon,
	EyeOffIcon,
	MoreIcon,
	WalletIcon,
} from "~/primitives/icons";
import { showErrorToast, showSuccessToast } from "~/primitives/toast";
import { unloadSongAtom } from "~/state/player";
import { goBack } from "~/utils/navigation";

function disableItem(item: MenuRowProps, reason: string | undefined) {
	return reason ? { ...item, isDisabled: true, description: reason } : item;
}

export function OwnerMenuButton({ song }: { song: Song }) {
	const { t } = useTranslation();
	const queryClient = useQueryClient();
	const isOffline = useIsOffline();
	const openMenu = useMenu();
	const requestConfirmation = useConfirmation();
	const unloadSong = useSetAtom(unloadSongAtom);

	// A refusal usually means that a deal began since the song was read.
	function reportFailure(error: Error) {
		showErrorToast(getErrorMessage(error));
		void queryClient.invalidateQueries(getSongQuery(song.id));
	}

	const activation = useMutation({
		mutationFn: (active: boolean) =>
			updateSong(queryClient, song.id, { active }),
		onSuccess: ({ active }) =>
			showSuccessToast(
				t(active ? "songs.menu.activated" : "songs.menu.deactivated"),
			),
		onError: reportFailure,
	});

	const deletion = useMutation({
		mutationFn: () => deleteSong(queryClient, song.id),
		onSuccess: () => {
			unloadSong(song.id);
			showSuccessToast(t("songs.menu.deleted"));
		},
		onError: reportFailure,
	});

	async function confirmDeletion() {
		const isConfirmed = await requestConfirmation({
			title: t("songs.menu.deleteTitle", { title: song.title }),
			message:
				song.openOfferCount > 0
					? t("songs.menu.deleteOffersMessage", { count: song.openOfferCount })
					: t("songs.menu.deleteMessage"),
			confirmLabel: t("songs.menu.delete"),
			isDestructive: true,
		});
		if (isConfirmed) deletion.mutate(undefined, { onSuccess: goBack });
	}

	function getItems(): MenuRowProps[] {
		const openEditor = () => router.push(`/songs/${song.id}/edit`);
		const dealsReason = song.hasOpenDeals
			? t("songs.menu.openDealsReason")
			: undefined;
		const addBudget = {
			icon: WalletIcon,
			label: t("songs.menu.addBudget"),
			onPress: openEditor,
		};
		const edit = {
			icon: EditIcon,
			label: t("songs.menu.edit"),
			onPress: openEditor,
		};
		const action = song.active ? "deactivate" : "activate";
		const toggleActive = {
			icon: song.active ? EyeOffIcon : EyeIcon,
			label: t(`songs.menu.${action}`),
			description: t(`songs.menu.${action}Description`),
			onPress: () => activation.mutate(!song.active),
		};
		const remove = {
			icon: DeleteIcon,
			label: t("songs.menu.delete"),
			isDestructive: true,
			onPress: () => void confirmDeletion(),
		};
		return [
			...(song.hasOpenDeals ? [addBudget] : []),
			disableItem(edit, dealsReason),
			toggleActive,
			disableItem(remove, dealsReason),
		].map((item) =>
			disableItem(
				item,
				isOffline ? t("common.offline.unavailable") : undefined,
			),
		);
	}

	return (
		<IconButton
			icon={MoreIcon}
			label={t("common.more")}
			isDisabled={activation.isPending || deletion.isPending}
			onPress={() => void openMenu(song.title, getItems())}
			style={styles.button}
		/>
	);
}

const styles = StyleSheet.create({ button: { marginRight: -10 } });
