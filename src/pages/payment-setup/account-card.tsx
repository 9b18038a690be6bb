import { LinearGradient } from "expo-linear-gradient";
import { t } from "i18next";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import type { PaymentAccount, PaymentStatus } from "~/api/payment-account";
import { Badge } from "~/primitives/badge";
import { BrandMark } from "~/primitives/brand-mark";
import { Icon } from "~/primitives/icon";
import { BankIcon, CardIcon } from "~/primitives/icons";
import { Text } from "~/primitives/text";
import type { Session } from "~/state/session";
import { brandPalette } from "~/theme/palettes";
import type { Tone } from "~/theme/themes";
import { getCountryName } from "./countries";

export const CARD_HEIGHT = 160;

type Props = {
	role: Session["role"];
	status: PaymentStatus;
	/** Undefined while it loads. */
	account: PaymentAccount | undefined;
};

type CardTexts = { title: string; subtitle?: string };

const statusTones: Record<PaymentStatus, Tone> = {
	none: "neutral",
	pending: "warning",
	active: "success",
	restricted: "error",
};

function getOwnerTexts({ status, account }: Props): CardTexts {
	if (status === "none" || status === "pending") {
		return { title: t("paymentSetup.noCard") };
	}
	if (!account?.card) return { title: t("paymentSetup.cardBrands.other") };
	const { brand, last4, expiryMonth, expiryYear } = account.card;
	const brandName = t(`paymentSetup.cardBrands.${brand}`, {
		defaultValue: t("paymentSetup.cardBrands.other"),
	});
	const expiryKey = status === "restricted" ? "cardExpired" : "cardExpiry";
	return {
		title: t("paymentSetup.cardNumber", { brand: brandName, last4 }),
		subtitle: t(`paymentSetup.${expiryKey}`, {
			month: String(expiryMonth).padStart(2, "0"),
			year: expiryYear,
		}),
	};
}

function getInfluencerTexts({ account }: Props): CardTexts {
	return {
		title: t("paymentSetup.bankAccount"),
		subtitle: account?.country ? getCountryName(account.country) : undefined,
	};
}

/** The saved card or bank account, with its status. */
export function AccountCard(props: Props) {
	const { role, status } = props;
	const isOwner = role === "owner";
	const { title, subtitle } = isOwner
		? getOwnerTexts(props)
		: getInfluencerTexts(props);
	const statusText = t(`paymentSetup.status.${status}`);
	return (
		<View style={styles.card}>
			{/* White text keeps 4.5:1 over these two colors of the palette. */}
			<LinearGradient
				colors={[brandPalette[2], brandPalette[1]]}
				start={{ x: 0, y: 1 }}
				end={{ x: 1, y: 0 }}
				style={{ position: "absolute", top: 0, right: 0, bottom: 0, left: 0 }}
			/>
			<View style={styles.watermark}>
				<Icon source={BrandMark} size={168} color="onArtwork" />
			</View>
			<View style={styles.header}>
				<Icon
					source={isOwner ? CardIcon : BankIcon}
					size={32}
					color="onArtwork"
					isFilled
				/>
				<View
					accessible
					role="status"
					aria-label={t("paymentSetup.statusLabel", { status: statusText })}
				>
					<Badge label={statusText} tone={statusTones[status]} />
				</View>
			</View>
			<View>
				<Text variant="section" weight="medium" color="onArtwork">
					{title}
				</Text>
				{subtitle && (
					<Text variant="secondary" color="onArtwork">
						{subtitle}
					</Text>
				)}
			</View>
		</View>
	);
}

const styles = StyleSheet.create((theme) => ({
	card: {
		minHeight: CARD_HEIGHT,
		justifyContent: "space-between",
		gap: theme.spacing.md,
		padding: 20,
		overflow: "hidden",
		borderRadius: theme.radius.sheet,
	},
	watermark: { position: "absolute", right: 12, bottom: -44, opacity: 0.08 },
	header: {
		flexDirection: "row",
		alignItems: "flex-start",
		justifyContent: "space-between",
	},
}));
