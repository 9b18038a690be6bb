import { object } from "yup";
import { limits } from "~/api/generated/limits";
import { createAmountSchema, getValidCents } from "~/components/form/schemas";

const amountLimits = limits.CreateRequestDto.amountCents;

export function createOfferAmountSchema(currency: string) {
	return object({ amount: createAmountSchema(amountLimits, currency) });
}

/** Returns the cents of a typed amount, or undefined while it is not a valid offer. */
export function parseOfferAmount(text: string): number | undefined {
	return getValidCents(text, amountLimits);
}
