import { router } from "expo-router";
import { useTranslation } from "react-i18next";
import { ScrollView, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { StyleSheet } from "react-native-unistyles";
import { Notice } from "~/components/notice";
import { BrandMark } from "~/primitives/brand-mark";
import { Button } from "~/primitives/button";
import { Icon } from "~/primitives/icon";
import { LockIcon } from "~/primitives/icons";
import { Text } from "~/primitives/text";
import { useSessionEndReason } from "~/state/session";
import { CoverCollage } from "./cover-collage";

export function WelcomePage() {
	const { t } = useTranslation();
	const insets = useSafeAreaInsets();
	const sessionEndReason = useSessionEndReason();
	return (
		<ScrollView
			bounces={false}
			style={styles.page}
			contentContainerStyle={{ flexGrow: 1 }}
		>
			<CoverCollage />
			<View style={styles.content(insets.bottom)}>
				<View style={styles.brand}>
					<Icon source={BrandMark} size={32} />
					<Text variant="heading">{t("common.appName")}</Text>
				</View>
				<Text role="heading" variant="display" maxFontSizeMultiplier={1.4}>
					{t("auth.welcome.title")}
				</Text>
				<Text variant="label" weight="regular" color="secondary">
					{t("auth.welcome.message")}
				</Text>
				<View style={styles.actions}>
					{sessionEndReason === "expired" && (
						<Notice
							tone="info"
							icon={LockIcon}
							title={t("auth.sessionEnded.title")}
							message={t("auth.sessionEnded.message")}
						/>
					)}
					<Button
						label={t("auth.welcome.signUp")}
						onPress={() => router.push("/sign-up")}
					/>
					<Button
						variant="outlined"
						label={t("auth.signIn.title")}
						onPress={() => router.push("/sign-in")}
					/>
				</View>
			</View>
		</ScrollView>
	);
}

const styles = StyleSheet.create((theme) => ({
	page: { backgroundColor: theme.colors.background },
	content: (bottomInset: number) => ({
		gap: 12,
		padding: theme.spacing.md,
		paddingBottom: bottomInset + theme.spacing.md,
	}),
	brand: { flexDirection: "row", alignItems: "center", gap: theme.spacing.sm },
	actions: { gap: theme.spacing.sm, paddingTop: theme.spacing.lg },
}));
