import { t } from "i18next";
import { deviceLocale } from "./locale";

// Creating an Intl formatter is slow on Hermes, and every list row needs one.
const moneyFormats = new Map<string, Intl.NumberFormat>();
const countFormat = new Intl.NumberFormat(deviceLocale.languageTag, {
	maximumFractionDigits: 1,
});

function getMoneyFormat(currency: string, fractionDigits: number) {
	const key = `${currency}:${fractionDigits}`;
	const format =
		moneyFormats.get(key) ??
		new Intl.NumberFormat(deviceLocale.languageTag, {
			style: "currency",
			currency,
			minimumFractionDigits: fractionDigits,
			maximumFractionDigits: fractionDigits,
		});
	moneyFormats.set(key, format);
	return format;
}

export function formatMoney(cents: number, currency: string): string {
	return getMoneyFormat(currency, 2).format(cents / 100);
}

/** Like `formatMoney`, but a whole amount has no decimals. */
export function formatShortMoney(cents: number, currency: string): string {
	const fractionDigits = cents % 100 === 0 ? 0 : 2;
	return getMoneyFormat(currency, fractionDigits).format(cents / 100);
}

export function getCurrencySymbol(currency: string): string {
	return getMoneyFormat(currency, 0)
		.format(0)
		.replace(/\p{Nd}/gu, "")
		.trim();
}

/** Formats `cents` as the initial text of an amount field. */
export function formatAmountInput(cents: number): string {
	return (cents / 100).toFixed(2).replace(".", deviceLocale.decimalSeparator);
}

export function formatCount(count: number): string {
	return countFormat.format(count);
}

const COUNT_UNITS = [
	{ size: 1e9, key: "common.count.billions" },
	{ size: 1e6, key: "common.count.millions" },
	{ size: 1e3, key: "common.count.thousands" },
] as const;

/** Abbreviates `count` to at most three digits, rounding down so that it never overstates. */
export function formatCompactCount(count: number): string {
	const unit = COUNT_UNITS.find(({ size }) => count >= size);
	if (!unit) return formatCount(count);
	const tenths = Math.floor((count * 10) / unit.size);
	const value = tenths < 1000 ? tenths / 10 : Math.floor(tenths / 10);
	return t(unit.key, { value: formatCount(value) });
}
