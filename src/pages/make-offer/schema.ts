import { limits } from "~/api/generated/limits";
import { createTextSchema } from "~/components/form/schemas";
import { createOfferAmountSchema } from "~/components/request/offer-amount";

export const noteLimits = limits.CreateRequestDto.note;

export function createOfferSchema(currency: string) {
	return createOfferAmountSchema(currency).shape({
		note: createTextSchema(noteLimits),
	});
}
