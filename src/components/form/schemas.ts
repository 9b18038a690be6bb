import { t } from "i18next";
import { string } from "yup";
import { getFieldErrorMessage } from "~/api/error-message";
import { formatMoney } from "~/utils/format-number";
import { parseAmount } from "~/utils/input/amount";
import type { ParseResult } from "~/utils/input/parse-result";
import { cleanText, countCharacters } from "~/utils/input/text";
import { deviceLocale } from "~/utils/locale";

/** A text field whose rule is `getError`, which returns a message or undefined. */
export function createFieldSchema(
	getError: (text: string) => string | undefined,
) {
	return string()
		.defined()
		.test((text, context) => {
			const message = getError(text);
			// yup interpolates `${…}` in a string message, but not in a function's result.
			return message ? context.createError({ message: () => message }) : true;
		});
}

type TextLimits = { minLength?: number; maxLength: number };

/** Free text, counted as the server counts it. It is optional when `minLength` is 0 or absent. */
export function createTextSchema({ minLength = 0, maxLength }: TextLimits) {
	return createFieldSchema((text) => {
		const length = countCharacters(cleanText(text));
		if (length > maxLength) {
			return t("fieldErrors.maxLength", { maximum: maxLength });
		}
		if (length >= minLength) return undefined;
		return minLength === 1
			? t("fieldErrors.required")
			: t("fieldErrors.minLength", { minimum: minLength });
	});
}

/** Text that `parse` must accept. Read its value with `getParsedValue`. */
export function createParsedSchema(
	parse: (text: string) => ParseResult<unknown>,
) {
	return createFieldSchema((text) => {
		const result = parse(text);
		return "error" in result ? getFieldErrorMessage(result.error) : undefined;
	});
}

/** Unwraps the result for a text that its schema has already accepted. */
export function getParsedValue<Value>(result: ParseResult<Value>): Value {
	if ("error" in result) {
		throw new Error(`Validated text failed to parse: error=${result.error}`);
	}
	return result.value;
}

export function parseTypedAmount(text: string): ParseResult<number> {
	return parseAmount(text, deviceLocale.groupSeparator);
}

type AmountLimits = { minimum: number; maximum: number };

/** Returns the cents of `text`, or undefined while it is not an amount within `limits`. */
export function getValidCents(
	text: string,
	{ minimum, maximum }: AmountLimits,
): number | undefined {
	const result = parseTypedAmount(text);
	if ("error" in result) return undefined;
	return result.value >= minimum && result.value <= maximum
		? result.value
		: undefined;
}

export function createAmountSchema(limits: AmountLimits, currency: string) {
	return createFieldSchema((text) => {
		const result = parseTypedAmount(text);
		if ("error" in result) return getFieldErrorMessage(result.error);
		if (result.value < limits.minimum) {
			const minimum = formatMoney(limits.minimum, currency);
			return t("fieldErrors.minAmount", { minimum });
		}
		if (result.value > limits.maximum) {
			const maximum = formatMoney(limits.maximum, currency);
			return t("fieldErrors.maxAmount", { maximum });
		}
		return undefined;
	});
}
