import { useEffect, useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { useIsOffline } from "~/hooks/offline";
import { useAnnouncement } from "~/primitives/announcement";
import { Pressable } from "~/primitives/pressable";
import { Text } from "~/primitives/text";
import { showErrorToast } from "~/primitives/toast";
import { useRealtime } from "~/realtime/context";
import { Bubble } from "./bubble";
import { MessageItem } from "./message-item";
import type { UnsentRow } from "./rows";

/** Most messages are acknowledged at once; showing them as queued first would flicker. */
const QUEUED_DELAY_MS = 1500;

const REFUSAL_CODES = [
	"blocked",
	"participant_unavailable",
	"not_found",
	"too_long",
	"rate_limited",
] as const;

function useIsDelayed(createdAt: string) {
	const delayedAt = Date.parse(createdAt) + QUEUED_DELAY_MS;
	const [checkedAt, setCheckedAt] = useState(Date.now);
	useEffect(() => {
		const timer = setTimeout(
			() => setCheckedAt(delayedAt),
			delayedAt - Date.now(),
		);
		return () => clearTimeout(timer);
	}, [delayedAt]);
	return checkedAt >= delayedAt;
}

function Action({ label, onPress }: { label: string; onPress: () => void }) {
	return (
		<Pressable onPress={onPress} style={styles.action}>
			<Text variant="caption" weight="semiBold">
				{label}
			</Text>
		</Pressable>
	);
}

export function UnsentItem({
	entry,
	endsGroup,
}: Pick<UnsentRow, "entry" | "endsGroup">) {
	const { t } = useTranslation();
	const { outbox } = useRealtime();
	const isOffline = useIsOffline();
	const isDelayed = useIsDelayed(entry.createdAt);
	const { clientId, text, errorCode, createdAt } = entry;
	const refusal = REFUSAL_CODES.find((code) => code === errorCode) ?? "unknown";
	const refusalText = t(`messages.refusals.${refusal}`);
	useAnnouncement(errorCode ? refusalText : undefined);

	if (!errorCode && !isOffline && !isDelayed) {
		return (
			<MessageItem
				text={text}
				time={createdAt}
				senderName={t("messages.you")}
				state="sending"
				endsGroup={endsGroup}
			/>
		);
	}

	function retry() {
		outbox.retry(clientId);
		if (isOffline) {
			showErrorToast(t("messages.chat.stillOffline"));
		}
	}

	return (
		<View style={styles.item}>
			<Bubble
				text={text}
				senderName={t("messages.you")}
				variant={errorCode ? "refused" : "queued"}
			/>
			{errorCode && (
				<Text
					role="alert"
					variant="caption"
					color="error"
					align="right"
					style={styles.status}
				>
					{refusalText}
				</Text>
			)}
			{endsGroup && (
				<View style={styles.actions}>
					{errorCode ? (
						<Action
							label={t("messages.chat.delete")}
							onPress={() => outbox.remove(clientId)}
						/>
					) : (
						<Text variant="caption" color="secondary" style={styles.status}>
							{t("messages.states.queued")}
						</Text>
					)}
					<Action label={t("common.retry")} onPress={retry} />
				</View>
			)}
		</View>
	);
}

const styles = StyleSheet.create((theme) => ({
	item: { alignItems: "flex-end", paddingBottom: theme.spacing.xs },
	status: { paddingTop: theme.spacing.xs, paddingHorizontal: 6 },
	actions: { flexDirection: "row" },
	action: {
		minWidth: theme.sizes.touchTarget,
		minHeight: theme.sizes.touchTarget,
		alignItems: "flex-end",
		paddingTop: theme.spacing.xs,
		paddingHorizontal: 6,
	},
}));
