import { useQuery } from "@tanstack/react-query";
import Constants from "expo-constants";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { currentUserQuery } from "~/api/user";
import { PaymentSetupBanner } from "~/components/payment-setup-banner";
import { Screen } from "~/components/screen/screen";
import { ScreenScrollView } from "~/components/screen/screen-scroll-view";
import {
	getQueryFallback,
	RefreshErrorNotice,
} from "~/components/states/query-state";
import { useRole } from "~/hooks/role";
import {
	BankIcon,
	BlockIcon,
	CardIcon,
	DeleteIcon,
	DocumentIcon,
	DownloadIcon,
	LockIcon,
	PrivacyIcon,
	ReportIcon,
} from "~/primitives/icons";
import { Text } from "~/primitives/text";
import { generatePalette } from "~/theme/palettes";
import { EmailRow } from "./email-row";
import { ProfileSummary } from "./profile-summary";
import { LinkRow, SettingsSection } from "./settings-section";
import { SignOutRow } from "./sign-out-row";
import { ThemeRow } from "./theme-row";

/** The settings stay reachable when the profile fails to load, so that Sign Out always works. */
export function MyProfilePage() {
	const { t } = useTranslation();
	const role = useRole();
	const userQuery = useQuery(currentUserQuery);
	const user = userQuery.data;
	const version = Constants.expoConfig?.version;

	return (
		<Screen
			isRoot
			title={t("profile.title")}
			palette={user && generatePalette(user.id)}
		>
			<ScreenScrollView onRefresh={userQuery.refetch}>
				<RefreshErrorNotice query={userQuery} />
				{getQueryFallback(userQuery) ?? <ProfileSummary user={user} />}
				<PaymentSetupBanner />
				<SettingsSection title={t("profile.sections.payments")}>
					<LinkRow
						icon={role === "owner" ? CardIcon : BankIcon}
						label={t(`paymentSetup.${role}.title`)}
						description={user && t(`paymentSetup.status.${user.paymentStatus}`)}
						href="/payment-setup"
					/>
					<LinkRow
						icon={DownloadIcon}
						label={t("profile.statements.title")}
						href="/account/statements"
					/>
				</SettingsSection>
				<SettingsSection title={t("profile.sections.preferences")}>
					<ThemeRow />
					<EmailRow user={user} />
				</SettingsSection>
				<SettingsSection title={t("profile.sections.account")}>
					<LinkRow
						icon={LockIcon}
						label={t("profile.password.title")}
						href="/account/password"
					/>
					<LinkRow
						icon={BlockIcon}
						label={t("safety.blockedUsers.title")}
						href="/account/blocked"
					/>
				</SettingsSection>
				<SettingsSection title={t("profile.sections.support")}>
					<LinkRow
						icon={ReportIcon}
						label={t("safety.report.title")}
						href="/report"
					/>
					<LinkRow
						icon={DocumentIcon}
						label={t("profile.terms")}
						href="/legal/terms"
					/>
					<LinkRow
						icon={PrivacyIcon}
						label={t("profile.privacy")}
						href="/legal/privacy"
					/>
				</SettingsSection>
				<SettingsSection>
					<SignOutRow />
					<LinkRow
						icon={DeleteIcon}
						label={t("profile.deletion.title")}
						href="/account/delete"
						isDestructive
					/>
				</SettingsSection>
				<View>
					{user && (
						<Text variant="caption" color="secondary" align="center">
							{t("profile.signedInAs", {
								email: user.email,
								mobile: user.mobile,
							})}
						</Text>
					)}
					{version && (
						<Text variant="caption" color="secondary" align="center">
							{t("profile.version", { version })}
						</Text>
					)}
				</View>
			</ScreenScrollView>
		</Screen>
	);
}
