import { getLocales } from "expo-localization";

const [locale] = getLocales();

export const deviceLocale = {
	languageTag: locale.languageTag,
	regionCode: locale.regionCode,
	groupSeparator: locale.digitGroupingSeparator ?? ",",
	decimalSeparator: locale.decimalSeparator ?? ".",
};
