import { useMutation, useQuery, useQueryClient } from "@tanstack/react-query";
import { useEffect, useMemo } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import type { Conversation } from "~/api/conversation";
import {
	getMessagesQuery,
	loadOlderMessages,
	type Message,
	trimCachedMessages,
} from "~/api/message";
import { useScreenLayout } from "~/components/screen/screen-context";
import { ScreenScrollView } from "~/components/screen/screen-scroll-view";
import { EmptyState } from "~/components/states/empty-state";
import {
	getQueryFallback,
	type QueryState,
	RefreshErrorNotice,
} from "~/components/states/query-state";
import { WriteButton } from "~/components/write-button";
import { MessageIcon } from "~/primitives/icons";
import { useOutboxEntries, useRealtime } from "~/realtime/context";
import { ChatSkeleton } from "./chat-skeleton";
import { MessageList } from "./message-list";
import { buildRows, hasOlderMessages } from "./rows";
import { useReadReceipt } from "./use-read-receipt";

type Props = {
	conversationId: string;
	conversationQuery: QueryState & { data: Conversation | undefined };
};

function useOlderMessages(conversationId: string, messages: Message[] = []) {
	const queryClient = useQueryClient();
	const { mutate, isPending, isError } = useMutation({
		mutationFn: () => loadOlderMessages(queryClient, conversationId),
	});
	useEffect(
		() => () => trimCachedMessages(queryClient, conversationId),
		[queryClient, conversationId],
	);
	const hasOlder = hasOlderMessages(messages);

	function loadOlder() {
		if (hasOlder && !isPending) {
			mutate();
		}
	}

	return { hasOlder, isPending, isError, loadOlder };
}

/** The body of the chat, in each of its states. */
export function History({ conversationId, conversationQuery }: Props) {
	const { t } = useTranslation();
	const { topInset } = useScreenLayout();
	const { userId } = useRealtime().session;
	const outboxEntries = useOutboxEntries();
	const messagesQuery = useQuery(getMessagesQuery(conversationId));
	const conversation = conversationQuery.data;
	const messages = messagesQuery.data;
	const older = useOlderMessages(conversationId, messages);
	useReadReceipt(conversationId, messages);

	const rows = useMemo(
		() =>
			conversation
				? buildRows({
						userId,
						messages: messages ?? [],
						entries: outboxEntries.filter(
							(entry) => entry.conversationId === conversationId,
						),
						receipts: conversation,
					})
				: [],
		[userId, messages, outboxEntries, conversation, conversationId],
	);

	const fallback =
		getQueryFallback(conversationQuery) ??
		(rows.length === 0 ? getQueryFallback(messagesQuery) : null);
	if (fallback) {
		return <ScreenScrollView>{fallback}</ScreenScrollView>;
	}
	if (!conversation || (!messages && rows.length === 0)) {
		return <ChatSkeleton />;
	}
	const name = conversation.participant.fullName;
	if (rows.length === 0) {
		return (
			<ScreenScrollView>
				<EmptyState
					icon={MessageIcon}
					title={t("messages.chat.emptyTitle")}
					message={t("messages.chat.emptyMessage", { name })}
				/>
			</ScreenScrollView>
		);
	}

	return (
		<View style={styles.history(topInset)}>
			<View style={styles.notice}>
				<RefreshErrorNotice query={messagesQuery} />
			</View>
			<MessageList
				rows={rows}
				participantName={name}
				onStartReached={older.isError ? undefined : older.loadOlder}
				header={
					older.hasOlder ? (
						<WriteButton
							variant="plain"
							size="small"
							label={t("messages.chat.loadOlder")}
							isLoading={older.isPending}
							onPress={older.loadOlder}
						/>
					) : null
				}
			/>
		</View>
	);
}

const styles = StyleSheet.create((theme) => ({
	history: (topInset: number) => ({ flex: 1, marginTop: topInset }),
	notice: { paddingHorizontal: theme.spacing.md },
}));
