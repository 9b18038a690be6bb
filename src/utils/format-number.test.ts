import "~/i18n";
import {
	formatAmountInput,
	formatCompactCount,
	formatMoney,
	formatShortMoney,
	getCurrencySymbol,
} from "./format-number";

it("formats cents with the currency and two decimals", () => {
	expect(formatMoney(164_000, "USD")).toBe("$1,640.00");
});

it.each([
	[102_000, "$1,020"],
	[102_050, "$1,020.50"],
])("shortens %i cents to %s without rounding", (cents, expected) => {
	expect(formatShortMoney(cents, "USD")).toBe(expected);
});

it("returns the symbol of a currency", () => {
	expect(getCurrencySymbol("EUR")).toBe("€");
});

it("formats an amount field's text without group separators", () => {
	expect(formatAmountInput(125_050)).toBe("1250.50");
});

it.each([
	[999, "999"],
	[41_290, "41.2K"],
	[184_900, "184K"],
	[999_999, "999K"],
	[1_200_000, "1.2M"],
])("abbreviates the count %i to %s", (count, expected) => {
	expect(formatCompactCount(count)).toBe(expected);
});
