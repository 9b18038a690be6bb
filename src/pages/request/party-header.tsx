import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import type { PromotionRequest } from "~/api/request";
import { Avatar } from "~/components/image/avatar";
import { useOpenProfile } from "~/components/profile/use-open-profile";
import { getOtherParty } from "~/components/request/request-parties";
import { formatUserStatistics } from "~/components/user-statistics";
import { useRole } from "~/hooks/role";
import { Icon } from "~/primitives/icon";
import { ForwardIcon, SuccessIcon } from "~/primitives/icons";
import { Pressable } from "~/primitives/pressable";
import { Text } from "~/primitives/text";

type Props = { request: PromotionRequest; isProminent?: boolean };

/** The other side of a request, with their track record. Opens their profile. */
export function PartyHeader({ request, isProminent = false }: Props) {
	const { t } = useTranslation();
	const viewer = useRole();
	const openProfile = useOpenProfile();
	const user = getOtherParty(request, viewer);
	const showsPaymentReady =
		viewer === "influencer" && request.isOpen && request.owner.paymentReady;
	return (
		<Pressable
			accessibilityHint={t("requests.parties.viewProfile")}
			onPress={() => openProfile(user)}
			style={styles.row}
		>
			<Avatar user={user} size={isProminent ? 72 : 48} />
			<View style={styles.texts}>
				<Text variant={isProminent ? "heading" : "label"} numberOfLines={3}>
					{user.fullName}
				</Text>
				<Text variant="secondary" color="secondary">
					{formatUserStatistics(user.userStatistics)}
				</Text>
				{showsPaymentReady && (
					<View style={styles.payment}>
						<Icon source={SuccessIcon} size={16} color="success" />
						<Text variant="secondary" color="success" style={styles.texts}>
							{t("requests.parties.paymentReady")}
						</Text>
					</View>
				)}
			</View>
			{!isProminent && (
				<Icon source={ForwardIcon} size={16} color="secondary" />
			)}
		</Pressable>
	);
}

const styles = StyleSheet.create((theme) => ({
	row: { flexDirection: "row", alignItems: "center", gap: 14 },
	texts: { flex: 1 },
	payment: {
		flexDirection: "row",
		alignItems: "center",
		gap: theme.spacing.xs,
	},
}));
