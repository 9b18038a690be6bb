import { View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import Toast, { type ToastConfig } from "react-native-toast-message";
import { StyleSheet } from "react-native-unistyles";
import { sizes } from "~/theme/themes";
import { announceMessage } from "./announcement";
import { playErrorHaptic, playSuccessHaptic } from "./haptics";
import { Icon, type IconSource } from "./icon";
import { SuccessIcon, WarningIcon } from "./icons";
import { Text } from "./text";

export function showSuccessToast(message: string): void {
	playSuccessHaptic();
	announceMessage(message);
	Toast.show({ type: "success", text1: message, visibilityTime: 3000 });
}

export function showErrorToast(message: string): void {
	playErrorHaptic();
	announceMessage(message);
	Toast.show({ type: "error", text1: message, visibilityTime: 6000 });
}

type ToastCardProps = { icon: IconSource; message: string | undefined };

function ToastCard({ icon, message }: ToastCardProps) {
	if (!message) return null;
	return (
		<View role="status" style={styles.card}>
			<Icon source={icon} color="inverse" isFilled />
			<Text color="inverse" weight="medium" style={styles.message}>
				{message}
			</Text>
		</View>
	);
}

const toastConfig: ToastConfig = {
	success: ({ text1 }) => <ToastCard icon={SuccessIcon} message={text1} />,
	error: ({ text1 }) => <ToastCard icon={WarningIcon} message={text1} />,
};

export function ToastHost() {
	const insets = useSafeAreaInsets();
	// Under the header, so that a toast never covers Back.
	return <Toast config={toastConfig} topOffset={insets.top + sizes.header} />;
}

const styles = StyleSheet.create((theme) => ({
	card: {
		alignSelf: "stretch",
		marginHorizontal: theme.spacing.sm,
		flexDirection: "row",
		alignItems: "center",
		gap: theme.spacing.sm,
		paddingVertical: 12,
		paddingHorizontal: theme.spacing.md,
		borderRadius: theme.radius.card,
		backgroundColor: theme.colors.text,
		boxShadow: `0 6px 20px ${theme.colors.shadow}`,
	},
	message: { flexShrink: 1 },
}));
