import { t } from "i18next";

/** The names are translations, because Hermes has no Intl.DisplayNames. */
export function getCountryName(code: string): string {
	return t(`countries.${code}`, { defaultValue: code });
}

/** Lists `firstCode` first, if `codes` has it, and the others by name. */
export function getCountryOptions(codes: string[], firstCode: string | null) {
	const options = codes
		.map((code) => ({ value: code, label: getCountryName(code) }))
		.sort((left, right) => left.label.localeCompare(right.label));
	return [
		...options.filter(({ value }) => value === firstCode),
		...options.filter(({ value }) => value !== firstCode),
	];
}
