import { memo } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { Text } from "~/primitives/text";
import { formatTime } from "~/utils/format-time";
import { Bubble } from "./bubble";
import type { MessageRow } from "./rows";

type Props = Pick<MessageRow, "text" | "time" | "endsGroup"> & {
	state: MessageRow["state"] | "sending";
	senderName: string;
};

/** Its props are primitives, so a new message renders no row but its neighbour. */
export const MessageItem = memo(function MessageItem({
	text,
	time,
	state,
	endsGroup,
	senderName,
}: Props) {
	const { t } = useTranslation();
	return (
		<View style={styles.item(state !== null)}>
			<Bubble
				text={text}
				senderName={senderName}
				variant={state ? "outgoing" : "incoming"}
			/>
			{endsGroup && (
				<Text variant="caption" color="secondary" style={styles.status}>
					{state
						? t("messages.chat.status", {
								time: formatTime(time),
								state: t(`messages.states.${state}`),
							})
						: formatTime(time)}
				</Text>
			)}
		</View>
	);
});

const styles = StyleSheet.create((theme) => ({
	item: (isOwn: boolean) => ({
		alignItems: isOwn ? "flex-end" : "flex-start",
		paddingBottom: theme.spacing.xs,
	}),
	status: {
		paddingTop: theme.spacing.xs,
		paddingBottom: theme.spacing.sm,
		paddingHorizontal: 6,
	},
}));
