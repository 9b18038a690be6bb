import { isToday } from "date-fns/isToday";
import { router } from "expo-router";
import { t } from "i18next";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import type { Conversation } from "~/api/conversation";
import { Avatar } from "~/components/image/avatar";
import { ListRow } from "~/components/item/list-row";
import { CountBadge } from "~/primitives/count-badge";
import { Text } from "~/primitives/text";
import type { OutboxEntry } from "~/realtime/outbox";
import { formatDay, formatTime } from "~/utils/format-time";

type Props = {
	/** Undefined renders the row's skeleton. */
	conversation: Conversation | undefined;
	unsentEntry: OutboxEntry | undefined;
};

/** A search's matching line, else a message that is still unsent, else the last one. */
function getPreview(conversation: Conversation, unsentEntry?: OutboxEntry) {
	const { match, lastMessageText, lastMessageAt, participant } = conversation;
	if (match) {
		return { text: match.text, time: match.sentAt };
	}
	if (unsentEntry) {
		const key = unsentEntry.errorCode
			? "messages.refusedPreview"
			: "messages.queuedPreview";
		return {
			text: t(key, { text: unsentEntry.text }),
			time: unsentEntry.createdAt,
		};
	}
	const text = lastMessageText ?? "";
	const isOwn = conversation.lastMessageSenderId !== participant.id;
	return {
		text: isOwn ? t("messages.ownPreview", { text }) : text,
		time: lastMessageAt,
	};
}

export function ConversationRow({ conversation, unsentEntry }: Props) {
	if (!conversation) {
		return <ListRow title={undefined} leading={<Avatar user={undefined} />} />;
	}
	const { id, participant, unreadCount } = conversation;
	const { text, time } = getPreview(conversation, unsentEntry);
	const timeText = time && (isToday(time) ? formatTime(time) : formatDay(time));
	const hasUnread = unreadCount > 0;
	const unreadText = hasUnread && t("messages.unread", { count: unreadCount });

	return (
		<ListRow
			title={participant.fullName}
			subtitle={text.replace(/\s+/g, " ")}
			label={[participant.fullName, unreadText, text, timeText]
				.filter(Boolean)
				.join(", ")}
			leading={<Avatar user={participant} />}
			trailing={
				<>
					<Text
						variant="caption"
						color={hasUnread ? "neutral" : "secondary"}
						weight={hasUnread ? "medium" : "regular"}
					>
						{timeText}
					</Text>
					<View style={styles.badgeSlot}>
						<CountBadge count={unreadCount} />
					</View>
				</>
			}
			onPress={() => router.push(`/chat/${id}`)}
		/>
	);
}

const styles = StyleSheet.create({
	badgeSlot: { minHeight: 22, justifyContent: "flex-end" },
});
