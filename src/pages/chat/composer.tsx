import { ImpactFeedbackStyle, impactAsync } from "expo-haptics";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { limits } from "~/api/generated/limits";
import { ErrorText } from "~/primitives/error-text";
import { Icon } from "~/primitives/icon";
import { SendIcon } from "~/primitives/icons";
import { Pressable } from "~/primitives/pressable";
import { TextInput } from "~/primitives/text-input";
import { useRealtime } from "~/realtime/context";
import { cleanText, countCharacters } from "~/utils/input/text";
import { getAccountStorage } from "~/utils/storage";

const MAXIMUM_INPUT_HEIGHT = 136;

/** The draft is stored on each change, so that leaving the chat loses no text. */
function useDraft(conversationId: string) {
	const storage = getAccountStorage(useRealtime().session.userId);
	const key = `draft-${conversationId}`;
	const [draft, setDraft] = useState(() => storage.getString(key) ?? "");

	function saveDraft(text: string) {
		setDraft(text);
		if (text === "") {
			storage.remove(key);
		} else {
			storage.set(key, text);
		}
	}

	return [draft, saveDraft] as const;
}

/** Holds the typed text itself, so that typing renders nothing else. */
export function Composer({ conversationId }: { conversationId: string }) {
	const { t } = useTranslation();
	const { outbox } = useRealtime();
	const [draft, saveDraft] = useDraft(conversationId);
	const text = cleanText(draft);
	const excessCount =
		countCharacters(text) - limits.SendMessageDto.text.maxLength;
	const canSend = text !== "" && excessCount <= 0;

	function sendMessage() {
		outbox.enqueue(conversationId, text);
		saveDraft("");
		void impactAsync(ImpactFeedbackStyle.Light);
	}

	return (
		<View style={styles.composer}>
			{excessCount > 0 && (
				<ErrorText
					message={t("messages.chat.tooLong", { count: excessCount })}
				/>
			)}
			<View style={styles.row}>
				<View style={styles.inputFrame}>
					<TextInput
						multiline
						label={t("messages.message")}
						placeholder={t("messages.message")}
						value={draft}
						onChangeText={saveDraft}
						style={styles.input}
					/>
				</View>
				<Pressable
					aria-label={t("messages.chat.send")}
					disabled={!canSend}
					onPress={sendMessage}
					style={[styles.sendButton, !canSend && styles.disabled]}
				>
					<Icon source={SendIcon} color="inverse" isFilled />
				</Pressable>
			</View>
		</View>
	);
}

const styles = StyleSheet.create((theme) => ({
	composer: {
		gap: theme.spacing.sm,
		paddingVertical: 12,
		paddingHorizontal: theme.spacing.md,
	},
	row: { flexDirection: "row", alignItems: "flex-end", gap: theme.spacing.sm },
	inputFrame: {
		flex: 1,
		flexDirection: "row",
		paddingHorizontal: theme.spacing.md,
		borderRadius: theme.radius.chip,
		backgroundColor: theme.colors.surface,
	},
	input: {
		minHeight: theme.sizes.control,
		maxHeight: MAXIMUM_INPUT_HEIGHT,
		paddingVertical: 14,
	},
	sendButton: {
		width: theme.sizes.control,
		height: theme.sizes.control,
		alignItems: "center",
		justifyContent: "center",
		borderRadius: theme.radius.round,
		backgroundColor: theme.colors.text,
	},
	disabled: { opacity: 0.4 },
}));
