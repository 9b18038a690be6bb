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
import {
	getQueryFallback,
	type QueryState,
	RefreshErrorNotice,
} from "~/components/states/query-state";
import { useIsOffline } from "~/hooks/offline";
import { Button } from "~/primitives/button";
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

	function loadOlder() {
		if (hasOlderMessages(messages) && !isPending) {
			mutate();
		}
	}

	return { isPending, isError, loadOlder };
}

/** The body of the chat, in each of its states. */
export function History({ conversationId, conversationQuery }: Props) {
	const { t } = useTranslation();
	const { topInset } = useScreenLayout();
	const { userId } = useRealtime().session;
	const isOffline = useIsOffline();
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

	return (
		<View style={styles.history(topInset)}>
			<View style={styles.notice}>
				<RefreshErrorNotice query={messagesQuery} />
			</View>
			<MessageList
				rows={rows}
				participantName={conversation.participant.fullName}
				onStartReached={older.loadOlder}
			/>
			{(older.isPending || older.isError) && !isOffline && (
				<View style={styles.olderStatus}>
					<Button
						variant="plain"
						size="small"
						label={t(
							older.isError ? "messages.chat.loadOlder" : "common.loading",
						)}
						isLoading={older.isPending}
						onPress={older.loadOlder}
					/>
				</View>
			)}
		</View>
	);
}

const styles = StyleSheet.create((theme) => ({
	history: (topInset: number) => ({
		flex: 1,
		marginTop: topInset,
		borderTopWidth: 1,
		borderTopColor: theme.colors.divider,
	}),
	// As a list header it would shift the messages when older ones take its space.
	olderStatus: {
		position: "absolute",
		top: theme.spacing.sm,
		alignSelf: "center",
		borderRadius: theme.radius.round,
		backgroundColor: theme.colors.raised,
		boxShadow: `0 2px 10px ${theme.colors.shadow}`,
	},
	notice: { paddingHorizontal: theme.spacing.md },
}));
