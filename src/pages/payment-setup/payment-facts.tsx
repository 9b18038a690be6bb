import { useQuery } from "@tanstack/react-query";
import { useTranslation } from "react-i18next";
import { settingsQuery } from "~/api/settings";
import { FactRow } from "~/components/item/fact-row";
import { Card } from "~/primitives/card";
import { PrivacyIcon, SuccessIcon, WalletIcon } from "~/primitives/icons";
import type { Session } from "~/state/session";
import { formatMoney } from "~/utils/format-number";

export function PaymentFacts({ role }: Pick<Session, "role">) {
	const { t } = useTranslation();
	const { data: settings } = useQuery(settingsQuery);
	const feeText =
		settings &&
		t(`paymentSetup.${role}.fee`, {
			percent: settings.feePercent,
			minimum: formatMoney(settings.minimumFeeCents, settings.currency),
		});
	return (
		<Card>
			<FactRow icon={SuccessIcon} text={t(`paymentSetup.${role}.timing`)} />
			<FactRow icon={WalletIcon} text={feeText} />
			<FactRow icon={PrivacyIcon} text={t(`paymentSetup.${role}.privacy`)} />
		</Card>
	);
}
