import { useInfiniteQuery } from "@tanstack/react-query";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { type Conversation, getConversationsQuery } from "~/api/conversation";
import { flattenPages } from "~/api/pagination";
import { FirstStepButton } from "~/components/first-step-button";
import { PagedList } from "~/components/screen/paged-list";
import { Screen } from "~/components/screen/screen";
import { EmptyState } from "~/components/states/empty-state";
import { NoResults } from "~/components/states/no-results";
import { useDebouncedValue } from "~/hooks/debounced-value";
import { useRole } from "~/hooks/role";
import { MessagesIcon } from "~/primitives/icons";
import { SearchField } from "~/primitives/search-field";
import { useOutboxEntries } from "~/realtime/context";
import { brandPalette } from "~/theme/palettes";
import { cleanText } from "~/utils/input/text";
import { ConversationRow } from "./conversation-row";

/** A live message changes a row's time and leaves its position in the cache. */
function sortByLastMessage(conversations: Conversation[]) {
	return conversations.sort((first, second) =>
		(second.lastMessageAt ?? "").localeCompare(first.lastMessageAt ?? ""),
	);
}

function NoConversations() {
	const { t } = useTranslation();
	const role = useRole();
	return (
		<EmptyState
			icon={MessagesIcon}
			title={t("messages.empty.title")}
			message={t(`messages.empty.${role}`)}
			action={<FirstStepButton />}
		/>
	);
}

export function MessagesPage() {
	const { t } = useTranslation();
	const [searchText, setSearchText] = useState("");
	const search = useDebouncedValue(cleanText(searchText));
	const query = useInfiniteQuery(getConversationsQuery(search));
	const outboxEntries = useOutboxEntries();
	const conversations =
		query.data && sortByLastMessage(flattenPages(query.data));

	return (
		<Screen
			isRoot
			title={t("messages.title")}
			palette={brandPalette}
			offlineMessage={t("messages.chat.offline")}
		>
			<PagedList
				query={query}
				items={conversations}
				header={
					<SearchField
						label={t("messages.search")}
						value={searchText}
						onChangeText={setSearchText}
					/>
				}
				renderItem={(conversation) => (
					<ConversationRow
						conversation={conversation}
						unsentEntry={outboxEntries.findLast(
							(entry) => entry.conversationId === conversation?.id,
						)}
					/>
				)}
				emptyState={
					search ? (
						<NoResults search={search} onClear={() => setSearchText("")} />
					) : (
						<NoConversations />
					)
				}
			/>
		</Screen>
	);
}
