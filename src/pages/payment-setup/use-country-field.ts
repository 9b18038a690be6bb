import { useQuery } from "@tanstack/react-query";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { settingsQuery } from "~/api/settings";
import { playErrorHaptic } from "~/primitives/haptics";
import { deviceLocale } from "~/utils/locale";
import { getCountryOptions } from "./countries";

/** The payout country, which defaults to the device's region where payouts reach it. */
export function useCountryField() {
	const { t } = useTranslation();
	const codes = useQuery(settingsQuery).data?.payoutCountries ?? [];
	const [chosenCode, setChosenCode] = useState<string>();
	const [isValidated, setIsValidated] = useState(false);
	const value =
		chosenCode ?? codes.find((code) => code === deviceLocale.regionCode);

	function validateCountry(): boolean {
		setIsValidated(true);
		if (!value) playErrorHaptic();
		return value !== undefined;
	}

	return {
		validateCountry,
		countryField: {
			label: t("paymentSetup.country"),
			hint: t("paymentSetup.countryHint"),
			errorMessage:
				isValidated && !value ? t("paymentSetup.countryRequired") : undefined,
			options: getCountryOptions(codes, deviceLocale.regionCode),
			value,
			onChange: setChosenCode,
		},
	};
}
