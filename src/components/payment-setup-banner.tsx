import { router } from "expo-router";
import { useTranslation } from "react-i18next";
import { usePaymentStatus } from "~/hooks/payment-status";
import { useRole } from "~/hooks/role";
import { BankIcon, CardIcon } from "~/primitives/icons";
import { Notice } from "./notice";

/** Renders nothing once the payment account is active. */
export function PaymentSetupBanner() {
	const { t } = useTranslation();
	const role = useRole();
	const status = usePaymentStatus();
	if (!status || status === "active") return null;
	return (
		<Notice
			tone={status === "restricted" ? "error" : "warning"}
			icon={role === "owner" ? CardIcon : BankIcon}
			title={t(`paymentSetup.${role}.${status}.bannerTitle`)}
			message={t(`paymentSetup.${role}.${status}.bannerMessage`)}
			onPress={() => router.push("/payment-setup")}
		/>
	);
}
