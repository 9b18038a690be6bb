import { ApiProperty } from "@nestjs/swagger";
import { PAYMENT_STATUSES, type PaymentStatus } from "../../user/user.table";

export class OnboardingResponse {
	/** The provider's hosted page. It may work only once, for a few minutes. */
	url: string;
}

export class CardResponse {
	brand: string;
	last4: string;
	expiryMonth: number;
	expiryYear: number;
}

export class PaymentAccountResponse {
	@ApiProperty({ enum: PAYMENT_STATUSES, enumName: "PaymentStatus" })
	paymentStatus: PaymentStatus;

	/** An influencer's, once onboarding has started. */
	country: string | null;

	/** An owner's saved card. */
	card: CardResponse | null;
}
