import { ApiProperty } from "@nestjs/swagger";
import { ProofResponse } from "../../proof/models/proof.response";
import { SocialAccountResponse } from "../../user/models/user.response";
import {
	PAYMENT_FAILURE_REASONS,
	type PaymentFailureReason,
	REQUEST_ACTORS,
	REQUEST_EVENT_TYPES,
	REQUEST_STATUSES,
	type RequestActor,
	type RequestEventType,
	type RequestStatus,
} from "../request.constants";
import { PromotionRequestResponse } from "./request.response";

export class RequestEventResponse {
	id: number;

	@ApiProperty({ enum: REQUEST_EVENT_TYPES, enumName: "RequestEventType" })
	type: RequestEventType;

	@ApiProperty({ enum: REQUEST_ACTORS, enumName: "RequestActor" })
	actor: RequestActor;

	/** The status after the event. */
	@ApiProperty({ enum: REQUEST_STATUSES, enumName: "RequestStatus" })
	status: RequestStatus;

	/** The counter's amount on offer_countered, otherwise the request's. */
	amountCents: number;
	/** The deadline after the event. */
	deadlineAt: Date | null;
	declineReason: string | null;

	@ApiProperty({
		enum: PAYMENT_FAILURE_REASONS,
		enumName: "PaymentFailureReason",
	})
	paymentFailureReason: PaymentFailureReason | null;

	createdAt: Date;
}

export class PromotionRequestDetailResponse extends PromotionRequestResponse {
	/** Oldest first. */
	events: RequestEventResponse[];
	/** Oldest first. */
	proofs: ProofResponse[];
	/** The public page of the license that acceptance issues. */
	licenseUrl: string | null;
	influencerBio: string | null;
	influencerSocialAccounts: SocialAccountResponse[];
	/** The song's audio, for download from acceptance unless the deal ends unpaid. */
	audioUrl: string | null;
}
