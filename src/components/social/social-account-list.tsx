import { Fragment } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import type { Schemas } from "~/api/client";
import { Divider } from "~/primitives/divider";
import { Text } from "~/primitives/text";
import { SocialAccountRow } from "./social-account-row";

type Props = { accounts: Schemas["SocialAccountResponse"][] };

export function SocialAccountList({ accounts }: Props) {
	const { t } = useTranslation();
	if (accounts.length === 0) return null;
	return (
		<View>
			{accounts.map((account) => (
				<Fragment key={account.id}>
					<SocialAccountRow account={account} />
					<Divider />
				</Fragment>
			))}
			<Text variant="caption" color="secondary" style={styles.note}>
				{t("profile.social.selfReported")}
			</Text>
		</View>
	);
}

const styles = StyleSheet.create((theme) => ({
	note: { paddingTop: theme.spacing.sm },
}));
