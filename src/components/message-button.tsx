import { useMutation, useQueryClient } from "@tanstack/react-query";
import { router } from "expo-router";
import { useTranslation } from "react-i18next";
import { getConversationsQuery, openConversation } from "~/api/conversation";
import { getErrorMessage } from "~/api/error-message";
import { flattenPages } from "~/api/pagination";
import { useIsOffline } from "~/hooks/offline";
import { Button, type ButtonProps } from "~/primitives/button";
import { IconButton } from "~/primitives/icon-button";
import { MessageIcon } from "~/primitives/icons";
import { showErrorToast } from "~/primitives/toast";

type Props = Pick<ButtonProps, "size" | "variant" | "style"> & {
	participantId: string;
	/** For a header that has no room for the label. */
	isIconOnly?: boolean;
};

/** Opens the chat with a user. Offline, it opens a chat that the Messages list already holds. */
export function MessageButton({
	participantId,
	isIconOnly = false,
	...buttonProps
}: Props) {
	const { t } = useTranslation();
	const queryClient = useQueryClient();
	const isOffline = useIsOffline();
	const creation = useMutation({
		mutationFn: () => openConversation(queryClient, participantId),
		onError: (error) =>
			showErrorToast(
				isOffline ? t("messages.startOffline") : getErrorMessage(error),
			),
	});

	function openChat() {
		const list = queryClient.getQueryData(getConversationsQuery().queryKey);
		const listed = flattenPages(list).find(
			({ participant }) => participant.id === participantId,
		);
		if (listed) {
			router.push(`/chat/${listed.id}`);
			return;
		}
		creation.mutate(undefined, {
			onSuccess: ({ id }) => router.push(`/chat/${id}`),
		});
	}

	if (isIconOnly) {
		return (
			<IconButton
				icon={MessageIcon}
				label={t("messages.message")}
				isDisabled={creation.isPending}
				onPress={openChat}
			/>
		);
	}
	return (
		<Button
			variant="outlined"
			size="small"
			{...buttonProps}
			icon={MessageIcon}
			label={t("messages.message")}
			isLoading={creation.isPending}
			onPress={openChat}
		/>
	);
}
