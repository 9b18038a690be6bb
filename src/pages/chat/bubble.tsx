import { setStringAsync } from "expo-clipboard";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native-unistyles";
import { openLink } from "~/components/open-link";
import { Pressable } from "~/primitives/pressable";
import { Text } from "~/primitives/text";
import { showSuccessToast } from "~/primitives/toast";
import { splitLinks } from "./links";

type Props = {
	text: string;
	senderName: string;
	variant: "incoming" | "outgoing" | "queued" | "refused";
};

export function Bubble({ text, senderName, variant }: Props) {
	const { t } = useTranslation();
	styles.useVariants({ variant });
	const color = variant === "outgoing" ? "inverse" : "neutral";

	async function copyText() {
		await setStringAsync(text);
		showSuccessToast(t("messages.chat.copied"));
	}

	// The text is the accessible element, so that a screen reader also reaches its links.
	return (
		<Pressable
			role="none"
			accessible={false}
			tabIndex={-1}
			onLongPress={copyText}
			style={styles.bubble}
		>
			<Text
				variant="label"
				weight="regular"
				color={color}
				aria-label={t("messages.chat.bubble", { name: senderName, text })}
				accessibilityActions={[
					{ name: "copy", label: t("messages.chat.copy") },
				]}
				onAccessibilityAction={copyText}
			>
				{splitLinks(text).map(({ startIndex, text: segmentText, url }) =>
					url ? (
						<Text
							key={startIndex}
							role="link"
							variant="label"
							weight="regular"
							color={color}
							onPress={() => void openLink(url)}
							onLongPress={copyText}
							style={styles.link}
						>
							{segmentText}
						</Text>
					) : (
						segmentText
					),
				)}
			</Text>
		</Pressable>
	);
}

const styles = StyleSheet.create((theme) => ({
	bubble: {
		maxWidth: "80%",
		paddingVertical: theme.spacing.sm,
		paddingHorizontal: 13,
		borderRadius: 20,
		borderWidth: 1,
		variants: {
			variant: {
				incoming: {
					backgroundColor: theme.colors.surface,
					borderColor: "transparent",
				},
				outgoing: {
					backgroundColor: theme.colors.text,
					borderColor: theme.colors.text,
				},
				queued: {
					borderStyle: "dashed",
					borderColor: theme.colors.secondaryText,
				},
				refused: {
					borderStyle: "dashed",
					borderColor: theme.colors.tone.error,
				},
			},
		},
	},
	link: { textDecorationLine: "underline" },
}));
