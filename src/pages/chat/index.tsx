import { useQuery, useQueryClient } from "@tanstack/react-query";
import { useLocalSearchParams } from "expo-router";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native-unistyles";
import {
	type Conversation,
	findListedConversation,
	getConversationQuery,
} from "~/api/conversation";
import { isNotFoundError } from "~/api/error";
import { Avatar } from "~/components/image/avatar";
import { SafetyMenuButton } from "~/components/safety/safety-menu-button";
import { Screen } from "~/components/screen/screen";
import { Text } from "~/primitives/text";
import { Composer } from "./composer";
import { History } from "./history";

function ChatFooter({ conversation }: { conversation: Conversation }) {
	const { t } = useTranslation();
	const { id, participant, sendRefusal } = conversation;
	if (!sendRefusal) {
		return <Composer key={id} conversationId={id} />;
	}
	return (
		<Text
			role="status"
			variant="secondary"
			color="secondary"
			align="center"
			style={styles.refusal}
		>
			{t(`messages.closed.${sendRefusal}`, { name: participant.fullName })}
		</Text>
	);
}

export function ChatPage() {
	const { t } = useTranslation();
	const { id } = useLocalSearchParams<{ id: string }>();
	const queryClient = useQueryClient();
	const query = useQuery({
		...getConversationQuery(id),
		initialData: () => findListedConversation(queryClient, id),
	});
	const isGone = isNotFoundError(query.error);
	const conversation = isGone ? undefined : query.data;

	return (
		<Screen
			title={conversation?.participant.fullName}
			headerLeading={
				!isGone && <Avatar user={conversation?.participant} size={36} />
			}
			headerActions={
				conversation && (
					<SafetyMenuButton user={conversation.participant} relatedId={id} />
				)
			}
			offlineMessage={t("messages.chat.offline")}
			footer={conversation && <ChatFooter conversation={conversation} />}
		>
			<History conversationId={id} conversationQuery={query} />
		</Screen>
	);
}

const styles = StyleSheet.create((theme) => ({
	refusal: { padding: theme.spacing.md },
}));
