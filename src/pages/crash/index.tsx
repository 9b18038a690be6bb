import type { ErrorBoundaryProps } from "expo-router";
import { useTranslation } from "react-i18next";
import { ScrollView } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { EmptyState } from "~/components/states/empty-state";
import { Button } from "~/primitives/button";
import { RetryIcon, WarningIcon } from "~/primitives/icons";

/** Replaces the root layout after a render error, so it uses none of that layout's providers. */
export function CrashPage({ retry }: ErrorBoundaryProps) {
	const { t } = useTranslation();
	return (
		<ScrollView style={styles.page}>
			<EmptyState
				icon={WarningIcon}
				title={t("common.crash.title")}
				message={t("common.crash.message")}
				action={
					<Button
						icon={RetryIcon}
						label={t("common.retry")}
						onPress={() => void retry()}
					/>
				}
			/>
		</ScrollView>
	);
}

const styles = StyleSheet.create((theme, runtime) => ({
	page: {
		paddingTop: runtime.insets.top + theme.spacing.xl,
		paddingHorizontal: theme.spacing.md,
		backgroundColor: theme.colors.background,
	},
}));
