import { HttpStatus } from "@nestjs/common";
import { ApiException } from "../exceptions/api-exception";
import type { OpenDealResponse } from "./models/open-deals.response";

export class AccountHasOpenDealsException extends ApiException {
	override readonly details: { openDeals: OpenDealResponse[] };

	constructor(userId: string, openDeals: OpenDealResponse[]) {
		super(
			HttpStatus.CONFLICT,
			"account_has_open_deals",
			`userId=${userId} has openDealCount=${openDeals.length}`,
		);
		this.details = { openDeals };
	}
}
