import { t } from "i18next";

/** The names are translations, because Hermes has no Intl.DisplayNames. */
export function getCountryName(code: string): string {
	return t(`countries.${code}`, { defaultValue: code });
}

export function getCountryOptions(codes: string[]) {
	return codes
		.map((code) => ({ value: code, label: getCountryName(code) }))
		.sort((left, right) => left.label.localeCompare(right.label));
}
