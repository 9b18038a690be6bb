import { PromotionRequestDetailResponse } from "../../request/models/request-detail.response";

export class RetryPaymentResponse extends PromotionRequestDetailResponse {
	/** The bank's page. Open it, then read the request again. */
	authenticationUrl: string | null;
}
