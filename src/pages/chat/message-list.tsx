import { FlashList, type FlashListRef } from "@shopify/flash-list";
import { useEffect, useRef, useState } from "react";
import { useTranslation } from "react-i18next";
import {
	type NativeScrollEvent,
	type NativeSyntheticEvent,
	type ScrollViewProps,
	View,
} from "react-native";
import {
	KeyboardChatScrollView,
	KeyboardStickyView,
} from "react-native-keyboard-controller";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { StyleSheet } from "react-native-unistyles";
import { EmptyState } from "~/components/states/empty-state";
import { IconButton } from "~/primitives/icon-button";
import { ExpandIcon, MessageIcon } from "~/primitives/icons";
import { Text } from "~/primitives/text";
import { spacing } from "~/theme/themes";
import { formatDay } from "~/utils/format-time";
import { MessageItem } from "./message-item";
import type { ChatRow } from "./rows";
import { UnsentItem } from "./unsent-item";

type Props = {
	rows: ChatRow[];
	participantName: string;
	onStartReached: () => void;
};

// Older pages are added without a jump, and a new message scrolls only a list that is at its end.
const SCROLL_ANCHORING = {
	startRenderingFromBottom: true,
	autoscrollToBottomThreshold: 0.2,
};

const SCROLL_BUTTON_POSITION = {
	position: "absolute",
	right: spacing.md,
	bottom: spacing.md,
} as const;

/** Lifts the messages as far as the keyboard lifts the composer, which sits above the safe area. */
function ChatScrollView(props: ScrollViewProps) {
	const insets = useSafeAreaInsets();
	return <KeyboardChatScrollView {...props} offset={insets.bottom} />;
}

function ChatItem({
	row,
	participantName,
}: {
	row: ChatRow;
	participantName: string;
}) {
	const { t } = useTranslation();
	if (row.type === "day") {
		return (
			<Text
				role="heading"
				variant="caption"
				color="secondary"
				align="center"
				style={styles.day}
			>
				{formatDay(row.time)}
			</Text>
		);
	}
	if (row.type === "unsent") {
		return <UnsentItem entry={row.entry} endsGroup={row.endsGroup} />;
	}
	return (
		<MessageItem
			text={row.text}
			time={row.time}
			state={row.state}
			endsGroup={row.endsGroup}
			senderName={row.state ? t("messages.you") : participantName}
		/>
	);
}

export function MessageList({ rows, participantName, onStartReached }: Props) {
	const { t } = useTranslation();
	const insets = useSafeAreaInsets();
	const listRef = useRef<FlashListRef<ChatRow>>(null);
	const [isFarFromEnd, setIsFarFromEnd] = useState(false);
	const lastRow = rows.at(-1);
	const lastUnsentKey = lastRow?.type === "unsent" ? lastRow.key : null;

	// Sending returns to the end from anywhere in the history.
	useEffect(() => {
		if (lastUnsentKey) {
			listRef.current?.scrollToEnd({ animated: true });
		}
	}, [lastUnsentKey]);

	function handleScroll({
		nativeEvent,
	}: NativeSyntheticEvent<NativeScrollEvent>) {
		const { contentSize, contentOffset, layoutMeasurement } = nativeEvent;
		const distance =
			contentSize.height - contentOffset.y - layoutMeasurement.height;
		setIsFarFromEnd(distance > layoutMeasurement.height / 2);
	}

	return (
		<>
			<FlashList
				ref={listRef}
				data={rows}
				keyExtractor={(row) => row.key}
				getItemType={(row) => row.type}
				renderItem={({ item }) => (
					<ChatItem row={item} participantName={participantName} />
				)}
				// A list that mounts under an open keyboard gets no inset, and would hide the first message.
				ListEmptyComponent={
					<EmptyState
						icon={MessageIcon}
						title={t("messages.chat.emptyTitle")}
						message={t("messages.chat.emptyMessage", { name: participantName })}
					/>
				}
				renderScrollComponent={ChatScrollView}
				maintainVisibleContentPosition={SCROLL_ANCHORING}
				onStartReached={onStartReached}
				onStartReachedThreshold={1}
				onScroll={handleScroll}
				keyboardDismissMode="interactive"
				keyboardShouldPersistTaps="handled"
				contentContainerStyle={{ paddingHorizontal: spacing.md }}
			/>
			{isFarFromEnd && (
				<KeyboardStickyView
					offset={{ opened: insets.bottom }}
					style={SCROLL_BUTTON_POSITION}
				>
					<View style={styles.scrollButton}>
						<IconButton
							icon={ExpandIcon}
							label={t("messages.chat.scrollToLatest")}
							onPress={() => listRef.current?.scrollToEnd({ animated: true })}
						/>
					</View>
				</KeyboardStickyView>
			)}
		</>
	);
}

const styles = StyleSheet.create((theme) => ({
	day: { paddingTop: theme.spacing.sm, paddingBottom: 12 },
	scrollButton: {
		borderRadius: theme.radius.round,
		backgroundColor: theme.colors.raised,
		boxShadow: `0 2px 10px ${theme.colors.shadow}`,
	},
}));
